import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPARE_LIMITS, type Spare } from '@/core/spare';
import { useStockActions } from '@/hooks/useStockActions';
import { strings } from '@/i18n/strings';
import { IconButton } from '@/ui/components/IconButton';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { createStylesHook, radius, TOUCH_SIZE } from '@/ui/theme';

interface StepperProps {
  spare: Spare;
  onBeforeChange?: () => void;
}

/** Fits three digits at the system text size, so the buttons do not move as the count changes. */
export function useStepperWidth(): number {
  return TOUCH_SIZE * (2 + Math.max(useWindowDimensions().fontScale, 1));
}

export function Stepper({ spare, onBeforeChange }: StepperProps): ReactNode {
  const styles = useStyles();
  const width = useStepperWidth();
  const { adjustQuantity, promptForQuantity } = useStockActions(spare, onBeforeChange);
  const { name, quantity, archived } = spare;
  const iconColor = archived ? 'muted' : 'accent';

  return (
    <View style={[styles.stepper, { width }]}>
      <IconButton
        label={strings.stock.formatRemoveOne(name)}
        icon="minus"
        color={iconColor}
        disabled={quantity === 0}
        onPress={() => adjustQuantity(-1)}
      />
      <Touchable
        aria-label={strings.stock.formatSetCount(name, quantity)}
        onPress={promptForQuantity}
        style={styles.countTarget}
      >
        <View style={styles.count}>
          <Text testID="spare-count" variant="heading" color={archived ? 'muted' : 'text'}>
            {quantity}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={strings.stock.formatAddOne(name)}
        icon="plus"
        color={iconColor}
        disabled={quantity === SPARE_LIMITS.quantity}
        onPress={() => adjustQuantity(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  stepper: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: palette.mutedTint },
  countTarget: { flex: 1, paddingVertical: 5 },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: palette.surface,
  },
}));
