import type { ReferenceEntry } from '@/core/reference/entry';
import { formatActualSize } from '@/core/reference/measures';
import { strings } from '@/i18n/strings';

/** Returns the labeled values that `entry` has, in display order. */
export function listEntryFacts(entry: ReferenceEntry): { label: string; value: string }[] {
  const labels = strings.reference;
  const months = entry.typicalIntervalMonths;
  const facts: [label: string, value: string | null][] = [
    [labels.nominalSize, entry.nominal],
    [labels.otherNominals, entry.otherNominals.join(', ')],
    [labels.actualSize, formatActualSize(entry)],
    ...Object.entries(entry.facts),
    [labels.aliases, entry.aliases.join(', ')],
    [labels.unconfirmedAliases, entry.unconfirmedAliases.join(', ')],
    [labels.typicalInterval, months === null ? null : strings.schedule.formatInterval(months)],
  ];
  return facts.flatMap(([label, value]) => (value ? { label, value } : []));
}
