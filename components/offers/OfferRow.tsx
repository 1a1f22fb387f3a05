import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import type { CatalogOffer } from '../../shared/contract/catalog';
import { MINUTE_MS } from '../../shared/rules/time';
import Card from '../Card';
import Photo from '../Photo';
import PriceLabel from '../PriceLabel';
import ThemedText from '../ThemedText';
import DiscountTag from './DiscountTag';
import OfferBadges from './OfferBadges';
import PickupWindowLabel from './PickupWindowLabel';

/** A compact offer card for screens that already name the location. */
export default function OfferRow({ offer }: { offer: CatalogOffer }): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useNow(MINUTE_MS);
  return (
    <Card
      className="flex-row gap-3 p-3"
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
    >
      <Photo
        url={offer.photos[0]}
        category={offer.contentsCategory}
        className="h-24 w-24 rounded-field"
      />
      <View className="flex-1 gap-1">
        <ThemedText variant="subtitle" numberOfLines={2}>
          {offer.title}
        </ThemedText>
        <PickupWindowLabel window={offer} nowMs={nowMs} />
        <PriceLabel priceKzt={offer.priceKzt} originalPriceKzt={offer.originalPriceKzt} />
        <View className="flex-row flex-wrap gap-1.5">
          <OfferBadges offer={offer} nowMs={nowMs} />
        </View>
      </View>
      <DiscountTag offer={offer} className="absolute left-4 top-4" />
    </Card>
  );
}
