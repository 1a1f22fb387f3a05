import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import BottomPanel from '../../components/BottomPanel';
import MapCanvas from '../../components/map/MapCanvas';
import { usePosition } from '../../contexts/PositionContext';
import { useAutomaticFraming } from '../../hooks/map/useAutomaticFraming';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import type { MapPins } from '../../hooks/map/useMapPins';
import { useMapSelection } from '../../hooks/map/useMapSelection';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { MapPin } from '../../shared/contract/catalog';
import type { Coordinates } from '../../shared/contract/common';
import {
  centerOnPoint,
  CITY_ZOOM,
  DISTRICT_ZOOM,
  fitCity,
  fitPoints,
  STREET_ZOOM,
} from '../../utils/mapCamera';
import {
  buildClusterIndex,
  listVisibleItems,
  type MapItem,
  quantizeZoom,
} from '../../utils/mapClustering';
import { buildItemMarkers, buildPositionMarker, buildSelectionMarker } from './buildMarkers';
import MapControls from './MapControls';
import { buildViewports } from './mapViewports';
import PinCard from './PinCard';
import PinsStatusCard from './PinsStatusCard';
import SelectionCard from './SelectionCard';

const NO_PINS: MapPin[] = [];

interface PinMapProps extends MapPins {
  cityCenter: Coordinates;
  linkedLocationId: string | undefined;
  size: { width: number; height: number };
  headerHeight: number;
  /** Set while the list covers the map, which stays mounted to keep its camera. */
  isCovered: boolean;
  onShowList: () => void;
  onError: () => void;
}

export default function PinMap({
  cityCenter,
  query,
  pins: loadedPins,
  linkedLocationId,
  size: { width, height },
  headerHeight,
  isCovered,
  onShowList,
  onError,
}: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const { position } = usePosition();
  const tabBarHeight = useBottomInset();
  const pins = loadedPins ?? NO_PINS;
  const { selection, selectPin, clearSelection } = useMapSelection(pins, linkedLocationId);
  const [groupIds, setGroupIds] = useState<string[] | null>(null);
  const groupPins = groupIds && pins.filter(pin => groupIds.includes(pin.id));
  const [cardSize, measureCard] = useMeasuredSize();
  const cardHeight = cardSize?.height ?? 0;
  const { targetCamera, clusteringCamera, moveCamera, trackCamera } = useMapCamera({
    center: cityCenter,
    zoom: CITY_ZOOM,
  });

  const { viewport, selectionViewport } = useMemo(
    () => buildViewports({ width, height, headerHeight, tabBarHeight, cardHeight }),
    [width, height, headerHeight, tabBarHeight, cardHeight],
  );
  const clusteringZoom = quantizeZoom(clusteringCamera.zoom);
  const index = useMemo(() => buildClusterIndex(pins, clusteringZoom), [pins, clusteringZoom]);
  const items = listVisibleItems(index, clusteringCamera, viewport);

  if (groupPins?.length === 0) {
    setGroupIds(null);
  }

  useAutomaticFraming({
    pins: query.isPlaceholderData ? NO_PINS : pins,
    selection,
    viewport,
    selectionViewport,
    moveCamera,
  });

  useAndroidBack(selection !== null, clearSelection);

  function dismissOverlays(): void {
    Keyboard.dismiss();
    clearSelection();
  }

  function openItem(item: MapItem): void {
    dismissOverlays();
    if (item.kind === 'pin') {
      selectPin(item.pin);
    } else if (item.kind === 'group') {
      setGroupIds(item.pins.map(pin => pin.id));
    } else {
      const zoomRange = { minZoom: item.expansionZoom, maxZoom: STREET_ZOOM };
      moveCamera(() => fitPoints(item.pins, viewport, zoomRange));
    }
  }

  function showCity(): void {
    dismissOverlays();
    moveCamera(() => fitCity(cityCenter, pins, viewport));
  }

  function showPosition(point: Coordinates): void {
    dismissOverlays();
    moveCamera(({ zoom }) => centerOnPoint(point, Math.max(zoom, DISTRICT_ZOOM), viewport));
  }

  const markers = [
    ...(position ? [buildPositionMarker(position)] : []),
    ...buildItemMarkers(items, selection, openItem),
    ...(selection ? [buildSelectionMarker(selection, dismissOverlays)] : []),
  ];

  return (
    <View aria-hidden={isCovered} className="absolute inset-0 justify-end bg-surface-muted">
      <MapCanvas
        targetCamera={targetCamera}
        markers={isCovered ? [] : markers}
        bottomInset={tabBarHeight + cardHeight}
        onCameraChange={trackCamera}
        onPress={dismissOverlays}
        onError={onError}
      />
      {!isCovered && (
        <View pointerEvents="box-none" className="px-3" style={{ marginBottom: tabBarHeight }}>
          <MapControls
            hasListButton={!selection && pins.length > 0}
            onShowList={onShowList}
            onShowCity={showCity}
            onShowPosition={showPosition}
          />
          <View onLayout={measureCard}>
            {selection ? (
              <SelectionCard location={selection.location} onClose={clearSelection} />
            ) : (
              <PinsStatusCard query={query} pins={loadedPins} />
            )}
          </View>
        </View>
      )}
      {groupPins && (
        <BottomPanel
          title={t('map.groupTitle', { count: groupPins.length })}
          onClose={() => setGroupIds(null)}
        >
          {groupPins.map(pin => (
            <PinCard
              key={pin.id}
              location={pin}
              variant="sheet"
              onBeforeOpen={() => setGroupIds(null)}
            />
          ))}
        </BottomPanel>
      )}
    </View>
  );
}
