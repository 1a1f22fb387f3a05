import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CatalogSearchBar from '../../components/catalog/CatalogSearchBar';
import OfflineBanner from '../../components/OfflineBanner';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useCurrentCity } from '../../hooks/cities/useCitiesQuery';
import { useMapAvailability } from '../../hooks/map/useMapAvailability';
import { useMapPins } from '../../hooks/map/useMapPins';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import PinList from './PinList';
import PinMap from './PinMap';

interface MapScreenProps {
  route: { params?: { locationId?: string } };
}

function CityMap({ linkedLocationId }: { linkedLocationId: string | undefined }): ReactElement {
  const { top } = useSafeAreaInsets();
  const city = useCurrentCity();
  const { query, pins } = useMapPins();
  const map = useMapAvailability();
  const [size, measureScreen] = useMeasuredSize();
  const [headerSize, measureHeader] = useMeasuredSize();
  const [prefersList, setPrefersList] = useState(false);
  const canShowMap = map.isAvailable && city !== undefined;
  const showsList = prefersList || !canShowMap;

  if (linkedLocationId && prefersList && canShowMap) {
    setPrefersList(false);
  }

  function showMap(): void {
    setPrefersList(false);
    map.retry();
  }

  useAndroidBack(prefersList && canShowMap, showMap);

  // `ScreenLayout` is not used, because it would resize the map when the keyboard opens.
  return (
    <View className="flex-1 bg-background" onLayout={measureScreen}>
      <View
        pointerEvents="box-none"
        className={clsx('z-10 gap-2 pb-2', showsList ? 'bg-background' : 'bg-background/0')}
        style={{ paddingTop: top + 12 }}
        onLayout={measureHeader}
      >
        <CatalogSearchBar isLoading={pins ? query.isPlaceholderData : query.isFetching} />
        <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} className="mx-5" />
      </View>
      {canShowMap && size && headerSize && (
        <PinMap
          cityCenter={city}
          query={query}
          pins={pins}
          linkedLocationId={linkedLocationId}
          size={size}
          headerHeight={headerSize.height}
          isCovered={showsList}
          onShowList={() => setPrefersList(true)}
          onError={map.reportFailure}
        />
      )}
      {showsList && (
        <PinList
          query={query}
          pins={pins}
          isMapAvailable={map.isAvailable}
          onShowMap={canShowMap || map.canRetry ? showMap : undefined}
        />
      )}
    </View>
  );
}

export default function MapScreen({ route }: MapScreenProps): ReactElement {
  const { cityId } = useCurrentUser();
  // The key resets the camera, the selection and the previous city's pins.
  return <CityMap key={cityId} linkedLocationId={route.params?.locationId} />;
}
