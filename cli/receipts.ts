import type { GameReceipt, GameUpdate } from '@/domain';
import { counted } from './terminal';

const MOST_NAMED = 10;
const OUTCOME_WORDS = { created: 'added', updated: 'updated', unchanged: 'unchanged', stale: 'stale (a newer version is stored)' };

/** A file may update a game several times. Any outcome that changed the game is reported, or else the last. */
function outcomesOf(accepted: GameReceipt[]): Map<string, GameReceipt['outcome']> {
    const outcomes = new Map<string, GameReceipt['outcome']>();
    for (const { id, outcome } of accepted) {
        const earlier = outcomes.get(id);
        if (earlier !== 'created' && earlier !== 'updated') outcomes.set(id, outcome);
    }
    return outcomes;
}

export function describeGames(accepted: GameReceipt[]): string[] {
    const outcomes = [...outcomesOf(accepted)];
    return Object.entries(OUTCOME_WORDS).flatMap(([wanted, words]) => {
        const ids = outcomes.filter(([, outcome]) => outcome === wanted).map(([id]) => id);
        return ids.length === 0 ? [] : `${ids.length === 1 ? ids.join() : counted(ids.length, 'game')} ${words}`;
    });
}

function listed(names: string[]): string {
    const more = names.length - MOST_NAMED;
    return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

function describeBoxLines({ id, boxLines }: GameReceipt, sent: GameUpdate[]): string[] {
    if (!boxLines) return [];
    const players = sent.flatMap((update) => (update.id === id && update.putBox?.players) || []);
    const named = (ids: string[]): string => listed(ids.map((each) => players.find((player) => player.id === each)?.name ?? each));
    const { replaced, kept, lacking } = boxLines;
    return [
        replaced.length > 0 && `the stored lines of ${named(replaced)} differ, and are replaced, since this file was saved later`,
        kept.length > 0 && `the stored lines of ${named(kept)} differ, and are kept, since they are newer`,
        lacking.length > 0 && `it lacks the lines of ${counted(lacking.length, 'player')}; the stored ones are kept`,
    ].flatMap((words) => (words ? `${id}: ${words}` : []));
}

/** Where a file disagrees with what is stored, and nothing in the two says which is right. */
export function describeDisputes(accepted: GameReceipt[], sent: GameUpdate[]): string[] {
    const tied = [...new Set(accepted.filter(({ isTie }) => isTie).map(({ id }) => id))];
    const ties =
        tied.length > 0 ? [`${listed(tied)}: the stored version differs, and is replaced, though both bear the same time`] : [];
    return [...ties, ...accepted.flatMap((receipt) => describeBoxLines(receipt, sent))];
}
