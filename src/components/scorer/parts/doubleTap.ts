import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 300, points: 16 };

let latest = { time: -Infinity, x: 0, y: 0 };

/** False for the second half of a double tap. It goes by the spot, since by then another key may lie under the finger. */
export function claimTap({ timeStamp: time, nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean {
    if (time - latest.time < DOUBLE_TAP.ms && Math.hypot(x - latest.x, y - latest.y) < DOUBLE_TAP.points) return false;
    latest = { time, x, y };
    return true;
}
