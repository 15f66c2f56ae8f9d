import type { ReferenceGroup } from '@/core/reference/entry';
import { splitWords } from '@/core/search/text';

/** Words that name a group rather than an entry. They affect ranking, and are never required. */
const GROUP_BY_STOP_WORD = new Map<string, ReferenceGroup>([
  ['filter', 'filter'],
  ['filters', 'filter'],
  ['bulb', 'bulb'],
  ['bulbs', 'bulb'],
  ['lightbulb', 'bulb'],
  ['lightbulbs', 'bulb'],
  ['battery', 'battery'],
  ['batteries', 'battery'],
]);
const STOP_WORDS = new Set([
  ...GROUP_BY_STOP_WORD.keys(),
  ...['and', 'for', 'my', 'of', 'or', 'the', 'to', 'with', 'replacement'],
]);

const SYNONYMS = new Map([
  ['refrigerator', 'fridge'],
  ['grey', 'gray'],
  ['aluminium', 'aluminum'],
  ['ii', '2'],
]);

/** Turns phrases into one word, so that "9 volt" equals "9V". */
const PHRASE_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/^light[ -]bulb/g, 'lightbulb'],
  [/\bflood[ -]?lights?/g, 'flood'],
  [/\bno[nt][ -]rechargeable/g, 'nonrechargeable'],
  [/(\d\/\d)[ -](?=aa)/g, '$1'],
  [/(?<![a-z\d])(\d+)[ -]?(volts?|v)\b/g, '$1v'],
  [/(?<![a-z\d])(\d+)[ -]?(watts?|w)\b/g, '$1w'],
  [/(?<![a-z\d])(\d+)[ -]?((inches|inch|in)\b|"|'')/g, '$1in '],
  [/(?<![a-z\d])(\d+)[ -]?(mm|mah|ah|ft)\b/g, '$1$2'],
  [/(\d)\.0(?=(v|ah)\b)/g, '$1'],
];

const MEASUREMENT = /^[\d./]+(v|w|k|lm|in|mm|mah|ft)$/;

/** Applied to both indexed text and queries. */
export function splitSearchWords(foldedText: string): string[] {
  let text = foldedText;
  for (const [pattern, replacement] of PHRASE_REWRITES) text = text.replace(pattern, replacement);
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => SYNONYMS.get(word) ?? word);
}

export function findNamedGroup(foldedText: string): ReferenceGroup | null {
  const groups = splitWords(foldedText).map((word) => GROUP_BY_STOP_WORD.get(word));
  return groups.find((group) => group !== undefined) ?? null;
}

/** True for keys such as "e12" or "357". False for words, small numbers and "40w". */
export function isPartCode(key: string): boolean {
  return /\d/.test(key) && !/^\d{1,2}([./]\d+)?$/.test(key) && !MEASUREMENT.test(key);
}
