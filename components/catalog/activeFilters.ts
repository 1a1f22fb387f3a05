import type { TFunction } from 'i18next';
import { formatInteger, formatMoney, Formatter } from '../../i18n/formatter';
import { type CatalogFilters, toggleListValue } from '../../utils/catalogFilters';

export interface ActiveFilter {
  label: string;
  /** Merged into the filters to remove this one. */
  removal: CatalogFilters;
}

export function formatMinRating(t: TFunction, minRating: number): string {
  return `${new Formatter(t).formatDecimal(minRating)}+`;
}

export function formatMaxDistance(t: TFunction, maxDistanceKm: number): string {
  return t('catalog.filters.maxDistance', { kilometers: maxDistanceKm });
}

function formatPriceRange(t: TFunction, { minPrice = 0, maxPrice }: CatalogFilters): string {
  if (maxPrice === undefined) {
    return t('catalog.filters.priceFrom', { amount: formatInteger(minPrice) });
  }
  return minPrice === 0
    ? t('catalog.filters.priceUpTo', { amount: formatInteger(maxPrice) })
    : `${formatInteger(minPrice)}–${formatMoney(maxPrice)}`;
}

/** Returns one entry per removable chip. */
export function listActiveFilters(t: TFunction, filters: CatalogFilters): ActiveFilter[] {
  const { category, locationCategory, diet, day, minRating, maxDistanceKm } = filters;
  const entries: ActiveFilter[] = [];
  function addEntry(label: string, removal: CatalogFilters): void {
    entries.push({ label, removal });
  }

  category?.forEach(value =>
    addEntry(t(`common.contentsCategory.${value}`), { category: toggleListValue(category, value) }),
  );
  if (filters.availableNow) {
    addEntry(t('catalog.filters.availableNow'), { availableNow: undefined });
  }
  if (day) {
    addEntry(t(`format.${day}`), { day: undefined });
  }
  if (filters.minPrice !== undefined || filters.maxPrice !== undefined) {
    addEntry(formatPriceRange(t, filters), { minPrice: undefined, maxPrice: undefined });
  }
  if (maxDistanceKm !== undefined) {
    addEntry(formatMaxDistance(t, maxDistanceKm), { maxDistanceKm: undefined });
  }
  diet?.forEach(value =>
    addEntry(t(`common.diet.${value}`), { diet: toggleListValue(diet, value) }),
  );
  if (minRating !== undefined) {
    addEntry(t('catalog.filters.minRating', { rating: formatMinRating(t, minRating) }), {
      minRating: undefined,
    });
  }
  locationCategory?.forEach(value =>
    addEntry(t(`common.locationCategory.${value}`), {
      locationCategory: toggleListValue(locationCategory, value),
    }),
  );
  if (filters.favorites) {
    addEntry(t('catalog.filters.favoritesOnly'), { favorites: undefined });
  }
  return entries;
}
