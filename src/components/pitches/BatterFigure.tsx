import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Hand } from '@/domain';
import { useAppTheme, type Palette } from '@/styles';
import { CANVAS } from './chartGeometry';

/** A right-handed batter facing the plate, from the back of the picture to the front. */
const PARTS: Record<string, [ink: keyof Palette['chart'], outline: string]> = {
    bat: ['bat', 'M11 78l2.5 1.2L27 50l18.5-36.5q.5-4-3-5Q40 8 38.6 10L23.5 48Z'],
    backLeg: ['figureShade', 'M40 134Q24 160 17 184q-1 6 2 12l12 36 10-1q-1-23-8-40 15-19 23-41Z'],
    backShoe: ['gear', 'M30 230l11-1 2 12q-13 2-25 1-1-4 4-6Z'],
    backArm: ['figureShade', 'M30 70Q20 74 10 92q-3 7 3 8l19-8Z'],
    neck: ['figureShade', 'M30 56l9-2 3 14-12 2Z'],
    shirt: ['figure', 'M27 67q9-6 18-1 8 8 10 26l3 34-27 6q-4-16-9-32-5-22 5-33Z'],
    frontLeg: ['figure', 'M31 131l27-6q6 15 1 31-7 22-17 40l3 16-14 3q-5-12-6-20-1-6 1-13 3-26 5-51Z'],
    belt: ['gear', 'M30.5 128l27-6 1.1 5-27.3 6Z'],
    sock: ['figureShade', 'M31.5 214l13-3Q47 226 47 244l-9 1q-3-17-6.5-31Z'],
    frontShoe: ['gear', 'M37 243l11-1 2 12q-14 3-28 1-1-5 5-7Z'],
    frontArm: ['figureLight', 'M46 72q5 8-1 17l-14 18q-5 4-10-1L10 82l7-5 9 16 7-18q6-8 13-3Z'],
    gloves: ['gear', 'M13.5 66q2-3 5-2l2 1q3 2 2 5l-4 11q-2 3-5 2l-2-1q-3-2-2-5Z'],
    face: ['figureLight', 'M20.5 49a10.5 12.5 0 1 0 21 0 10.5 12.5 0 1 0-21 0Z'],
};
const HELMET = 'M18.5 42Q19 29 32 29t13 15l-.5 9Q42 59 37 57l-1-11q-12-2-23 2-1-2 5.5-6Z';
const STANCE = 155;

interface BatterFigureProps {
    side: Hand;
    helmetColor?: string;
}

export default function BatterFigure({ side, helmetColor }: BatterFigureProps): ReactElement {
    const { chart } = useAppTheme().palette;
    const transform = side === 'R' ? `translate(${STANCE} 0)` : `translate(${CANVAS.width - STANCE} 0) scale(-1 1)`;
    return (
        <G testID={`batter-${side}`} transform={transform} stroke={chart.figureShade} strokeWidth={0.8} strokeLinejoin="round">
            {Object.entries(PARTS).map(([name, [ink, outline]]) => (
                <Path key={name} d={outline} fill={chart[ink]} />
            ))}
            <Path d={HELMET} fill={helmetColor ?? chart.helmet} stroke={chart.gear} />
        </G>
    );
}
