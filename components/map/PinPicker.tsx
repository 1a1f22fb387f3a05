import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGeocodeQuery } from '../../hooks/map/useGeocodeQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { City } from '../../shared/contract/cities';
import type { Coordinates } from '../../shared/contract/common';
import { isWithinCity } from '../../shared/rules/geo';
import { SECOND_MS } from '../../shared/rules/time';
import { CITY_ZOOM, STREET_ZOOM } from '../../utils/mapCamera';
import type { MapCamera } from '../../utils/mapProjection';
import ActionButton from '../ActionButton';
import Card from '../Card';
import IconButton from '../IconButton';
import ModalOverlay from '../ModalOverlay';
import ThemedText from '../ThemedText';
import CenterPin from './CenterPin';
import MapCanvas from './MapCanvas';

/** The server allows 60 lookups a minute. */
const LOOKUP_DEBOUNCE_MS = SECOND_MS;
/** Below this zoom the pin covers several blocks. */
const MIN_CONFIRMATION_ZOOM = 13.5;

export interface AddressValue {
  address: string;
  point: Coordinates | null;
}

interface PinPickerProps {
  city: City;
  initialValue: AddressValue;
  onConfirm: (value: AddressValue) => void;
  onClose: () => void;
  onMapError: () => void;
}

function AddressSuggestion({
  address,
  onPress,
}: {
  address: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="absolute inset-x-3 top-3 gap-0.5 px-4 py-3" onPress={onPress}>
      <ThemedText variant="row" numberOfLines={2}>
        {address}
      </ThemedText>
      <ThemedText variant="label" color="accent">
        {t('address.picker.useAddress')}
      </ThemedText>
      <ThemedText variant="footnote" color="muted">
        {t('address.attribution')}
      </ThemedText>
    </Card>
  );
}

/** A full-screen map that moves under a fixed pin. Inside a form it would compete with scrolling. */
export default function PinPicker({
  city,
  initialValue,
  onConfirm,
  onClose,
  onMapError,
}: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [address, setAddress] = useState(initialValue.address.trim());
  const [targetCamera, setTargetCamera] = useState<MapCamera>(() => {
    const { lat, lon } = initialValue.point ?? city;
    return { center: { lat, lon }, zoom: initialValue.point ? STREET_ZOOM : CITY_ZOOM };
  });
  const [{ center, zoom }, setCamera] = useState(targetCamera);
  const isInCity = isWithinCity(center, city);
  const canConfirm = isInCity && zoom >= MIN_CONFIRMATION_ZOOM;
  const isIdle = useDebouncedValue(center, LOOKUP_DEBOUNCE_MS) === center;
  const lookupQuery = useGeocodeQuery(canConfirm && isIdle ? { cityId: city.id, ...center } : null);
  const nearestAddress = lookupQuery.data?.[0]?.address;

  return (
    <ModalOverlay label={t('address.picker.title')} onClose={onClose}>
      <View
        className="flex-1 bg-surface"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 py-2.5 pl-5 pr-4">
          <View className="flex-1">
            <ThemedText role="heading" variant="title">
              {t('address.picker.title')}
            </ThemedText>
            {address ? (
              <ThemedText variant="caption" color="muted" numberOfLines={1}>
                {address}
              </ThemedText>
            ) : null}
          </View>
          <IconButton icon={X} variant="muted" label={t('common.close')} onPress={onClose} />
        </View>
        <View className="flex-1 bg-surface-muted">
          <MapCanvas
            targetCamera={targetCamera}
            markers={[]}
            bottomInset={0}
            onCameraChange={setCamera}
            onPress={point => setTargetCamera({ center: point, zoom: Math.max(zoom, STREET_ZOOM) })}
            onError={onMapError}
          />
          <CenterPin />
          {nearestAddress && nearestAddress !== address ? (
            <AddressSuggestion
              address={nearestAddress}
              onPress={() => setAddress(nearestAddress)}
            />
          ) : null}
        </View>
        <View className="gap-2 px-5 pb-3 pt-2">
          <View aria-live="polite" className="min-h-11 justify-center">
            {isInCity ? (
              <ThemedText variant="caption" color="body" className="text-center">
                {t(canConfirm ? 'address.picker.moveHint' : 'address.picker.zoomHint')}
              </ThemedText>
            ) : (
              <ThemedText role="alert" variant="label" color="danger" className="text-center">
                {t('validation.POINT_OUTSIDE_CITY')}
              </ThemedText>
            )}
          </View>
          <ActionButton
            label={t('address.picker.confirm')}
            disabled={!canConfirm}
            onPress={() => onConfirm({ address: address || (nearestAddress ?? ''), point: center })}
          />
        </View>
      </View>
    </ModalOverlay>
  );
}
