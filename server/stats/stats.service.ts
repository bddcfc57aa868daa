import { findClub, followsRegularSeason, groupBy, sumCounts, type StatLine, type StatScope } from '@/domain';
import {
    BREAKDOWNS,
    competitionOf,
    coverageOf,
    gameInSeason,
    gameOrderOf,
    gamesPlayedBefore,
    gapsIn,
    headToHeadCompetitions,
    isMostlyStored,
    isSpecialPhase,
    lastFiveLines,
    linesBefore,
    participantsOf,
    RECENT_GAMES,
    seriesGameOf,
    STAT_ROLES,
    streakLines,
    withDecisions,
    type Breakdown,
    type Participant,
    type Past,
    type ScheduledGame,
    type StreakGame,
} from '@/domain/history';
import type { ScoredRevision } from '../context';
import { finalsIn, outingsOf, playedBy, teamsOf } from './finals';
import { seasonsIn } from './seasons';
import type { HistoryLinesTable } from './stats.tables';
import { countsIn, pitchedGamesIn, sumAppearances, sumLines } from './sums';
import type { History, View } from './view';

const STREAK_COUNTS = ['ab', 'h', 'sf', 'r', 'outs'] as const;

/** Each player's latest rows in each role, newest first. */
function latestRows({ db }: View, lines: View['lines']): Promise<HistoryLinesTable[]> {
    const numbered = lines.selectAll().select(({ fn }) =>
        fn
            .agg<number>('row_number')
            .over((over) => over.partitionBy(['player_id', 'role']).orderBy('game_order', 'desc').orderBy('game_id', 'desc'))
            .as('recency')
    );
    return db.selectFrom(numbered.as('numbered')).selectAll().where('recency', '<=', RECENT_GAMES).orderBy('recency').execute();
}

async function streakGamesIn(lines: View['lines']): Promise<StreakGame[]> {
    const rows = await lines
        .select(['player_id', 'role', 'game_order', ...STREAK_COUNTS])
        .orderBy('game_order')
        .execute();
    return rows.map((row) => ({
        playerId: row.player_id,
        role: row.role,
        gameOrder: row.game_order,
        values: countsIn(row, STREAK_COUNTS),
    }));
}

/** The sums that some breakdowns divide. */
async function sumsFor(
    breakdowns: Breakdown[],
    earlier: History,
    playerIds: string[]
): Promise<Pick<Past, 'lines' | 'appearances'>> {
    const sums: Pick<Past, 'lines' | 'appearances'> = { lines: [], appearances: new Map() };
    for (const role of STAT_ROLES) {
        const ofRole = breakdowns.filter((breakdown) => breakdown.role === role);
        if (ofRole.length === 0) continue;
        const byOpponent = ofRole.some(({ namesOpponent }) => namesOpponent);
        sums.lines.push(...(await sumLines(earlier.lines.where('player_id', 'in', playerIds), role, byOpponent)));

        const circumstances = ofRole.flatMap(({ circumstance }) => circumstance ?? []);
        if (circumstances.length === 0) continue;
        const rows = circumstances.includes('batterId')
            ? earlier.appearances.where('batter_id', 'in', playerIds)
            : earlier.appearances;
        for (const [key, his] of await sumAppearances(rows, role, playerIds, circumstances)) sums.appearances.set(key, his);
    }
    return sums;
}

/** Decisions that come from running totals are in no row, so a part of a pitcher's season sums them from his games. */
async function withRecords(view: View, lines: View['lines'], sums: Past['lines']): Promise<Past['lines']> {
    const lacking = sums.filter(({ role, values }) => role === 'pitching' && values.w === undefined);
    if (lacking.length === 0) return sums;
    const rows = await lines.where('role', '=', 'pitching').selectAll().execute();
    const outings = groupBy(await outingsOf(view, rows), ({ row }) => `${row.player_id} ${row.team_id} ${row.phase}`);
    return sums.map((sum) => {
        if (!lacking.includes(sum)) return sum;
        const his = outings.get(`${sum.playerId} ${sum.teamId} ${sum.phase}`) ?? [];
        const counted = his.filter(({ row }) => sum.opponentId === undefined || sum.opponentId === row.opponent_id);
        return { ...sum, values: sumCounts(counted.map(withDecisions)) };
    });
}

/** Whether any of these seasons, each a list of competitions, has no final at all. */
async function lacksAny({ finals }: History, seasons: string[][]): Promise<boolean> {
    const samples = await Promise.all(
        seasons.map((names) => finals.where('competition', 'in', names).select('game_id').limit(1).executeTakeFirst())
    );
    return samples.includes(undefined);
}

/** The regular season's lines, to set beside those of a postseason or all-star game. */
async function regularLines(earlier: History, participants: Participant[]): Promise<StatLine[]> {
    const finals = await finalsIn(earlier.finals);
    const gaps = gapsIn(finals);
    const lines = earlier.lines.where(
        'player_id',
        'in',
        participants.map(({ playerId }) => playerId)
    );
    const regular: StatLine[] = [];
    for (const role of STAT_ROLES) {
        for (const { playerId, teamId, total } of await seasonsIn(lines, role, gaps)) {
            const { values, provisional, era, partial, statedOn } = total;
            // A fraction of a season must not pass for it, nor must the feed's line at whichever game was stored last.
            if (statedOn || !isMostlyStored(coverageOf(teamId, finals, gaps))) continue;
            regular.push({ playerId, scope: 'regular', key: role, values, provisional, era, partial });
        }
    }
    return regular;
}

/** A scope's lines as they stood before a game, for all its players or for some. */
export async function historyOf(
    view: View,
    { record, scored }: ScoredRevision,
    scope: StatScope,
    participants = participantsOf(scored)
): Promise<StatLine[]> {
    const game = gameInSeason({ record, scored });
    const span = { before: gameOrderOf(game), without: game.id };
    if (scope === 'game' || participants.length === 0) return [];
    if (scope === 'special' && !isSpecialPhase(game.phase)) return [];
    if (scope === 'regular') {
        if (!followsRegularSeason(game)) return [];
        return regularLines(view.narrowed({ ...span, competitions: [competitionOf({ ...game, phase: 'regular' })] }), participants);
    }

    const seasons = scope === 'vsPitcher3y' ? headToHeadCompetitions(game) : [[competitionOf(game)]];
    const earlier = view.narrowed({ ...span, competitions: seasons.flat() });
    const playerIds = participants.map(({ playerId }) => playerId).sort();
    const lines = earlier.lines.where('player_id', 'in', playerIds);
    // These are most of the work, and a pitch changes neither.
    const summed = scope === 'last5' || scope === 'streak' ? 'season' : scope;
    const sums = await view.remember(['sums', summed, span, seasons, playerIds], async () => {
        const stored = await sumsFor(BREAKDOWNS[summed], earlier, playerIds);
        return summed === 'split' || summed === 'special'
            ? { ...stored, lines: await withRecords(view, lines, stored.lines) }
            : stored;
    });
    const teamIds = [...new Set([game.awayTeamId, game.homeTeamId, ...sums.lines.map(({ teamId }) => teamId)])];
    const { finals, lacksSeason } = await view.remember(['finals', span, seasons, teamIds], async () => ({
        finals: await finalsIn(playedBy(earlier.finals, teamIds)),
        lacksSeason: await lacksAny(earlier, seasons.slice(1)),
    }));
    const thisGame: ScheduledGame = {
        competition: competitionOf(game),
        gameOrder: span.before,
        phase: game.phase,
        teamIds: { away: game.awayTeamId, home: game.homeTeamId },
        hasLines: true,
        played: { away: gamesPlayedBefore(record, 'away'), home: gamesPlayedBefore(record, 'home') },
        seriesGame: seriesGameOf(game),
    };
    const opponents = scope === 'split' ? await teamsOf(view, finals) : [];
    const past: Past = {
        record,
        scored,
        participants,
        ...sums,
        pitchedGames: scope === 'season' || scope === 'special' ? await pitchedGamesIn(lines) : [],
        gaps: gapsIn([...finals, thisGame]),
        teams: new Map([...opponents, ...scored.teams].filter(({ id }) => !findClub(id)).map((team) => [team.id, team])),
        lacksSeason,
    };
    if (scope === 'last5') return lastFiveLines(past, await outingsOf(view, await latestRows(view, lines)));
    return scope === 'streak' ? streakLines(past, await streakGamesIn(lines)) : linesBefore(scope, past);
}
