import { BATTING_COUNTS, PITCHING_COUNTS, type Counts, type Phase, type StatRole } from '@/domain';
import { groupBy, NO_GAMES, type Contribution, type RunningTotals, type Spell, type Turn } from '@/domain/history';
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

/** One player's lines in one role and competition, and their sums. */
export interface Ledger {
    playerId: string;
    role: StatRole;
    lines: PackedLine[];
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

export function sumPacked(role: StatRole, lines: PackedLine[]): Counts {
    const counts = { ...NO_GAMES[role] };
    COUNT_NAMES[role].forEach((name, index) => {
        let sum = 0;
        for (const line of lines) sum += line[5][index] ?? NaN;
        if (Number.isNaN(sum)) delete counts[name];
        else if (sum > 0) counts[name] = sum;
    });
    return counts;
}

interface Row {
    line: PackedLine;
    codes: number[] | undefined;
    batterIds: string[] | undefined;
}

function turnsOf(rows: Row[], wantedIds: Set<string>): Turn[] {
    const turns: Turn[] = [];
    for (const { codes, batterIds } of rows) {
        codes?.forEach((code, index) => {
            const batterId = batterIds?.[index];
            turns.push(batterId && wantedIds.has(batterId) ? { batterId, ...unpackTurn(code) } : unpackTurn(code));
        });
    }
    return turns;
}

function spellOf({ player_id, role, competition }: JoinedRows, rows: Row[], detail: Detail): Spell {
    const lines = rows.map(({ line }) => line);
    const [, lastSequence, setting, opponentId, , , totals = null] = lines.at(-1) as PackedLine;
    const [phase, teamId] = setting.split(' ') as [Phase, string];
    return {
        playerId: player_id,
        role,
        teamId,
        opponentId,
        phase,
        competition,
        games: lines.length,
        gamesWithPlays: lines.reduce((games, line) => games + line[4], 0),
        counts: sumPacked(role, lines),
        turns: turnsOf(rows, detail.batterIds),
        firstSequence: lines[0]?.[1] ?? lastSequence,
        lastSequence,
        totals,
    };
}

/** The lines come out oldest first. */
export function unpackLedger(joined: JoinedRows, detail: Detail): Ledger {
    const codes = parseJoined<number[]>(joined.turns);
    const batterIds = parseJoined<string[]>(joined.batter_ids);
    const rows = parseJoined<PackedLine>(joined.line)
        .map((line, index): Row => ({ line, codes: codes[index], batterIds: batterIds[index] }))
        .sort((a, b) => a.line[1] - b.line[1] || (a.line[0] < b.line[0] ? -1 : 1));

    const spells = [...groupBy(rows, ({ line }) => line[2])].flatMap(([setting, alike]) => {
        const isApart = detail.isByOpponent || setting.startsWith('postseason');
        return (isApart ? [...groupBy(alike, ({ line }) => line[3]).values()] : [alike]).map((part) =>
            spellOf(joined, part, detail)
        );
    });
    return { playerId: joined.player_id, role: joined.role, lines: rows.map(({ line }) => line), spells };
}
