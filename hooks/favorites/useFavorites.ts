import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { LocationListItem, LocationSummary } from '../../shared/contract/locations';
import { useErrorMessages } from '../useErrorMessages';
import { useFavoritesQuery } from './useFavoritesQuery';

const FAVORITES_FILTER = { favorites: true };
const DEPENDENT_CACHE_KEYS = [
  cacheKeys.favorites,
  cacheKeys.catalog.offerList(FAVORITES_FILTER),
  cacheKeys.catalog.offerCount(FAVORITES_FILTER),
  cacheKeys.catalog.mapPins(FAVORITES_FILTER),
];

export type SetFavorite = (location: LocationSummary, isFavorite: boolean) => void;

interface FavoriteChange {
  location: LocationSummary;
  isFavorite: boolean;
}

interface Favorites {
  favoriteIds: ReadonlySet<string>;
  /** Updates optimistically and rolls back on failure. Its identity is stable. */
  setFavorite: SetFavorite;
}

export function useFavorites(): Favorites {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const { showErrorToast } = useErrorMessages();
  const { data: favorites } = useFavoritesQuery();

  function updateCache({ location, isFavorite }: FavoriteChange): void {
    queryClient.setQueryData<LocationListItem[]>(cacheKeys.favorites, (items = []) => {
      const others = items.filter(item => item.id !== location.id);
      return isFavorite ? [{ liveOfferCount: 0, ...location }, ...others] : others;
    });
  }

  const { mutate } = useMutation({
    mutationKey: cacheKeys.favorites,
    // Serializes the requests, so that quick taps reach the server in order.
    scope: { id: 'favorites' },
    mutationFn: ({ location, isFavorite }: FavoriteChange) =>
      isFavorite ? apiClient.addFavorite(location.id) : apiClient.removeFavorite(location.id),
    onMutate: async change => {
      await queryClient.cancelQueries({ queryKey: cacheKeys.favorites });
      updateCache(change);
    },
    onError: (error, change) => {
      updateCache({ ...change, isFavorite: !change.isFavorite });
      showErrorToast(error);
    },
    onSettled: () => {
      // A refetch between queued changes would overwrite their optimistic updates.
      if (queryClient.isMutating({ mutationKey: cacheKeys.favorites }) === 1) {
        DEPENDENT_CACHE_KEYS.forEach(queryKey => void queryClient.invalidateQueries({ queryKey }));
      }
    },
  });

  return {
    favoriteIds: useMemo(() => new Set(favorites?.map(location => location.id)), [favorites]),
    setFavorite: useCallback((location, isFavorite) => mutate({ location, isFavorite }), [mutate]),
  };
}
