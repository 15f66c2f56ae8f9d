import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ListRenderItem } from 'react-native';

import type { Spare } from '@/core/spare';
import { useExportActions } from '@/hooks/useExport';
import { useRunList } from '@/hooks/useRunList';
import { useSpares } from '@/hooks/useSpares';
import { strings } from '@/i18n/strings';
import { CardList } from '@/ui/components/CardList';
import { EmptyState } from '@/ui/components/EmptyState';
import { Screen } from '@/ui/components/Screen';
import { ExportSection } from '@/ui/export/ExportSection';
import { RunRow } from '@/ui/export/RunRow';
import { layout, spacing } from '@/ui/theme';

// Above this, pinned sections would leave no room for the list, so they scroll with it.
const MAX_PINNED_FONT_SCALE = 1.4;
const copy = strings.export;

export function ExportScreen(): ReactNode {
  const spareCount = useSpares().length;
  const { rows, freezeRows, checkedCount } = useRunList();
  const { shareRunList, exportCsv } = useExportActions();
  const areSectionsPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
  const renderRow = useCallback<ListRenderItem<Spare>>(
    ({ item }) => <RunRow spare={item} onBeforeQuantityChange={freezeRows} />,
    [freezeRows],
  );

  const runListSection = (
    <ExportSection
      title={copy.runList}
      summary={copy.formatProgress(checkedCount, rows.length)}
      button={{
        label: copy.shareList,
        icon: 'export-variant',
        disabled: rows.length === 0,
        onPress: shareRunList,
      }}
    />
  );
  const csvSection = (
    <ExportSection
      title={copy.csvTitle}
      summary={copy.formatCsvSummary(spareCount)}
      button={{
        label: copy.exportCsv,
        icon: 'file-table-outline',
        variant: 'secondary',
        disabled: spareCount === 0,
        onPress: exportCsv,
      }}
    />
  );
  const listProps = {
    data: rows,
    renderItem: renderRow,
    footerHint: copy.runListHint,
    ListEmptyComponent: (
      <EmptyState icon="check" title={copy.emptyRunList} message={copy.emptyRunListMessage} />
    ),
  };

  return areSectionsPinned ? (
    <Screen hasTabBar footer={csvSection}>
      <View style={[layout.column, styles.section]}>{runListSection}</View>
      <CardList {...listProps} />
    </Screen>
  ) : (
    <Screen hasTabBar>
      <CardList
        {...listProps}
        ListHeaderComponent={<View style={styles.section}>{runListSection}</View>}
        ListFooterComponent={<View style={styles.section}>{csvSection}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
