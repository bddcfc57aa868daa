import isEqual from 'fast-deep-equal';
import { groupBy, type Box, type CountName, type Counts, type Player } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import { UnreadableFile, type FileContents, type SourceFile } from '../source';
import { npbId, playerOf, POSITION_BY_LETTER } from './people';
import { readRows, type Row } from './table';

// prettier-ignore
const BATTING = {
    g: 'batting_G', pa: 'batting_PA', ab: 'batting_AB', r: 'batting_R', h: 'batting_H', doubles: 'batting_2B',
    triples: 'batting_3B', hr: 'batting_HR', rbi: 'batting_RBI', sb: 'batting_SB', cs: 'batting_CS', bb: 'batting_BB',
    so: 'batting_SO', hbp: 'batting_HBP', sh: 'batting_SH', sf: 'batting_SF', e: 'batting_E',
} as const;
// prettier-ignore
const PITCHING = {
    g: 'pitching_G', h: 'pitching_H', r: 'pitching_R', er: 'pitching_ER', hr: 'pitching_HR', bb: 'pitching_BB',
    so: 'pitching_SO', hbp: 'pitching_HBP', bk: 'pitching_BK', bf: 'pitching_BF', pitches: 'pitching_PI',
} as const;
const RUNNING_TOTALS = { w: 'pitching_W', l: 'pitching_L', sv: 'pitching_SV' } as const;

// prettier-ignore
export const BOX_COLUMNS = [
    'game_id', 'team_id', 'player_id', 'player_name_jap', 'player_jersey_number', 'position', 'batting_GS',
    'pitcher_order_number', 'pitching_IP_str',
    ...Object.values(BATTING), ...Object.values(PITCHING), ...Object.values(RUNNING_TOTALS),
] as const;
type BoxColumn = (typeof BOX_COLUMNS)[number];
type BoxRow = Row<BoxColumn | 'pitching_ERA'>;

const LARGEST_COUNT = 999;
const MOST_MOVES = 12;

export function readBoxLines({ text, writtenAt }: SourceFile): FileContents {
    // A no-game can have a row that names nobody.
    const rows = readRows(text, BOX_COLUMNS, ['pitching_ERA']).filter(
        (row) => row.text('player_id') || row.text('player_name_jap')
    );
    const byGame = groupBy(rows, (row) => row.requiredNumber('game_id'));
    // A game's rows may be spread over files. They carry no time, so of two that disagree, the one written later counts.
    const games = [...byGame].map(([number, gameRows]) => ({ id: npbId(number), version: writtenAt, putBox: boxOf(gameRows) }));
    return { games, roster: [], remarks: [] };
}

function boxOf(rows: BoxRow[]): Box {
    const byPlayer = new Map<number, BoxRow>();
    for (const row of rows) {
        const earlier = byPlayer.get(row.requiredNumber('player_id'));
        if (earlier && !isEqual(lineIn(earlier), lineIn(row))) {
            throw new UnreadableFile(
                `lines ${earlier.line} and ${row.line} differ, but are for one player in one game; remove the wrong one`
            );
        }
        byPlayer.set(row.requiredNumber('player_id'), row);
    }
    if (byPlayer.size > FEED_LIMITS.playersPerGame)
        rows[0]?.refuse('game_id', `a game of at most ${FEED_LIMITS.playersPerGame} players`);
    const placeInOrder = (row: BoxRow) => row.number('pitcher_order_number') ?? 0;
    const inOrder = [...byPlayer]
        .sort(([a, rowA], [b, rowB]) => placeInOrder(rowA) - placeInOrder(rowB) || a - b)
        .map(([, row]) => row);
    return { players: inOrder.map(playerIn), lines: inOrder.map(lineIn) };
}

function playerIn(row: BoxRow): Player {
    const name = row.text('player_name_jap') || row.refuse('player_name_jap', 'a name');
    const player = playerOf(npbId(row.requiredNumber('player_id')), npbId(row.requiredNumber('team_id')), name);
    return { ...player, number: row.digits('player_jersey_number') ?? null };
}

function lineIn(row: BoxRow): Box['lines'][number] {
    const pitching = countsIn(row, PITCHING);
    // A letter for each of his positions in order: 打捕 pinch-hit, then caught.
    const [position, ...later] = [...row.text('position')].flatMap((letter) => POSITION_BY_LETTER[letter] ?? []);
    return {
        playerId: npbId(row.requiredNumber('player_id')),
        position: position ?? (pitching && 'P'),
        laterPositions: later.length > 0 ? later.slice(0, MOST_MOVES) : undefined,
        isStarter: row.number('batting_GS') === 1 || row.number('pitcher_order_number') === 1,
        pitchingOrder: row.number('pitcher_order_number', 99) || undefined,
        batting: countsIn(row, BATTING),
        pitching: pitching && { ...pitching, ...outsIn(row) },
        runningTotals: countsIn(row, RUNNING_TOTALS),
        runningEra: eraIn(row),
    };
}

/** A pitcher with no outs yet has a dash. */
function eraIn(row: BoxRow): number | undefined {
    const text = row.decimal('pitching_ERA');
    if (/^[-.]*$/.test(text)) return undefined;
    return /^\d{0,3}(\.\d+)?$/.test(text) ? Number(text) : row.refuse('pitching_ERA', 'an ERA such as 3.24');
}

function countsIn(row: BoxRow, columns: Partial<Record<CountName, BoxColumn>>): Counts | undefined {
    const known = Object.entries(columns)
        .map(([count, column]) => [count, row.number(column, LARGEST_COUNT)] as const)
        .filter(([, value]) => value !== undefined);
    return known.length > 0 ? Object.fromEntries(known) : undefined;
}

/** Innings count in thirds: 5.2 is 17 outs. */
function outsIn(row: BoxRow): Counts {
    const text = row.decimal('pitching_IP_str');
    if (!text) return {};
    const [, innings, thirds = 0] = /^(\d\d?)(?:\.([012])0*)?$/.exec(text) ?? row.refuse('pitching_IP_str', 'innings such as 5.2');
    return { outs: Number(innings) * 3 + Number(thirds) };
}
