import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';

import type { Spare } from '@/core/spare';
import { useRunList } from '@/hooks/useRunList';
import { strings } from '@/i18n/strings';
import { CardList } from '@/ui/components/CardList';
import { EmptyState } from '@/ui/components/EmptyState';
import { ExportSection } from '@/ui/export/ExportSection';
import { RunRow } from '@/ui/export/RunRow';
import { layout, spacing } from '@/ui/theme';

const copy = strings.export;

export function RunList({ onShare }: { onShare: () => void }): ReactNode {
  const { rows, freezeRows, checkedCount } = useRunList();
  const renderRow = useCallback<ListRenderItem<Spare>>(
    ({ item }) => <RunRow spare={item} onBeforeQuantityChange={freezeRows} />,
    [freezeRows],
  );

  return (
    <>
      <View style={[layout.column, styles.header]}>
        <ExportSection
          title={copy.runList}
          summary={copy.formatProgress(checkedCount, rows.length)}
          button={{
            label: copy.shareList,
            icon: 'export-variant',
            disabled: rows.length === 0,
            onPress: onShare,
          }}
        />
      </View>
      <CardList
        data={rows}
        renderItem={renderRow}
        footerHint={copy.runListHint}
        ListEmptyComponent={
          <EmptyState icon="check" title={copy.emptyRunList} message={copy.emptyRunListMessage} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
