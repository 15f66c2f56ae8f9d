import type { ReferenceEntry } from '@/core/reference/entry';
import { listEntryFacts } from '@/core/reference/facts';
import {
  DEFAULT_SPARE_FIELDS,
  INTERVALS_IN_MONTHS,
  type IntervalMonths,
  type SpareFields,
} from '@/core/spare';
import { strings } from '@/i18n/strings';

/** If `alias` extends the title, as G24q-3 extends G24q, it is the more exact part to buy. */
export function selectVariant(entry: ReferenceEntry, alias: string | undefined): ReferenceEntry {
  const variants = [...entry.aliases, ...entry.unconfirmedAliases].filter(
    (name) => name.startsWith(entry.title) && !name.includes(' '),
  );
  if (!alias || !variants.includes(alias)) return entry;
  return {
    ...entry,
    title: alias,
    aliases: entry.aliases.filter((name) => !variants.includes(name)),
    unconfirmedAliases: entry.unconfirmedAliases.filter((name) => !variants.includes(name)),
  };
}

/** Returns the editor's initial fields for `entry`, or null if it is read-only. */
export function buildSpareDraft(entry: ReferenceEntry): SpareFields | null {
  if (entry.suggestedCategory === null) return null;
  return {
    ...DEFAULT_SPARE_FIELDS,
    name: entry.spareName ?? entry.title,
    category: entry.suggestedCategory,
    sizePart: entry.sizePart ?? formatSizePart(entry),
    specNotes: formatNotes(entry),
    intervalMonths: suggestInterval(entry.typicalIntervalMonths),
  };
}

/** Returns the longest allowed interval that does not exceed `typicalMonths`. */
function suggestInterval(typicalMonths: number | null): IntervalMonths | null {
  if (typicalMonths === null) return null;
  return INTERVALS_IN_MONTHS.filter((months) => months <= typicalMonths).at(-1) ?? null;
}

function formatSizePart({ brand, title, nominal }: ReferenceEntry): string {
  const part = brand && !title.includes(brand) ? `${brand} ${title}` : title;
  return nominal && !title.includes(nominal) ? `${part} (${nominal})` : part;
}

function formatNotes(entry: ReferenceEntry): string {
  const labels = strings.reference;
  const lines = listEntryFacts(entry)
    .filter(({ label }) => label !== labels.nominalSize) // Already in sizePart.
    .map(({ label, value }) => `${label}: ${value}`);
  // An appliance bulb's safety requirement goes on the first line, which the run list displays.
  if (entry.applianceNames.length > 0) lines.unshift(entry.description);
  if (!entry.isConfirmed) lines.push(labels.unconfirmed);
  return lines.join('\n');
}
