import type { ReferenceEntry } from '@/core/reference/entry';
import { listEntrySizes, type EntrySizes } from '@/core/reference/sizeMatch';
import { isPartCode, splitSearchWords } from '@/core/reference/tokens';
import { foldText } from '@/core/search/text';

export type MatchKind =
  | 'appliance'
  | 'titleCode'
  | 'aliasCode'
  | 'embeddedCode'
  | 'commonName'
  | 'titleWord'
  | 'aliasWord'
  | 'keyword';

export interface Posting {
  entry: ReferenceEntry;
  kind: MatchKind;
  /** The alias that produced the key, if any. */
  alias: string | null;
}

export interface SearchIndex {
  entries: readonly ReferenceEntry[];
  /** Keys are folded words, joined with no separator. An unlisted look-alike has no postings. */
  postingsByKey: ReadonlyMap<string, readonly Posting[]>;
  keys: readonly string[];
  sizesByEntry: ReadonlyMap<ReferenceEntry, EntrySizes>;
}

type KeyedPosting = [key: string, posting: Posting];

export function buildSearchIndex(entries: readonly ReferenceEntry[]): SearchIndex {
  const codeKeys = new Set(entries.flatMap(listNames).filter(isCodeName).map(buildKey));
  const postingsByKey = new Map<string, Posting[]>();

  for (const entry of entries) {
    for (const [key, posting] of listPostings(entry, codeKeys)) {
      const postings = postingsByKey.get(key) ?? [];
      postings.push(posting);
      postingsByKey.set(key, postings);
    }
  }
  // Reserving "lir2025" stops the query "LIR 2025" from matching CR2025 by its digits.
  for (const { name } of entries.flatMap((entry) => entry.lookalikes)) {
    const key = buildKey(name);
    if (!name.includes(' ') && !postingsByKey.has(key)) postingsByKey.set(key, []);
  }
  // "GU53" finds GU5.3, but "GX53" is another base and keeps its own postings.
  for (const key of codeKeys) {
    const plainKey = key.replace(/[./]/g, '');
    if (/^[a-z]/.test(key) && !postingsByKey.has(plainKey)) {
      postingsByKey.set(plainKey, postingsByKey.get(key) ?? []);
    }
  }

  return {
    entries,
    postingsByKey,
    keys: [...postingsByKey.keys()],
    sizesByEntry: new Map(entries.map((entry) => [entry, listEntrySizes(entry)])),
  };
}

function listNames(entry: ReferenceEntry): string[] {
  return [entry.title, ...entry.aliases, ...entry.unconfirmedAliases, ...entry.searchNames];
}

function listPostings(entry: ReferenceEntry, codeKeys: ReadonlySet<string>): KeyedPosting[] {
  const postings = listNames(entry).flatMap((name) => listNamePostings(entry, name, codeKeys));

  const factPhrases = Object.values(entry.facts).flatMap((value) => value.split(', '));
  for (const phrase of [entry.subgroup, entry.brand ?? '', ...entry.keywords, ...factPhrases]) {
    // The whole phrase is a key too: "ceiling fan" is one term, because it is also an alias.
    const phraseKeys = /\d/.test(phrase) ? [] : [buildKey(phrase)];
    for (const key of new Set([...phraseKeys, ...listWordKeys(phrase)])) {
      postings.push([key, { entry, kind: 'keyword', alias: null }]);
    }
  }
  for (const name of entry.applianceNames) {
    postings.push([buildKey(name), { entry, kind: 'appliance', alias: null }]);
  }
  // Matches a group name that is still being typed, such as "batt".
  postings.push([entry.group, { entry, kind: 'keyword', alias: null }]);
  return postings.filter(([key]) => key !== '');
}

function listNamePostings(
  entry: ReferenceEntry,
  name: string,
  codeKeys: ReadonlySet<string>,
): KeyedPosting[] {
  const isTitle = name === entry.title;
  const alias = entry.title.includes(name) ? null : name;
  const nameKey = buildKey(name);
  const codeKind = isTitle ? 'titleCode' : 'aliasCode';
  const wordKind = isTitle ? 'titleWord' : 'aliasWord';

  const postings: KeyedPosting[] = [
    [nameKey, { entry, alias, kind: codeKeys.has(nameKey) ? codeKind : 'commonName' }],
  ];
  for (const key of listWordKeys(name)) {
    if (key === nameKey) continue;
    const isCode = codeKeys.has(key) || /\d{4}/.test(key);
    postings.push([key, { entry, alias, kind: isCode ? 'embeddedCode' : wordKind }]);
  }
  return postings;
}

/** Codes without digits, such as AA and XWF, are recognized by their capitals. */
function isCodeName(name: string): boolean {
  return isPartCode(buildKey(name)) || /^(?=.*[A-Z])[A-Z\d/-]{2,}$/.test(name);
}

// Family keywords repeat for every entry. Only catalog text is cached, so the size is bounded.
const wordCache = new Map<string, readonly string[]>();

function getWords(text: string): readonly string[] {
  const words = wordCache.get(text) ?? splitSearchWords(foldText(text));
  wordCache.set(text, words);
  return words;
}

function buildKey(text: string): string {
  return getWords(text).join('');
}

/** "Kenmore 46-9081" gives kenmore, 46, 9081 and 469081. */
function listWordKeys(text: string): Set<string> {
  const hyphenatedWords = text.match(/\w+(-\w+)+/g) ?? [];
  return new Set([...getWords(text), ...hyphenatedWords.map(buildKey)]);
}
