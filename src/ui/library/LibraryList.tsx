import { useCallback, type ReactNode } from 'react';
import type { ListRenderItem } from 'react-native';

import type { Spare } from '@/core/spare';
import { useLibraryActions, useLibraryRows, useLibraryView } from '@/hooks/useLibrary';
import { useSpares } from '@/hooks/useSpares';
import { strings } from '@/i18n/strings';
import { Button } from '@/ui/components/Button';
import { CardList } from '@/ui/components/CardList';
import { EmptyState } from '@/ui/components/EmptyState';
import { SpareRow } from '@/ui/library/SpareRow';
import { NoSpares } from '@/ui/spares/NoSpares';

const copy = strings.library;

export function LibraryList(): ReactNode {
  const view = useLibraryView();
  const { rows, freezeRows } = useLibraryRows(view);
  const renderRow = useCallback<ListRenderItem<Spare>>(
    ({ item }) => <SpareRow spare={item} onBeforeQuantityChange={freezeRows} />,
    [freezeRows],
  );

  return (
    <CardList
      data={rows}
      renderItem={renderRow}
      scrollResetKey={view}
      footerHint={copy.swipeHint}
      ListEmptyComponent={EmptyLibrary}
    />
  );
}

function EmptyLibrary(): ReactNode {
  const spares = useSpares();
  const { clearFilters } = useLibraryActions();
  if (spares.length === 0) return <NoSpares />;
  return (
    <EmptyState icon="magnify" tone="muted" title={copy.noMatchTitle} message={copy.noMatchMessage}>
      <Button label={copy.clearFilters} variant="secondary" onPress={clearFilters} />
    </EmptyState>
  );
}
