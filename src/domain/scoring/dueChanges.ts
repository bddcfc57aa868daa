import { batterOf, defense, offense, type GameState } from '../engine';
import type { HeadedRecord } from '../records';
import type { EventBody, EventOf } from '../schemas/event.schema';
import { FIELD_POSITIONS, type FieldPosition, type Position, type Side } from '../vocabulary';
import { readLog, recordBefore, writeEntry, type Entry } from './entries';
import { proposeReachingOnStrikeThree } from './usualMoves';

/** The runners whom a tie-break places now: the previous batter on the lowest base, and the one before him ahead. */
export function proposeTieBreak(state: GameState): EventBody<EventOf<'placed_runner'>>[] {
    const { tieBreak } = state.header.rules;
    if (!tieBreak || state.inning < tieBreak.fromInning || state.status !== 'live' || !state.lastHalf?.isOver) return [];
    return [...tieBreak.bases]
        .sort((a, b) => a - b)
        .map((base, index) => ({ kind: 'placed_runner', playerId: batterOf(offense(state), 8 - index), base }));
}

export interface OpenPosition {
    playerId: string;
    slot: number;
    /** The position that he took over, or else one that nobody holds. */
    usual: FieldPosition | undefined;
}

/** Those in the fielding side's order who have yet to be given a position: pinch hitters, pinch runners and displaced fielders. */
export function openPositions(state: GameState): OpenPosition[] {
    const { order, fielders, pitcherSlot } = defense(state);
    const vacant = FIELD_POSITIONS.find((position) => !fielders[position]);
    return order.flatMap(({ playerId, positions }, index) => {
        const latest = positions.at(-1);
        const held = FIELD_POSITIONS.find((position) => fielders[position] === playerId);
        const isPinch = latest === 'PH' || latest === 'PR';
        // A pinch hitter or runner for the designated hitter simply succeeds him. The role ends once the pitcher bats.
        const isDesignated = pitcherSlot === null && (latest === 'DH' || (isPinch && !held));
        if (isDesignated || (held && !isPinch)) return [];
        return { playerId, slot: index + 1, usual: held ?? (isPinch && index + 1 === pitcherSlot ? 'P' : vacant) };
    });
}

export const takingPosition = (side: Side, playerId: string, position: Position, slot: number): EventBody =>
    position === 'P'
        ? { kind: 'substitution', side, role: 'pitcher', playerId, slot }
        : { kind: 'substitution', side, role: 'fielder', playerId, slot, position };

/** The game with the batter safe on this entry's third strike, or null where it is no strikeout or he may not run. */
export function reachingOnStrikeThree(record: HeadedRecord, { id, events }: Entry): HeadedRecord | null {
    const [pitch, result] = events;
    if (pitch?.kind !== 'pitch' || pitch.bunt || result?.kind !== 'result' || result.result !== 'strikeout') return null;
    if (result.moves?.some(({ from, to }) => from === 0 && to !== 'out')) return null;
    const { state } = readLog(recordBefore(record, id));
    const reached = writeEntry(record, [pitch, proposeReachingOnStrikeThree(state)], '', { entryId: id });
    return readLog(reached).refused ? null : reached;
}
