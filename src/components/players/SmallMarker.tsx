import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { OUTLINES, type MarkerShape } from '@/components/pitches';

interface SmallMarkerProps {
    shape: MarkerShape;
    x: number;
    y: number;
    /** Of a marker on the live chart. */
    scale: number;
    fill: string;
    stroke?: string;
}

/** A pitch with no number, for a drawing of a whole outing. */
export default function SmallMarker({ shape, x, y, scale, fill, stroke }: SmallMarkerProps): ReactElement {
    return (
        <Path
            d={OUTLINES[shape]}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={fill}
            stroke={stroke}
            strokeWidth={3}
            strokeLinejoin="round"
        />
    );
}
