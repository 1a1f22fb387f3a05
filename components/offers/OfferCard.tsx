import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDistanceLabel } from '../../hooks/catalog/useDistanceLabel';
import type { SetFavorite } from '../../hooks/favorites/useFavorites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import type { CatalogOffer } from '../../shared/contract/catalog';
import { MINUTE_MS } from '../../shared/rules/time';
import { joinDetails } from '../../utils/joinDetails';
import Card from '../Card';
import FavoriteToggle from '../locations/FavoriteToggle';
import Photo from '../Photo';
import PriceLabel from '../PriceLabel';
import RatingLabel from '../RatingLabel';
import ThemedText from '../ThemedText';
import DiscountTag from './DiscountTag';
import OfferBadges from './OfferBadges';
import PickupWindowLabel from './PickupWindowLabel';

interface OfferCardProps {
  offer: CatalogOffer;
  isFavorite?: boolean;
  /** Shows the favorite button. */
  onFavoriteChange?: SetFavorite;
  /** Makes the card inert, for an offer that is not saved yet. */
  isPreview?: boolean;
}

/** A separate component, so that a position update does not re-render the whole card. */
function CategoryAndDistance({ offer }: { offer: CatalogOffer }): ReactElement {
  const { t } = useTranslation();
  const distance = useDistanceLabel(offer.location);
  return (
    <ThemedText variant="caption" color="muted">
      {joinDetails(t(`common.contentsCategory.${offer.contentsCategory}`), distance)}
    </ThemedText>
  );
}

function OfferCard({
  offer,
  isFavorite = false,
  onFavoriteChange,
  isPreview,
}: OfferCardProps): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useNow(MINUTE_MS);
  return (
    <View>
      <Card
        className="p-0"
        onPress={
          isPreview ? undefined : () => navigation.navigate('OfferDetail', { offerId: offer.id })
        }
      >
        <Photo
          url={offer.photos[0]}
          category={offer.contentsCategory}
          className="aspect-[2/1] w-full rounded-t-card"
        />
        <View className="gap-0.5 px-3.5 py-3">
          <ThemedText variant="subtitle" numberOfLines={2}>
            {offer.title}
          </ThemedText>
          <View className="flex-row items-center gap-2">
            <ThemedText variant="label" color="body" numberOfLines={1} className="shrink">
              {offer.location.name}
            </ThemedText>
            <RatingLabel location={offer.location} />
          </View>
          <View className="mt-0.5 flex-row items-end gap-2">
            <View className="flex-1 pb-0.5">
              <PickupWindowLabel window={offer} nowMs={nowMs} />
              <CategoryAndDistance offer={offer} />
            </View>
            <PriceLabel
              priceKzt={offer.priceKzt}
              originalPriceKzt={offer.originalPriceKzt}
              size="large"
              isStacked
            />
          </View>
        </View>
        {/* Last in the tree, so that screen readers start with the title. */}
        <View className="absolute aspect-[2/1] w-full items-start justify-between p-3">
          <OfferBadges offer={offer} nowMs={nowMs} />
          <DiscountTag offer={offer} className="absolute bottom-3 right-3" />
        </View>
      </Card>
      {onFavoriteChange && (
        <FavoriteToggle
          location={offer.location}
          isFavorite={isFavorite}
          onChange={onFavoriteChange}
          className="absolute right-2 top-2"
        />
      )}
    </View>
  );
}

export default memo(OfferCard);
