import type { ReferenceGroup } from '@/core/reference/entry';
import type { SearchIndex } from '@/core/reference/searchIndex';
import { findNamedGroup, isPartCode, splitSearchWords } from '@/core/reference/tokens';
import { extractSizes, replaceTrailingSeparator, type Size } from '@/core/search/size';

export interface ReferenceQuery {
  sizes: Size[];
  /** Index keys, prefixes of keys, and unrecognized words. */
  terms: string[];
  /** The group implied by a word such as "battery". */
  namedGroup: ReferenceGroup | null;
}

const MAX_WORDS_PER_TERM = 6;

const PACK_COUNT = /(?<![a-z\d./])\d{1,2}[ -]?(pack|pk|count|ct|pcs|pieces)\b|\b(pack|box) of \d+/g;
// "16 25 1" or "16-25-1": a size typed without "x".
const UNSEPARATED_SIZE =
  /(?<![\w./-]|merv )([1-3]\d(?:\.\d+)?)[ -]([1-3]\d(?:\.\d+)?)(?:[ -]([1-6]|0?\.\d+))?(?![\w./-])/;

// "16/25/1". Two numbers alone would be a fraction.
const SLASHED_SIZE = /\b([1-3]\d)\/([1-3]\d)\/([1-6])\b/;

/** Each captures the index key inside a longer word. Tried only for words that are not keys. */
const AFFIX_PATTERNS = [
  /^(.{2,})s$/, // Plural: AAs.
  /^(.{3,}\d)[a-z]{1,3}\d?$/, // Packaging suffix: CR2032BP2.
  /^(?:[dve]|gp)?([13]\d\d)a?$/, // Maker's form of a button cell number: V377, 377A.
  /^(?:f?\d{1,3}[wx]?|led\d+)([a-z]+\d+|a{2,4}|(?<=x)[cd])$/, // Wattage or count prefix: F32T8, 60A19, 2xAA.
  /^(.+)x\d+$/, // Count suffix: AAx2.
];

export function parseReferenceQuery(foldedQuery: string, index: SearchIndex): ReferenceQuery {
  const text = replaceTrailingSeparator(foldedQuery, 'x')
    .replace(UNSEPARATED_SIZE, (size) => size.replace(/[ -]/g, 'x'))
    .replace(SLASHED_SIZE, '$1x$2x$3');
  const { sizes, remainder } = extractSizes(text);
  const words = splitSearchWords(remainder.replace(PACK_COUNT, ' '));

  const terms: string[] = [];
  while (words.length > 0) {
    const termWords = words.splice(0, countTermWords(words, index));
    const term = stripAffix(termWords.join(''), index);
    if (isReversedCode(terms.at(-1) ?? '', term, index)) terms.push(`${term}${terms.pop()}`);
    else terms.push(term);
  }
  return { sizes, terms: [...new Set(terms)], namedGroup: findNamedGroup(foldedQuery) };
}

/** True for a code typed number first, such as "30 par". */
function isReversedCode(first: string, second: string, { postingsByKey }: SearchIndex): boolean {
  return /^\d+$/.test(first) && /^[a-z]{2,}$/.test(second) && postingsByKey.has(second + first);
}

/** Returns how many leading `words` form one term, so that "cr 2032" equals "cr2032". */
function countTermWords(words: readonly string[], { postingsByKey, keys }: SearchIndex): number {
  for (let count = Math.min(words.length, MAX_WORDS_PER_TERM); count > 1; count -= 1) {
    if (postingsByKey.has(words.slice(0, count).join(''))) return count;
  }
  // A code that is still being typed, such as "cr 20".
  const joinedWords = words.join('');
  const isIncompleteCode =
    !postingsByKey.has(words[0] ?? '') &&
    isPartCode(joinedWords) &&
    keys.some((key) => key.startsWith(joinedWords));
  return isIncompleteCode ? words.length : 1;
}

function stripAffix(word: string, { postingsByKey }: SearchIndex): string {
  if (postingsByKey.has(word)) return word;
  const stems = AFFIX_PATTERNS.map((pattern) => pattern.exec(word)?.[1]);
  return stems.find((stem) => stem !== undefined && postingsByKey.has(stem)) ?? word;
}
