import { LRUCache } from 'lru-cache';
import { DELAYS, scoreGame, type Delay, type HeadedRecord } from '@/domain';
import type { Clock, ScoredRevision, Listing, Timed } from '../context';
import { selectIn, type Db, type Tables } from '../db';
import { notFound } from '../http';
import { keyOf, listingOf, scoredOf, type GameRevision, type GameStore } from './gameStore';

export const LONGEST_DELAY_MS = Math.max(...DELAYS) * 1000;

const CACHED_LISTINGS = 3000;

export const HEAD_COLUMNS = ['games.id', 'games.revision', 'games.arrived_at', 'games.first_listed_revision'] as const;
type Head = Pick<Tables['games'], 'id' | 'revision' | 'arrived_at' | 'first_listed_revision'>;

interface VisibleRevision extends GameRevision {
    /** The game was first listed in the next revision, which is still held back. */
    isUnknownYet?: boolean;
}

/** A game as a delayed fan sees it before anything that came with it is due: its teams and start, and no score or play. */
function withHeaderAlone({ id, header }: HeadedRecord, revision: number): ScoredRevision {
    const record = { id, header };
    return { revision, record, scored: scoreGame(record) };
}

/** Reads games as they stand, or as they stood some seconds ago. Not for use inside a transaction. */
export class GamesService {
    private readonly cachedListings = new LRUCache<string, Listing>({ max: CACHED_LISTINGS });

    constructor(
        private readonly db: Db,
        private readonly clock: Clock,
        private readonly gameStore: GameStore
    ) {}

    /** Throws a 404 for a game that is unknown or has no header. */
    async state(id: string, delay: Delay): Promise<Timed<ScoredRevision>> {
        const { value, expiresAt } = await this.visibleRevisions(await this.headsOf([id]), delay);
        const [state] = await this.statesAt(value);
        if (!state) throw notFound(`game ${id}`);
        return { value: state, expiresAt };
    }

    /** In the order asked for, without the games that are unknown or have no header. */
    async listings(ids: string[], delay: Delay): Promise<Timed<Listing[]>> {
        const { value, expiresAt } = await this.visibleRevisions(await this.headsOf(ids), delay);
        const byId = await this.listingsAt(value);
        return { value: ids.flatMap((id) => byId.get(id) ?? []), expiresAt };
    }

    /** The last revision of each game that has waited out the delay, or else the one before it was listed. */
    async visibleRevisions(heads: Head[], delay: Delay): Promise<Timed<VisibleRevision[]>> {
        const delayMs = delay * 1000;
        const cutoff = Math.floor(this.clock()) - delayMs;
        const recent = heads.filter((head) => delay > 0 && head.arrived_at > cutoff).map(({ id }) => id);
        const heldBack = await selectIn(recent, (ids) =>
            this.db
                .selectFrom('game_changes as change')
                .innerJoin('games', 'games.id', 'change.game_id')
                .select(({ fn }) => [
                    'games.id',
                    fn.min('change.revision').as('revision'),
                    fn.min('change.arrived_at').as('arrivedAt'),
                ])
                .where('change.game_id', 'in', ids)
                .where('change.arrived_at', '>', cutoff)
                .whereRef('change.revision', '>=', 'games.first_listed_revision')
                .groupBy('games.id')
                .execute()
        );
        const lastVisible = new Map(heldBack.map(({ id, revision }) => [id, revision - 1]));
        return {
            value: heads.map(({ id, revision: latest, first_listed_revision: firstListed }) => {
                const revision = lastVisible.get(id) ?? latest;
                return { id, revision, isUnknownYet: revision < (firstListed ?? 0) };
            }),
            expiresAt: Math.min(...heldBack.map(({ arrivedAt }) => arrivedAt + delayMs)),
        };
    }

    /** By game id. Only a revision that is neither cached nor the latest has to be folded. */
    async listingsAt(wanted: VisibleRevision[]): Promise<Map<string, Listing>> {
        const found = new Map<string, Listing>();
        const missing = new Map<string, VisibleRevision>();
        const take = (game: GameRevision, listing: Listing): void => {
            this.cachedListings.set(keyOf(game), listing);
            found.set(game.id, listing);
            missing.delete(game.id);
        };
        for (const game of wanted) {
            const cached = this.cachedListings.get(keyOf(game));
            if (cached) found.set(game.id, cached);
            else missing.set(game.id, game);
        }
        const rows = await selectIn([...missing.keys()], (ids) =>
            this.db.selectFrom('games').select(['id', 'revision', 'listing']).where('id', 'in', ids).execute()
        );
        for (const row of rows)
            if (row.listing && row.revision === missing.get(row.id)?.revision) take(row, JSON.parse(row.listing));
        for (const { record, revision, scored } of await this.statesAt([...missing.values()])) {
            take({ id: record.id, revision }, listingOf(scored));
        }
        return found;
    }

    private headsOf(ids: string[]): Promise<Head[]> {
        return selectIn(ids, (some) =>
            this.db
                .selectFrom('games')
                .select(HEAD_COLUMNS)
                .where('id', 'in', some)
                .where('first_listed_revision', 'is not', null)
                .execute()
        );
    }

    private async statesAt(wanted: VisibleRevision[]): Promise<ScoredRevision[]> {
        const listed = wanted.map(({ id, revision, isUnknownYet }) => ({ id, revision: isUnknownYet ? revision + 1 : revision }));
        const storedGames = await this.gameStore.load(this.db, listed);
        return wanted.flatMap(({ id, revision, isUnknownYet }) => {
            const storedGame = storedGames.get(id);
            if (!storedGame?.record) return [];
            this.gameStore.keep(storedGame);
            const { record } = storedGame;
            return [isUnknownYet ? withHeaderAlone(record, revision) : { revision, record, scored: scoredOf(storedGame, record) }];
        });
    }
}
