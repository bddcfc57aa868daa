import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 300, points: 16 };

let latest = { label: '', time: -Infinity, x: 0, y: 0 };

/**
 * False when the second half of a double tap lands on a key that has just taken the first one's place. The same key takes both,
 * since a scorer who is catching up taps "Ball" or "Undo" that fast.
 */
export function claimTap(label: string, { timeStamp: time, nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean {
    const isDouble = time - latest.time < DOUBLE_TAP.ms && Math.hypot(x - latest.x, y - latest.y) < DOUBLE_TAP.points;
    if (isDouble && label !== latest.label) return false;
    latest = { label, time, x, y };
    return true;
}
