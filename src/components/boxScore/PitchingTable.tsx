import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { PlayerName } from '@/components/players';
import { cellsOf, DecisionTag, Footnote, Section, StatTable, type StatRow } from '@/components/statLines';
import { figureOf, playerIn, sumCounts, teamOn, type Counts, type ScoredGame, type Side } from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import { knownColumns } from './boxLines';
import SeasonRateNote from './SeasonRateNote';
import UnknownDecisions from './UnknownDecisions';

const MAIN = ['ip', 'h', 'r', 'er'] as const;
/** They come before the ERA only where it then still fits. */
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
    if (lines.length === 0) return null;

    const allValues = lines.map(({ values }) => values);
    const minor = knownColumns(MINOR, allValues);
    const [before, after] = width >= ROOMY_WIDTH * fontScale ? [[...MAIN, ...CONTROL], minor] : [MAIN, [...CONTROL, ...minor]];
    const cellsFor = (values: Counts, era: string): string[] => [...cellsOf(before, values), era, ...cellsOf(after, values)];
    const workloadOf = (values: Counts): ReactElement | false => {
        const parts = knownColumns(WORKLOAD, [values]).map((name) => t(`boxScore.workload.${name}`, { [name]: values[name] }));
        return parts.length > 0 && <Footnote>{parts.join(' · ')}</Footnote>;
    };
    const rows = lines.map(({ playerId, values }): StatRow => ({
        key: playerId,
        heading: (
            <>
                <PlayerName player={playerIn(scored, playerId)} role="pitching" standalone numberOfLines={2} />
                <DecisionTag counts={values} />
            </>
        ),
        cells: cellsFor(values, figureOf('era', season.lineOf(playerId, 'pitching')?.values)),
        detail: workloadOf(values),
    }));
    const total = sumCounts(allValues);
    if (lines.length > 1) {
        rows.push({
            key: 'total',
            heading: t('figures.total'),
            cells: cellsFor(total, ''),
            detail: workloadOf(total),
            look: 'total',
        });
    }

    return (
        <Section title={title} testID={`pitching-${side}`}>
            <StatTable
                label={title}
                role="pitching"
                columns={[...before, 'era', ...after]}
                lastEssential="era"
                keyColumn="ip"
                rows={rows}
                minHeadingWidth={100}
            />
            {allValues.some(({ er }) => er === undefined) && <Footnote>{t('boxScore.noEarnedRuns')}</Footnote>}
            <UnknownDecisions game={scored.game} lines={allValues} side={side} />
            <SeasonRateNote game={scored.game} season={season} role="pitching" lines={lines} />
        </Section>
    );
}
