import {
  extractSizes,
  listSizeSpellings,
  replaceTrailingSeparator,
  type Size,
} from '@/core/search/size';
import { foldQuery, foldText, splitWords } from '@/core/search/text';
import type { Spare } from '@/core/spare';
import { strings } from '@/i18n/strings';

interface SearchDocument {
  /** The searched fields, with punctuation and symbols intact. */
  foldedText: string;
  /** One line per field. Every word and canonical size is preceded by a space. */
  wordText: string;
}

// "e-12" and "9 volt" are one term each. Their parts alone would match almost anything.
const SPACED_CODE = /(?<=^| )([a-z](?=[ -]\d)|\d+(?=[ -]v(olts?)?\b))[ -]/g;
const WORD_ENDING = /(?<=[a-z]{3})(ies?|i|y|s)$|(?<=^\d*v)olts?$/;

const documentCache = new WeakMap<Spare, SearchDocument>();

/** Returns the spares whose name, size, category or location match every term of `query`. */
export function searchSpares(spares: readonly Spare[], query: string): readonly Spare[] {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === '') return spares;

  const { sizes, remainder } = extractSizes(foldedQuery);
  const patterns = [
    ...sizes.map(createSizePattern),
    ...listQueryStems(remainder).map(createWordPattern),
  ];
  const hasOnlySymbols = patterns.length === 0;

  return spares.filter((spare) => {
    const { foldedText, wordText } = getDocument(spare);
    if (hasOnlySymbols) return foldedText.includes(foldedQuery);
    return patterns.every((pattern) => pattern.test(wordText));
  });
}

/** Words match as substrings, so the stem "batter" finds both "battery" and "batteries". */
function listQueryStems(foldedText: string): string[] {
  const text = replaceTrailingSeparator(foldedText, '').replace(SPACED_CODE, '$1');
  return splitWords(text).map((word) => word.replace(WORD_ENDING, ''));
}

/** Matches a canonical size, or the typed text after a code's letters ("02x10" in "WB02X10"). */
function createSizePattern({ lengths, text }: Size): RegExp {
  const typedCode = splitWords(text).join('');
  return new RegExp(escapeDecimalPoints(` ${lengths.join('x')}|[a-wyz]${typedCode}`));
}

/** Matches inside one word ("washer" in "dishwasher") or across words ("cr2032" in "CR 2032"). */
function createWordPattern(word: string): RegExp {
  return new RegExp(escapeDecimalPoints(`${word}| ${Array.from(word).join(' ?')}`));
}

/** The decimal point is the only regular expression operator that a word can contain. */
function escapeDecimalPoints(pattern: string): string {
  return pattern.replaceAll('.', '\\.');
}

function getDocument(spare: Spare): SearchDocument {
  const cached = documentCache.get(spare);
  if (cached) return cached;

  const fields = [spare.name, spare.sizePart, strings.categories[spare.category], spare.location];
  const foldedFields = fields.map(foldText);
  const document = {
    foldedText: foldedFields.join('\n'),
    wordText: foldedFields.map(buildWordLine).join('\n'),
  };
  documentCache.set(spare, document);
  return document;
}

function buildWordLine(foldedField: string): string {
  const spellings = extractSizes(foldedField).sizes.flatMap((size) =>
    listSizeSpellings(size.lengths),
  );
  return ` ${[...splitWords(foldedField), ...spellings].join(' ')}`;
}
