import { otherSide, teamIdOf } from '../games';
import type { StatLine } from '../schemas/history.schema';
import { addressOf, BREAKDOWNS, gamesCovered, lacksPlays, noCountsOf, type Breakdown, type SummedScope } from './breakdowns';
import { officialEraOf, recordOf, runningTotalsOf } from './runningTotals';
import { trackRecordsOf, type TrackRecord, type Past } from './trackRecords';

function isPartial(breakdown: Breakdown, trackRecord: TrackRecord, past: Past): boolean {
    const { today, gaps, isShort } = trackRecord;
    if (past.lacksSeason || isShort || gaps.length > 0 || lacksPlays(breakdown, trackRecord)) return true;
    return today.some((line) => lacksPlays(breakdown, { lines: [line], appearances: line.appearances }));
}

function breakdownLines(scope: SummedScope, breakdown: Breakdown, trackRecord: TrackRecord, past: Past): StatLine[] {
    const { game } = past.scored;
    const { playerId, side } = trackRecord.member;
    const partial = isPartial(breakdown, trackRecord, past) ? { games: gamesCovered(breakdown, trackRecord.lines) } : undefined;
    const opponents = breakdown.isFiledUnderGroup ? past.participants.filter((other) => other.side !== side) : [];
    const sums = breakdown.sumByGroup(trackRecord);

    // A group that this game may add to gets an empty line now, so that it too is marked as partial.
    if (partial || scope === 'season') {
        const opposingBatterIds = opponents.filter(({ roles }) => roles.has('batting')).map((other) => other.playerId);
        const opposition = { phase: game.phase, opponentId: teamIdOf(game, otherSide(side)), opposingBatterIds };
        for (const group of breakdown.groupsOpenIn(opposition))
            if (!sums.has(group)) sums.set(group, { values: noCountsOf(breakdown) });
    }
    return [...sums]
        .filter(([group]) => !breakdown.isFiledUnderGroup || opponents.some((other) => other.playerId === group))
        .map(([group, figures]) => {
            const address = addressOf(breakdown, playerId, group);
            const opponent = breakdown.namesOpponent ? past.teams.get(group) : undefined;
            return { playerId: address.playerId, scope, key: address.key, ...figures, partial, opponent };
        });
}

/** The line of a whole competition: the feed's where it gives one, and with the official record and ERA. */
function wholeLine(summed: StatLine, { role, today, stated }: TrackRecord, { record, pitchedGames }: Past): StatLine {
    const { playerId, scope, key } = summed;
    const line = stated ? { playerId, scope, key, values: stated } : summed;
    if (role === 'batting') return line;

    const earlier = pitchedGames.filter((game) => game.playerId === playerId);
    const before = stated ? line : { ...line, values: { ...line.values, ...recordOf(earlier) }, era: officialEraOf(earlier) };
    const { runningTotals, runningEra = null } =
        record.box?.lines.find((each) => each.playerId === playerId && each.pitching) ?? {};
    const totals = runningTotalsOf(runningTotals);
    if (!today[0] || !totals) return before;
    const after = [...earlier, { ...today[0], totals, era: runningEra }];
    return { ...before, official: recordOf(after), officialEra: officialEraOf(after) };
}

/** A scope's lines as they stood before a game. */
export function linesBefore(scope: SummedScope, past: Past): StatLine[] {
    const { phase } = past.scored.game;
    const isWhole = scope === 'season' || (scope === 'special' && phase !== 'interleague');
    return trackRecordsOf(past, scope === 'special' ? phase : undefined).flatMap((trackRecord) =>
        BREAKDOWNS[scope]
            .filter(({ role }) => role === trackRecord.role)
            .flatMap((breakdown) => breakdownLines(scope, breakdown, trackRecord, past))
            .map((line) => (isWhole ? wholeLine(line, trackRecord, past) : line))
    );
}
