import { findClub, type StatLine, type StatScope, type Team } from '@/domain';
import {
    BREAKDOWNS,
    competitionOf,
    COUNT_NAMES,
    gameOrderOf,
    headToHeadCompetitions,
    isSpecialPhase,
    lastFiveLines,
    linesBefore,
    participantsOf,
    RECENT_GAMES,
    STAT_ROLES,
    type Outing,
    type Past,
} from '@/domain/history';
import type { ScoredRevision } from '../context';
import type { HistoryGamesTable } from './stats.tables';
import { countsIn, pitchedGamesIn, sumAppearances, sumLines } from './sums';
import { listingsById, type View } from './view';

type Final = Pick<HistoryGamesTable, 'game_id' | 'away_id' | 'home_id'>;

/** The teams other than the clubs that played these games, each as one of its games names it. */
async function teamsOf(view: View, finals: Final[]): Promise<Team[]> {
    const latestGames = new Map<string, string>();
    for (const { game_id, away_id, home_id } of finals) latestGames.set(away_id, game_id).set(home_id, game_id);
    const gameIds = [...latestGames].flatMap(([teamId, gameId]) => (findClub(teamId) ? [] : gameId));
    return [...(await listingsById(view, gameIds)).values()].flatMap(({ teams }) => teams);
}

/** Each player's latest games in each role, newest first. */
async function outingsIn(view: View, lines: View['lines']): Promise<Outing[]> {
    const numbered = lines.selectAll().select(({ fn }) =>
        fn
            .agg<number>('row_number')
            .over((over) => over.partitionBy(['player_id', 'role']).orderBy('game_order', 'desc').orderBy('game_id', 'desc'))
            .as('recency')
    );
    const rows = await view.db
        .selectFrom(numbered.as('numbered'))
        .selectAll()
        .where('recency', '<=', RECENT_GAMES)
        .orderBy('game_order', 'desc')
        .orderBy('game_id', 'desc')
        .execute();
    const listings = await listingsById(
        view,
        rows.map(({ game_id }) => game_id)
    );
    return rows.flatMap((row) => {
        const listing = listings.get(row.game_id);
        if (!listing) return [];
        return {
            playerId: row.player_id,
            role: row.role,
            gameOrder: row.game_order,
            counts: countsIn(row, COUNT_NAMES[row.role]),
            game: listing.game,
            opponent: listing.teams.find(({ id }) => id !== row.team_id),
        };
    });
}

/** A scope's lines as they stood before a game, for all its players or for some. */
export async function historyOf(
    view: View,
    { record, scored }: ScoredRevision,
    scope: StatScope,
    participants = participantsOf(scored)
): Promise<StatLine[]> {
    if (scope === 'game' || participants.length === 0) return [];
    if (scope === 'special' && !isSpecialPhase(scored.game.phase)) return [];
    const seasons = scope === 'vsPitcher3y' ? headToHeadCompetitions(scored.game) : [[competitionOf(scored.game)]];
    const breakdowns = BREAKDOWNS[scope === 'last5' ? 'season' : scope];
    const playerIds = participants.map(({ playerId }) => playerId);

    // A replay stands where its original does.
    const game = { ...scored.game, ...record.header.replayOf };
    const earlier = view.narrowed({ competitions: seasons.flat(), before: gameOrderOf(game), without: game.id });
    const lines = earlier.lines.where('player_id', 'in', playerIds);
    const finals = await earlier.finals
        .select(['game_id', 'competition', 'game_order', 'away_id', 'home_id', 'phase', 'coverage'])
        .orderBy('game_order')
        .execute();
    const opponents = scope === 'split' ? await teamsOf(view, finals) : [];

    const past: Past = {
        record,
        scored,
        participants,
        lines: [],
        appearances: new Map(),
        pitchedGames: scope === 'season' || scope === 'special' ? await pitchedGamesIn(lines) : [],
        gaps: finals
            .filter(({ coverage }) => coverage === 'score')
            .flatMap(({ away_id, home_id, phase, game_order }) =>
                [away_id, home_id].map((teamId) => ({ teamId, phase, gameOrder: game_order }))
            ),
        teams: new Map([...opponents, ...scored.teams].filter(({ id }) => !findClub(id)).map((team) => [team.id, team])),
        lacksSeason: seasons.slice(1).some((names) => !finals.some(({ competition }) => names.includes(competition))),
    };
    for (const role of STAT_ROLES) {
        const ofRole = breakdowns.filter((breakdown) => breakdown.role === role);
        const circumstances = ofRole.flatMap(({ circumstance }) => circumstance ?? []);
        if (ofRole.length > 0) past.lines.push(...(await sumLines(lines, role, scope === 'split')));
        if (circumstances.length === 0) continue;
        const appearances = scope === 'vsPitcher3y' ? earlier.appearances.where('batter_id', 'in', playerIds) : earlier.appearances;
        for (const [key, sums] of await sumAppearances(appearances, role, playerIds, circumstances))
            past.appearances.set(key, sums);
    }
    return scope === 'last5' ? lastFiveLines(past, await outingsIn(view, lines)) : linesBefore(scope, past);
}
