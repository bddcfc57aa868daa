import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Path, Text } from 'react-native-svg';
import { useAppTheme } from '@/styles';
import type { MarkerShape, PitchLook } from './pitchLook';

// Text in a drawing does not inherit the system font on the web.
export const SVG_FONT = Platform.select({ web: '-apple-system, Segoe UI, Roboto, sans-serif' });

/** Each is centred on the origin, with room for two digits. */
export const OUTLINES: Record<MarkerShape, string> = {
    circle: 'M-12 0a12 12 0 1 0 24 0 12 12 0 1 0-24 0Z',
    square: 'M-10.5-10.5h21v21h-21Z',
    up: 'M0-17 15 9.5h-30Z',
    down: 'M0 17 15-9.5h-30Z',
    left: 'M-17 0 9.5-15v30Z',
    right: 'M17 0-9.5-15v30Z',
};

export interface MarkerFaceProps extends PitchLook {
    seq: number;
    /** A smaller shape around the same number, for a crowded chart. */
    isTight?: boolean;
}

/** A marker's shape and number, for use inside a drawing. */
function MarkerFace({ shape, tone, seq, isTight }: MarkerFaceProps): ReactElement {
    const { fill, text, border } = useAppTheme().palette.pitch[tone];
    const fontSize = seq < 10 ? 14 : 12;
    return (
        <>
            <Path
                d={OUTLINES[shape]}
                transform={isTight ? 'scale(0.84)' : undefined}
                fill={fill}
                stroke={border}
                strokeWidth={tone === 'foul' ? 2 : 1.5}
                strokeLinejoin="round"
            />
            <Text y={fontSize * 0.36} fill={text} fontFamily={SVG_FONT} fontSize={fontSize} fontWeight="bold" textAnchor="middle">
                {seq}
            </Text>
        </>
    );
}

export default memo(MarkerFace);
