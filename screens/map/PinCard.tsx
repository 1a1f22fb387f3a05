import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LocationFacts from '../../components/locations/LocationFacts';
import PickupWindowLabel from '../../components/offers/PickupWindowLabel';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../i18n/formatter';
import type { MapPin } from '../../shared/contract/catalog';
import type { LocationSummary } from '../../shared/contract/locations';
import { hasWindowEnded } from '../../shared/rules/pickup-window';
import { MINUTE_MS } from '../../shared/rules/time';

interface PinCardProps {
  location: MapPin | LocationSummary;
  /** Over the map, a pin's address is omitted and the name leaves room for a close button. */
  variant: 'overlay' | 'list' | 'sheet';
  onBeforeOpen?: () => void;
}

function NextWindow({ pin }: { pin: MapPin }): ReactElement | null {
  const nowMs = useNow(MINUTE_MS);
  return hasWindowEnded(pin, nowMs) ? null : <PickupWindowLabel window={pin} nowMs={nowMs} />;
}

function StockAndPrice({ pin }: { pin: MapPin }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 border-t border-divider pt-2.5">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <Badge tone="success" label={t('common.remainingCount', { count: pin.stockRemaining })} />
        <ThemedText variant="number" color="accent">
          {t('map.fromPrice', { price: formatMoney(pin.minPriceKzt) })}
        </ThemedText>
      </View>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </View>
  );
}

/** Summarizes a location and its matching offers, and opens its page. */
export default function PinCard({ location, variant, onBeforeOpen }: PinCardProps): ReactElement {
  const navigation = useAppNavigation();
  const pin = 'minPriceKzt' in location ? location : null;
  return (
    <Card
      className={clsx('gap-2.5 p-3', variant !== 'list' && 'border border-divider')}
      onPress={() => {
        onBeforeOpen?.();
        navigation.navigate('LocationDetail', { locationId: location.id });
      }}
    >
      <View className="flex-row items-center gap-3">
        <Photo
          url={location.photoUrl}
          category={location.category}
          className="h-20 w-20 rounded-field"
        />
        <View className="flex-1 gap-0.5">
          <ThemedText
            variant="subtitle"
            numberOfLines={2}
            className={clsx(variant === 'overlay' && 'pr-8')}
          >
            {location.name}
          </ThemedText>
          <LocationFacts location={location} />
          {(variant !== 'overlay' || !pin) && (
            <ThemedText variant="caption" color="muted" numberOfLines={2}>
              {location.address}
            </ThemedText>
          )}
          {pin && <NextWindow pin={pin} />}
        </View>
      </View>
      {pin && <StockAndPrice pin={pin} />}
    </Card>
  );
}
