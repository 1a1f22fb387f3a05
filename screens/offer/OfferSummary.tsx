import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import InfoCard from '../../components/catalog/InfoCard';
import { CATEGORY_APPEARANCE } from '../../components/categoryAppearance';
import DiscountTag from '../../components/offers/DiscountTag';
import OfferBadges from '../../components/offers/OfferBadges';
import PriceLabel from '../../components/PriceLabel';
import ThemedText from '../../components/ThemedText';
import { useFormatter } from '../../i18n/useFormatter';
import type { Offer } from '../../shared/contract/offers';
import { isWindowOpen } from '../../shared/rules/pickup-window';

interface OfferSummaryProps {
  offer: Offer;
  isAvailable: boolean;
  nowMs: number;
}

export default function OfferSummary({
  offer,
  isAvailable,
  nowMs,
}: OfferSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeWindow(): string {
    if (!isAvailable) {
      return t('offer.pickupTime');
    }
    const duration = formatter.formatDuration(Date.parse(offer.pickupStart) - nowMs);
    return isWindowOpen(offer, nowMs)
      ? t('offer.pickupOpen')
      : t('offer.pickupStartsIn', { duration });
  }

  return (
    <>
      <View className="gap-2">
        <ThemedText role="heading" variant="headline">
          {offer.title}
        </ThemedText>
        <View className="flex-row flex-wrap items-center gap-2">
          <PriceLabel
            priceKzt={offer.priceKzt}
            originalPriceKzt={offer.originalPriceKzt}
            size="large"
          />
          <DiscountTag offer={offer} />
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          {isAvailable && <OfferBadges offer={offer} nowMs={nowMs} />}
          <Badge
            icon={CATEGORY_APPEARANCE[offer.contentsCategory].icon}
            label={t(`common.contentsCategory.${offer.contentsCategory}`)}
          />
        </View>
      </View>
      <InfoCard
        icon={Clock}
        tone={isAvailable && isWindowOpen(offer, nowMs) ? 'success' : 'accent'}
        title={formatter.formatPickupWindow(offer, nowMs)}
        description={describeWindow()}
      />
    </>
  );
}
