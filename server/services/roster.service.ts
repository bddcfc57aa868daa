import isEqual from 'fast-deep-equal';
import type { GameRecord, RosterEntry } from '@/domain';
import { insertRows, selectIn, type Db, type Tables } from '../db';

const EVERY_SEASON = 0;

type RosterRow = Tables['roster'];

export const playerIdsOf = ({ players = [], box }: GameRecord): string[] => [
    ...new Set([...players, ...(box?.players ?? [])].map(({ id }) => id)),
];

/** Every edition of the roster entries of some players. */
export class RosterHistory {
    private readonly rowsByPlayer = new Map<string, RosterRow[]>();

    static async load(db: Db, playerIds: string[]): Promise<RosterHistory> {
        const history = new RosterHistory();
        const rows = await selectIn([...new Set(playerIds)], (ids) =>
            db.selectFrom('roster').selectAll().where('player_id', 'in', ids).orderBy('season').orderBy('sequence').execute()
        );
        for (const row of rows) history.rowsByPlayer.set(row.player_id, [...(history.rowsByPlayer.get(row.player_id) ?? []), row]);
        return history;
    }

    /** As they stood once that batch had landed, one for each season. */
    entriesOf(playerId: string, sequence: number): RosterEntry[] {
        const rows = this.rowsByPlayer.get(playerId)?.filter((row) => row.sequence <= sequence) ?? [];
        return rows.filter((row, index) => rows[index + 1]?.season !== row.season).map(({ entry }) => JSON.parse(entry));
    }
}

/** Adds each entry's fields to what is known of that player and season, and gives the players for whom that was news. */
export async function storeRoster(db: Db, entries: RosterEntry[], sequence: number): Promise<string[]> {
    const history = await RosterHistory.load(
        db,
        entries.map(({ id }) => id)
    );
    const changed = new Map<string, RosterEntry>();
    for (const entry of entries) {
        const key = `${entry.id} ${entry.season}`;
        const known = changed.get(key) ?? history.entriesOf(entry.id, sequence).find(({ season }) => season === entry.season);
        // Null says that this source doesn't know, which must not wipe what another does.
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
    return [...new Set(rows.map((row) => row.player_id))];
}

export async function gamesNaming(db: Db, playerIds: string[]): Promise<string[]> {
    const rows = await selectIn(playerIds, (ids) =>
        db.selectFrom('game_players').select('game_id').distinct().where('player_id', 'in', ids).execute()
    );
    return [...new Set(rows.map((row) => row.game_id))].sort();
}
