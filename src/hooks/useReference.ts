import { useMemo, useState } from 'react';

import { parseCatalog } from '@/core/reference/catalog';
import { buildSpareDraft, selectVariant } from '@/core/reference/draft';
import type { ReferenceEntry, ReferenceGroup } from '@/core/reference/entry';
import { searchReference, type ReferenceResult } from '@/core/reference/search';
import { buildSearchIndex } from '@/core/reference/searchIndex';
import { DEFAULT_SPARE_FIELDS, type SpareFields } from '@/core/spare';
import { useServices } from '@/providers/ServicesContext';

export type GroupFilter = ReferenceGroup | 'all';

interface ReferenceSearch {
  query: string;
  group: GroupFilter;
  results: readonly ReferenceResult[];
  /** The best match in any group, ignoring `group`. */
  bestEntry: ReferenceEntry | undefined;
  setQuery: (query: string) => void;
  setGroup: (group: GroupFilter) => void;
}

/** Null if the bundled reference is malformed. */
export function useReferenceEntries(): readonly ReferenceEntry[] | null {
  const { referenceFiles } = useServices();
  const catalog = useMemo(() => parseCatalog(referenceFiles), [referenceFiles]);
  return catalog.isValid ? catalog.entries : null;
}

export function useReferenceSearch(entries: readonly ReferenceEntry[]): ReferenceSearch {
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<GroupFilter>('all');
  const index = useMemo(() => buildSearchIndex(entries), [entries]);
  const allResults = useMemo(() => searchReference(index, query), [index, query]);
  const results = useMemo(
    () => allResults.filter(({ entry }) => group === 'all' || entry.group === group),
    [allResults, group],
  );
  return { query, group, results, bestEntry: allResults[0]?.entry, setQuery, setGroup };
}

/** Returns a blank draft if `entryId` is absent, unknown or read-only. */
export function useSpareDraft(
  entryId: string | undefined,
  matchedAlias: string | undefined,
): {
  fields: SpareFields;
  referenceId: string | null;
} {
  const entry = useReferenceEntries()?.find(({ id }) => id === entryId);
  const fields = entry && buildSpareDraft(selectVariant(entry, matchedAlias));
  return fields
    ? { fields, referenceId: entry.id }
    : { fields: DEFAULT_SPARE_FIELDS, referenceId: null };
}
