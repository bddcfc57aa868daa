import { LRUCache } from 'lru-cache';
import { groupBy, hasHeader, mergeUpdate, playersNamedBy, scoreStoredGame, withRoster } from '@/domain';
import type { Decisions, GameRecord, GameUpdate, HeadedRecord, ScoredGame } from '@/domain';
import type { Listing } from '../context';
import { selectIn, type Db, type Tables } from '../db';
import { entriesFor, playerIdsOf, rosterRowsOf } from './roster.service';

// Counted in events and players, which take under a kilobyte each once scored.
const CACHE_SIZE = 50_000;
const LOOK_BACK = 8;

export interface GameRevision {
    id: string;
    revision: number;
}

/** What a game's changes add up to at one revision. */
interface Folded extends GameRevision {
    sequence: number;
    /** As the feeds gave it. */
    fed: GameRecord;
    derivedDecisions: Decisions | null;
}

/** A game at one revision. It never changes, so a cached one is never wrong. */
export interface StoredGame extends Folded {
    /** With the roster and the derived decisions merged in; null until it has a header. */
    record: HeadedRecord | null;
    /** Kept here by the first to need it. */
    scored?: ScoredGame;
}

export const keyOf = ({ id, revision }: GameRevision): string => `${id}@${revision}`;

export function scoredOf(storedGame: StoredGame, record: HeadedRecord): ScoredGame {
    return (storedGame.scored ??= scoreStoredGame(record));
}

export function listingOf({ game, teams, players }: ScoredGame): Listing {
    const named = new Set(playersNamedBy(game));
    return { game, teams, players: players.filter(({ id }) => named.has(id)) };
}

export async function withRosters(db: Db, games: Folded[]): Promise<StoredGame[]> {
    const playerIds = games.flatMap(({ fed }) => (fed.header ? playerIdsOf(fed) : []));
    const roster = await rosterRowsOf(db, playerIds);
    return games.map((game) => {
        const { fed, sequence, derivedDecisions } = game;
        if (!hasHeader(fed)) return { ...game, record: null };
        return { ...game, record: withDerivedDecisions(withRoster(fed, entriesFor(roster, fed, sequence)), derivedDecisions) };
    });
}

/** The feed's own decisions come first. A report of `scheduled` overrules nothing in the log. */
function withDerivedDecisions(record: HeadedRecord, decisions: Decisions | null): HeadedRecord {
    return decisions ? { ...record, report: { status: 'scheduled', decisions, ...record.report } } : record;
}

/** A run of changes that only add is merged as one, since each merge sorts the whole log. */
function mergeChanges(record: GameRecord, changes: GameUpdate[]): GameRecord {
    let merged = record;
    let run: GameUpdate = { id: record.id };
    for (const change of changes) {
        run = { ...run, ...change, ...(run.put && change.put && { put: run.put.concat(change.put) }) };
        if (!change.withdraw) continue;
        merged = mergeUpdate(merged, run);
        run = { id: record.id };
    }
    return mergeUpdate(merged, run);
}

function advance(from: Folded, rows: Tables['game_changes'][]): Folded {
    const last = rows.at(-1);
    if (!last) return from;
    const removal = rows.findLastIndex((row) => row.is_removal);
    const changes = rows.slice(removal + 1).flatMap(({ change }): GameUpdate[] => (change ? [JSON.parse(change)] : []));
    return {
        id: from.id,
        revision: last.revision,
        sequence: last.sequence,
        fed: mergeChanges(removal < 0 ? from.fed : { id: from.id }, changes),
        derivedDecisions: JSON.parse(last.derived_decisions ?? 'null'),
    };
}

export const unknownGame = (id: string): Folded => ({ id, revision: 0, sequence: 0, fed: { id }, derivedDecisions: null });

/** Folds games from their stored changes, starting from a recent revision where one is at hand. */
export class GameStore {
    private readonly cache = new LRUCache<string, StoredGame>({
        maxSize: CACHE_SIZE,
        sizeCalculation: ({ fed }) =>
            10 + (fed.events?.length ?? 0) + (fed.players?.length ?? 0) + 2 * (fed.box?.lines.length ?? 0),
    });

    /** Only for what is committed: a revision that is rolled back will be made again with other content. */
    keep(storedGame: StoredGame): void {
        this.cache.set(keyOf(storedGame), storedGame);
        // The last few stay for readers with a delay. Older ones would only crowd out other games.
        this.cache.delete(keyOf({ id: storedGame.id, revision: storedGame.revision - LOOK_BACK }));
    }

    /** By game id. */
    async load(db: Db, wanted: GameRevision[]): Promise<Map<string, StoredGame>> {
        const games = new Map<string, StoredGame>();
        const behind: { from: Folded; to: number }[] = [];
        for (const game of wanted) {
            const nearest = this.nearest(game);
            if (nearest?.revision === game.revision) games.set(game.id, nearest);
            else behind.push({ from: nearest ?? unknownGame(game.id), to: game.revision });
        }
        for (const storedGame of await withRosters(db, await fold(db, behind))) games.set(storedGame.id, storedGame);
        return games;
    }

    private nearest({ id, revision }: GameRevision): StoredGame | undefined {
        for (let earlier = revision; earlier > Math.max(0, revision - LOOK_BACK); earlier--) {
            const storedGame = this.cache.get(keyOf({ id, revision: earlier }));
            if (storedGame) return storedGame;
        }
        return undefined;
    }
}

async function fold(db: Db, spans: { from: Folded; to: number }[]): Promise<Folded[]> {
    const gameIds = spans.map(({ from }) => from.id);
    const after = Math.min(...spans.map(({ from }) => from.revision));
    const rows = await selectIn(gameIds, (ids) =>
        db
            .selectFrom('game_changes')
            .selectAll()
            .where('game_id', 'in', ids)
            .where('revision', '>', after)
            .orderBy('game_id')
            .orderBy('revision')
            .execute()
    );
    const rowsByGame = groupBy(rows, ({ game_id }) => game_id);
    return spans.map(({ from, to }) =>
        advance(from, rowsByGame.get(from.id)?.filter(({ revision }) => revision > from.revision && revision <= to) ?? [])
    );
}
