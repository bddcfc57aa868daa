import isEqual from 'fast-deep-equal';
import { groupBy, type Box, type GameReceipt } from '@/domain';
import { digestOf, withSeen, type SeenContents } from './seenContents';

type Line = Box['lines'][number];

/** By team, since each may have a file of its own. */
export type BoxVersions = [teamId: string, taken: SeenContents][];

interface SiftedBox {
    putBox: Box;
    versions: BoxVersions;
    boxLines: GameReceipt['boxLines'];
}

const isSameMan = (a: Line, b: Line): boolean => a.playerId === b.playerId && a.side === b.side;
const countsOf = ({ batting, pitching, runningTotals }: Line): unknown => [batting, pitching, runningTotals];
const idsOf = (lines: Line[]): string[] => lines.map(({ playerId }) => playerId);

const linesByTeam = ({ players, lines }: Box): Map<string, Line[]> =>
    groupBy(lines, ({ playerId }) => players.find(({ id }) => id === playerId)?.teamId ?? '');

/** A team's lines only add to the stored ones if they are older, or were taken once before and have been corrected since. */
export function siftBox(sent: Box, version: number | undefined, stored: Box | undefined, known: BoxVersions = []): SiftedBox {
    const versions = new Map(known);
    const storedLines = stored && linesByTeam(stored);
    const passedOver = new Set<string>();
    const boxLines: NonNullable<GameReceipt['boxLines']> = { replaced: [], kept: [], lacking: [] };

    for (const [teamId, lines] of linesByTeam(sent)) {
        const held = storedLines?.get(teamId) ?? [];
        const [last, digest] = [versions.get(teamId), digestOf(lines)];
        const isBehind = version !== undefined && !!last && (version < last.version || last.seen.includes(digest));
        if (isBehind) for (const id of idsOf(held)) passedOver.add(id);
        else if (version !== undefined) versions.set(teamId, withSeen(last?.seen ?? [], digest, version));

        const differing = held.filter((old) =>
            lines.some((line) => isSameMan(old, line) && !isEqual(countsOf(old), countsOf(line)))
        );
        boxLines[isBehind ? 'kept' : 'replaced'].push(...idsOf(differing));
        boxLines.lacking.push(...idsOf(held.filter((old) => !lines.some((line) => isSameMan(old, line)))));
    }
    return {
        putBox: {
            players: sent.players.filter(({ id }) => !passedOver.has(id)),
            lines: sent.lines.filter(({ playerId }) => !passedOver.has(playerId)),
        },
        versions: [...versions],
        boxLines: Object.values(boxLines).some((ids) => ids.length > 0) ? boxLines : undefined,
    };
}
