import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 16;

let previousTap = { time: -Infinity, pageX: 0, pageY: 0 };

/**
 * Records a tap and reports whether it continues a double tap. The record is shared by all
 * controls, because the first tap often opens a screen whose control then receives the second.
 */
export function recordTap(event: GestureResponderEvent | undefined): { isRepeat: boolean } {
  // A key press or screen reader action has no position, and in a browser no `nativeEvent` either.
  if (!event?.nativeEvent?.pageX) return { isRepeat: false };
  const { pageX, pageY } = event.nativeEvent;
  const time = event.timeStamp;
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  const isRepeat = time - previousTap.time < MAX_INTERVAL_MS && distance < MAX_DISTANCE;
  previousTap = { time, pageX, pageY };
  return { isRepeat };
}
