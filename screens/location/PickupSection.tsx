import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import { CATEGORY_APPEARANCE } from '../../components/categoryAppearance';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import DirectionsButton from '../../components/locations/DirectionsButton';
import MapSnippet from '../../components/map/MapSnippet';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useMapAvailability } from '../../hooks/map/useMapAvailability';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { showToast } from '../../services/toast';
import type { LocationDetail } from '../../shared/contract/locations';

export default function PickupSection({ location }: { location: LocationDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const map = useMapAvailability();
  const { showErrorToast } = useErrorMessages();
  const hasMapTab = useCurrentUser().role === 'buyer';
  const mapAction = {
    label: t('location.pickup.showOnMap'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Map', params: { locationId: location.id } }),
  };

  function copyAddress(): void {
    setStringAsync(location.address).then(
      () => showToast('success', t('location.pickup.addressCopied')),
      showErrorToast,
    );
  }

  return (
    <View className="gap-3 pt-3">
      <SectionTitle title={t('location.pickup.title')} />
      <Card className="p-1.5">
        {map.isAvailable && (
          <MapSnippet
            point={location}
            icon={CATEGORY_APPEARANCE[location.category].icon}
            action={hasMapTab ? mapAction : undefined}
            onError={map.reportFailure}
          />
        )}
        <View className="flex-row items-center gap-2.5 py-1 pl-2.5">
          <Icon icon={MapPin} color="accent" />
          <ThemedText variant="row" className="flex-1">
            {location.address}
          </ThemedText>
          <IconButton
            icon={Copy}
            color="muted"
            label={t('location.pickup.copyAddress')}
            onPress={copyAddress}
          />
        </View>
        <View className="gap-3.5 px-2.5 pb-2.5">
          {location.pickupNote ? (
            <View className="flex-row gap-2.5">
              <Icon icon={DoorOpen} color="accent" />
              <ThemedText color="body" className="flex-1">
                {location.pickupNote}
              </ThemedText>
            </View>
          ) : null}
          <DirectionsButton destination={location} />
        </View>
      </Card>
    </View>
  );
}
