import type { FieldError } from '../shared/contract/errors';
import type { CatalogFilters } from './catalogFilters';

export const PRICE_BOUNDS = ['minPrice', 'maxPrice'] as const;
export type PriceRangeText = Record<(typeof PRICE_BOUNDS)[number], string>;

export interface ParsedPriceRange extends Pick<CatalogFilters, keyof PriceRangeText> {
  error?: { bound: keyof PriceRangeText; reason: FieldError | 'reversed' };
}

/** A blank text leaves its bound open. */
export function parsePriceRange(text: PriceRangeText): ParsedPriceRange {
  const range: ParsedPriceRange = {};
  for (const bound of PRICE_BOUNDS.filter(name => text[name].trim() !== '')) {
    if (!/^\d{1,7}$/.test(text[bound])) {
      return { error: { bound, reason: { code: 'AMOUNT_NOT_NUMERIC' } } };
    }
    range[bound] = Number(text[bound]);
  }
  const { minPrice = 0, maxPrice = Infinity } = range;
  return minPrice > maxPrice ? { error: { bound: 'maxPrice', reason: 'reversed' } } : range;
}
