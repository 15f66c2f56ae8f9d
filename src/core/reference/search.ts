import { contradictsEntry } from '@/core/reference/contradictions';
import type { ReferenceEntry } from '@/core/reference/entry';
import {
  MATCH_BY_KIND,
  matchSize,
  matchTerm,
  type Match,
  type MatchByEntry,
} from '@/core/reference/matches';
import { parseReferenceQuery, type ReferenceQuery } from '@/core/reference/query';
import type { SearchIndex } from '@/core/reference/searchIndex';
import { isPartCode } from '@/core/reference/tokens';
import { foldQuery } from '@/core/search/text';

export interface ReferenceResult {
  entry: ReferenceEntry;
  /** The alias that matched, if the entry was not found by its title. */
  alias: string | null;
}

interface Candidate {
  entry: ReferenceEntry;
  bestMatch: Match;
  matchCount: number;
  totalScore: number;
  isIdentified: boolean;
}

const NAMED_GROUP_BONUS = 50;
const SECONDARY_GUIDE_RATIO = 0.25;

/** Returns matches best first, with ties in catalog order. A blank `queryText` matches all. */
export function searchReference(index: SearchIndex, queryText: string): ReferenceResult[] {
  const foldedQuery = foldQuery(queryText);
  const query = parseReferenceQuery(foldedQuery, index);
  if (query.terms.length === 0 && query.sizes.length === 0) {
    return index.entries
      .filter((entry) => foldedQuery === '' || entry.group === query.namedGroup)
      .map((entry) => ({ entry, alias: null }));
  }

  const candidates = removeLookalikes(rankCandidates(findCandidates(index, query), query));
  return candidates.map(({ entry, bestMatch }) => ({ entry, alias: bestMatch.alias }));
}

/** Returns the identified entries, and those whose ordinary words match the most terms. */
function findCandidates(index: SearchIndex, query: ReferenceQuery): Candidate[] {
  const sizeMatches = query.sizes.map((size) => matchSize(index, size));
  const matchesByTerm = new Map(query.terms.map((term) => [term, matchTerm(index, term)]));
  const recognizedTerms = [...sizeMatches, ...matchesByTerm.values()].filter(
    (matches) => matches.size > 0,
  );
  const codeMatches = query.terms.filter(isPartCode).map((term) => matchesByTerm.get(term));

  function isEligible({ entry, isIdentified, bestMatch }: Candidate): boolean {
    if (query.terms.some((term) => contradictsEntry(term, entry, index))) return false;
    if (isIdentified && !bestMatch.isPartOfName) return true;
    // If a code or size does not match, the remaining words would suggest the wrong part.
    const matchesEveryCode = [...sizeMatches, ...codeMatches].every((matches) =>
      matches?.has(entry),
    );
    return matchesEveryCode && isInNamedGroup(entry, query);
  }

  const candidates = index.entries
    .filter((entry) => recognizedTerms.some((matches) => matches.has(entry)))
    .map((entry) => buildCandidate(entry, recognizedTerms))
    .filter(isEligible);
  const requiredMatchCount = candidates.some((candidate) => candidate.isIdentified)
    ? recognizedTerms.length
    : Math.max(...candidates.map((candidate) => candidate.matchCount));
  return candidates.filter(
    (candidate) => candidate.isIdentified || candidate.matchCount === requiredMatchCount,
  );
}

function buildCandidate(entry: ReferenceEntry, termMatches: readonly MatchByEntry[]): Candidate {
  const matches = termMatches.flatMap((matchByEntry) => matchByEntry.get(entry) ?? []);
  return {
    entry,
    bestMatch: matches.reduce((best, match) => (match.score > best.score ? match : best)),
    matchCount: matches.length,
    totalScore: matches.reduce((sum, match) => sum + match.score, 0),
    isIdentified: matches.some((match) => match.isIdentifier),
  };
}

function isInNamedGroup({ group }: ReferenceEntry, { namedGroup }: ReferenceQuery): boolean {
  return namedGroup === null || namedGroup === (group === 'merv' ? 'filter' : group);
}

function rankCandidates(candidates: readonly Candidate[], query: ReferenceQuery): Candidate[] {
  // In "16x25x1 MERV 11", the filter is the part to buy and the guide is secondary.
  const hasIdentifiedPart = candidates.some(
    ({ entry, isIdentified }) => isIdentified && entry.group !== 'merv',
  );
  function getRank({ entry, totalScore }: Candidate): number {
    if (entry.group === 'merv' && hasIdentifiedPart) return totalScore * SECONDARY_GUIDE_RATIO;
    return isInNamedGroup(entry, query) ? totalScore + NAMED_GROUP_BONUS : totalScore;
  }
  return [...candidates].sort((first, second) => getRank(second) - getRank(first));
}

/** Removes the first result's look-alikes, unless the query names them just as clearly. */
function removeLookalikes(rankedCandidates: Candidate[]): Candidate[] {
  const [first] = rankedCandidates;
  if (!first || first.bestMatch.score < MATCH_BY_KIND.commonName.score) return rankedCandidates;

  const lookalikeTitles = first.entry.lookalikes.flatMap(({ name }) => name.split(', '));
  const minScore = Math.min(first.bestMatch.score, MATCH_BY_KIND.aliasCode.score);
  return rankedCandidates.filter(
    ({ entry, bestMatch }) => bestMatch.score >= minScore || !lookalikeTitles.includes(entry.title),
  );
}
