import type { ReferenceEntry } from '@/core/reference/entry';
import type { MatchKind, SearchIndex } from '@/core/reference/searchIndex';
import { createSizeScorer } from '@/core/reference/sizeMatch';
import type { Size } from '@/core/search/size';

/** How one entry matches one term or size. */
export interface Match {
  score: number;
  /** A whole code or size, which identifies the entry whatever else the query contains. */
  isIdentifier: boolean;
  /** The code is only part of a name, as 255649 is of 255649-102. */
  isPartOfName?: boolean;
  alias: string | null;
}
export type MatchByEntry = Map<ReferenceEntry, Match>;

// An embedded code plus one word outranks a title code: "AA 1.2V" is AA NiMH rather than AA.
export const MATCH_BY_KIND: Record<MatchKind, Omit<Match, 'alias'>> = {
  appliance: { score: 110, isIdentifier: false },
  titleCode: { score: 100, isIdentifier: true },
  aliasCode: { score: 98, isIdentifier: true },
  embeddedCode: { score: 85, isIdentifier: true, isPartOfName: true },
  commonName: { score: 40, isIdentifier: false },
  titleWord: { score: 22, isIdentifier: false },
  aliasWord: { score: 18, isIdentifier: false },
  keyword: { score: 16, isIdentifier: false },
};
const PREFIX_SCORE_RATIO = 0.1;

export function matchTerm({ keys, postingsByKey }: SearchIndex, term: string): MatchByEntry {
  const matchByEntry: MatchByEntry = new Map();
  function keepBestMatch(entry: ReferenceEntry, match: Match): void {
    if (match.score > (matchByEntry.get(entry)?.score ?? 0)) matchByEntry.set(entry, match);
  }

  const exactPostings = postingsByKey.get(term);
  for (const { entry, kind, alias } of exactPostings ?? []) {
    keepBestMatch(entry, { ...MATCH_BY_KIND[kind], alias });
  }
  if (exactPostings && term.length === 1) return matchByEntry;

  for (const key of keys.filter((candidateKey) => candidateKey.startsWith(term))) {
    for (const { entry, kind, alias } of postingsByKey.get(key) ?? []) {
      // A complete term extends only to titles: "cr2" lists CR2032, but "lr6" omits alias LR626.
      if (exactPostings && kind !== 'titleCode') continue;
      const score = MATCH_BY_KIND[kind].score * PREFIX_SCORE_RATIO;
      keepBestMatch(entry, { score, isIdentifier: false, alias });
    }
  }
  return matchByEntry;
}

export function matchSize({ sizesByEntry }: SearchIndex, size: Size): MatchByEntry {
  const matchByEntry: MatchByEntry = new Map();
  const scoreSizes = createSizeScorer(size);
  for (const [entry, sizes] of sizesByEntry) {
    const score = scoreSizes(sizes);
    if (score > 0) matchByEntry.set(entry, { score, isIdentifier: true, alias: null });
  }
  return matchByEntry;
}
