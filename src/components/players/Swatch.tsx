import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import type { MarkerShape } from '@/components/pitches';
import SmallMarker from './SmallMarker';

export interface SwatchProps {
    shape?: MarkerShape;
    fill: string;
    stroke?: string;
}

export default function Swatch({ shape = 'square', ...colors }: SwatchProps): ReactElement {
    return (
        <Svg width={14} height={14} aria-hidden>
            <SmallMarker shape={shape} x={7} y={7} scale={0.4} {...colors} />
        </Svg>
    );
}
