import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { appearancesOf } from '@/components/players';
import { cellsOf, ProvisionalNote, SeasonRateNote, StatTable, type StatRow } from '@/components/statLines';
import { figureIn, isUpcoming, playerIn, sumFigures, teamOn, type Figures, type ScoredGame, type Side } from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import Footnote from '../common/Footnote';
import BatterHeading from './BatterHeading';
import { batterLinesOf, knownColumns, type BatterLine } from './boxLines';
import ResultCells from './ResultCells';
import { useRegularColumn } from './useRegularColumn';

const MAIN = ['ab', 'r', 'h', 'rbi'] as const;
const MINOR = ['doubles', 'triples', 'hr', 'bb', 'so', 'hbp', 'sh', 'sf', 'sb', 'e'] as const;
const BEFORE_THE_GAME = ['hr', 'rbi', 'ops', 'g', 'ab', 'h', 'sb'] as const;
const LONG_NAME = 160;
/** Of a phone's width. */
const NAMES_SHARE = 0.38;

/** One side's batters. Before the game it shows their seasons, and from the first pitch their day. */
export default function BattingTable({ scored, side }: { scored: ScoredGame; side: Side }): ReactElement {
    const label = t('boxScore.battingOf', { team: names.team(teamOn(scored, side)) });
    const season = useStatLines(scored, 'season');
    const minHeadingWidth = Math.min(LONG_NAME, useWindowDimensions().width * NAMES_SHARE);
    const lines = batterLinesOf(scored, side);
    const seasonOf = (playerId: string): Figures | undefined => season.lineOf(playerId, 'batting');
    const regular = useRegularColumn(scored, 'batting', lines);
    const headed = ({ playerId, figures: _figures, ...place }: BatterLine): Pick<StatRow, 'key' | 'heading'> => ({
        key: playerId,
        heading: <BatterHeading player={playerIn(scored, playerId)} {...place} />,
    });
    const table = { label, role: 'batting', minHeadingWidth } as const;
    const note = <SeasonRateNote game={scored.game} season={season} role="batting" lines={lines} />;

    if (lines.length === 0) return <Footnote>{t('boxScore.noLines')}</Footnote>;
    if (isUpcoming(scored.game)) {
        const rows = lines.map((line) => ({
            ...headed(line),
            cells: [
                figureIn('avg', seasonOf(line.playerId)),
                ...regular.cellsOf(line.playerId),
                ...cellsOf(BEFORE_THE_GAME, seasonOf(line.playerId)),
            ],
        }));
        return (
            <>
                <StatTable {...table} columns={['avg', ...regular.columns, ...BEFORE_THE_GAME]} keyColumn="avg" rows={rows} />
                <ProvisionalNote lines={lines.map(({ playerId }) => seasonOf(playerId))} />
                {note}
            </>
        );
    }

    const played = lines.flatMap(({ figures }) => figures ?? []);
    const minor = knownColumns(
        MINOR,
        played.map(({ values }) => values)
    );
    const cellsFor = (figures: Figures | undefined, playerId?: string): string[] => [
        ...cellsOf(MAIN, figures),
        playerId ? figureIn('avg', seasonOf(playerId)) : '',
        ...regular.cellsOf(playerId),
        ...cellsOf(minor, figures),
    ];
    const rows = lines.map((line): StatRow => {
        const appearances = appearancesOf(scored, line.playerId, side).filter(({ result }) => result !== 'cut_short');
        return {
            ...headed(line),
            cells: cellsFor(line.figures, line.playerId),
            detail: appearances.length > 0 && <ResultCells playerId={line.playerId} appearances={appearances} />,
        };
    });
    const batters = sumFigures(played);
    const teamErrors = scored.game.lineScore[side].errors ?? batters.values.e;
    const total: StatRow = {
        key: 'total',
        heading: t('figures.total'),
        cells: cellsFor({ ...batters, values: { ...batters.values, e: teamErrors } }),
        look: 'total',
    };
    const withoutPlays = lines.some(({ order }) => order !== null) ? 'noPlays' : 'noOrder';
    return (
        <>
            <StatTable
                {...table}
                columns={[...MAIN, 'avg', ...regular.columns, ...minor]}
                keyColumn="h"
                lastEssential="avg"
                rows={[...rows, total]}
            />
            <Footnote>{t(`boxScore.${scored.game.coverage === 'pitches' ? 'cellKey' : withoutPlays}`)}</Footnote>
            <ProvisionalNote lines={played} />
            {minor.includes('e') && teamErrors !== batters.values.e && <Footnote>{t('boxScore.otherErrors')}</Footnote>}
            {note}
        </>
    );
}
