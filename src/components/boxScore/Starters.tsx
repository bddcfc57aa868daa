import type { ReactElement } from 'react';
import { TeamBadge } from '@/components/common';
import { PlayerName, RegularSeasonBrief } from '@/components/players';
import { cellsOf, ProvisionalNote, SeasonRateNote, Section, StatTable, type StatRow } from '@/components/statLines';
import { followsRegularSeason, playerIn, teamOn, type ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';

const COLUMNS = ['g', 'record', 'era', 'ip', 'so', 'bb', 'whip'] as const;

/** The two starting pitchers' seasons, before the game. */
export default function Starters({ scored }: { scored: ScoredGame }): ReactElement | null {
    const season = useStatLines(scored, 'season');
    const starters = names.sides.flatMap((side) => {
        const playerId = scored.game.probableStarters[side];
        return playerId ? { side, playerId } : [];
    });
    if (starters.length === 0) return null;

    const title = t(scored.game.status === 'lineup_set' ? 'boxScore.starters' : 'boxScore.probableStarters');
    const rows = starters.map(({ side, playerId }): StatRow => ({
        key: side,
        heading: (
            <>
                <TeamBadge team={teamOn(scored, side)} />
                <PlayerName player={playerIn(scored, playerId)} role="pitching" standalone numberOfLines={2} />
            </>
        ),
        cells: cellsOf(COLUMNS, season.lineOf(playerId, 'pitching')),
        detail: followsRegularSeason(scored.game) && <RegularSeasonBrief scored={scored} playerId={playerId} role="pitching" />,
    }));
    return (
        <Section title={title} testID="starters">
            <StatTable label={title} role="pitching" columns={COLUMNS} keyColumn="era" rows={rows} minHeadingWidth={128} />
            <ProvisionalNote lines={starters.map(({ playerId }) => season.lineOf(playerId, 'pitching'))} />
            <SeasonRateNote game={scored.game} season={season} role="pitching" lines={starters} />
        </Section>
    );
}
