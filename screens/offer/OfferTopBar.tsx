import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import FavoriteButton from '../../components/locations/FavoriteButton';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CatalogOffer } from '../../shared/contract/catalog';

interface OfferTopBarProps {
  offer: CatalogOffer;
  /** Adds a background and the title. Otherwise the buttons float over the photo. */
  isOpaque: boolean;
}

export default function OfferTopBar({ offer, isOpaque }: OfferTopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const variant = isOpaque ? 'plain' : 'floating';
  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      className={clsx(
        'absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-1 border-b px-3 py-2',
        isOpaque ? 'border-divider bg-background' : 'border-divider/0 bg-background/0',
      )}
    >
      <IconButton
        icon={ChevronLeft}
        variant={variant}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {isOpaque && (
        <ThemedText aria-hidden variant="subtitle" numberOfLines={1} className="flex-1">
          {offer.title}
        </ThemedText>
      )}
      <FavoriteButton location={offer.location} variant={variant} />
    </View>
  );
}
