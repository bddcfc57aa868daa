import { SIDES, type EventOf, type SavedTeam, type ScorerDesk } from '@/domain';
import type { ServerContext } from '../context';
import { notFound } from '../http';
import type { ScorersTable } from './scorers.tables';

const LISTED_GAMES = 100;
const SAVED_TEAMS = 40;
/** Enough for a club's starting pitchers to have had a game each. */
const GAMES_PER_TEAM = 7;

export async function deskOf({ db, games }: ServerContext, { code_hash, name }: ScorersTable): Promise<ScorerDesk> {
    const rows = await db
        .selectFrom('scorer_games')
        .innerJoin('games', 'games.id', 'scorer_games.game_id')
        .select('games.id')
        .where('code_hash', '=', code_hash)
        .where('date', 'is not', null)
        .orderBy('date', 'desc')
        .orderBy('games.sequence', 'desc')
        .limit(LISTED_GAMES)
        .execute();
    const { value: listings } = await games.listings(
        rows.map(({ id }) => id),
        0
    );
    const teams = listings.flatMap((listing) => listing.teams);
    return {
        name,
        games: listings.map(({ game }) => game),
        teams: teams.filter((team, index) => teams.findIndex(({ id }) => id === team.id) === index),
    };
}

/** A team, its players and its lineup, each as the latest game that has them gives them. */
export async function savedTeamOf({ db, games }: ServerContext, teamId: string): Promise<SavedTeam> {
    const rows = await db
        .selectFrom('games')
        .select('id')
        .where((game) => game.or([game('away_id', '=', teamId), game('home_id', '=', teamId)]))
        // A season's schedule, with no players in it, may lie ahead.
        .orderBy((game) => game.case().when('status', 'in', ['scheduled', 'postponed']).then(game.lit(1)).else(game.lit(0)).end())
        .orderBy('date', 'desc')
        .orderBy('sequence', 'desc')
        .limit(GAMES_PER_TEAM)
        .execute();

    let saved: SavedTeam | undefined;
    for (const { id } of rows) {
        const { header, players = [], box, events = [] } = (await games.state(id, 0)).value.record;
        const side = SIDES.find((each) => header[each].id === teamId);
        if (!side) continue;
        const { players: known } = (saved ??= { team: header[side], players: [], lineup: null });
        for (const player of [...players, ...(box?.players ?? [])]) {
            if (player.teamId === teamId && !known.some((other) => other.id === player.id)) known.push(player);
        }
        const lineup = events.findLast((event): event is EventOf<'lineup'> => event.kind === 'lineup' && event.side === side);
        if (lineup) saved.lineup ??= { batters: lineup.batters, pitcherId: lineup.pitcherId };
    }
    if (!saved) throw notFound(`team ${teamId}`);
    return saved;
}

export async function savedTeamsOf(context: ServerContext, scorer: ScorersTable): Promise<SavedTeam[]> {
    const saved: SavedTeam[] = [];
    for (const { id } of (await deskOf(context, scorer)).teams.slice(0, SAVED_TEAMS)) saved.push(await savedTeamOf(context, id));
    return saved;
}
