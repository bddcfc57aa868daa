import { sql, type RawBuilder } from 'kysely';
import type { Phase, StatRole } from '@/domain';
import { sliceTurns, type Contribution, type RunningTotals, type Spell } from '@/domain/history';
import { chunksOf, type Db } from '../db';
import { packLine, sliceLines, stretchesBefore, sumLines } from './packedLines';
import type { HistoryLinesTable, HistorySpellsTable } from './stats.tables';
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
        batter_ids: played.batterIds.map((id) => `${id},`).join(''),
    };
}

const joined = (column: keyof HistoryLinesTable | keyof HistorySpellsTable, separator = ''): RawBuilder<string> =>
    sql`string_agg(${sql.ref(column)}, ${sql.lit(separator)})`;

const SPELL_KEY = ['competition', 'player_id', 'role', 'setting', 'opponent_id'] as const;

/** Joins afresh the lines of each spell that these games have a part in. No reader's delay reaches back beyond `horizon`. */
export async function rejoinSpells(db: Db, gameIds: string[], horizon: number): Promise<void> {
    const key = sql.join(SPELL_KEY.map((column) => sql.ref(column)));
    for (const ids of chunksOf(gameIds)) {
        const isTouched = sql<boolean>`(${key}) in (select ${key} from history_lines where game_id in (${sql.join(ids)}))`;
        const spells = db
            .selectFrom('history_lines')
            .where(isTouched)
            .where('valid_to', '>', horizon)
            .select(({ fn }) => [
                ...SPELL_KEY,
                // A line keeps a row of its own only while a delay can hide it.
                sql`case when valid_from > ${horizon} then valid_from else 0 end`.as('since'),
                'valid_to',
                fn.max('sequence').as('last_sequence'),
                joined('game_id', ',').as('game_ids'),
                joined('line').as('lines'),
                joined('turns').as('turns'),
                joined('batter_ids').as('batter_ids'),
            ])
            .groupBy([...SPELL_KEY, 'since', 'valid_to']);
        await db.deleteFrom('history_spells').where(isTouched).execute();
        await db
            .insertInto('history_spells')
            .columns([...SPELL_KEY, 'valid_from', 'valid_to', 'last_sequence', 'game_ids', 'lines', 'turns', 'batter_ids'])
            .expression(spells)
            .execute();
    }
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

type Played = Pick<StoredSpell, 'lines' | 'gameIds' | 'turns' | 'batterIds'>;

function playedBefore(sequence: number, role: StatRole, all: Played): Played {
    const stretches = stretchesBefore(all.lines, role, sequence);
    return {
        lines: stretches.map(({ games }) => sliceLines(all.lines, role, ...games)).join(''),
        gameIds: ([] as string[]).concat(...stretches.map(({ games }) => all.gameIds.slice(...games))),
        turns: stretches.map(({ turns }) => sliceTurns(all.turns, ...turns)).join(''),
        batterIds: ([] as string[]).concat(...stretches.map(({ turns }) => all.batterIds.slice(...turns))),
    };
}

type SpellParts = [
    lastSequence: string,
    lines: string,
    gameIds: string,
    turns: string,
    batterIds: string,
    competition: string,
    playerId: string,
    role: StatRole,
    phase: Phase,
    teamId: string,
    totals: string,
    opponentId?: string,
];

function spellOf(text: string, cutoff: number): StoredSpell | null {
    const [last, lines, gameIds, turns, batters, competition, playerId, role, phase, teamId, , opponentId = ''] = text.split(
        ' '
    ) as SpellParts;
    const all = {
        lines,
        turns,
        gameIds: gameIds ? gameIds.split(',') : [],
        batterIds: batters ? batters.slice(0, -1).split(',') : [],
    };
    const played = Number(last) < cutoff ? all : playedBefore(cutoff, role, all);
    if (!played.lines) return null;
    const { games, gamesWithPlays, counts, firstSequence, lastSequence, totals } = sumLines(played.lines, role);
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
        turns: played.turns,
        batterIds: played.batterIds,
        firstSequence,
        lastSequence,
        totals,
        lines: played.lines,
        gameIds: played.gameIds,
    };
}

/**
 * The spells as they stood before the sequence `cutoff`.
 * The database joins each one's rows and columns into one text, which is quicker than handing over each.
 */
export async function spellsIn(stored: View['spells'], cutoff: number, roles: StatRole[], detail: Detail): Promise<StoredSpell[]> {
    const groups = SPELL_KEY.filter((column) => detail.byOpponent || column !== 'opponent_id');
    const parts = [
        sql`max(last_sequence)`,
        joined('lines'),
        detail.gameIds ? joined('game_ids', ',') : sql.lit(''),
        detail.turns ? joined('turns') : sql.lit(''),
        detail.batterIds ? joined('batter_ids') : sql.lit(''),
        ...groups.map((column) => sql.ref(column)),
    ];
    const rows = await stored
        .where('role', 'in', roles)
        .select(sql<string>`concat_ws(' ', ${sql.join(parts)})`.as('text'))
        .groupBy(groups)
        .execute();
    return rows.map(({ text }) => spellOf(text, cutoff)).filter((spell) => spell !== null);
}
