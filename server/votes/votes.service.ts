import { ballotOf, isSeenToEnd, MINUTE_MS, SIDES, type Game, type MvpPoll, type ScoredGame } from '@/domain';
import type { ChangedBatch, ServerContext } from '../context';
import type { Db } from '../db';
import { insertRows } from '../db/chunks';
import { ApiError, invalid } from '../http';
import { fairCount, FREE_VOTES_PER_ADDRESS } from './fairCount';
import { storeVote } from './storeVote';

const OPEN_FOR_MS = 30 * MINUTE_MS;

interface Vote {
    userId: string;
    playerId: string;
    address: string;
}

const candidatesOf = (scored: ScoredGame): string[] => SIDES.flatMap((side) => ballotOf(scored, side));

/** Notes when games end whose feeds do not say, so that their votes open too. */
export async function noteEnds({ db, changes, now }: ChangedBatch): Promise<void> {
    for (const change of changes) {
        if (change.scored.game.endedAt || !isSeenToEnd({ ...change, now })) continue;
        const end = { game_id: change.record.id, ended_at: now };
        await insertRows(db, 'seen_ends', [end], (conflict) => conflict.column('game_id').doUpdateSet(end));
    }
}

async function endOf(db: Db, { id, endedAt }: Game): Promise<number | undefined> {
    if (endedAt) return Date.parse(endedAt);
    return (await db.selectFrom('seen_ends').select('ended_at').where('game_id', '=', id).executeTakeFirst())?.ended_at;
}

async function windowOf(db: Db, game: Game, now: number): Promise<Pick<MvpPoll, 'status' | 'closesAt'>> {
    if (game.status !== 'final') return { status: 'not_final', closesAt: null };
    const end = await endOf(db, game);
    if (end === undefined) return { status: 'closed', closesAt: null };
    const closesAt = end + OPEN_FOR_MS;
    return { status: now <= closesAt ? 'open' : 'closed', closesAt: new Date(closesAt).toISOString() };
}

/** A vote for someone whom a correction has taken out of the game is kept, but not counted. */
export async function readPoll({ db, clock }: ServerContext, scored: ScoredGame, userId: string | null): Promise<MvpPoll> {
    const window = await windowOf(db, scored.game, clock());
    const candidates = candidatesOf(scored);
    if (window.status === 'not_final' || candidates.length === 0) return { ...window, totalVotes: 0, results: [], myVote: null };

    const counts = await db
        .selectFrom('mvp_tallies')
        .select(['player_id as playerId', 'votes'])
        .where('game_id', '=', scored.game.id)
        .where('player_id', 'in', candidates)
        .execute();
    const crowdedAddresses = db
        .selectFrom('mvp_addresses')
        .select('address')
        .where('game_id', '=', scored.game.id)
        .where('votes', '>', FREE_VOTES_PER_ADDRESS);
    const crowded = await db
        .selectFrom('mvp_address_tallies')
        .select(['address', 'player_id as playerId', 'votes'])
        .where('game_id', '=', scored.game.id)
        .where('address', 'in', crowdedAddresses)
        .execute();
    const choices = db
        .selectFrom('mvp_votes')
        .select('player_id')
        .where('game_id', '=', scored.game.id)
        .where('player_id', 'in', candidates);
    const own = userId === null ? undefined : await choices.where('user_id', '=', userId).executeTakeFirst();
    const counted = fairCount(
        counts,
        crowded.filter(({ playerId }) => candidates.includes(playerId))
    );
    return { ...window, ...counted, myVote: own?.player_id ?? null };
}

/** Replaces the user's earlier vote, if any. */
export async function castVote(
    { db, clock }: ServerContext,
    scored: ScoredGame,
    { userId, playerId, address }: Vote
): Promise<void> {
    const now = clock();
    const { status } = await windowOf(db, scored.game, now);
    if (status === 'not_final') throw new ApiError(403, 'game_not_final', 'Voting opens when the game is final.');
    if (status === 'closed') throw new ApiError(403, 'voting_closed', 'Voting closed 30 minutes after the game ended.');
    if (!candidatesOf(scored).includes(playerId)) throw invalid('playerId', 'did not appear in this game');

    const vote = { game_id: scored.game.id, user_id: userId, player_id: playerId, address, created_at: now };
    await db.transaction().execute((transaction) => storeVote(transaction, vote));
}
