import type { ReactElement } from 'react';
import type { ScoredGame, StatRole } from '@/domain';
import { useStatLines } from '@/hooks';
import StatText from './StatText';

interface SeasonTextProps {
    scored: ScoredGame;
    playerId: string;
    statRole: StatRole;
}

/** It asks for the history itself, so that nothing else is redrawn when that arrives. */
export default function SeasonText({ scored, playerId, statRole }: SeasonTextProps): ReactElement {
    const values = useStatLines(scored, 'season').lineOf(playerId, statRole)?.values;
    return <StatText line={statRole} values={values} muted />;
}
