import isEqual from 'fast-deep-equal';
import { sql, type ExpressionBuilder } from 'kysely';
import { fillPlayer, profilesOf, uniqueById, type Player, type PlayerSearch, type Team } from '@/domain';
import { gameOrderOf, isOfficial } from '@/domain/history';
import type { ChangedBatch, GameChange } from '../context';
import { keyChunks, insertRows, selectIn, type Tables } from '../db';
import { anyMatch, BETTER_MATCHES, parseSearch, searchTextOf } from './searchText';
import type { HistoryPlayersTable } from './stats.tables';
import type { View } from './view';

const MOST_FOUND = 50;

/** A player as one game names him. */
type Sighting = Pick<HistoryPlayersTable, 'season' | 'is_club_game' | 'game_order' | 'arrived_at'> & { player: Player; team: Team };

const sightingIn = ({ season, is_club_game, game_order, arrived_at, player, team }: HistoryPlayersTable): Sighting => ({
    season,
    is_club_game,
    game_order,
    arrived_at,
    player: JSON.parse(player),
    team: JSON.parse(team),
});

function sightingsOf({ record, scored: { game, teams }, arrivedAt }: GameChange, now: number): Sighting[] {
    const isClubGame = isOfficial(game) && game.phase !== 'allstar' && game.genre !== 'national';
    const when = {
        season: game.season,
        is_club_game: Number(isClubGame),
        game_order: gameOrderOf(game),
        arrived_at: arrivedAt ?? now,
    };
    return profilesOf(record).flatMap((player) => {
        const team = teams.find(({ id }) => id === player.teamId);
        return team ? { ...when, player, team } : [];
    });
}

/** The later of the two, with what only the other knows of him. */
function merge(known: Sighting, fresh: Sighting): Sighting {
    const lead = fresh.season - known.season || fresh.is_club_game - known.is_club_game || fresh.game_order - known.game_order;
    const [later, earlier] = lead >= 0 ? [fresh, known] : [known, fresh];
    // Some sources run surname and given name together, which would leave a list with both spellings.
    const { name, nameJa = later.player.nameJa } = earlier.player;
    const parted = name.replace(' ', '') === later.player.name && name !== later.player.name && { name, nameJa };
    const player = { ...fillPlayer(later.player, earlier.player), ...parted };
    return { ...later, arrived_at: Math.min(known.arrived_at, fresh.arrived_at), player };
}

/** Pitches and plays name nobody new. The final catches whatever came along with them. */
const mayNamePlayers = ({ scored: { game }, previousGame, events }: GameChange): boolean =>
    !game.isReplay &&
    (game.status !== 'live' ||
        previousGame?.status !== 'live' ||
        events.length === 0 ||
        events.some(({ kind }) => kind === 'substitution'));

/** Keeps the list of players in step with the games that name them. */
export async function indexPlayers({ db, changes, now }: ChangedBatch): Promise<void> {
    const sightings = changes.filter(mayNamePlayers).flatMap((change) => sightingsOf(change, now));
    const rows = await selectIn([...new Set(sightings.map(({ player }) => player.id))], (ids) =>
        db.selectFrom('history_players').selectAll().where('player_id', 'in', ids).execute()
    );
    const stored = new Map(rows.map((row) => [row.player_id, sightingIn(row)]));
    const latest = new Map(stored);
    for (const sighting of sightings) {
        const known = latest.get(sighting.player.id);
        latest.set(sighting.player.id, known ? merge(known, sighting) : sighting);
    }

    const changed = [...latest]
        .filter(([id, sighting]) => !isEqual(sighting, stored.get(id)))
        .map(([id, { player, team, ...when }]) => ({
            player_id: id,
            search_text: searchTextOf(player),
            number: player.number,
            ...when,
            player: JSON.stringify(player),
            team: JSON.stringify(team),
        }));
    for (const ids of keyChunks(changed.map(({ player_id }) => player_id))) {
        await db.deleteFrom('history_players').where('player_id', 'in', ids).execute();
    }
    await insertRows(db, 'history_players', changed);
}

/** Without those whom only removed games named, and newcomers whom the delay still holds back. */
const namedPlayers = ({ db, moment }: View) =>
    db
        .selectFrom('history_players')
        .selectAll()
        .where('arrived_at', '<=', moment)
        .where(sql<boolean>`exists (select 1 from game_players where game_players.player_id = history_players.player_id)`);

export async function findPlayer(view: View, id: string): Promise<Sighting | undefined> {
    const row = await namedPlayers(view).where('player_id', '=', id).executeTakeFirst();
    return row && sightingIn(row);
}

export async function playersById(view: View, ids: string[]): Promise<Player[]> {
    const rows = await selectIn(ids, (some) => namedPlayers(view).where('player_id', 'in', some).execute());
    return rows.map((row) => sightingIn(row).player);
}

const allMatch = (words: string[], patternsOf: typeof anyMatch) => (row: ExpressionBuilder<Tables, 'history_players'>) =>
    row.and(words.map((word) => row.or(patternsOf(word).map((pattern) => row('search_text', 'like', pattern)))));

/** Every word must be in one of his names, or be his number. Among equal matches, the latest season comes first. */
export async function searchPlayers(view: View, text: string): Promise<PlayerSearch> {
    const { words, numbers } = parseSearch(text);
    let query = namedPlayers(view);
    for (const number of numbers) query = query.where('number', '=', number);
    if (words.length > 0) {
        query = query.where(allMatch(words, anyMatch));
        for (const patternsOf of BETTER_MATCHES) query = query.orderBy(allMatch(words, patternsOf), 'desc');
    }
    const ordered = query
        .orderBy('season', 'desc')
        .orderBy('is_club_game', 'desc')
        .orderBy('game_order', 'desc')
        .orderBy('player_id');
    const rows = words.length + numbers.length > 0 ? await ordered.limit(MOST_FOUND + 1).execute() : [];
    const found = rows.slice(0, MOST_FOUND).map(sightingIn);
    return {
        players: found.map(({ player }) => player),
        teams: uniqueById(found.map(({ team }) => team)),
        lastSeasons: Object.fromEntries(found.map(({ player, season }) => [player.id, season])),
        hasMore: rows.length > MOST_FOUND,
    };
}
