import { battingSide, groupBy, SIDES, type MissedPlays, type Side, type Team } from '@/domain';
import { names, t } from '@/locales';

/** A fan who missed fewer plays than this, and no run, gets no catch-up line. */
const FEWEST_QUIET_PLAYS = 3;
/** After this long, the catch-up line is no longer needed. */
const SHOWN_FOR_PLAYS = 6;
const MOST_INNINGS_LISTED = 3;

export const isWorthTelling = ({ lastSeen, plays, runs, playsSince }: MissedPlays): boolean =>
    playsSince < SHOWN_FOR_PLAYS && (runs.away + runs.home > 0 || (lastSeen !== undefined && plays.length >= FEWEST_QUIET_PLAYS));

/** "1 in the 4th, 6 in the 8th". Of many innings it names only the biggest. */
function runsByInning({ plays }: MissedPlays, side: Side): string {
    const scoring = plays.filter(({ entry }) => entry.score && battingSide(entry.half) === side);
    const totals = [...groupBy(scoring, ({ entry }) => entry.inning)].map(([inning, ofInning]) => ({
        inning,
        total: ofInning.at(-1)?.entry.score?.[side] ?? 0,
    }));
    const innings = totals.map(({ inning, total }, index) => ({ inning, runs: total - (totals[index - 1]?.total ?? 0) }));
    if (innings.length <= MOST_INNINGS_LISTED)
        return innings.map((each) => t('live.catchUp.runsIn', each)).join(t('live.catchUp.and'));
    const [biggest] = innings.sort((a, b) => b.runs - a.runs || b.inning - a.inning);
    return t('live.catchUp.runsInAll', { ...biggest, total: totals.at(-1)?.total });
}

/** What happened since he left, or on a first visit how the score came about. */
export function catchUpText(missed: MissedPlays, teams: Team[]): { since: string; news: string } {
    const { lastSeen, plays, runs, leader } = missed;
    const nameOf = (side: Side): string => names.team(teams[SIDES.indexOf(side)] as Team);
    const scorers = names.sides.filter((side) => runs[side] > 0);
    if (!lastSeen) {
        const bySide = scorers.map((side) =>
            t('live.catchUp.teamRuns', { team: nameOf(side), innings: runsByInning(missed, side) })
        );
        return { since: t('live.catchUp.soFar'), news: bySide.join(t('live.catchUp.betweenTeams')) };
    }

    // The inning of the first play that he missed: after a third out, the scoreboard had already moved on.
    const since = t('live.catchUp.since', { inning: plays[0]?.entry.inning });
    if (scorers.length === 0) return { since, news: t('live.catchUp.quiet', { plays: plays.length }) };
    const scored = scorers
        .map((side) => t('live.catchUp.scored', { team: nameOf(side), runs: runs[side] }))
        .join(t('live.catchUp.and'));
    if (leader.now === leader.before) return { since, news: scored };
    if (!leader.now) return { since, news: t('live.catchUp.level', { scored }) };
    const how = leader.before ? 'comeback' : 'goAhead';
    return {
        since,
        news: t(`live.catchUp.${how}.${scorers.length === 1 ? 'alone' : 'named'}`, { scored, team: nameOf(leader.now) }),
    };
}
