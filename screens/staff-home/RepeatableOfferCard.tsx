import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Photo from '../../components/Photo';
import Spinner from '../../components/Spinner';
import ThemedText from '../../components/ThemedText';
import { useIsCreatingOffer } from '../../hooks/staff/useOfferSaver';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../i18n/useFormatter';
import type { Offer } from '../../shared/contract/offers';
import { getSoldCount } from '../../utils/staffOffers';

interface RepeatableOfferCardProps {
  offer: Offer;
  nowMs: number;
}

export default function RepeatableOfferCard({
  offer,
  nowMs,
}: RepeatableOfferCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isCreatingOffer = useIsCreatingOffer();

  function openEditor(): void {
    // The offer that is being created can be a repeat of this one.
    if (!isCreatingOffer) {
      navigation.navigate('OfferEditor', { sourceOfferId: offer.id });
    }
  }

  return (
    <Card className="flex-row gap-3 p-3.5" onPress={openEditor}>
      <Photo
        url={offer.photos[0]}
        category={offer.contentsCategory}
        className="h-14 w-14 rounded-field"
      />
      <View className="flex-1 gap-1">
        <ThemedText variant="row" numberOfLines={2}>
          {offer.title}
        </ThemedText>
        <View className="flex-row flex-wrap items-center justify-between gap-y-1.5">
          <View className="shrink pr-1">
            <ThemedText variant="caption" color="muted">
              {formatter.formatPickupWindow(offer, nowMs)}
            </ThemedText>
            <ThemedText variant="caption" color="body">
              {t('staff.offers.soldOfTotal', {
                sold: getSoldCount(offer),
                total: offer.stockTotal,
              })}
            </ThemedText>
          </View>
          <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-accent-tint px-3">
            {isCreatingOffer ? (
              <Spinner color="accent" />
            ) : (
              <Icon icon={Repeat} size={15} color="accent" />
            )}
            <ThemedText variant="label" color="accent">
              {t('staff.offers.repeat')}
            </ThemedText>
          </View>
        </View>
      </View>
    </Card>
  );
}
