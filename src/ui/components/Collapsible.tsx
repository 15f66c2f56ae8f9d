import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DURATION_MS = 200;

interface CollapsibleProps {
  isExpanded: boolean;
  /** Called when the collapse animation finishes, so the parent can unmount this. */
  onCollapsed: () => void;
  children: ReactNode;
}

/** Animates its height from zero. Reanimated skips the animation if reduced motion is on. */
export function Collapsible({ isExpanded, onCollapsed, children }: CollapsibleProps): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(
      withTiming(isExpanded ? contentHeight : 0, { duration: DURATION_MS }, (isFinished) => {
        if (isFinished && !isExpanded) scheduleOnRN(onCollapsed);
      }),
    );
  }, [isExpanded, contentHeight, height, onCollapsed]);

  return (
    <Animated.View style={[styles.clip, heightStyle]}>
      <View
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // Absolute, so that its measured height is independent of the animated one.
  content: { position: 'absolute', width: '100%' },
});
