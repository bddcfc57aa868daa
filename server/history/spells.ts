import { sql, type RawBuilder } from 'kysely';
import type { Phase, StatRole } from '@/domain';
import type { Contribution, RunningTotals, Spell, Turn } from '@/domain/history';
import { packLine, sumLines } from './packedLines';
import { packTurns, unpackTurns } from './packedTurns';
import type { HistoryLinesTable } from './tables';
import type { View } from './view';

type PlayedColumns = Omit<HistoryLinesTable, 'game_id' | 'valid_from' | 'valid_to' | 'competition' | 'sequence'>;

/** A player's row for one game. */
export function columnsOf(played: Contribution, sequence: number, totals: RunningTotals | null): PlayedColumns {
    return {
        player_id: played.playerId,
        role: played.role,
        setting: `${played.phase} ${played.teamId} ${totals !== null}`,
        opponent_id: played.opponentId,
        line: packLine(played, sequence, totals),
        turns: packTurns(played.turns),
        batter_ids: played.turns.map(({ batterId }) => (batterId ? `${batterId} ` : '')).join(''),
    };
}

/** What a scope needs besides the sums of game lines. Each part costs time. */
export interface Detail {
    /** Without it, a spell covers all opponents and names none. */
    byOpponent?: boolean;
    turns?: boolean;
    /** A pitcher's turns name these batters. */
    batterIds?: Set<string>;
    gameIds?: boolean;
}

export interface StoredSpell extends Spell {
    /** Its packed lines, and the id of each one's game if that was asked for. */
    lines: string;
    gameIds: string[];
}

function namingBatters(turns: Turn[], batterIds: string, wantedIds: Set<string>): Turn[] {
    const ids = batterIds.split(' ');
    return turns.map((turn, index) => (wantedIds.has(ids[index] ?? '') ? { batterId: ids[index], ...turn } : turn));
}

const joined = (column: keyof HistoryLinesTable, isWanted: unknown, separator = ''): RawBuilder<string> =>
    isWanted ? sql`string_agg(${sql.ref(column)}, ${sql.lit(separator)})` : sql.lit('');

type SpellFields = [
    competition: string,
    playerId: string,
    role: StatRole,
    setting: string,
    opponentId: string,
    lines: string,
    turns: string,
    batterIds: string,
    gameIds: string,
];

/** The database joins each spell's rows and columns into one text, which is several times quicker than handing over each. */
export async function spellsIn(stored: View['lines'], roles: StatRole[], detail: Detail): Promise<StoredSpell[]> {
    const groups = ['competition', 'player_id', 'role', 'setting'] as const;
    const fields = [
        ...groups.map((column) => sql.ref(column)),
        detail.byOpponent ? sql.ref('opponent_id') : sql.lit(''),
        joined('line', true),
        joined('turns', detail.turns),
        joined('batter_ids', detail.batterIds),
        joined('game_id', detail.gameIds, ' '),
    ];
    const rows = await stored
        .where('role', 'in', roles)
        .select(sql<string>`concat_ws(',', ${sql.join(fields)})`.as('text'))
        .groupBy(detail.byOpponent ? [...groups, 'opponent_id'] : groups)
        .execute();

    return rows.map(({ text }) => {
        const [competition, playerId, role, setting, opponentId, lines, packed, batterIds, gameIds] = text.split(
            ','
        ) as SpellFields;
        const [phase, teamId] = setting.split(' ') as [Phase, string];
        const turns = unpackTurns(packed);
        const { games, gamesWithPlays, counts, firstSequence, lastSequence, totals } = sumLines(lines, role);
        return {
            playerId,
            role,
            teamId,
            opponentId,
            phase,
            competition,
            games,
            gamesWithPlays,
            counts,
            turns: detail.batterIds ? namingBatters(turns, batterIds, detail.batterIds) : turns,
            firstSequence,
            lastSequence,
            totals,
            lines,
            gameIds: gameIds ? gameIds.split(' ') : [],
        };
    });
}
