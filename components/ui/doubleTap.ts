import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

let lastTap: { time: number; x: number; y: number } | undefined;

/**
 * Whether this tap is the second of a double tap. It would land on whatever the first one brought
 * up, such as a status under the row that it opened, so no control answers it.
 */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  const first = lastTap;
  // A browser counts clicks itself in `detail`, where a key press is 0.
  const {
    pageX: x,
    pageY: y,
    detail = 2,
  } = nativeEvent as typeof nativeEvent & { detail?: number };
  const time = performance.now();
  const second =
    first !== undefined &&
    detail > 1 &&
    time - first.time < WITHIN_MS &&
    Math.hypot(x - first.x, y - first.y) < WITHIN_POINTS;
  lastTap = second ? undefined : { time, x, y };
  return second;
}

/** Typing between two taps makes them separate taps. */
export function forgetTap(): void {
  lastTap = undefined;
}
