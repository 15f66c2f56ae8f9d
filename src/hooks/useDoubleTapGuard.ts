import { useId, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 20;

type PressHandlers = Pick<PressableProps, 'onPressIn' | 'onPress'>;

let previousTap = { controlId: '', pageX: 0, pageY: 0, timestamp: -Infinity };

/** Records the tap, and returns false if it repeats the previous one on a different control. */
function acceptTap(controlId: string, event: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const isRepeat =
    timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_DISTANCE;
  if (isRepeat && controlId !== previousTap.controlId) return false;

  previousTap = { controlId, pageX, pageY, timestamp };
  return true;
}

/**
 * The first tap of a double tap can remove its control. This stops the second tap from pressing
 * whichever control appears at that position, such as Replaced after the editor's Save.
 */
export function useDoubleTapGuard(onPress: PressHandlers['onPress']): PressHandlers {
  const controlId = useId();
  const isAccepted = useRef(true);
  return {
    onPressIn(event) {
      isAccepted.current = acceptTap(controlId, event);
    },
    onPress(event) {
      if (isAccepted.current) onPress?.(event);
      // A screen reader's press has no preceding onPressIn.
      isAccepted.current = true;
    },
  };
}
