import { sql, type RawBuilder } from 'kysely';
import type { Phase, StatRole } from '@/domain';
import type { Contribution, RunningTotals, Spell } from '@/domain/history';
import { packLine, sumLines } from './packedLines';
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
        turns: played.turns,
        batter_ids: played.batterIds.map((id) => `${id} `).join(''),
    };
}

/** What a scope needs besides the sums of game lines. Each part costs time. */
export interface Detail {
    /** Without it, a spell covers all opponents and names none. */
    byOpponent?: boolean;
    turns?: boolean;
    batterIds?: boolean;
    gameIds?: boolean;
}

export interface StoredSpell extends Spell {
    /** Its packed lines, and the id of each one's game if that was asked for. */
    lines: string;
    gameIds: string[];
}

const joined = (column: keyof HistoryLinesTable, isWanted: unknown, separator = ''): RawBuilder<string> =>
    isWanted ? sql`string_agg(${sql.ref(column)}, ${sql.lit(separator)})` : sql.lit('');

type SpellNames = [
    competition: string,
    playerId: string,
    role: StatRole,
    phase: Phase,
    teamId: string,
    totals: string,
    opponentId: string,
];
type SpellTexts = [lines: string, turns: string, batterIds: string, gameIds: string];

/**
 * The database joins each spell's rows and columns into texts, which is several times quicker than handing over each.
 * The names come apart from the packed text, whose wide characters would slow down every reply that holds a piece of it.
 */
export async function spellsIn(stored: View['lines'], roles: StatRole[], detail: Detail): Promise<StoredSpell[]> {
    const groups = [
        'competition',
        'player_id',
        'role',
        'setting',
        ...(detail.byOpponent ? (['opponent_id'] as const) : []),
    ] as const;
    const texts = [
        joined('line', true),
        joined('turns', detail.turns),
        joined('batter_ids', detail.batterIds),
        joined('game_id', detail.gameIds, ' '),
    ];
    const rows = await stored
        .where('role', 'in', roles)
        .select(sql<string>`concat_ws(' ', ${sql.join(groups.map((column) => sql.ref(column)))})`.as('names'))
        .select(sql<string>`concat_ws(',', ${sql.join(texts)})`.as('text'))
        .groupBy(groups)
        .execute();

    return rows.map(({ names, text }) => {
        const [competition, playerId, role, phase, teamId, , opponentId = ''] = names.split(' ') as SpellNames;
        const [lines, turns, batterIds, gameIds] = text.split(',') as SpellTexts;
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
            turns,
            batterIds: batterIds ? batterIds.trimEnd().split(' ') : [],
            firstSequence,
            lastSequence,
            totals,
            lines,
            gameIds: gameIds ? gameIds.split(' ') : [],
        };
    });
}
