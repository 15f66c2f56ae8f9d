import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon, type IconName } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { spacing, usePalette, type Tone } from '@/ui/theme';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeActionsProps {
  leadingAction: SwipeAction | undefined;
  trailingActions: readonly SwipeAction[];
  actionWidth: number;
  offset: SharedValue<number>;
  onActionPress: () => void;
}

/** The panels behind a `SwipeRow`. */
export function SwipeActions({
  leadingAction,
  trailingActions,
  actionWidth,
  offset,
  onActionPress,
}: SwipeActionsProps): ReactNode {
  const palette = usePalette();
  const leadingStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));

  function runAction(action: SwipeAction): void {
    onActionPress();
    action.onPress();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.trailing]}>
      {trailingActions.map((action, index) => (
        <Touchable
          key={action.label}
          aria-label={action.label}
          onPress={() => runAction(action)}
          style={[{ backgroundColor: palette[action.tone] }, index === 0 && styles.firstAction]}
        >
          <ActionLabel action={action} width={actionWidth} />
        </Touchable>
      ))}
      {leadingAction && (
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            styles.leading,
            { backgroundColor: palette[leadingAction.tone] },
            leadingStyle,
          ]}
        >
          <ActionLabel action={leadingAction} width={actionWidth} />
        </Animated.View>
      )}
    </View>
  );
}

function ActionLabel({ action, width }: { action: SwipeAction; width: number }): ReactNode {
  return (
    <View style={[styles.label, { width }]}>
      <Icon name={action.icon} color="inverse" />
      <Text variant="captionStrong" color="inverse" numberOfLines={1} adjustsFontSizeToFit>
        {action.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { pointerEvents: 'none', paddingLeft: spacing.sm },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
  // Extends behind the row's rounded corners.
  firstAction: { paddingLeft: spacing.lg },
  label: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
