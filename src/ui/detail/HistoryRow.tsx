import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReplacementEvent } from '@/core/replacement';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Text } from '@/ui/components/Text';
import { layout, spacing } from '@/ui/theme';

interface HistoryRowProps {
  event: ReplacementEvent;
  onUndo?: () => void;
}

export function HistoryRow({ event, onUndo }: HistoryRowProps): ReactNode {
  const dateText = strings.common.formatDate(event.date);
  return (
    <Card testID="history-row" style={[layout.row, styles.row]}>
      <Icon name="autorenew" />
      <View accessible style={layout.fill}>
        <Text variant="strong">{dateText}</Text>
        <Text variant="caption" color="muted">
          {event.stockDecremented ? strings.detail.tookStock : strings.detail.tookNoStock}
        </Text>
      </View>
      {onUndo && (
        <Button
          label={strings.common.undo}
          aria-label={strings.detail.formatUndoEvent(dateText)}
          variant="plain"
          onPress={onUndo}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
