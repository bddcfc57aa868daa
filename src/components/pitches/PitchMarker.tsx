import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import MarkerFace from './MarkerFace';
import type { PitchLook } from './pitchLook';

interface PitchMarkerProps extends PitchLook {
    seq: number;
}

/** A marker on its own, as in a list. The words beside it say the same. */
function PitchMarker({ shape, tone, seq }: PitchMarkerProps): ReactElement {
    return (
        <Svg width={28} height={28} viewBox="-17 -17 34 34" aria-hidden>
            <MarkerFace shape={shape} tone={tone} seq={seq} />
        </Svg>
    );
}

export default memo(PitchMarker);
