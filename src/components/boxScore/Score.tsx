import type { ReactElement } from 'react';
import { Label, LineScore, Panel, TeamBadge } from '@/components/common';
import { cellsOf, Section, StatTable, type StatRow } from '@/components/statLines';
import { SIDES, teamOn, type Counts, type ScoredGame, type Side } from '@/domain';
import { names, t } from '@/locales';
import Footnote from '../common/Footnote';
import { knownColumns } from './boxLines';

/** The line score, or only its totals where the source gives no innings. */
export default function Score({ scored }: { scored: ScoredGame }): ReactElement {
    const { game, teams } = scored;
    if (game.coverage === 'pitches') {
        return (
            <Panel>
                <LineScore game={game} teams={teams} />
            </Panel>
        );
    }

    const totalsOf = (side: Side): Counts => {
        const { runs, hits, errors } = game.lineScore[side];
        return { r: runs ?? undefined, h: hits ?? undefined, e: errors ?? undefined };
    };
    const columns = knownColumns(['r', 'h', 'e'], SIDES.map(totalsOf));
    const rowOf = (side: Side): StatRow => ({
        key: side,
        heading: (
            <>
                <TeamBadge team={teamOn(scored, side)} />
                <Label weight="semibold">{names.team(teamOn(scored, side))}</Label>
            </>
        ),
        cells: cellsOf(columns, { values: totalsOf(side) }),
    });
    return (
        <Section title={t('boxScore.score')}>
            <StatTable label={t('boxScore.score')} role="batting" columns={columns} keyColumn="r" rows={SIDES.map(rowOf)} />
            {game.coverage === 'box' && <Footnote>{t('boxScore.noInnings')}</Footnote>}
        </Section>
    );
}
