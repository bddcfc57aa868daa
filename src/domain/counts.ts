import type { Decisions } from './schemas/basics.schema';
import type { StatLine } from './schemas/history.schema';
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

/** With no lines, every count is unknown. */
export const sumCounts = (lines: Counts[]): Counts => (lines.length > 0 ? lines.reduce(addCounts) : {});

/** A stat line's counts, and what stands in for those that are unknown. */
export type Figures = Pick<StatLine, 'values' | 'provisional' | 'era'>;

/** The official counts, with the provisional ones where those are lacking. */
export const countsShown = ({ values, provisional }: Figures): Counts => (provisional ? { ...provisional, ...values } : values);

/** A count that is provisional in either line is provisional in their sum. */
export function addFigures(a: Figures, b: Figures): Figures {
    const values = addCounts(a.values, b.values);
    if (!a.provisional && !b.provisional) return { values };
    const provisional = Object.entries(addCounts(countsShown(a), countsShown(b))).filter(([name]) => !(name in values));
    return { values, provisional: provisional.length > 0 ? Object.fromEntries(provisional) : undefined };
}

export const sumFigures = ([first = { values: {} }, ...rest]: Figures[]): Figures =>
    rest.reduce(addFigures, { values: first.values, provisional: first.provisional });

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
