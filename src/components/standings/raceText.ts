import { climaxPlaces, gamesBehind, standingOf } from '@/domain';
import type { DayHistory, PostseasonSeries, Standing, Tally } from '@/domain';
import { t } from '@/locales';
import type { Tone } from '@/styles';

const SHORTEST_STREAK = 2;
// Games left are shown from about August.
const COUNTDOWN_FROM = 50;

/** The one or two most important facts about a club's season. */
export interface RaceNews {
    headline?: { text: string; tone: Tone };
    streak?: string;
    details: string[];
}

/** "3–2", and its ties only where it has any. */
export const recordText = (record: Tally): string =>
    t(record.ties > 0 ? 'standings.record' : 'standings.recordWithoutTies', { replace: record });

export function streakText({ streak, gamesLeft }: Standing): string | undefined {
    // A missing game may have ended it.
    if (!gamesLeft || Math.abs(streak) < SHORTEST_STREAK) return undefined;
    return t(streak > 0 ? 'standings.streak.wins' : 'standings.streak.losses', { games: Math.abs(streak) });
}

/** The best thing that the club has clinched or has a magic number for, or else what it is eliminated from. */
function headlineOf({ magic, pennant, climaxSeries }: Standing): RaceNews['headline'] {
    if (pennant === 'won') return { text: t('standings.pennant.won'), tone: 'title' };
    if (magic !== null) return { text: t('standings.magic', { magic }), tone: 'warning' };
    if (climaxSeries === 'won') return { text: t('standings.climaxSeries.won'), tone: 'success' };
    if (climaxSeries === 'out') return { text: t('standings.climaxSeries.out'), tone: 'neutral' };
    return pennant === 'out' ? { text: t('standings.pennant.out'), tone: 'neutral' } : undefined;
}

/**
 * The club that the gap is measured to: the leader, or second place for the leader itself. It is the nearest club across the
 * Climax Series line instead once the pennant is lost, or late in the season for a club below that line.
 */
function rivalOf(standing: Standing, table: Standing[], places: number): Standing | undefined {
    const index = table.indexOf(standing);
    const isChasing = index >= places && (standing.gamesLeft ?? Infinity) <= COUNTDOWN_FROM;
    if (standing.climaxSeries === 'open' && (standing.pennant === 'out' || isChasing))
        return table[index < places ? places : places - 1];
    return table[index === 0 ? 1 : 0];
}

function gapText(standing: Standing, rival: Standing): string {
    const behind = gamesBehind(standing, rival);
    const gap = { place: rival.place, games: Math.abs(behind).toFixed(1) };
    if (behind === 0) return t('standings.gap.level', gap);
    if (standing.place <= rival.place) return t(behind < 0 ? 'standings.gap.ahead' : 'standings.gap.aheadOnShare', gap);
    if (behind < 0) return t('standings.gap.behindOnShare', gap);
    return t(rival.place === 1 ? 'standings.gap.behindLeader' : 'standings.gap.behind', gap);
}

function seriesNews(series: PostseasonSeries): RaceNews {
    const { stage, winsNeeded, opponentWinsNeeded, headStart } = series;
    const state = t('standings.series.state', { stage: t(`standings.series.stage.${stage}`), record: recordText(series) });
    if (winsNeeded === 0)
        return {
            headline: { text: t(`standings.series.won.${stage}`), tone: stage === 'japan' ? 'title' : 'success' },
            details: [state],
        };
    if (opponentWinsNeeded === 0)
        return { headline: { text: t(`standings.series.lost.${stage}`), tone: 'neutral' }, details: [state] };

    const ours = opponentWinsNeeded === 1 ? 'decider' : 'oneToWin';
    const stakes = winsNeeded === 1 ? ours : opponentWinsNeeded === 1 && 'mustWin';
    const details = [
        stakes && t(`standings.series.${stakes}`),
        headStart !== 0 && t('standings.series.headStart', { wins: Math.abs(headStart) }),
    ];
    return { headline: { text: state, tone: 'warning' }, details: details.filter((detail) => typeof detail === 'string') };
}

/** What matters on the day: the series in a postseason, and before that the race. */
export function raceNewsOf(teamId: string, history: DayHistory | undefined, series: PostseasonSeries | null | undefined): RaceNews {
    if (series) return seriesNews(series);
    const standing = standingOf(history, teamId);
    if (!history?.season || !standing) return { details: [] };
    const { gamesLeft, league, magic } = standing;
    if (gamesLeft === null) return { details: [t('standings.gamesMissing')] };

    const table = history.standings.filter((row) => row.league === league);
    const rival = rivalOf(standing, table, climaxPlaces(history.season, league));
    const countdown = gamesLeft === 0 ? t('standings.seasonOver') : t('standings.gamesLeft', { games: gamesLeft });
    return {
        headline: headlineOf(standing),
        streak: streakText(standing),
        details: [...(rival ? [gapText(standing, rival)] : []), ...(gamesLeft <= COUNTDOWN_FROM || magic ? [countdown] : [])],
    };
}
