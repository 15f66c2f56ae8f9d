import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Spare } from '@/core/spare';
import { useRunCheck } from '@/hooks/useRunList';
import { useStockActions } from '@/hooks/useStockActions';
import { useToday } from '@/hooks/useToday';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { Touchable } from '@/ui/components/Touchable';
import { RunSummary } from '@/ui/spares/RunSummary';
import { describeSpare } from '@/ui/spares/SpareSummary';
import { Stepper } from '@/ui/spares/Stepper';
import { createStylesHook, layout, spacing } from '@/ui/theme';

interface RunRowProps {
  spare: Spare;
  onBeforeQuantityChange: () => void;
}

export const RunRow = memo(function RunRow({
  spare,
  onBeforeQuantityChange,
}: RunRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { isChecked, toggleCheck } = useRunCheck(spare.id);
  const { promptForPurchase } = useStockActions(spare, onBeforeQuantityChange);
  const [firstNoteLine] = spare.specNotes.split('\n');

  return (
    <Card testID="run-row" style={isChecked && styles.checkedCard}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={describeSpare(spare, today)}
        accessibilityHint={firstNoteLine}
        onPress={toggleCheck}
        style={styles.content}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'accent' : 'muted'}
          size={24}
        />
        <RunSummary spare={spare}>
          {firstNoteLine !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {firstNoteLine}
            </Text>
          )}
        </RunSummary>
      </Touchable>
      {isChecked && (
        <View style={[layout.spread, styles.restock]}>
          <Button
            label={strings.stock.addBought}
            aria-label={strings.stock.formatAddBought(spare.name)}
            variant="plain"
            onPress={promptForPurchase}
          />
          <Stepper spare={spare} onBeforeChange={onBeforeQuantityChange} />
        </View>
      )}
    </Card>
  );
});

const useStyles = createStylesHook((palette) => ({
  checkedCard: { borderColor: palette.accent },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  restock: {
    padding: spacing.sm,
    paddingLeft: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
