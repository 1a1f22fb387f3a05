import ClusterPin from '../../components/map/ClusterPin';
import LocationPin from '../../components/map/LocationPin';
import PositionDot from '../../components/map/PositionDot';
import type { MapSelection } from '../../hooks/map/useMapSelection';
import type { MapMarker } from '../../services/ports/MapView';
import type { Coordinates } from '../../shared/contract/common';
import type { MapItem } from '../../utils/mapClustering';

/** Returns true when `item` is a pin-shaped marker at the location's own point. */
function representsLocation(item: MapItem, locationId: string): boolean {
  return item.kind === 'group'
    ? item.pins.some(pin => pin.id === locationId)
    : item.id === locationId;
}

export function buildItemMarkers(
  items: MapItem[],
  selection: MapSelection | null,
  onPress: (item: MapItem) => void,
): MapMarker[] {
  return items
    .filter(item => !selection || !representsLocation(item, selection.location.id))
    .map(item => ({
      id: item.id,
      point: item.point,
      anchor: item.kind === 'cluster' ? 'center' : 'bottom',
      element:
        item.kind === 'pin' ? (
          <LocationPin location={item.pin} onPress={() => onPress(item)} />
        ) : (
          <ClusterPin cluster={item} onPress={() => onPress(item)} />
        ),
    }));
}

/** The selected pin is a separate marker, so it stays visible when its location is in a cluster. */
export function buildSelectionMarker({ location }: MapSelection, onPress: () => void): MapMarker {
  return {
    id: location.id,
    point: location,
    anchor: 'bottom',
    isRaised: true,
    element: <LocationPin location={location} isSelected onPress={onPress} />,
  };
}

export function buildPositionMarker(point: Coordinates): MapMarker {
  return {
    id: 'position',
    point,
    anchor: 'center',
    ignoresTouches: true,
    element: <PositionDot />,
  };
}
