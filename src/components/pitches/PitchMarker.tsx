import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import MarkerFace, { type MarkerFaceProps } from './MarkerFace';

/** A marker on its own, as in a list. The words beside it say the same. */
export default function PitchMarker(face: MarkerFaceProps): ReactElement {
    return (
        <Svg width={28} height={28} viewBox="-17 -17 34 34" aria-hidden>
            <MarkerFace {...face} />
        </Svg>
    );
}
