import { normalizeLine } from '../../shared/rules/text';
import { useStoredState } from '../useStoredState';

const MAX_RECENT_SEARCH_COUNT = 5;
const NO_SEARCHES: string[] = [];

interface RecentSearches {
  /** Newest first. */
  recentSearches: string[];
  addRecentSearch: (searchText: string) => void;
  clearRecentSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [recentSearches, setRecentSearches] = useStoredState('recentSearches', NO_SEARCHES);

  function addRecentSearch(searchText: string): void {
    const search = normalizeLine(searchText);
    if (search !== '') {
      const others = recentSearches.filter(item => item.toLowerCase() !== search.toLowerCase());
      setRecentSearches([search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT));
    }
  }

  return {
    recentSearches,
    addRecentSearch,
    clearRecentSearches: () => setRecentSearches(NO_SEARCHES),
  };
}
