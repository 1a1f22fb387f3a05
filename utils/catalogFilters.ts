import type { OfferFilters } from '../shared/contract/catalog';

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

export function toggleListValue<Value extends string>(
  values: readonly Value[] | undefined,
  value: Value,
): Value[] {
  const otherValues = values?.filter(item => item !== value) ?? [];
  return values?.includes(value) ? otherValues : [...otherValues, value];
}
