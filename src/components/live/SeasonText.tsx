import type { ReactElement } from 'react';
import { followsRegularSeason, isMeaningful, type ScoredGame, type StatLine } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import StatText, { type StatTextLine } from './StatText';

/** What a line shrinks to where it has to say which part of the season it covers. */
const BRIEF: Partial<Record<StatTextLine, StatTextLine>> = { batting: 'briefBatting', pitching: 'briefPitching' };

const FEWEST_OUTINGS = 3;

interface SeasonTextProps {
    scored: ScoredGame;
    playerId: string;
    line: 'batting' | 'pitching' | 'starter' | 'record' | 'saves';
    /** `regular` goes beside a postseason's own figures. */
    scope?: 'season' | 'regular';
}

/** A line needs an at-bat or an out. If the season is only partly on record, a rate needs more, and a bare count is left out. */
function saysAnything(figures: StatLine, line: SeasonTextProps['line']): boolean {
    const { values, partial, era } = figures;
    if (line === 'record' || line === 'saves') return !partial || era !== undefined;
    if (line === 'batting') return partial ? isMeaningful(figures) : Boolean(values.ab);
    return values.outs !== 0 && (!partial || era !== undefined || partial.games >= FEWEST_OUTINGS);
}

/** It asks for the history itself, so that nothing else is redrawn when that arrives. */
export default function SeasonText({ scored, playerId, line, scope = 'season' }: SeasonTextProps): ReactElement | null {
    const { game } = scored;
    const figures = useStatLines(scored, scope).lineOf(playerId, line === 'batting' ? 'batting' : 'pitching');
    if (!figures || !saysAnything(figures, line)) return null;

    const phase = game.phase === 'allstar' ? 'allstar' : 'postseason';
    const title = followsRegularSeason(game) ? t(`live.span.${scope === 'regular' ? scope : phase}`) : undefined;
    const shown = (title && BRIEF[line]) || line;
    // The source's own ERA, and the running totals that come with it, cover the games that are not on record.
    const isWhole = ['briefPitching', 'record', 'saves'].includes(shown) && figures.era !== undefined;
    const note = figures.partial && !isWhole ? t('live.partial', { games: figures.partial.games }) : undefined;
    return <StatText line={shown} figures={figures} title={title} note={note} muted />;
}
