import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationSummary } from '../../shared/contract/locations';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';
import FavoriteButton from './FavoriteButton';

interface PhotoTopBarProps {
  title: string;
  /** Adds a background and the title. Otherwise the buttons float over the photo. */
  isOpaque: boolean;
  /** Adds a favorite button for this location. */
  location?: LocationSummary;
}

/** Header of a stack screen that starts with a photo. */
export default function PhotoTopBar({ title, isOpaque, location }: PhotoTopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const variant = isOpaque ? 'plain' : 'floating';
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-1 px-3 py-2"
    >
      {isOpaque && <View className="absolute inset-0 border-b border-divider bg-background" />}
      <IconButton
        icon={ChevronLeft}
        variant={variant}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {isOpaque && (
        <ThemedText aria-hidden variant="subtitle" numberOfLines={1} className="flex-1">
          {title}
        </ThemedText>
      )}
      {location && <FavoriteButton location={location} variant={variant} />}
    </View>
  );
}
