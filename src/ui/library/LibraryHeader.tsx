import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LIBRARY_FILTERS, LIBRARY_SORTS } from '@/core/library';
import { useLibraryActions, useLibraryView } from '@/hooks/useLibrary';
import { strings } from '@/i18n/strings';
import { ChipGroup } from '@/ui/components/ChipGroup';
import { IconButton } from '@/ui/components/IconButton';
import { MenuDialog } from '@/ui/components/MenuDialog';
import { SearchHeader } from '@/ui/components/SearchHeader';
import { layout } from '@/ui/theme';

const copy = strings.library;

export function LibraryHeader(): ReactNode {
  const { query, filter, sort } = useLibraryView();
  const { setQuery, setFilter, setSort } = useLibraryActions();
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);

  return (
    <SearchHeader
      label={copy.search}
      placeholder={copy.searchPlaceholder}
      query={query}
      onChange={setQuery}
    >
      <View style={layout.spread}>
        <ChipGroup
          label={copy.filterGroup}
          options={LIBRARY_FILTERS}
          selected={filter}
          getLabel={(option) => copy.filters[option]}
          onSelect={setFilter}
        />
        <IconButton
          label={copy.formatSort(copy.sorts[sort])}
          icon="sort"
          onPress={() => setIsSortMenuOpen(true)}
        />
      </View>
      {isSortMenuOpen && (
        <MenuDialog
          label={copy.sortTitle}
          options={LIBRARY_SORTS}
          selected={sort}
          getLabel={(option) => copy.sorts[option]}
          onSelect={setSort}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
    </SearchHeader>
  );
}
