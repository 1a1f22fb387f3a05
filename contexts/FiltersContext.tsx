import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { normalizeLine } from '../shared/rules/text';
import { type CatalogFilters, omitInactiveFilters } from '../utils/catalogFilters';
import { createRequiredContext } from '../utils/createRequiredContext';
import { usePosition } from './PositionContext';

interface FiltersState {
  searchText: string;
  setSearchText: (searchText: string) => void;
  /** Has only the active filters. `maxDistanceKm` is inactive while there is no position. */
  filters: CatalogFilters;
  setFilters: (filters: CatalogFilters) => void;
  /** Includes the search text. */
  hasActiveFilters: boolean;
  /** Also clears the search text. */
  clearFilters: () => void;
}

const [FiltersContextProvider, useFilters] = createRequiredContext<FiltersState>('FiltersContext');

export { useFilters };

/** Holds the search text and the filters that the catalog and the map share. */
export function FiltersProvider({ children }: PropsWithChildren): ReactElement {
  const hasPosition = usePosition().position !== null;
  const [searchText, setSearchText] = useState('');
  const [selectedFilters, setFilters] = useState<CatalogFilters>({});

  const filters = useMemo(
    () =>
      omitInactiveFilters(
        hasPosition ? selectedFilters : { ...selectedFilters, maxDistanceKm: undefined },
      ),
    [selectedFilters, hasPosition],
  );

  const value = useMemo<FiltersState>(
    () => ({
      searchText,
      setSearchText,
      filters,
      setFilters,
      hasActiveFilters: normalizeLine(searchText) !== '' || Object.keys(filters).length > 0,
      clearFilters: () => {
        setSearchText('');
        setFilters({});
      },
    }),
    [searchText, filters],
  );

  return <FiltersContextProvider value={value}>{children}</FiltersContextProvider>;
}
