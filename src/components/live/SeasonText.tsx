import type { ReactElement } from 'react';
import type { ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import StatText from './StatText';

interface SeasonTextProps {
    scored: ScoredGame;
    playerId: string;
    line: 'batting' | 'pitching' | 'starter' | 'record' | 'saves';
}

/** It asks for the history itself, so that nothing else is redrawn when that arrives. */
export default function SeasonText({ scored, playerId, line }: SeasonTextProps): ReactElement {
    const season = useStatLines(scored, 'season').lineOf(playerId, line === 'batting' ? 'batting' : 'pitching');
    const note = season?.partial && t('live.partial', { games: season.partial.games });
    return <StatText line={line} values={season?.values} note={note} muted />;
}
