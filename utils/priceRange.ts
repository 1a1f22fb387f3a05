import type { FieldError } from '../shared/contract/errors';
import { OFFER_PRICE_KZT } from '../shared/rules/limits';
import { validateInteger } from '../shared/rules/validation';
import type { CatalogFilters } from './catalogFilters';
import { parseAmount } from './parseAmount';

const PRICE_FILTER_KZT = { ...OFFER_PRICE_KZT, min: 0 };

export const PRICE_BOUNDS = ['minPrice', 'maxPrice'] as const;
export type PriceRangeText = Record<(typeof PRICE_BOUNDS)[number], string>;

export interface ParsedPriceRange extends Pick<CatalogFilters, keyof PriceRangeText> {
  error?: { bound: keyof PriceRangeText; reason: FieldError | 'reversed' };
}

/** A blank text leaves its bound open. */
export function parsePriceRange(text: PriceRangeText): ParsedPriceRange {
  const range: ParsedPriceRange = {};
  for (const bound of PRICE_BOUNDS.filter(name => text[name].trim() !== '')) {
    const { amountKzt = 0, error } = parseAmount(text[bound]);
    const reason = error ?? validateInteger(amountKzt, PRICE_FILTER_KZT);
    if (reason) {
      return { error: { bound, reason } };
    }
    range[bound] = amountKzt;
  }
  const { minPrice = 0, maxPrice = Infinity } = range;
  return minPrice > maxPrice ? { error: { bound: 'maxPrice', reason: 'reversed' } } : range;
}
