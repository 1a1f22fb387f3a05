import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatMoney } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { Offer, OfferStatus } from '../../shared/contract/offers';
import { hasWindowEnded } from '../../shared/rules/pickup-window';
import type { Tone } from '../../theme/tones';
import { getSoldCount } from '../../utils/staffOffers';
import { PublishDraftButton, SaleControls } from './OfferControls';

/** `hidden` is a live offer of a location that is not active. */
const STATUS_TONES: Record<OfferStatus | 'hidden', Tone> = {
  draft: 'neutral',
  live: 'success',
  hidden: 'warning',
  paused: 'warning',
  sold_out: 'info',
  expired: 'neutral',
};

interface StaffOfferCardProps {
  offer: Offer;
  canPublish: boolean;
  nowMs: number;
}

export default function StaffOfferCard({
  offer,
  canPublish,
  nowMs,
}: StaffOfferCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const isDraft = offer.status === 'draft';
  const status = offer.status === 'live' && !canPublish ? 'hidden' : offer.status;
  return (
    <Card className="gap-3 p-3.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('OfferEditor', { offerId: offer.id })}
        className="flex-row gap-3 active:opacity-70"
      >
        <Photo
          url={offer.photos[0]}
          category={offer.contentsCategory}
          className="h-14 w-14 rounded-field"
        />
        <View className="flex-1 gap-1">
          <View className="flex-row items-start gap-1">
            <ThemedText variant="row" numberOfLines={2} className="flex-1">
              {offer.title}
            </ThemedText>
            <Icon icon={ChevronRight} size={18} color="muted" />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge label={t(`staff.offerStatus.${status}`)} tone={STATUS_TONES[status]} />
            <ThemedText variant="caption" color="body">
              {formatter.formatPickupWindow(offer, nowMs)}
            </ThemedText>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <ThemedText variant="number" color="accent">
              {formatMoney(offer.priceKzt)}
            </ThemedText>
            {!isDraft && (
              <ThemedText variant="caption" color="muted">
                {t('staff.offers.soldOfTotal', {
                  sold: getSoldCount(offer),
                  total: offer.stockTotal,
                })}
              </ThemedText>
            )}
          </View>
        </View>
      </Pressable>
      {!isDraft && <SaleControls offer={offer} canPublish={canPublish} />}
      {isDraft && canPublish && !hasWindowEnded(offer, nowMs) && (
        <PublishDraftButton offer={offer} />
      )}
    </Card>
  );
}
