import { memo, type ReactElement } from 'react';
import { G } from 'react-native-svg';
import type { Point } from './chartGeometry';
import MarkerFace, { type MarkerFaceProps } from './MarkerFace';

interface PlottedPitchProps extends MarkerFaceProps, Point {
    id: string;
    onSelect: (pitchId: string) => void;
}

function PlottedPitch({ id, x, y, onSelect, ...face }: PlottedPitchProps): ReactElement {
    return (
        <G testID="pitch-marker" transform={`translate(${x} ${y})`} onPress={() => onSelect(id)}>
            <MarkerFace {...face} />
        </G>
    );
}

export default memo(PlottedPitch);
