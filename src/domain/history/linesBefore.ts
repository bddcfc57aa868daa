import { otherSide, teamIdOf } from '../games';
import type { StatLine } from '../schemas/history.schema';
import { careersOf, type Career, type Past } from './careers';
import type { Contribution } from './contributions';
import { addressOf, FAMILIES, gamesCovered, noCountsOf, type Family, type SummedScope } from './families';
import { recordOf, runningTotalsOf } from './runningTotals';
import { countTurns } from './turns';

function hasAllPlays(family: Family, { role, counts, turns, games, gamesWithPlays }: Contribution): boolean {
    const faced = (role === 'batting' ? counts.pa : counts.bf) ?? countTurns(turns);
    return gamesWithPlays === games && countTurns(turns) === faced && !family.misses?.(turns);
}

function isPartial(family: Family, { spells, today, gaps, isShort }: Career, past: Past): boolean {
    if (past.lacksSeason || isShort || gaps.length > 0) return true;
    return family.basis === 'plays' && ![...spells, ...(today ? [today] : [])].every((each) => hasAllPlays(family, each));
}

function familyLines(scope: SummedScope, family: Family, career: Career, past: Past): StatLine[] {
    const { game } = past.scored;
    const { playerId, side } = career.member;
    const games = career.spells.reduce((sum, spell) => sum + gamesCovered(family, spell), 0);
    const partial = isPartial(family, career, past) ? { games } : undefined;
    const opponents = family.isFiledUnderGroup ? past.cast.filter((other) => other.side !== side) : [];
    const sums = family.sumByGroup(career.spells, (id) => opponents.some((other) => other.playerId === id));

    // A line that this game may open has to exist already, to carry the mark.
    if (partial || scope === 'season') {
        const opposingBatterIds = opponents.filter(({ roles }) => roles.has('batting')).map((other) => other.playerId);
        const occasion = { phase: game.phase, opponentId: teamIdOf(game, otherSide(side)), opposingBatterIds };
        for (const group of family.groupsOpenIn(occasion)) if (!sums.has(group)) sums.set(group, noCountsOf(family));
    }
    const lines: StatLine[] = [];
    for (const [group, values] of sums) {
        const address = addressOf(family, playerId, group);
        const opponent = family.namesOpponent ? past.teams.get(group) : undefined;
        lines.push({ playerId: address.playerId, scope, key: address.key, values, partial, opponent });
    }
    return lines;
}

/** The line of a whole competition: the feed's where it gives one, and with the official wins, losses and saves. */
function wholeLine(summed: StatLine, { role, spells, today, stated }: Career, { record }: Past): StatLine {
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
    for (const career of careersOf(past, scope === 'special' ? phase : undefined)) {
        for (const family of FAMILIES[scope]) {
            if (family.role !== career.role) continue;
            for (const line of familyLines(scope, family, career, past)) lines.push(isWhole ? wholeLine(line, career, past) : line);
        }
    }
    return lines;
}
