import { buildSearchTerms, parseSearchQuery } from '../../../shared/rules/search.ts';

// Literals bypass PostgreSQL's text parser, so matching is independent of the database locale.

/** Returns a `tsvector` literal that covers every one of `texts`. */
export function toSearchVector(...texts: string[]): string {
  return texts
    .flatMap(buildSearchTerms)
    .map(term => `'${term}'`)
    .join(' ');
}

/** Returns a `tsquery` literal, or undefined when `query` is blank. */
export function toSearchQuery(query = ''): string | undefined {
  const clauses = parseSearchQuery(query).map(({ terms, prefixes }) => {
    const operands = [
      ...prefixes.map(prefix => `'${prefix}':*`),
      ...terms.map(term => `'${term}'`),
    ];
    return `(${operands.join(' | ')})`;
  });
  return clauses.length > 0 ? clauses.join(' & ') : undefined;
}
