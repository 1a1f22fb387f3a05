import type { ReactElement } from 'react';
import { useFavorites } from '../../hooks/favorites/useFavorites';
import FavoriteToggle, { type FavoriteToggleProps } from './FavoriteToggle';

export default function FavoriteButton(
  props: Omit<FavoriteToggleProps, 'isFavorite' | 'onChange'>,
): ReactElement {
  const { favoriteIds, setFavorite } = useFavorites();
  return (
    <FavoriteToggle
      {...props}
      isFavorite={favoriteIds.has(props.location.id)}
      onChange={setFavorite}
    />
  );
}
