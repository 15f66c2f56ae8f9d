import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { REFERENCE_GROUPS, type ReferenceEntry } from '@/core/reference/entry';
import type { ReferenceResult } from '@/core/reference/search';
import { useReferenceSearch, type GroupFilter } from '@/hooks/useReference';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { CardList } from '@/ui/components/CardList';
import { ChipGroup } from '@/ui/components/ChipGroup';
import { EmptyState } from '@/ui/components/EmptyState';
import { SearchHeader } from '@/ui/components/SearchHeader';
import { ReferenceRow } from '@/ui/reference/ReferenceRow';
import { spacing } from '@/ui/theme';

const GROUP_OPTIONS: GroupFilter[] = ['all', ...REFERENCE_GROUPS];
const copy = strings.reference;

export function ReferenceBrowser({ entries }: { entries: readonly ReferenceEntry[] }): ReactNode {
  const { query, group, results, bestEntry, setQuery, setGroup } = useReferenceSearch(entries);

  const emptyState = bestEntry ? (
    <EmptyState
      icon="magnify"
      title={copy.formatOtherGroupTitle(copy.groups[group])}
      message={copy.formatOtherGroupMessage(bestEntry.title, copy.groups[bestEntry.group])}
    >
      <Button label={copy.otherGroupAction} variant="secondary" onPress={() => setGroup('all')} />
    </EmptyState>
  ) : (
    <EmptyState icon="magnify" tone="muted" title={copy.noMatchTitle} message={copy.noMatchMessage}>
      <Button
        label={strings.common.addSpare}
        variant="secondary"
        onPress={() => router.navigate('/spare/new')}
      />
    </EmptyState>
  );

  return (
    <>
      <SearchHeader
        label={copy.search}
        placeholder={copy.searchPlaceholder}
        query={query}
        onChange={setQuery}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          <ChipGroup
            label={copy.groupLabel}
            options={GROUP_OPTIONS}
            selected={group}
            getLabel={(option) => copy.groups[option]}
            onSelect={setGroup}
          />
        </ScrollView>
      </SearchHeader>
      <CardList
        data={results}
        keyExtractor={getResultKey}
        renderItem={renderResult}
        initialNumToRender={9}
        scrollResetKey={results}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}

function getResultKey(result: ReferenceResult): string {
  return result.entry.id;
}

function renderResult({ item }: ListRenderItemInfo<ReferenceResult>): ReactElement {
  return <ReferenceRow entry={item.entry} alias={item.alias} />;
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
