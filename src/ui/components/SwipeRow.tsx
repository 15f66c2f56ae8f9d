import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { strings } from '@/i18n/strings';
import { SwipeActions, type SwipeAction } from '@/ui/components/SwipeActions';
import { PressesIgnoredContext, Touchable } from '@/ui/components/Touchable';
import { radius } from '@/ui/theme';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 88;
const MAX_LEADING_OFFSET = 132;
const ACTION_WIDTH = 88;
const MAX_ACTION_SCALE = 1.4;
const SLIDE_DURATION_MS = 160;

interface SwipeRowProps {
  /** Runs when a right swipe is released beyond `TRIGGER_DISTANCE`. */
  leadingAction?: SwipeAction;
  /** Revealed as buttons by a left swipe. */
  trailingActions: readonly SwipeAction[];
  children: ReactNode;
}

/**
 * Uses a pan gesture rather than ReanimatedSwipeable, which treats a canceled gesture as a release
 * and keeps both action panels of every row mounted.
 */
export function SwipeRow({ leadingAction, trailingActions, children }: SwipeRowProps): ReactNode {
  const [phase, setPhase] = useState<'closed' | 'dragging' | 'open'>('closed');
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const actionWidth = ACTION_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_ACTION_SCALE);
  const openOffset = -actionWidth * trailingActions.length;
  const onTrigger = leadingAction?.onPress;

  function slideRow(targetOffset: number): void {
    'worklet';
    offset.set(
      withTiming(targetOffset, { duration: SLIDE_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(setPhase, targetOffset === 0 ? 'closed' : 'open');
      }),
    );
  }

  const pan = Gesture.Pan()
    .withTestId('row-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startOffset.set(offset.get());
      scheduleOnRN(setPhase, 'dragging');
    })
    .onUpdate(({ translationX }) => {
      // A swipe that closes the trailing actions must not continue into the leading action.
      const maxOffset = onTrigger && startOffset.get() >= 0 ? MAX_LEADING_OFFSET : 0;
      offset.set(Math.min(Math.max(startOffset.get() + translationX, openOffset), maxOffset));
    })
    .onEnd((_event, isReleased) => {
      if (isReleased && onTrigger && offset.get() >= TRIGGER_DISTANCE) scheduleOnRN(onTrigger);
      slideRow(offset.get() < openOffset / 2 ? openOffset : 0);
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={styles.container}>
      {phase !== 'closed' && (
        <SwipeActions
          leadingAction={leadingAction}
          trailingActions={trailingActions}
          actionWidth={actionWidth}
          offset={offset}
          onActionPress={() => slideRow(0)}
        />
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          <PressesIgnoredContext value={phase !== 'closed'}>{children}</PressesIgnoredContext>
          {phase === 'open' && (
            <Touchable
              aria-label={strings.library.closeRowActions}
              onPress={() => slideRow(0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.lg, overflow: 'hidden' },
});
