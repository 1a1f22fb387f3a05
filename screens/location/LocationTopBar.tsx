import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import FavoriteButton from '../../components/locations/FavoriteButton';
import ThemedText from '../../components/ThemedText';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationDetail } from '../../shared/contract/locations';

interface LocationTopBarProps {
  location: LocationDetail;
  /** Set once the photo has scrolled away. The bar then has a background and the name. */
  isSolid: boolean;
}

export default function LocationTopBar({ location, isSolid }: LocationTopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const canFavorite = useCurrentUser().role === 'buyer' && location.status === 'active';
  const variant = isSolid ? 'plain' : 'floating';
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
      {isSolid && <View className="absolute inset-0 border-b border-divider bg-background" />}
      {/* Keeps the status bar readable over any photo. */}
      <View className="bg-background/60" style={{ height: top }} />
      <View
        pointerEvents="box-none"
        className="flex-row items-center justify-between gap-1 px-3 py-2"
      >
        <IconButton
          icon={ChevronLeft}
          variant={variant}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {isSolid && (
          <ThemedText variant="subtitle" numberOfLines={1} className="flex-1">
            {location.name}
          </ThemedText>
        )}
        {canFavorite && <FavoriteButton location={location} variant={variant} />}
      </View>
    </View>
  );
}
