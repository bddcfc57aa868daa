import type { Prospect } from '../schemas/standings.schema';
import { recordOf, sumTallies, winningShare, type ClubSeason } from './clubSeason';
import {
    endingsOf,
    finishWithAll,
    gamesLeftIn,
    gamesLeftOf,
    rivalsOf,
    waysToMeet,
    waysToPlay,
    type Contender,
    type WinsOrLosses,
} from './contender';
import { placeOf, standsAbove } from './tieBreaks';

// With this few games left, every way that they can end is tried: at most 243.
const GAMES_PLAYED_OUT = 5;
// Larger groups would take far longer to try, and could only bring the news forward in a freak season.
const LARGEST_GROUP = 3;

function groupsOf<Item>(items: Item[], size: number): Item[][] {
    if (size === 0) return [[]];
    return items.flatMap((item, index) => groupsOf(items.slice(index + 1), size - 1).map((others) => [item, ...others]));
}

/**
 * Whether all of a group can end up where `isThere` wants them, with `outcome` in each game outside the group. They cannot all
 * win, or all lose, against each other, so those games are tried in every way.
 */
function canAllFinish(group: Contender[], outcome: WinsOrLosses, isThere: (season: ClubSeason) => boolean): boolean {
    if (!group.every((contender) => isThere(finishWithAll(contender, outcome)))) return false;
    const pairs = groupsOf(group, 2) as [Contender, Contender][];
    const [one, other] = pairs.find(([{ left }, { club }]) => left[club.id]) ?? [];
    if (!one || !other) return true;
    for (const after of waysToMeet(group, one, other.club.id)) if (canAllFinish(after, outcome, isThere)) return true;
    return false;
}

/** A tie-break between two clubs is not certain while a third could finish level with them, and change the games that count. */
function isSurelyAbove(one: ClubSeason, other: ClubSeason, table: Contender[]): boolean {
    const share = winningShare(recordOf(one));
    const mayBeLevel = (third: Contender): boolean =>
        third.club !== one.club &&
        third.club !== other.club &&
        [...waysToPlay(gamesLeftOf(third))].some((way) => winningShare(sumTallies([recordOf(third), way])) === share);
    const otherShare = winningShare(recordOf(other));
    return share === otherShare ? standsAbove(one, other) && !table.some(mayBeLevel) : share > otherShare;
}

/** From the club's worst finish and its best, against a few rivals at a time. This is never early, and can be late. */
function prospectAgainstGroups(contender: Contender, rivals: Contender[], places: number): Prospect {
    const worst = finishWithAll(contender, 'losses');
    const canBePassed = (group: Contender[]): boolean =>
        canAllFinish(group, 'wins', (rival) => !isSurelyAbove(worst, rival, rivals));
    if (!groupsOf(rivals, places).some(canBePassed)) return 'won';

    const best = finishWithAll(contender, 'wins');
    const canPass = (group: Contender[]): boolean =>
        groupsOf(group, LARGEST_GROUP).every((some) =>
            canAllFinish(some, 'losses', (rival) => !isSurelyAbove(rival, best, rivals))
        );
    return groupsOf(rivals, rivals.length + 1 - places).some(canPass) ? 'open' : 'out';
}

/** Tells, of a league's clubs, whether one is sure to finish among the first so many, can no longer, or neither. */
export function prospectsIn(table: Contender[]): (contender: Contender, places: number) => Prospect {
    if (gamesLeftIn(table) > GAMES_PLAYED_OUT)
        return (contender, places) => prospectAgainstGroups(contender, rivalsOf(contender, table), places);

    const endings = endingsOf(table);
    return (contender, places) => {
        const isAmong = (ending: Contender[]): boolean => placeOf(ending[table.indexOf(contender)] as Contender, ending) <= places;
        if (endings.every(isAmong)) return 'won';
        return endings.some(isAmong) ? 'open' : 'out';
    };
}
