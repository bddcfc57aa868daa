import { sql, type RawBuilder } from 'kysely';
import { findClub, type StatLine, type StatScope, type Team } from '@/domain';
import {
    castOf,
    competitionOf,
    FAMILIES,
    headToHeadCompetitions,
    isSpecialPhase,
    lastFiveLines,
    linesBefore,
    sequenceOf,
    type CastMember,
    type Family,
    type Gap,
    type Outing,
    type Past,
} from '@/domain/history';
import type { GameState, Listing } from '../context';
import { unpackCounts, unpackLedger, type Ledger } from './packedLines';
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

const joined = (column: string, isWanted: boolean): RawBuilder<string | null> =>
    isWanted ? sql`string_agg(${sql.ref(column)}, ',')` : sql`null`;

/** The database joins each player's rows into one, which is several times quicker than handing over each. */
async function ledgersIn({ lines }: Earlier, families: Family[], cast: CastMember[]): Promise<Ledger[]> {
    const groups = ['competition', 'player_id', 'role'] as const;
    const rows = await lines
        .where('role', 'in', [...new Set(families.map(({ role }) => role))])
        .select(groups)
        .select([
            joined('line', true).as('line'),
            joined(
                'turns',
                families.some(({ basis }) => basis === 'plays')
            ).as('turns'),
            joined(
                'batter_ids',
                families.some(({ isFiledUnderGroup }) => isFiledUnderGroup)
            ).as('batter_ids'),
        ])
        .groupBy(groups)
        .execute();
    const batterIds = new Set(cast.map(({ playerId }) => playerId));
    const isByOpponent = families.some(({ namesOpponent }) => namesOpponent);
    return rows.map((row) => unpackLedger(row, { batterIds, isByOpponent }));
}

async function gapsIn({ finals }: Earlier): Promise<Gap[]> {
    const rows = await finals.where('coverage', '=', 'score').select(['away_id', 'home_id', 'phase', 'sequence']).execute();
    return rows.flatMap(({ away_id, home_id, ...game }) => [away_id, home_id].map((teamId) => ({ teamId, ...game })));
}

/** The teams other than the clubs that the players have met, each from one of those games. */
async function opponentsOf(view: View, ledgers: Ledger[]): Promise<Team[]> {
    const gameIds = new Map<string, string>();
    for (const { meetings } of ledgers) for (const { opponentId, gameId } of meetings) gameIds.set(opponentId, gameId);
    const wanted = [...gameIds].filter(([teamId]) => !findClub(teamId)).map(([, gameId]) => gameId);
    return [...(await listingsById(view, wanted)).values()].flatMap(({ teams }) => teams);
}

async function lacksAny(view: View, seasons: string[][]): Promise<boolean> {
    for (const competitions of seasons) {
        if (!(await view.finals.where('competition', 'in', competitions).select('game_id').limit(1).executeTakeFirst()))
            return true;
    }
    return false;
}

async function outingsOf(view: View, ledgers: Ledger[]): Promise<Outing[]> {
    const latest = ledgers.flatMap(({ playerId, role, latest: lines }) => lines.map((line) => ({ playerId, role, line })));
    const listings = await listingsById(
        view,
        latest.map(({ line: [gameId] }) => gameId)
    );
    return latest.flatMap(({ playerId, role, line }) => {
        const [gameId, sequence, , opponentId] = line;
        const listing = listings.get(gameId);
        if (!listing) return [];
        const opponent = listing.teams.find(({ id }) => id === opponentId);
        return { playerId, role, sequence, counts: unpackCounts(role, line[5]), game: listing.game, opponent };
    });
}

/** A scope's lines as they stood before a game, for all its players or for some. */
export async function historyOf(view: View, state: GameState, scope: StatScope, cast = castOf(state.scored)): Promise<StatLine[]> {
    if (scope === 'game' || cast.length === 0) return [];
    if (scope === 'special' && !isSpecialPhase(state.scored.game.phase)) return [];
    const { record, scored } = state;
    const seasons = scope === 'vsPitcher3y' ? headToHeadCompetitions(scored.game) : [[competitionOf(scored.game)]];
    const earlier = earlierThan(view, state, seasons.flat(), cast);
    const ledgers = await ledgersIn(earlier, FAMILIES[scope === 'last5' ? 'season' : scope], cast);
    const opponents = scope === 'split' ? await opponentsOf(view, ledgers) : [];
    const past: Past = {
        record,
        scored,
        cast,
        spells: ledgers.flatMap(({ spells }) => spells),
        gaps: await gapsIn(earlier),
        teams: new Map([...opponents, ...scored.teams].filter(({ id }) => !findClub(id)).map((team) => [team.id, team])),
        lacksSeason: await lacksAny(view, seasons.slice(1)),
    };
    return scope === 'last5' ? lastFiveLines(past, await outingsOf(view, ledgers)) : linesBefore(scope, past);
}
