import { BATTING_COUNTS, PITCHING_COUNTS, type Counts, type Phase, type StatRole } from '@/domain';
import { NO_GAMES, RECENT_GAMES, type Contribution, type RunningTotals, type Spell, type Turn } from '@/domain/history';
import { packTurn, unpackTurn } from './packedTurns';
import type { HistoryLinesTable } from './tables';

// A late-season request reads some 5,000 lines, and arrays parse and add up several times faster than objects.
// Stored lines rely on the order of these lists: a new count goes at the end.
const COUNT_NAMES = { batting: BATTING_COUNTS, pitching: PITCHING_COUNTS };

type PackedCounts = (number | null)[];
type Setting = `${Phase} ${string} ${boolean}`;
type PackedLine = [
    gameId: string,
    sequence: number,
    /** The phase, the team and whether it has totals. A spell's lines share one. */
    setting: Setting,
    opponentId: string,
    gamesWithPlays: number,
    counts: PackedCounts,
    totals?: RunningTotals,
];

/** One player's sums in one role and competition. Most lines are let go at once, which spares the garbage collector. */
export interface Ledger {
    playerId: string;
    role: StatRole;
    /** Newest first. */
    latest: PackedLine[];
    /** The last game of each spell. */
    meetings: { opponentId: string; gameId: string }[];
    spells: Spell[];
}

interface Detail {
    /** A pitcher's turns name only these. */
    batterIds: Set<string>;
    /** Without it, a spell outside the postseason covers all opponents, and names the last. */
    isByOpponent: boolean;
}

type PackedColumns = Pick<HistoryLinesTable, 'line' | 'turns' | 'batter_ids'>;

/** One player's rows in one role and competition, each column's JSON joined with commas. Null where it was not asked for. */
type JoinedRows = Pick<HistoryLinesTable, 'competition' | 'player_id' | 'role'> & Record<keyof PackedColumns, string | null>;

export function packLine(gameId: string, sequence: number, played: Contribution, totals: RunningTotals | null): PackedColumns {
    // Decisions that come from running totals depend on other games, so a line that has totals keeps none of its own.
    const counts = COUNT_NAMES[played.role].map((name) => (totals && name in totals ? null : (played.counts[name] ?? null)));
    const setting: Setting = `${played.phase} ${played.teamId} ${totals !== null}`;
    const line: PackedLine = [gameId, sequence, setting, played.opponentId, played.gamesWithPlays, counts];
    return {
        line: JSON.stringify(totals ? [...line, totals] : line),
        turns: JSON.stringify(played.turns.map(packTurn)),
        batter_ids: JSON.stringify(played.turns.flatMap(({ batterId }) => batterId ?? [])),
    };
}

const parseJoined = <Item>(json: string | null): Item[] => JSON.parse(`[${json ?? ''}]`) as Item[];

/** One sum per count, which is null once a line lacks it. */
function addPacked(sums: PackedCounts, counts: PackedCounts): void {
    for (let index = 0; index < sums.length; index++) {
        const count = counts[index] ?? null;
        if (count === 0) continue;
        const sum = sums[index] ?? null;
        sums[index] = count === null || sum === null ? null : sum + count;
    }
}

export function unpackCounts(role: StatRole, packed: PackedCounts): Counts {
    const names = COUNT_NAMES[role];
    // Copying a whole line is quicker than growing one, and deleting from it would slow every later use.
    const isWhole = packed.length === names.length && !packed.includes(null);
    const counts: Counts = isWhole ? { ...NO_GAMES[role] } : {};
    names.forEach((name, index) => {
        const count = packed[index] ?? null;
        if (count !== null && (count !== 0 || !isWhole)) counts[name] = count;
    });
    return counts;
}

/** A spell while its lines are being added. */
interface Run {
    first: PackedLine;
    last: PackedLine;
    games: number;
    gamesWithPlays: number;
    sums: PackedCounts;
    turns: Turn[];
}

function addTurns(turns: Turn[], codes: number[], batterIds: string[] | undefined, wantedIds: Set<string>): void {
    for (let index = 0; index < codes.length; index++) {
        const turn = unpackTurn(codes[index] as number);
        const batterId = batterIds?.[index];
        turns.push(batterId && wantedIds.has(batterId) ? { batterId, ...turn } : turn);
    }
}

function spellOf({ player_id, role, competition }: JoinedRows, { first, last, games, gamesWithPlays, sums, turns }: Run): Spell {
    const [phase, teamId] = last[2].split(' ') as [Phase, string];
    return {
        playerId: player_id,
        role,
        teamId,
        opponentId: last[3],
        phase,
        competition,
        games,
        gamesWithPlays,
        counts: unpackCounts(role, sums),
        turns,
        firstSequence: first[1],
        lastSequence: last[1],
        totals: last[6] ?? null,
    };
}

const byPlay = (a: PackedLine, b: PackedLine): number => a[1] - b[1] || (a[0] < b[0] ? -1 : 1);

export function unpackLedger(joined: JoinedRows, detail: Detail): Ledger {
    const lines = parseJoined<PackedLine>(joined.line);
    const codes = parseJoined<number[]>(joined.turns);
    const batterIds = parseJoined<string[]>(joined.batter_ids);
    const lineAt = (index: number): PackedLine => lines[index] as PackedLine;
    const order = lines.map((_, index) => index).sort((a, b) => byPlay(lineAt(a), lineAt(b)));

    const runs: Run[] = [];
    for (const index of order) {
        const line = lineAt(index);
        const isApart = detail.isByOpponent || line[2].startsWith('postseason');
        // A player has a dozen runs or so, and searching them is quicker than hashing each line's setting.
        let run = runs.find(({ first }) => (!isApart || first[3] === line[3]) && first[2] === line[2]);
        if (!run) {
            const sums = COUNT_NAMES[joined.role].map(() => 0);
            runs.push((run = { first: line, last: line, games: 0, gamesWithPlays: 0, sums, turns: [] }));
        }
        run.last = line;
        run.games += 1;
        run.gamesWithPlays += line[4];
        addPacked(run.sums, line[5]);
        const played = codes[index];
        if (played) addTurns(run.turns, played, batterIds[index], detail.batterIds);
    }
    return {
        playerId: joined.player_id,
        role: joined.role,
        latest: order.slice(-RECENT_GAMES).reverse().map(lineAt),
        meetings: runs.map(({ last }) => ({ opponentId: last[3], gameId: last[0] })),
        spells: runs.map((run) => spellOf(joined, run)),
    };
}
