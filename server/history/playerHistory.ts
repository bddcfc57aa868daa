import { sql, type RawBuilder } from 'kysely';
import { sumCounts, type Counts, type StatLine, type StatScope, type Team } from '@/domain';
import {
    castOf,
    competitionOf,
    FAMILIES,
    headToHeadCompetitions,
    lastFiveLines,
    linesBefore,
    RECENT_GAMES,
    runningTotalsOf,
    sequenceOf,
    type CastMember,
    type Gap,
    type Outing,
    type Past,
    type Spell,
} from '@/domain/history';
import type { GameState, Listing } from '../context';
import { unpackTurns } from './packedTurns';
import type { View } from './view';

/** The view, narrowed to some players' games before one game. */
type Earlier = Pick<View, 'finals' | 'lines'>;

function earlierThan(view: View, { record, scored }: GameState, competitions: string[], cast: CastMember[]): Earlier {
    // A replay stands where its original does.
    const game = { ...scored.game, ...record.header.replayOf };
    const isEarlier = sql<boolean>`competition in (${sql.join(competitions)}) and sequence < ${sequenceOf(game)} and game_id <> ${game.id}`;
    const playerIds = cast.map(({ playerId }) => playerId);
    return { finals: view.finals.where(isEarlier), lines: view.lines.where(isEarlier).where('player_id', 'in', playerIds) };
}

async function listingsById(view: View, gameIds: string[]): Promise<Map<string, Listing>> {
    const { value } = await view.games.listings([...new Set(gameIds)], view.delay);
    return new Map(value.map((listing) => [listing.game.id, listing]));
}

const joined = (column: string, isWanted = true): RawBuilder<string | null> =>
    isWanted ? sql`string_agg(${sql.ref(column)}, ',')` : sql`null`;

/** The database joins each player's rows into a few long ones, which is several times quicker than handing over each. */
async function spellsIn({ lines }: Earlier, scope: StatScope): Promise<(Spell & { someGameId: string })[]> {
    const families = scope === 'game' || scope === 'last5' ? FAMILIES.season : FAMILIES[scope];
    const roles = [...new Set(families.map(({ role }) => role))];
    const needsTurns = families.some(({ basis }) => basis === 'plays');
    const needsBatters = families.some(({ isFiledUnderGroup }) => isFiledUnderGroup);
    const groups = ['competition', 'player_id', 'role', 'team_id', 'opponent_id', 'phase'] as const;
    const rows = await lines
        .where('role', 'in', roles)
        .select(groups)
        .select(({ fn }) => [
            fn.countAll<number>().as('games'),
            fn.sum<number>('has_plays').as('gamesWithPlays'),
            fn.min('sequence').as('firstSequence'),
            fn.max('sequence').as('lastSequence'),
            fn.max('game_id').as('someGameId'),
            fn.max('total_w').as('w'),
            fn.max('total_l').as('l'),
            fn.max('total_sv').as('sv'),
            joined('counts').as('counts'),
            joined('turns', needsTurns).as('turns'),
            joined('batter_ids', needsBatters).as('batter_ids'),
        ])
        .groupBy([...groups, sql`total_w is null`])
        .execute();
    return rows.map((row) => ({
        playerId: row.player_id,
        role: row.role,
        teamId: row.team_id,
        opponentId: row.opponent_id,
        phase: row.phase,
        competition: row.competition,
        games: row.games,
        gamesWithPlays: row.gamesWithPlays,
        firstSequence: row.firstSequence,
        lastSequence: row.lastSequence,
        someGameId: row.someGameId,
        totals: runningTotalsOf(row),
        counts: sumCounts(JSON.parse(`[${row.counts}]`) as Counts[]),
        turns: unpackTurns(row),
    }));
}

async function gapsIn({ finals }: Earlier): Promise<Gap[]> {
    const rows = await finals.where('coverage', '=', 'score').select(['away_id', 'home_id', 'phase', 'sequence']).execute();
    return rows.flatMap(({ away_id, home_id, ...game }) => [away_id, home_id].map((teamId) => ({ teamId, ...game })));
}

async function opponentsOf(view: View, spells: { opponentId: string; someGameId: string }[]): Promise<Team[]> {
    const gameIds = new Map(spells.map(({ opponentId, someGameId }) => [opponentId, someGameId]));
    return [...(await listingsById(view, [...gameIds.values()])).values()].flatMap(({ teams }) => teams);
}

async function lacksAny(view: View, seasons: string[][]): Promise<boolean> {
    for (const competitions of seasons) {
        if (!(await view.finals.where('competition', 'in', competitions).select('game_id').limit(1).executeTakeFirst()))
            return true;
    }
    return false;
}

async function outingsIn(view: View, { lines }: Earlier): Promise<Outing[]> {
    const ranked = lines
        .select(['player_id', 'role', 'sequence', 'game_id', 'opponent_id', 'counts'])
        .select(sql<number>`row_number() over (partition by player_id, role order by sequence desc, game_id desc)`.as('recency'));
    const rows = await view.db
        .selectFrom(ranked.as('ranked'))
        .selectAll()
        .where('recency', '<=', RECENT_GAMES)
        .orderBy('recency')
        .execute();
    const listings = await listingsById(
        view,
        rows.map(({ game_id }) => game_id)
    );
    return rows.flatMap(({ player_id: playerId, role, sequence, ...row }) => {
        const listing = listings.get(row.game_id);
        if (!listing) return [];
        const opponent = listing.teams.find(({ id }) => id === row.opponent_id);
        return { playerId, role, sequence, counts: JSON.parse(row.counts) as Counts, game: listing.game, opponent };
    });
}

/** A scope's lines as they stood before a game, for all its players or for some. */
export async function historyOf(view: View, state: GameState, scope: StatScope, cast = castOf(state.scored)): Promise<StatLine[]> {
    if (scope === 'game' || cast.length === 0) return [];
    const { record, scored } = state;
    const seasons = scope === 'vsPitcher3y' ? headToHeadCompetitions(scored.game) : [[competitionOf(scored.game)]];
    const earlier = earlierThan(view, state, seasons.flat(), cast);
    const spells = await spellsIn(earlier, scope);
    const past: Past = {
        record,
        scored,
        cast,
        spells,
        gaps: await gapsIn(earlier),
        opponents: scope === 'split' ? await opponentsOf(view, spells) : [],
        lacksSeason: await lacksAny(view, seasons.slice(1)),
    };
    return scope === 'last5' ? lastFiveLines(past, await outingsIn(view, earlier)) : linesBefore(scope, past);
}
