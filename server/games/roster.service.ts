import isEqual from 'fast-deep-equal';
import type { GameRecord, RosterEntry } from '@/domain';
import { insertRows, selectIn, type Db } from '../db';

const EVERY_SEASON = 0;

interface Edition {
    sequence: number;
    entry: RosterEntry;
}

export const playerIdsOf = ({ players = [], box }: GameRecord): string[] => [
    ...new Set([...players, ...(box?.players ?? [])].map(({ id }) => id)),
];

/** Every edition of the roster entries of some players. */
export class RosterHistory {
    private readonly editionsByPlayer = new Map<string, Edition[]>();

    static async load(db: Db, playerIds: string[]): Promise<RosterHistory> {
        const history = new RosterHistory();
        const rows = await selectIn([...new Set(playerIds)], (ids) =>
            db.selectFrom('roster').selectAll().where('player_id', 'in', ids).orderBy('sequence').execute()
        );
        for (const { player_id: id, sequence, entry } of rows) {
            history.editionsByPlayer.set(id, [...(history.editionsByPlayer.get(id) ?? []), { sequence, entry: JSON.parse(entry) }]);
        }
        return history;
    }

    /** His entry for a season, or the one for every season, as it stood once that batch had landed. */
    entryOf(playerId: string, season: number | undefined, sequence: number): RosterEntry | undefined {
        const editions = this.editionsByPlayer.get(playerId);
        return editions?.findLast((edition) => edition.entry.season === season && edition.sequence <= sequence)?.entry;
    }

    entriesFor(record: GameRecord, sequence: number): RosterEntry[] {
        const ids = playerIdsOf(record);
        return [record.header?.season, undefined].flatMap((season) =>
            ids.flatMap((id) => this.entryOf(id, season, sequence) ?? [])
        );
    }
}

/** Adds each entry's fields to what is known of that player and season, and gives the entries that were news. */
export async function storeRoster(db: Db, entries: RosterEntry[], sequence: number): Promise<RosterEntry[]> {
    const history = await RosterHistory.load(
        db,
        entries.map(({ id }) => id)
    );
    const changed = new Map<string, RosterEntry>();
    for (const entry of entries) {
        const key = `${entry.id} ${entry.season}`;
        const known = changed.get(key) ?? history.entryOf(entry.id, entry.season, sequence);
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
    return (
        await db
            .selectFrom('roster')
            .select(({ fn }) => fn.max('sequence').as('latest'))
            .executeTakeFirstOrThrow()
    ).latest;
}
