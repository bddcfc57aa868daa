import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { appearancesOf } from '@/components/players';
import { cellsOf, Footnote, StatTable, type StatRow } from '@/components/statLines';
import { figureOf, isUpcoming, playerIn, sumCounts, teamOn, type Counts, type ScoredGame, type Side } from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import BatterHeading from './BatterHeading';
import { batterLinesOf, knownColumns, type BatterLine } from './boxLines';
import ResultCells from './ResultCells';
import SeasonRateNote from './SeasonRateNote';

const MAIN = ['ab', 'r', 'h', 'rbi'] as const;
const MINOR = ['hr', 'bb', 'so', 'hbp', 'sh', 'sf', 'sb', 'e'] as const;
const BEFORE_THE_GAME = ['avg', 'hr', 'rbi', 'ops', 'g', 'ab', 'h', 'sb'] as const;
const LONG_NAME = 160;
/** Of a phone's width. */
const NAMES_SHARE = 0.38;

/** One side's batters. Before the game it shows their seasons, and from the first pitch their day. */
export default function BattingTable({ scored, side }: { scored: ScoredGame; side: Side }): ReactElement {
    const label = t('boxScore.battingOf', { team: names.team(teamOn(scored, side)) });
    const season = useStatLines(scored, 'season');
    const minHeadingWidth = Math.min(LONG_NAME, useWindowDimensions().width * NAMES_SHARE);
    const lines = batterLinesOf(scored, side);
    const seasonOf = (playerId: string): Counts | undefined => season.lineOf(playerId, 'batting')?.values;
    const headed = ({ playerId, values: _values, ...place }: BatterLine): Pick<StatRow, 'key' | 'heading'> => ({
        key: playerId,
        heading: <BatterHeading player={playerIn(scored, playerId)} {...place} />,
    });
    const table = { label, role: 'batting', minHeadingWidth } as const;
    const note = <SeasonRateNote game={scored.game} season={season} role="batting" lines={lines} />;

    if (lines.length === 0) return <Footnote>{t('boxScore.noLines')}</Footnote>;
    if (isUpcoming(scored.game)) {
        const rows = lines.map((line) => ({ ...headed(line), cells: cellsOf(BEFORE_THE_GAME, seasonOf(line.playerId)) }));
        return (
            <>
                <StatTable {...table} columns={BEFORE_THE_GAME} keyColumn="avg" rows={rows} />
                {note}
            </>
        );
    }

    const allValues = lines.flatMap(({ values }) => values ?? []);
    const minor = knownColumns(MINOR, allValues);
    const cellsFor = (values: Counts | undefined, average: string): string[] => [
        ...cellsOf(MAIN, values),
        average,
        ...cellsOf(minor, values),
    ];
    const rows = lines.map((line): StatRow => {
        const appearances = appearancesOf(scored, line.playerId).filter(({ result }) => result !== 'cut_short');
        return {
            ...headed(line),
            cells: cellsFor(line.values, figureOf('avg', seasonOf(line.playerId))),
            detail: appearances.length > 0 && <ResultCells playerId={line.playerId} appearances={appearances} />,
        };
    });
    const batters = sumCounts(allValues);
    const teamErrors = scored.game.lineScore[side].errors ?? batters.e;
    const total: StatRow = {
        key: 'total',
        heading: t('figures.total'),
        cells: cellsFor({ ...batters, e: teamErrors }, ''),
        look: 'total',
    };
    const withoutPlays = lines.some(({ order }) => order !== null) ? 'noPlays' : 'noOrder';
    return (
        <>
            <StatTable {...table} columns={[...MAIN, 'avg', ...minor]} keyColumn="h" lastEssential="avg" rows={[...rows, total]} />
            <Footnote>{t(`boxScore.${scored.game.coverage === 'pitches' ? 'cellKey' : withoutPlays}`)}</Footnote>
            {minor.includes('e') && teamErrors !== batters.e && <Footnote>{t('boxScore.otherErrors')}</Footnote>}
            {note}
        </>
    );
}
