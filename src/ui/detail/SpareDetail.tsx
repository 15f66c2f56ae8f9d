import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Spare } from '@/core/spare';
import { useHistory } from '@/hooks/useHistory';
import { useRemovalActions } from '@/hooks/useRemovalActions';
import { useReplacementActions } from '@/hooks/useReplacementActions';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { SectionLabel } from '@/ui/components/Card';
import { CardList } from '@/ui/components/CardList';
import { Screen } from '@/ui/components/Screen';
import { Text } from '@/ui/components/Text';
import { DetailCards } from '@/ui/detail/DetailCards';
import { HistoryRow } from '@/ui/detail/HistoryRow';
import { spacing } from '@/ui/theme';

// A long history starts collapsed, so that Archive and Delete stay within reach.
const COLLAPSED_EVENT_COUNT = 5;
const copy = strings.detail;

interface SpareDetailProps {
  spare: Spare;
  onDeleted: () => void;
}

export function SpareDetail({ spare, onDeleted }: SpareDetailProps): ReactNode {
  const { status, events, retryLoad } = useHistory(spare);
  const { markReplaced, confirmUndo } = useReplacementActions(spare);
  const { archiveLabel, toggleArchived, confirmDelete } = useRemovalActions(spare, onDeleted);
  const [isHistoryExpanded, setIsHistoryExpanded] = useState(false);
  const visibleEvents = isHistoryExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);

  const listHeader = (
    <View style={styles.header}>
      <DetailCards spare={spare} />
      <View style={styles.historyLabel}>
        <SectionLabel title={copy.history} />
      </View>
      {status === 'loaded' && events.length === 0 && <Text color="muted">{copy.noHistory}</Text>}
      {status === 'failed' && (
        <>
          <Text role="alert" color="danger">
            {copy.historyFailed}
          </Text>
          <Button label={strings.common.retry} variant="secondary" onPress={retryLoad} />
        </>
      )}
    </View>
  );

  const listFooter = (
    <View style={styles.footer}>
      {visibleEvents.length < events.length && (
        <Button
          label={copy.formatShowAll(events.length)}
          variant="plain"
          onPress={() => setIsHistoryExpanded(true)}
        />
      )}
      <Button
        label={archiveLabel}
        icon="archive-outline"
        variant="secondary"
        onPress={toggleArchived}
      />
      <Button label={strings.deletion.action} variant="plainDanger" onPress={confirmDelete} />
    </View>
  );

  return (
    <Screen
      footer={
        spare.archived ? undefined : (
          <Button label={strings.replacement.action} icon="autorenew" onPress={markReplaced} />
        )
      }
    >
      <CardList
        data={visibleEvents}
        renderItem={({ item, index }) => (
          <HistoryRow event={item} onUndo={index === 0 ? () => confirmUndo(item) : undefined} />
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  historyLabel: { marginTop: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
