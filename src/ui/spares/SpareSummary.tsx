import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/core/calendar';
import type { Spare } from '@/core/spare';
import { strings } from '@/i18n/strings';
import { Text } from '@/ui/components/Text';
import { formatDueText } from '@/ui/spares/DueText';
import { getBadgeStatus, StatusBadge, type BadgeStatus } from '@/ui/spares/StatusBadge';
import { layout, spacing } from '@/ui/theme';

interface SpareSummaryProps {
  spare: Spare;
  status: BadgeStatus;
  /** Joined on the line below the name. Empty values are omitted. */
  details: string[];
  children?: ReactNode;
}

/** The text column shared by library, attention and run list rows. */
export function SpareSummary({ spare, status, details, children }: SpareSummaryProps): ReactNode {
  const detailText = strings.common.formatDetails(...details);
  return (
    <View style={styles.summary}>
      <View style={styles.titleLine}>
        <Text
          variant="strong"
          color={spare.archived ? 'muted' : 'text'}
          numberOfLines={3}
          style={layout.fill}
        >
          {spare.name}
        </Text>
        <StatusBadge status={status} />
      </View>
      {detailText !== '' && (
        <Text variant="caption" color="muted" numberOfLines={3}>
          {detailText}
        </Text>
      )}
      {children}
    </View>
  );
}

/** The accessible name of a row. */
export function describeSpare(spare: Spare, today: CalendarDate): string {
  const phrases = [
    spare.name,
    strings.badges[getBadgeStatus(spare)],
    strings.stock.formatOnHand(spare.quantity),
    formatDueText(spare, today),
    spare.sizePart,
    spare.location,
  ];
  return phrases.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
