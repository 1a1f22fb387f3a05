import { useFilters } from '../../contexts/FiltersContext';
import { usePosition } from '../../contexts/PositionContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import type { CatalogQuery } from '../../shared/contract/catalog';
import { normalizeLine } from '../../shared/rules/text';
import { buildCatalogQuery } from '../../utils/catalogFilters';
import { useDebouncedValue } from '../useDebouncedValue';

/** Returns the request parameters that the offer list, its count and the map pins share. */
export function useCatalogQuery(): CatalogQuery {
  const { cityId } = useCurrentUser();
  const { position } = usePosition();
  const { searchText, filters } = useFilters();
  const typedText = normalizeLine(searchText);
  const debouncedText = useDebouncedValue(typedText);
  // Clearing the search takes effect without the debounce delay.
  const q = typedText === '' || debouncedText === '' ? undefined : debouncedText;

  if (cityId === null) {
    throw new Error('useCatalogQuery requires a user with a cityId');
  }
  return buildCatalogQuery({ cityId, q }, filters, position);
}
