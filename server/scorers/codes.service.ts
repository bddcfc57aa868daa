import { createHmac, hash, randomBytes } from 'node:crypto';
import { groupBy, plainScorerCode, type NewScorer, type ScorerList } from '@/domain';
import type { ServerContext } from '../context';
import type { Db } from '../db';
import { insertRows } from '../db/chunks';
import { unknownGames } from '../games/requireGames';
import { ApiError, notFound } from '../http';
import type { ScorersTable } from './scorers.tables';

// Crockford's base 32, which has no letter that can be misread. Sixteen of them are 80 bits, so a plain hash keeps them safe.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;
const DEMO_SCORER = 'demo';

function codeFrom(bytes: Buffer): string {
    const letters = [...bytes.subarray(0, CODE_LENGTH)].map((byte) => ALPHABET[byte % ALPHABET.length]);
    return letters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

const hashOf = (code: string): string => hash('sha256', plainScorerCode(code), 'base64url');

const withCode = (db: Db, code: string): Promise<ScorersTable | undefined> =>
    db.selectFrom('scorers').selectAll().where('code_hash', '=', hashOf(code)).executeTakeFirst();

const withName = (db: Db, name: string): Promise<ScorersTable | undefined> =>
    db.selectFrom('scorers').selectAll().where('name', '=', name).where('revoked_at', 'is', null).executeTakeFirst();

async function requireName(db: Db, name: string): Promise<ScorersTable> {
    const scorer = await withName(db, name);
    if (!scorer) throw notFound(`valid code for a scorer named "${name}"`);
    return scorer;
}

export async function requireScorer(db: Db, code: string): Promise<ScorersTable> {
    const scorer = await withCode(db, code);
    if (!scorer) throw new ApiError(401, 'wrong_scorer_code', "The scorer's code is missing or wrong.");
    if (scorer.revoked_at !== null) throw new ApiError(401, 'revoked_scorer_code', "This scorer's code has been revoked.");
    return scorer;
}

export async function addScorer(db: Db, name: string, now: number, code = codeFrom(randomBytes(CODE_LENGTH))): Promise<NewScorer> {
    if (await withName(db, name)) {
        throw new ApiError(409, 'name_taken', `"${name}" has a code already. Revoke it, or choose another name.`);
    }
    await insertRows(db, 'scorers', [{ code_hash: hashOf(code), name, created_at: now, revoked_at: null }]);
    return { name, code };
}

/** The same at each start, so that a phone keeps working. Null once it is revoked. */
export async function demoScorerCode({ db, secret, clock }: ServerContext): Promise<string | null> {
    const code = codeFrom(createHmac('sha256', secret).update("the demo's scorer").digest());
    const known = await withCode(db, code);
    if (!known) await addScorer(db, DEMO_SCORER, Math.floor(clock()), code);
    return known?.revoked_at ? null : code;
}

export async function revokeScorer(db: Db, name: string, now: number): Promise<void> {
    const { code_hash } = await requireName(db, name);
    await db.updateTable('scorers').set({ revoked_at: now }).where('code_hash', '=', code_hash).execute();
}

export async function allowGames(db: Db, { code_hash }: ScorersTable, gameIds: string[]): Promise<void> {
    const rows = gameIds.map((id) => ({ code_hash, game_id: id }));
    await insertRows(db, 'scorer_games', rows, (conflict) => conflict.doNothing());
}

export async function giveGames(db: Db, name: string, gameIds: string[]): Promise<void> {
    const scorer = await requireName(db, name);
    const missing = await unknownGames(db, gameIds);
    if (missing.length > 0) throw notFound(`game ${missing.join(', ')}`);
    await allowGames(db, scorer, gameIds);
}

export async function listScorers(db: Db): Promise<ScorerList> {
    const scorers = await db.selectFrom('scorers').selectAll().orderBy('created_at').orderBy('name').execute();
    const games = await db
        .selectFrom('scorer_games')
        .innerJoin('games', 'games.id', 'scorer_games.game_id')
        .select(['code_hash', 'game_id'])
        .where('is_removed', '=', 0)
        .orderBy('games.sequence')
        .execute();
    const gamesByCode = groupBy(games, ({ code_hash }) => code_hash);
    return {
        scorers: scorers.map(({ code_hash, name, created_at, revoked_at }) => ({
            name,
            createdAt: new Date(created_at).toISOString(),
            revokedAt: revoked_at === null ? null : new Date(revoked_at).toISOString(),
            gameIds: (gamesByCode.get(code_hash) ?? []).map(({ game_id }) => game_id),
        })),
    };
}
