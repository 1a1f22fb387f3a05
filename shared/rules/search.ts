import { SEARCH_ALIASES } from './search-aliases.ts';
import { toSearchKeys } from './search-key.ts';

/** A shorter query word matches only at the start of a word: «нан» must not find «банан». */
const MIN_INFIX_LENGTH = 4;
/** Shorter stems are one edit away from unrelated words, as «торт» is from «тост». */
const TYPO_TOLERANT_STEM = /^[a-z]{5,20}$/;
/** Common Russian, Kazakh and English endings as search keys, after a stem of 3 or more letters. */
const INFLECTED_KEY = /^(.{3,}?)(?:ami|ogo|ovi|(?:ov)?aia|o[eimv]|[ai]h|[ldt][ae]r|e?s|[aeiou])$/;

/** Markers keep the kinds of term apart. A term without a marker starts at a word boundary. */
const SUFFIX_MARKER = '-';
const VARIANT_MARKER = '~';
const SYMBOL_MARKER = '#';

/** Satisfied by a text that has one of `terms`, or a term that starts with one of `prefixes`. */
export interface SearchClause {
  terms: string[];
  prefixes: string[];
}

function getStem(key: string): string {
  return key.replace(INFLECTED_KEY, '$1');
}

/** The first letter is masked instead of deleted, which keeps «банан» apart from «ананас». */
function deleteLetter(stem: string, index: number): string {
  return (index === 0 ? '?' : stem.slice(0, index)) + stem.slice(index + 1);
}

/**
 * Two words share a variant when they differ by an ending and by a missing, extra, wrong or
 * transposed letter (the symmetric delete algorithm).
 */
function buildVariantTerms(key: string): string[] {
  const stem = getStem(key);
  const deletions = TYPO_TOLERANT_STEM.test(stem)
    ? Array.from(stem, (_letter, index) => deleteLetter(stem, index))
    : [];
  return [...new Set([key, stem, ...deletions])].map(variant => VARIANT_MARKER + variant);
}

function buildSuffixTerms(key: string): string[] {
  const letters = Array.from(key);
  return letters
    .slice(MIN_INFIX_LENGTH)
    .map((_letter, index) => SUFFIX_MARKER + letters.slice(index + 1).join(''));
}

/** Encodes each symbol as its code point, so that no term contains a quote or a backslash. */
function buildSymbolTerms(text: string): string[] {
  const symbols = text.match(/[\p{P}\p{S}]/gu) ?? [];
  return symbols.map(symbol => `${SYMBOL_MARKER}${symbol.codePointAt(0)}`);
}

const ALIAS_GROUPS = SEARCH_ALIASES.map(words => words.flatMap(toSearchKeys));

function findAliasKeys(key: string): string[] {
  const stem = getStem(key);
  const matchesAlias = (alias: string): boolean =>
    alias === stem ||
    getStem(alias) === stem ||
    (key.length >= MIN_INFIX_LENGTH && alias.startsWith(key));
  return ALIAS_GROUPS.filter(group => group.some(matchesAlias)).flat();
}

function buildWordClause(key: string): SearchClause {
  const aliasTerms = findAliasKeys(key).map(alias => VARIANT_MARKER + getStem(alias));
  return {
    terms: [...new Set([...buildVariantTerms(key), ...aliasTerms])],
    prefixes: key.length >= MIN_INFIX_LENGTH ? [key, SUFFIX_MARKER + key] : [key],
  };
}

/**
 * Returns the index terms of `text`. The server stores them, so a change to their format needs a
 * migration that rebuilds the `search_vector` columns.
 */
export function buildSearchTerms(text: string): string[] {
  const keys = toSearchKeys(text);
  const wordTerms = keys.flatMap((key, index) => [
    // With the next word appended, "coffeeboom" is a prefix match for "Coffee Boom".
    key + (keys[index + 1] ?? ''),
    ...buildSuffixTerms(key),
    ...buildVariantTerms(key),
  ]);
  return [...new Set([...wordTerms, ...buildSymbolTerms(text)])];
}

/** Returns one clause per word, or one per symbol when `query` has no words. All must match. */
export function parseSearchQuery(query: string): SearchClause[] {
  const keys = toSearchKeys(query);
  return keys.length > 0
    ? keys.map(buildWordClause)
    : buildSymbolTerms(query).map(term => ({ terms: [term], prefixes: [] }));
}

/** A blank `query` matches any text. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const textTerms = buildSearchTerms(text);
  return parseSearchQuery(query).every(({ terms, prefixes }) =>
    textTerms.some(
      term => terms.includes(term) || prefixes.some(prefix => term.startsWith(prefix)),
    ),
  );
}
