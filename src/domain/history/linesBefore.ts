import { otherSide, teamIdOf } from '../games';
import type { StatLine } from '../schemas/history.schema';
import { addressOf, BREAKDOWNS, gamesCovered, noCountsOf, type Breakdown, type SummedScope } from './breakdowns';
import type { Contribution } from './contributions';
import { recordOf, runningTotalsOf } from './runningTotals';
import { trackRecordsOf, type TrackRecord, type Past } from './trackRecords';
import { countTurns } from './turns';

function hasAllPlays(breakdown: Breakdown, { role, counts, turns, games, gamesWithPlays }: Contribution): boolean {
    const faced = (role === 'batting' ? counts.pa : counts.bf) ?? countTurns(turns);
    return gamesWithPlays === games && countTurns(turns) === faced && !breakdown.misses?.(turns);
}

function isPartial(breakdown: Breakdown, { spells, today, gaps, isShort }: TrackRecord, past: Past): boolean {
    if (past.lacksSeason || isShort || gaps.length > 0) return true;
    return breakdown.basis === 'plays' && ![...spells, ...(today ? [today] : [])].every((each) => hasAllPlays(breakdown, each));
}

function breakdownLines(scope: SummedScope, breakdown: Breakdown, trackRecord: TrackRecord, past: Past): StatLine[] {
    const { game } = past.scored;
    const { playerId, side } = trackRecord.member;
    const games = trackRecord.spells.reduce((sum, spell) => sum + gamesCovered(breakdown, spell), 0);
    const partial = isPartial(breakdown, trackRecord, past) ? { games } : undefined;
    const opponents = breakdown.isFiledUnderGroup ? past.participants.filter((other) => other.side !== side) : [];
    const sums = breakdown.sumByGroup(trackRecord.spells, (id) => opponents.some((other) => other.playerId === id));

    // A line that this game may open has to exist already, to carry the mark.
    if (partial || scope === 'season') {
        const opposingBatterIds = opponents.filter(({ roles }) => roles.has('batting')).map((other) => other.playerId);
        const opposition = { phase: game.phase, opponentId: teamIdOf(game, otherSide(side)), opposingBatterIds };
        for (const group of breakdown.groupsOpenIn(opposition)) if (!sums.has(group)) sums.set(group, noCountsOf(breakdown));
    }
    const lines: StatLine[] = [];
    for (const [group, values] of sums) {
        const address = addressOf(breakdown, playerId, group);
        const opponent = breakdown.namesOpponent ? past.teams.get(group) : undefined;
        lines.push({ playerId: address.playerId, scope, key: address.key, values, partial, opponent });
    }
    return lines;
}

/** The line of a whole competition: the feed's where it gives one, and with the official wins, losses and saves. */
function wholeLine(summed: StatLine, { role, spells, today, stated }: TrackRecord, { record }: Past): StatLine {
    const { playerId, scope, key } = summed;
    const line = stated ? { playerId, scope, key, values: stated } : summed;
    if (role === 'batting') return line;

    const totals = runningTotalsOf(record.box?.lines.find((boxLine) => boxLine.playerId === playerId)?.runningTotals);
    return {
        ...line,
        values: stated ?? { ...summed.values, ...recordOf(spells) },
        ...(today && totals && { official: recordOf(spells, { game: today, totals }) }),
    };
}

/** A scope's lines as they stood before a game. */
export function linesBefore(scope: SummedScope, past: Past): StatLine[] {
    const { phase } = past.scored.game;
    const isWhole = scope === 'season' || (scope === 'special' && phase !== 'interleague');
    const lines: StatLine[] = [];
    for (const trackRecord of trackRecordsOf(past, scope === 'special' ? phase : undefined)) {
        for (const breakdown of BREAKDOWNS[scope]) {
            if (breakdown.role !== trackRecord.role) continue;
            for (const line of breakdownLines(scope, breakdown, trackRecord, past))
                lines.push(isWhole ? wholeLine(line, trackRecord, past) : line);
        }
    }
    return lines;
}
