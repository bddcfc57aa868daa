import { hash } from 'node:crypto';
import { DELAYS, outcomeFor, scoreGame, type Game, type ScoredGame } from '@/domain';
import {
    competitionOf,
    contributionsOf,
    countsForHistory,
    runningTotalsOf,
    gameOrderOf,
    type FinishedGame,
    type RunningTotals,
} from '@/domain/history';
import type { ChangedBatch, DerivedDecisions, GameChange } from '../context';
import { chunksOf, insertRows, selectIn, type Db } from '../db';
import { deriveDecisions } from './decisions';
import { columnsOf, rejoinSpells } from './spells';
import { FOR_EVER, type HistoryGamesTable, type HistoryLinesTable } from './stats.tables';

const LONGEST_DELAY_MS = Math.max(...DELAYS) * 1000;
const WINNERS = { win: 'home', loss: 'away', tie: 'tie' } as const;

type Undated<Row> = Omit<Row, 'valid_from' | 'valid_to'>;

interface Entry {
    game: Undated<HistoryGamesTable>;
    lines: Undated<HistoryLinesTable>[];
    isFirstArrival: boolean;
}

function winnerOf(game: Game): HistoryGamesTable['winner'] {
    const outcome = outcomeFor(game, 'home');
    return outcome && WINNERS[outcome];
}

function pitchersOf({ scored }: GameChange, totalsOf: (playerId: string) => RunningTotals | null): FinishedGame['pitchers'] {
    const pitchers: NonNullable<FinishedGame['pitchers']> = { away: [], home: [] };
    for (const { playerId, side } of scored.pitching) {
        const totals = totalsOf(playerId);
        if (!totals) return null;
        pitchers[side].push({ playerId, ...totals });
    }
    return pitchers.away.length > 0 && pitchers.home.length > 0 ? pitchers : null;
}

/** Decisions that were derived before this change are about to be worked out again, so no line may keep them. */
function withoutDerivedDecisions({ record, scored, fed }: GameChange): ScoredGame {
    return record.report?.decisions && !fed.report?.decisions ? scoreGame({ ...record, report: fed.report }) : scored;
}

function entryOf(change: GameChange): Entry {
    const { record, scored } = change;
    const { game } = scored;
    const place = { game_id: game.id, competition: competitionOf(game), sequence: gameOrderOf(game) };
    const boxTotals = new Map(record.box?.lines.filter((line) => line.pitching).map((line) => [line.playerId, line.runningTotals]));
    const totalsOf = (playerId: string): RunningTotals | null => runningTotalsOf(boxTotals.get(playerId));

    const pitchers = pitchersOf(change, totalsOf);
    // A line with running totals keeps no decisions anyway.
    const lines = contributionsOf(pitchers ? scored : withoutDerivedDecisions(change)).map((played) => {
        const totals = played.role === 'pitching' ? totalsOf(played.playerId) : null;
        return { ...place, ...columnsOf(played, place.sequence, totals) };
    });
    const row = {
        ...place,
        season: game.season,
        phase: game.phase,
        away_id: game.awayTeamId,
        home_id: game.homeTeamId,
        winner: winnerOf(game),
        coverage: game.coverage,
        pitchers: pitchers && JSON.stringify(pitchers),
    };
    const digest = hash('sha1', JSON.stringify([row, lines]), 'base64url');
    return { game: { ...row, digest }, lines, isFirstArrival: change.previousGame === null };
}

/** Closes the games' current rows, and drops those that no delay reaches any more. */
async function retire(db: Db, gameIds: string[], now: number): Promise<void> {
    for (const ids of chunksOf(gameIds)) {
        for (const table of ['history_games', 'history_lines'] as const) {
            await db
                .deleteFrom(table)
                .where('game_id', 'in', ids)
                .where('valid_to', '<', now - LONGEST_DELAY_MS)
                .execute();
            await db
                .updateTable(table)
                .set({ valid_to: now })
                .where('game_id', 'in', ids)
                .where('valid_to', '=', FOR_EVER)
                .execute();
        }
    }
}

async function insert(db: Db, entries: Entry[], now: number): Promise<void> {
    // Whatever the delay, a game is shown at least as it first arrived.
    const validity = ({ isFirstArrival }: Entry) => ({ valid_from: isFirstArrival ? 0 : now, valid_to: FOR_EVER });
    await insertRows(
        db,
        'history_games',
        entries.map((entry) => ({ ...entry.game, ...validity(entry) }))
    );
    await insertRows(
        db,
        'history_lines',
        entries.flatMap((entry) => entry.lines.map((line) => ({ ...line, ...validity(entry) })))
    );
}

/** Keeps the index in step with the finals. A game that neither is nor was one costs no query. */
export async function indexGames({ db, changes, now }: ChangedBatch): Promise<DerivedDecisions[]> {
    const touched = changes.filter(({ scored, previousGame }) =>
        [scored.game, previousGame].some((game) => game && countsForHistory(game))
    );
    if (touched.length === 0) return [];
    await db
        .updateTable('history_head')
        .set((row) => ({ version: row('version', '+', 1), changed_at: now }))
        .execute();

    const stored = await selectIn(
        touched.map(({ record }) => record.id),
        (ids) =>
            db
                .selectFrom('history_games')
                .select(['game_id', 'competition', 'digest'])
                .where('game_id', 'in', ids)
                .where('valid_to', '=', FOR_EVER)
                .execute()
    );
    const entries = touched.filter(({ scored }) => countsForHistory(scored.game)).map(entryOf);
    const storedDigests = new Set(stored.map(({ digest }) => digest));
    const newDigests = new Set(entries.map(({ game }) => game.digest));
    const outdated = stored.filter(({ digest }) => !newDigests.has(digest));
    const fresh = entries.filter(({ game }) => !storedDigests.has(game.digest));

    const idsOf = (games: { game_id: string }[]): string[] => games.map(({ game_id }) => game_id);
    const changed = [...outdated, ...fresh.map(({ game }) => game)];
    await retire(db, idsOf(outdated), now);
    await insert(db, fresh, now);
    await rejoinSpells(db, idsOf(changed), now - LONGEST_DELAY_MS);
    return deriveDecisions(db, [...new Set(changed.map(({ competition }) => competition))]);
}
