import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { PlayerName } from '@/components/players';
import { cellsOf, DecisionTag, ProvisionalNote, SeasonRateNote, Section, StatTable, type StatRow } from '@/components/statLines';
import {
    countsShown,
    figureIn,
    playerIn,
    sumFigures,
    teamOn,
    type Counts,
    type Figures,
    type ScoredGame,
    type Side,
} from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import Footnote from '../common/Footnote';
import { knownColumns, unknownDecisions } from './boxLines';
import { useRegularColumn } from './useRegularColumn';

const MAIN = ['ip', 'h', 'r', 'er'] as const;
/** These columns come before the ERA only if it still fits on screen. */
const CONTROL = ['so', 'bb'] as const;
const ROOMY_WIDTH = 360;
/** Written out under each name, so that the pitch count never scrolls away. */
const WORKLOAD = ['pitches', 'strikes', 'bf'] as const;
const MINOR = ['hr', 'hbp', 'bk'] as const;

export default function PitchingTable({ scored, side }: { scored: ScoredGame; side: Side }): ReactElement | null {
    const team = teamOn(scored, side);
    const title = t('boxScore.pitchingOf', { team: names.team(team) });
    const season = useStatLines(scored, 'season');
    const { width, fontScale } = useWindowDimensions();
    const lines = scored.pitching.filter((line) => line.side === side);
    const regular = useRegularColumn(scored, 'pitching', lines);
    if (lines.length === 0) return null;

    const allValues = lines.map(({ values }) => values);
    const minor = knownColumns(MINOR, allValues);
    const [before, after] = width >= ROOMY_WIDTH * fontScale ? [[...MAIN, ...CONTROL], minor] : [MAIN, [...CONTROL, ...minor]];
    const cellsFor = (figures: Figures, playerId?: string): string[] => [
        ...cellsOf(before, figures),
        playerId ? figureIn('era', season.lineOf(playerId, 'pitching')) : '',
        ...regular.cellsOf(playerId),
        ...cellsOf(after, figures),
    ];
    const workloadOf = (values: Counts): ReactElement | false => {
        const parts = knownColumns(WORKLOAD, [values]).map((name) => t(`boxScore.workload.${name}`, { [name]: values[name] }));
        return parts.length > 0 && <Footnote>{parts.join(' · ')}</Footnote>;
    };
    const rows = lines.map(({ playerId, values, provisional }): StatRow => ({
        key: playerId,
        heading: (
            <>
                <PlayerName player={playerIn(scored, playerId)} role="pitching" standalone numberOfLines={2} />
                <DecisionTag counts={values} />
            </>
        ),
        cells: cellsFor({ values, provisional }, playerId),
        detail: workloadOf(values),
    }));
    // A pitcher with no tag would seem to have earned no decision.
    const undecided = unknownDecisions(scored.game, side, allValues)
        .map((name) => t(`boxScore.decisions.${name}`))
        .join(t('boxScore.listSeparator'));
    const total = sumFigures(lines);
    if (lines.length > 1) {
        rows.push({
            key: 'total',
            heading: t('figures.total'),
            cells: cellsFor(total),
            detail: workloadOf(total.values),
            look: 'total',
        });
    }

    return (
        <Section title={title} testID={`pitching-${side}`}>
            <StatTable
                label={title}
                role="pitching"
                columns={[...before, 'era', ...regular.columns, ...after]}
                lastEssential="era"
                keyColumn="ip"
                rows={rows}
                minHeadingWidth={100}
            />
            <ProvisionalNote lines={lines.flatMap((line) => [line, season.lineOf(line.playerId, 'pitching')])} />
            {lines.some((line) => countsShown(line).er === undefined) && <Footnote>{t('boxScore.noEarnedRuns')}</Footnote>}
            {undecided !== '' && <Footnote>{t('boxScore.decisions.unknown', { names: undecided })}</Footnote>}
            <SeasonRateNote game={scored.game} season={season} role="pitching" lines={lines} />
        </Section>
    );
}
