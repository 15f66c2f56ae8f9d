import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Spare } from '@/core/spare';
import { useToday } from '@/hooks/useToday';
import { Card } from '@/ui/components/Card';
import { ICON_TILE_SIZE, IconTile } from '@/ui/components/IconTile';
import { SwipeRow } from '@/ui/components/SwipeRow';
import { Touchable } from '@/ui/components/Touchable';
import { useRowActions } from '@/ui/library/useRowActions';
import { getSpareHref } from '@/ui/navigation';
import { CATEGORY_ICONS } from '@/ui/spares/categoryIcons';
import { DueText } from '@/ui/spares/DueText';
import { describeSpare, SpareSummary } from '@/ui/spares/SpareSummary';
import { getBadgeStatus } from '@/ui/spares/StatusBadge';
import { Stepper, useStepperWidth } from '@/ui/spares/Stepper';
import { createStylesHook, spacing, TOUCH_SIZE } from '@/ui/theme';

// Below this width, relative to the text size, the due text also needs the space under the icon.
const MIN_INDENTED_WIDTH = 370;

interface SpareRowProps {
  spare: Spare;
  onBeforeQuantityChange: () => void;
}

export const SpareRow = memo(function SpareRow({
  spare,
  onBeforeQuantityChange,
}: SpareRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const stepperWidth = useStepperWidth();
  const { width, fontScale } = useWindowDimensions();
  const { leadingAction, trailingActions, accessibilityProps } = useRowActions(spare);
  const isIndented = width / fontScale >= MIN_INDENTED_WIDTH;

  return (
    <SwipeRow leadingAction={leadingAction} trailingActions={trailingActions}>
      <Card testID="spare-row" style={spare.archived && styles.archived}>
        <Touchable
          aria-label={describeSpare(spare, today)}
          {...accessibilityProps}
          onPress={() => router.navigate(getSpareHref(spare.id))}
          style={styles.content}
        >
          <View style={styles.summaryLine}>
            <IconTile
              name={CATEGORY_ICONS[spare.category]}
              tone={spare.archived ? 'muted' : 'accent'}
            />
            <SpareSummary
              spare={spare}
              status={getBadgeStatus(spare)}
              details={[spare.sizePart, spare.location]}
            />
          </View>
          <View
            style={[styles.dueLine, isIndented && styles.indented, { marginRight: stepperWidth }]}
          >
            <DueText spare={spare} />
          </View>
        </Touchable>
        {/* A sibling, because screen readers cannot reach controls nested in a button. */}
        <View style={styles.stepper}>
          <Stepper spare={spare} onBeforeChange={onBeforeQuantityChange} />
        </View>
      </Card>
    </SwipeRow>
  );
});

const useStyles = createStylesHook((palette) => ({
  archived: { backgroundColor: palette.background },
  content: { padding: spacing.md, gap: spacing.xs },
  summaryLine: { flexDirection: 'row', gap: spacing.md },
  dueLine: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingRight: spacing.xs },
  indented: { marginLeft: ICON_TILE_SIZE + spacing.md },
  stepper: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
