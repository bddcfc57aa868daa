import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { Hand } from '@/domain';
import { useAppTheme } from '@/styles';
import BatterFigure from './BatterFigure';
import { ZONE } from './chartGeometry';

const { left, top, width, height } = ZONE;
const GRID = [1, 2]
    .map((line) => `M${left + (line * width) / 3} ${top}v${height}M${left} ${top + (line * height) / 3}h${width}`)
    .join('');
const DIRT = 'M0 226q105-20 210 0v38H0Z';
const BOXES = 'M0 231h38l-11 33M210 231h-38l11 33';
/** As wide as the zone, and pointing away from the pitcher. */
const PLATE = `M${left} 253h${width}l-3-10-${width / 2 - 3}-12-${width / 2 - 3} 12Z`;

interface ChartBackdropProps {
    batSide: Hand | null;
    helmetColor?: string;
}

function ChartBackdrop({ batSide, helmetColor }: ChartBackdropProps): ReactElement {
    const { chart } = useAppTheme().palette;
    return (
        <>
            <Path d={DIRT} fill={chart.dirt} />
            <Path d={BOXES} fill="none" stroke={chart.chalk} strokeWidth={2} strokeLinejoin="round" />
            <Path d={PLATE} fill={chart.chalk} stroke={chart.grid} strokeLinejoin="round" />
            {batSide && <BatterFigure side={batSide} helmetColor={helmetColor} />}
            <Rect
                testID="strike-zone"
                x={left}
                y={top}
                width={width}
                height={height}
                rx={2}
                fill={chart.zone}
                stroke={chart.frame}
                strokeWidth={1.8}
            />
            <Path d={GRID} stroke={chart.grid} strokeWidth={0.7} />
        </>
    );
}

export default memo(ChartBackdrop);
