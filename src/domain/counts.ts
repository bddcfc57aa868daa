import type { Decisions } from './schemas/basics.schema';
import type { CountName, Counts } from './vocabulary';

/** A count that either side lacks stays unknown. */
export function addCounts(a: Counts, b: Counts): Counts {
    const sum: Counts = {};
    for (const name of Object.keys(a) as CountName[]) {
        const [left, right] = [a[name], b[name]];
        if (left !== undefined && right !== undefined) sum[name] = left + right;
    }
    return sum;
}

/** The sum of no lines knows no count. */
export const sumCounts = (lines: Counts[]): Counts => (lines.length > 0 ? lines.reduce(addCounts) : {});

export const zeroCounts = (names: readonly CountName[]): Counts => Object.fromEntries(names.map((name) => [name, 0]));

/** What the decisions add to a pitcher's line. A game that was won has a winner and a loser, so one not named is unknown. */
export function decisionCountsOf({ win, loss, save, unprovenSave, holds }: Decisions, playerId: string, isTie: boolean): Counts {
    return {
        ...((isTie || win) && { w: Number(win === playerId) }),
        ...((isTie || loss) && { l: Number(loss === playerId) }),
        ...(unprovenSave !== playerId && { sv: Number(save === playerId) }),
        ...(holds && { hld: Number(holds.includes(playerId)) }),
    };
}
