import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { usePorts } from '../../contexts/PortsContext';
import {
  type PositionErrorCode,
  useDevicePositionLookup,
} from '../../hooks/map/useDevicePositionLookup';
import { useGeocodeQuery } from '../../hooks/map/useGeocodeQuery';
import { useMapAvailability } from '../../hooks/map/useMapAvailability';
import type { City } from '../../shared/contract/cities';
import { normalizeLine } from '../../shared/rules/text';
import { formatCoordinates } from '../../utils/coordinatesText';
import ActionButton from '../ActionButton';
import Callout from '../Callout';
import Card from '../Card';
import FormField from '../FormField';
import FormGroup from '../FormGroup';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';
import AddressResults from './AddressResults';
import CoordinatesSheet from './CoordinatesSheet';
import MapSnippet from './MapSnippet';
import PinPicker, { type AddressValue } from './PinPicker';

interface AddressFieldProps {
  city: City;
  value: AddressValue;
  /** Editing the address clears `point` until the pin is confirmed again. */
  onChange: (value: AddressValue) => void;
  addressError?: string;
  pointError?: string;
}

function PositionError({ code }: { code: PositionErrorCode }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  return (
    <Callout tone="warning" message={t(`address.positionError.${code}`)}>
      {code === 'blocked' && (
        <ActionButton
          label={t('common.openSettings')}
          variant="outlined"
          size="small"
          onPress={() => void openSystemSettings()}
        />
      )}
    </Callout>
  );
}

export default function AddressField({
  city,
  value,
  onChange,
  addressError,
  pointError,
}: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const map = useMapAvailability();
  const positionLookup = useDevicePositionLookup(city);
  const [isSearching, setIsSearching] = useState(false);
  // The changes that the open picker starts from. Null while it is closed.
  const [draft, setDraft] = useState<Partial<AddressValue> | null>(null);
  const unconfirmedValue = draft && { ...value, ...draft };
  const searchText = normalizeLine(value.address);
  const searchQuery = useGeocodeQuery(isSearching ? { cityId: city.id, q: searchText } : null);

  function editAddress(address: string): void {
    setIsSearching(false);
    onChange({ address, point: null });
  }

  function searchAddress(): void {
    Keyboard.dismiss();
    setIsSearching(searchText !== '');
    if (searchQuery.isError) {
      void searchQuery.refetch();
    }
  }

  function openPicker(changes: Partial<AddressValue>): void {
    Keyboard.dismiss();
    setDraft(changes);
  }

  function confirmValue(confirmedValue: AddressValue): void {
    setDraft(null);
    setIsSearching(false);
    onChange(confirmedValue);
  }

  return (
    <View className="gap-4">
      <FormField
        label={t('address.label')}
        placeholder={t('address.placeholder')}
        errorMessage={addressError}
        value={value.address}
        returnKeyType="search"
        autoComplete="street-address"
        onChangeText={editAddress}
        onSubmitEditing={searchAddress}
        trailing={
          <IconButton
            icon={Search}
            color="accent"
            label={t('address.search')}
            disabled={searchText === ''}
            onPress={searchAddress}
            className="-mr-2.5"
          />
        }
      />
      {isSearching && (
        <AddressResults
          query={searchQuery}
          isMapAvailable={map.isAvailable}
          onSelect={({ address, ...point }) => openPicker({ address, point })}
        />
      )}
      <FormGroup
        label={t('address.pin.label')}
        hint={value.point ? undefined : t('address.pin.hint')}
        errorMessage={pointError}
      >
        {value.point ? (
          <Card className="gap-1 p-1.5">
            {map.isAvailable && <MapSnippet point={value.point} onError={map.reportFailure} />}
            <View className="flex-row items-center gap-2 pl-2.5">
              <Icon icon={CircleCheck} color="success" />
              <View className="flex-1">
                <ThemedText variant="label">{t('address.pin.confirmed')}</ThemedText>
                <ThemedText variant="footnote" color="muted">
                  {formatCoordinates(value.point)}
                </ThemedText>
              </View>
              <ActionButton
                label={t('address.pin.move')}
                variant="text"
                size="small"
                onPress={() => openPicker({})}
              />
            </View>
          </Card>
        ) : (
          <View className="gap-2">
            <ActionButton
              label={t(
                map.isAvailable ? 'address.pin.chooseOnMap' : 'address.pin.enterCoordinates',
              )}
              icon={MapPin}
              variant="tinted"
              size="small"
              onPress={() => openPicker({})}
            />
            <ActionButton
              label={t('address.pin.usePosition')}
              icon={LocateFixed}
              variant="outlined"
              size="small"
              isLoading={positionLookup.isPending}
              onPress={() => positionLookup.findPosition(point => openPicker({ point }))}
            />
            {positionLookup.errorCode && <PositionError code={positionLookup.errorCode} />}
          </View>
        )}
      </FormGroup>
      {unconfirmedValue &&
        (map.isAvailable ? (
          <PinPicker
            city={city}
            initialValue={unconfirmedValue}
            onConfirm={confirmValue}
            onClose={() => setDraft(null)}
            onMapError={map.reportFailure}
          />
        ) : (
          <CoordinatesSheet
            cityCenter={city}
            initialPoint={unconfirmedValue.point}
            onConfirm={point => confirmValue({ ...unconfirmedValue, point })}
            onClose={() => setDraft(null)}
          />
        ))}
    </View>
  );
}
