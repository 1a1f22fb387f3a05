import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetFavorite } from '../../hooks/favorites/useFavorites';
import type { LocationSummary } from '../../shared/contract/locations';
import IconButton from '../IconButton';

export interface FavoriteToggleProps {
  location: LocationSummary;
  isFavorite: boolean;
  onChange: SetFavorite;
  variant?: 'floating' | 'plain';
  className?: string;
}

/** The controlled form of `FavoriteButton`, for lists that share one favorites query. */
export default function FavoriteToggle({
  location,
  isFavorite,
  onChange,
  variant = 'floating',
  className,
}: FavoriteToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Heart}
      variant={variant}
      color={isFavorite ? 'accent' : 'strong'}
      isFilled={isFavorite}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add', { name: location.name })}
      onPress={() => onChange(location, !isFavorite)}
      className={className}
    />
  );
}
