import isEqual from 'fast-deep-equal';
import { groupBy, type GameRecord, type HeadedRecord, type RosterEntry } from '@/domain';
import { insertRows, selectIn, type Db, type Tables } from '../db';

const EVERY_SEASON = 0;

/** Every row that the roster has ever had for some players, oldest first, by player. */
type RosterRows = Map<string, Tables['roster'][]>;

export const playerIdsOf = ({ players = [], box }: GameRecord): string[] => [
    ...new Set([...players, ...(box?.players ?? [])].map(({ id }) => id)),
];

export async function rosterRowsOf(db: Db, playerIds: string[]): Promise<RosterRows> {
    const rows = await selectIn([...new Set(playerIds)], (ids) =>
        db.selectFrom('roster').selectAll().where('player_id', 'in', ids).orderBy('sequence').execute()
    );
    return groupBy(rows, ({ player_id }) => player_id);
}

/** His entry for a season, or the one for every season, as it stood once that batch had landed. */
function entryOf(roster: RosterRows, playerId: string, sequence: number, season = EVERY_SEASON): RosterEntry | undefined {
    const row = roster.get(playerId)?.findLast((each) => each.season === season && each.sequence <= sequence);
    return row && JSON.parse(row.entry);
}

export const entriesFor = (roster: RosterRows, record: HeadedRecord, sequence: number): RosterEntry[] =>
    playerIdsOf(record).flatMap((id) =>
        [record.header.season, EVERY_SEASON].flatMap((season) => entryOf(roster, id, sequence, season) ?? [])
    );

/** Adds each entry's fields to what is known of that player and season, and gives the entries that were news. */
export async function storeRoster(db: Db, entries: RosterEntry[], sequence: number): Promise<RosterEntry[]> {
    const playerIds = entries.map(({ id }) => id);
    const roster = await rosterRowsOf(db, playerIds);
    const changed = new Map<string, RosterEntry>();
    for (const entry of entries) {
        const key = `${entry.id} ${entry.season}`;
        const known = changed.get(key) ?? entryOf(roster, entry.id, sequence, entry.season);
        // A null means that this source does not know the field, and must not erase a value from another.
        const merged = {
            ...known,
            ...Object.fromEntries(Object.entries(entry).filter(([, value]) => value !== null)),
            id: entry.id,
        };
        if (!isEqual(merged, known)) changed.set(key, merged);
    }
    const rows = [...changed.values()].map((entry) => ({
        player_id: entry.id,
        season: entry.season ?? EVERY_SEASON,
        sequence,
        entry: JSON.stringify(entry),
    }));
    await insertRows(db, 'roster', rows);
    return [...changed.values()];
}

/** The listed games that name one of these players, in the season of his entry if it has one. */
export async function gamesTouchedBy(db: Db, entries: RosterEntry[]): Promise<string[]> {
    const gameIds = new Set<string>();
    for (const season of new Set(entries.map((entry) => entry.season))) {
        const games = db
            .selectFrom('game_players')
            .innerJoin('games', 'games.id', 'game_players.game_id')
            .select('game_id')
            .distinct();
        const ofSeason = season === undefined ? games.where('season', 'is not', null) : games.where('season', '=', season);
        const playerIds = entries.filter((entry) => entry.season === season).map(({ id }) => id);
        for (const row of await selectIn(playerIds, (ids) => ofSeason.where('player_id', 'in', ids).execute()))
            gameIds.add(row.game_id);
    }
    return [...gameIds].sort();
}

/** Moves whenever any entry does. */
export async function rosterVersion(db: Db): Promise<number | null> {
    const latest = db.selectFrom('roster').select(({ fn }) => fn.max('sequence').as('sequence'));
    return (await latest.executeTakeFirstOrThrow()).sequence;
}
