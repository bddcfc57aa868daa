import { CLUBS } from '../clubs';
import type { Team } from '../schemas/basics.schema';
import type { Prospect, Tally } from '../schemas/standings.schema';
import { gamesIn, NO_GAMES, recordOf, sumTallies, winningShare, type ClubSeason } from './clubSeason';
import type { Meetings } from './seasonRules';
import { standsAbove } from './tieBreaks';

/** A club's season so far, and the games that it has left against each other club. */
export interface Contender extends ClubSeason {
    left: Record<string, number>;
}

type Verdict = 'wins' | 'losses';

export function contenderOf(season: ClubSeason, meetings: Meetings): Contender {
    const leftAgainst = ({ id, league }: Team): number =>
        (league === season.club.league ? meetings.inLeague : meetings.interleague) - gamesIn(season.against[id] ?? NO_GAMES);
    const others = CLUBS.filter(({ id }) => id !== season.club.id);
    return { ...season, left: Object.fromEntries(others.map((other) => [other.id, leftAgainst(other)])) };
}

export const gamesLeftOf = ({ left }: Contender): number => Object.values(left).reduce((sum, games) => sum + games, 0);

/** The season as it would end, given how the remaining games against each opponent go. */
function finish(contender: Contender, rest: (opponentId: string, games: number) => Partial<Tally>): ClubSeason {
    const against = Object.entries(contender.left).map(([id, games]) => [
        id,
        sumTallies([contender.against[id] ?? NO_GAMES, { ...NO_GAMES, ...rest(id, games) }]),
    ]);
    return { ...contender, against: Object.fromEntries(against) };
}

const finishWithAll = (contender: Contender, verdict: Verdict): ClubSeason =>
    finish(contender, (_, games) => ({ [verdict]: games }));

/** The worst way to win so many more: never against the rival, and outside the league first, since that breaks no tie. */
function finishWithWins(contender: Contender, wins: number, rival: ClubSeason): ClubSeason {
    const others = CLUBS.filter(({ id }) => id !== rival.club.id);
    const isInLeague = ({ league }: Team): number => Number(league === rival.club.league);
    const won: Record<string, number> = {};
    let toPlace = wins;
    for (const { id } of others.sort((a, b) => isInLeague(a) - isInLeague(b))) {
        won[id] = Math.min(toPlace, contender.left[id] ?? 0);
        toPlace -= won[id];
    }
    return finish(contender, (id, games) => ({ wins: won[id] ?? 0, losses: games - (won[id] ?? 0) }));
}

/**
 * The fewest further wins that put a club, yet to win the pennant, above every rival's best finish. Null unless it is lit: that is, while some rival
 * could pass it by winning every game, though the club won all of its own but those against that rival.
 */
export function magicNumberOf(contender: Contender, rivals: Contender[]): number | null {
    let magic = 1;
    for (const rival of rivals) {
        const best = finishWithAll(rival, 'wins');
        const mostWins = gamesLeftOf(contender) - (contender.left[rival.club.id] ?? 0);
        if (!standsAbove(finishWithWins(contender, mostWins, rival), best)) return null;
        while (magic < mostWins && !standsAbove(finishWithWins(contender, magic, rival), best)) magic++;
    }
    return magic;
}

function groupsOf<Item>(items: Item[], size: number): Item[][] {
    if (size === 0) return [[]];
    return items.flatMap((item, index) => groupsOf(items.slice(index + 1), size - 1).map((others) => [item, ...others]));
}

function* waysToPlay(games: number): Generator<Tally> {
    for (let ties = 0; ties <= games; ties++)
        for (let wins = 0; wins + ties <= games; wins++) yield { wins, losses: games - wins - ties, ties };
}

/**
 * Whether all of a group can end up where `isThere` wants them, with `verdict` in each game outside the group. They cannot all
 * win, or all lose, against each other, so those games are tried in every way.
 */
function canAllFinish(group: Contender[], verdict: Verdict, isThere: (season: ClubSeason) => boolean): boolean {
    const meetings = groupsOf(group, 2) as [Contender, Contender][];
    const search = (index: number, played: Record<string, Tally>): boolean => {
        const finishOf = (contender: Contender): ClubSeason =>
            finish(contender, (id, games) => played[`${contender.club.id} ${id}`] ?? { [verdict]: games });
        if (!(meetings[index - 1] ?? group).every((contender) => isThere(finishOf(contender)))) return false;
        const [one, other] = meetings[index] ?? [];
        if (!one || !other) return true;
        for (const way of waysToPlay(one.left[other.club.id] ?? 0)) {
            const reversed = { ...way, wins: way.losses, losses: way.wins };
            const both = { [`${one.club.id} ${other.club.id}`]: way, [`${other.club.id} ${one.club.id}`]: reversed };
            if (search(index + 1, { ...played, ...both })) return true;
        }
        return false;
    };
    return search(0, {});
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

// Larger groups would take far longer to try, and could only bring the news forward by a day in a freak season.
const LARGEST_GROUP = 3;

/** Whether a club is sure to finish among the first so many, can no longer, or neither. */
export function prospectOf(contender: Contender, rivals: Contender[], places: number): Prospect {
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
