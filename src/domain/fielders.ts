import { battingSide, otherSide } from './games';
import type { ScoredGame } from './schemas/document.schema';
import type { PlateAppearance } from './schemas/play.schema';
import { FIELD_POSITIONS, type FieldPosition } from './vocabulary';

/** Players' ids. A position is left out where its fielder is unknown. */
export type Fielders = Partial<Record<FieldPosition, string>>;

/** The starters' positions, carried through the changes made up to the end of a plate appearance. */
export function fieldersDuring(
    { lineup, log }: Pick<ScoredGame, 'lineup' | 'log'>,
    { id, half, pitcherId }: PlateAppearance
): Fielders {
    const side = otherSide(battingSide(half));
    const starters = lineup.filter((entry) => entry.side === side && entry.isStarter);
    const posts = new Map(starters.map(({ positions, playerId }) => [positions[0], playerId]));
    const end = log.findLastIndex(({ paId }) => paId === id);
    for (const entry of end === -1 ? log : log.slice(0, end + 1)) {
        if (entry.kind !== 'substitution' || entry.side !== side || entry.role === 'temporary_runner') continue;
        for (const [position, playerId] of posts) {
            // A source may leave unsaid that a pinch hitter stays in for the man whom he replaced.
            if (playerId === entry.replacedId && entry.role !== 'pitcher') posts.set(position, entry.playerId);
        }
        if (entry.position === 'PH' || entry.position === 'PR') continue;
        for (const [position, playerId] of posts) if (playerId === entry.playerId) posts.delete(position);
        posts.set(entry.position, entry.playerId);
    }
    return { ...Object.fromEntries(FIELD_POSITIONS.map((position) => [position, posts.get(position)])), P: pitcherId };
}
