import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { milliseconds: 600, distance: 24 };

type Press = Pick<GestureResponderEvent, 'timeStamp'> & { nativeEvent?: { pageX?: number; pageY?: number } };

let last: { control: string; at: number; x: number; y: number } | undefined;

/**
 * Notes a press, and says whether it is the second half of a double tap whose first half went to another control.
 * Two controls in one spot mean that this one has only just appeared, and nobody has seen it yet.
 */
export function isStrayTap(control: string, press: Press | undefined): boolean {
  const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
  // The keyboard and screen readers press at no position.
  if (!press || !x || !y) {
    last = undefined;
    return false;
  }
  const isStray =
    last !== undefined &&
    last.control !== control &&
    Math.abs(press.timeStamp - last.at) < DOUBLE_TAP.milliseconds &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.distance;
  if (!isStray) last = { control, at: press.timeStamp, x, y };
  return isStray;
}
