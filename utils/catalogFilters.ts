import type { CatalogQuery, OfferFilters, OfferListQuery } from '../shared/contract/catalog';
import type { Coordinates } from '../shared/contract/common';

/** The catalog filters apart from the search text. */
export type CatalogFilters = Omit<OfferFilters, 'q'>;

/** Drops the filters that are off, so that equal selections have equal cache keys. */
export function omitInactiveFilters(filters: CatalogFilters): CatalogFilters {
  return Object.fromEntries(
    Object.entries(filters).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false,
    ),
  );
}

/** Sends the position only with the distance filter, so that a move invalidates no other result. */
export function buildCatalogQuery(
  { cityId, q }: Pick<CatalogQuery, 'cityId' | 'q'>,
  filters: CatalogFilters,
  position: Coordinates | null,
): CatalogQuery {
  return { cityId, q, ...filters, ...(filters.maxDistanceKm !== undefined && position) };
}

/** Returns true when the request has neither a search text nor a filter. */
export function isUnfiltered({ cityId, sort, lat, lon, ...filters }: OfferListQuery): boolean {
  return Object.values(filters).every(value => value === undefined);
}

export function toggleListValue<Value extends string>(
  values: readonly Value[] | undefined,
  value: Value,
): Value[] {
  const otherValues = values?.filter(item => item !== value) ?? [];
  return values?.includes(value) ? otherValues : [...otherValues, value];
}
