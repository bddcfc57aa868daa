import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { GameOutcome } from '@/domain';
import { useAppTheme } from '@/styles';

const DISC = 'M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1Z';
const TRIANGLE = 'M6 1.3 11 10.7H1Z';

interface OutcomeMarkProps {
    outcome: GameOutcome;
}

/** Drawn rather than typed, so that a win stays white and a loss black in dark mode too. */
export default function OutcomeMark({ outcome }: OutcomeMarkProps): ReactElement {
    const { marks } = useAppTheme().palette;
    return (
        <Svg width={12} height={12} viewBox="0 0 12 12" aria-hidden>
            <Path
                d={outcome === 'tie' ? TRIANGLE : DISC}
                fill={outcome === 'tie' ? 'none' : marks[outcome]}
                stroke={marks.rim}
                strokeWidth={1.2}
                strokeLinejoin="round"
            />
        </Svg>
    );
}
