import { LRUCache } from 'lru-cache';
import { hasHeader, mergeUpdate, playersNamedBy, scoreGame, withRoster } from '@/domain';
import type { Decisions, GameRecord, HeadedRecord, ScoredGame } from '@/domain';
import type { Listing } from '../context';
import { selectIn, type Db, type Tables } from '../db';
import { playerIdsOf, RosterHistory } from './roster.service';

// Counted in events and players, which take under a kilobyte each once scored.
const CACHE_SIZE = 50_000;
const LOOK_BACK = 8;

export interface GameRevision {
    id: string;
    revision: number;
}

/** What a game's changes add up to at one revision. */
export interface Folded extends GameRevision {
    sequence: number;
    /** As the feeds gave it. */
    fed: GameRecord;
    derivedDecisions: Decisions | null;
}

/** A game at one revision. It never changes, so a cached one is never wrong. */
export interface Snapshot extends Folded {
    /** With the roster and the derived decisions merged in; null until it has a header. */
    record: HeadedRecord | null;
    /** Kept here by the first to need it. */
    scored?: ScoredGame;
}

export const keyOf = ({ id, revision }: GameRevision): string => `${id}@${revision}`;

export function scoredOf(snapshot: Snapshot, record: HeadedRecord): ScoredGame {
    return (snapshot.scored ??= scoreGame(record));
}

export function listingOf({ game, teams, players }: ScoredGame): Listing {
    const named = new Set(playersNamedBy(game));
    return { game, teams, players: players.filter(({ id }) => named.has(id)) };
}

export async function completeSnapshots(db: Db, games: Folded[]): Promise<Snapshot[]> {
    const roster = await RosterHistory.load(
        db,
        games.flatMap(({ fed }) => playerIdsOf(fed))
    );
    return games.map((game) => {
        const entries = playerIdsOf(game.fed).flatMap((id) => roster.entriesOf(id, game.sequence));
        const record = withDerivedDecisions(withRoster(game.fed, entries), game.derivedDecisions);
        return { ...game, record: hasHeader(record) ? record : null };
    });
}

/** The feed's own decisions come first. A report of `scheduled` overrules nothing in the log. */
function withDerivedDecisions(record: GameRecord, decisions: Decisions | null): GameRecord {
    return decisions ? { ...record, report: { status: 'scheduled', decisions, ...record.report } } : record;
}

function advance({ id, fed }: Folded, row: Tables['game_changes']): Folded {
    return {
        id,
        revision: row.revision,
        sequence: row.sequence,
        fed: row.change ? mergeUpdate(fed, JSON.parse(row.change)) : fed,
        derivedDecisions: JSON.parse(row.derived_decisions ?? 'null'),
    };
}

export const unknownGame = (id: string): Folded => ({ id, revision: 0, sequence: 0, fed: { id }, derivedDecisions: null });

/** Folds games from their stored changes, starting from a recent revision where one is at hand. */
export class Snapshots {
    private readonly cache = new LRUCache<string, Snapshot>({
        maxSize: CACHE_SIZE,
        sizeCalculation: ({ fed }) =>
            10 + (fed.events?.length ?? 0) + (fed.players?.length ?? 0) + 2 * (fed.box?.lines.length ?? 0),
    });

    /** Only for what is committed: a revision that is rolled back will be made again with other content. */
    keep(snapshot: Snapshot): void {
        this.cache.set(keyOf(snapshot), snapshot);
    }

    /** By game id. */
    async load(db: Db, wanted: GameRevision[]): Promise<Map<string, Snapshot>> {
        const snapshots = new Map<string, Snapshot>();
        const behind: { from: Folded; to: number }[] = [];
        for (const game of wanted) {
            const nearest = this.nearest(game);
            if (nearest?.revision === game.revision) snapshots.set(game.id, nearest);
            else behind.push({ from: nearest ?? unknownGame(game.id), to: game.revision });
        }
        for (const snapshot of await completeSnapshots(db, await fold(db, behind))) snapshots.set(snapshot.id, snapshot);
        return snapshots;
    }

    private nearest({ id, revision }: GameRevision): Snapshot | undefined {
        for (let earlier = revision; earlier > Math.max(0, revision - LOOK_BACK); earlier--) {
            const snapshot = this.cache.get(keyOf({ id, revision: earlier }));
            if (snapshot) return snapshot;
        }
        return undefined;
    }
}

async function fold(db: Db, spans: { from: Folded; to: number }[]): Promise<Folded[]> {
    const games = new Map(spans.map(({ from, to }) => [from.id, { folded: from, to }]));
    const after = Math.min(...spans.map(({ from }) => from.revision));
    const rows = await selectIn([...games.keys()], (ids) =>
        db
            .selectFrom('game_changes')
            .selectAll()
            .where('game_id', 'in', ids)
            .where('revision', '>', after)
            .orderBy('game_id')
            .orderBy('revision')
            .execute()
    );
    for (const row of rows) {
        const game = games.get(row.game_id);
        if (game && row.revision > game.folded.revision && row.revision <= game.to) game.folded = advance(game.folded, row);
    }
    return [...games.values()].map(({ folded }) => folded);
}
