import { addCounts, sumCounts } from '../counts';
import { otherSide } from '../games';
import type { Decisions } from '../schemas/basics.schema';
import { SIDES, type BySide, type Counts, type Phase, type Side } from '../vocabulary';

/** A pitcher's wins, losses and saves after a game, as a box score prints them. */
export type RunningTotals = Record<'w' | 'l' | 'sv', number>;

/** What one of a pitcher's games says of his record: its decisions, or his running totals after it. */
export interface PitchedGame {
    playerId: string;
    teamId: string;
    opponentId: string;
    phase: Phase;
    values: Counts;
    totals: RunningTotals | null;
    era: number | null;
}

export interface FinishedGame {
    id: string;
    phase: Phase;
    teamIds: BySide<string>;
    /** Null with no score known. */
    winner: Side | 'tie' | null;
    /** In the order that they pitched; null for a game that gives no running totals. */
    pitchers: BySide<({ playerId: string } & RunningTotals)[]> | null;
}

const NONE: RunningTotals = { w: 0, l: 0, sv: 0 };

export function runningTotalsOf(counts: Counts | undefined): RunningTotals | null {
    const { w, l, sv } = counts ?? {};
    return w === undefined || l === undefined || sv === undefined ? null : { w, l, sv };
}

/** Running totals start again with a new team, and in a postseason with each series. */
const runOf = ({ teamId, opponentId, phase }: Pick<PitchedGame, 'teamId' | 'opponentId' | 'phase'>): string =>
    phase === 'postseason' ? `${teamId} ${opponentId}` : teamId;

/** A pitcher's wins, losses and saves over his games, which come in order of play. */
export function recordOf(games: PitchedGame[]): Counts {
    const records = new Map<string, Counts>();
    for (const game of games) records.set(runOf(game), game.totals ?? addCounts(records.get(runOf(game)) ?? NONE, game.values));
    return runningTotalsOf(sumCounts([NONE, ...records.values()])) ?? {};
}

/** The source's ERA after the last of his games. Like the totals it starts again, so it is his own only over a single run. */
export const officialEraOf = (games: PitchedGame[]): number | undefined =>
    new Set(games.map(runOf)).size === 1 ? (games.at(-1)?.era ?? undefined) : undefined;

interface Rise extends RunningTotals {
    playerId: string;
    /** Since his last game, no stored game lacks the box score that would show a rise in his totals. */
    isUnbroken: boolean;
}

/**
 * One pitcher must have the win, and one the loss, and his total must have risen. So a lone rise is proof even across missing
 * games. Among several, only a lone unbroken one is, and only while nothing hints at games that were never stored.
 */
function holderOf(rises: Rise[], name: 'w' | 'l', looksComplete: boolean): string | null {
    const risen = rises.filter((rise) => rise[name] > 0);
    const proven = risen.length > 1 ? risen.filter(({ isUnbroken }) => isUnbroken && looksComplete) : risen;
    return proven.length === 1 ? (proven[0]?.playerId ?? null) : null;
}

function decide(winners: Rise[], losers: Rise[]): Decisions | null {
    const surely = (rises: Rise[], name: keyof RunningTotals): number =>
        rises.reduce((sum, rise) => sum + (rise.isUnbroken ? Math.max(0, rise[name]) : 0), 0);
    const finisher = winners.length > 1 ? winners.at(-1) : undefined;
    const others = [...winners.filter((rise) => rise !== finisher), ...losers];
    const looksComplete =
        Math.max(surely(winners, 'w'), surely(losers, 'l'), surely(winners, 'sv')) <= 1 &&
        surely(winners, 'l') + surely(losers, 'w') + surely(others, 'sv') === 0;

    const win = holderOf(winners, 'w', looksComplete);
    const loss = holderOf(losers, 'l', looksComplete);
    const mayHaveSaved = finisher && finisher.sv !== 0 && finisher.playerId !== win;
    const hasSaved = mayHaveSaved && looksComplete && finisher.isUnbroken && finisher.sv === 1;
    const save = hasSaved ? finisher.playerId : null;
    if (!(win ?? loss ?? save)) return null;
    return { win, loss, save, ...(mayHaveSaved && !hasSaved && { unprovenSave: finisher.playerId }), holds: null };
}

/** The pitchers of record in a competition's finals, which come in order of play. What the totals do not prove stays null. */
export function decisionsFromTotals(games: FinishedGame[]): Map<string, Decisions | null> {
    const latest = new Map<string, { totals: RunningTotals; index: number }>();
    const lastBreaks = new Map<string, number>();
    const decisions = new Map<string, Decisions | null>();

    for (const [index, { id, phase, teamIds, winner, pitchers }] of games.entries()) {
        const [away = [], home = []] = SIDES.map((side) => {
            const run = runOf({ phase, teamId: teamIds[side], opponentId: teamIds[otherSide(side)] });
            if (!pitchers && winner !== 'tie') lastBreaks.set(run, index);
            return pitchers?.[side].map(({ playerId, ...totals }): Rise => {
                const { totals: from, index: since } = latest.get(`${playerId} ${run}`) ?? { totals: NONE, index: -1 };
                latest.set(`${playerId} ${run}`, { totals, index });
                const isUnbroken = (lastBreaks.get(run) ?? -1) <= since;
                return { playerId, w: totals.w - from.w, l: totals.l - from.l, sv: totals.sv - from.sv, isUnbroken };
            });
        });
        if (winner === 'away') decisions.set(id, decide(away, home));
        if (winner === 'home') decisions.set(id, decide(home, away));
    }
    return decisions;
}
