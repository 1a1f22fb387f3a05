import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';
import type { MapPin } from '../shared/contract/catalog';
import type { Coordinates } from '../shared/contract/common';
import {
  fromLonLat,
  getOffsetFromCenter,
  getPointAtOffset,
  type MapCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  toLonLat,
} from './mapProjection';

/** In points, at a whole zoom level. Pins are up to twice as far apart before the next level. */
const CLUSTER_RADIUS = 64;
const RECLUSTER_PAN_DISTANCE = 64;
const RECLUSTER_STEPS_PER_ZOOM = 4;
/** Covers the pan between two updates, plus half a pin's width. */
const VIEW_MARGIN = RECLUSTER_PAN_DISTANCE + 56;

export interface PinCluster {
  /** A `group` is a cluster that no zoom level separates, such as the locations in one mall. */
  kind: 'cluster' | 'group';
  id: string;
  point: Coordinates;
  count: number;
  expansionZoom: number;
  listPins: () => MapPin[];
}

export type MapItem = PinCluster | { kind: 'pin'; id: string; point: Coordinates; pin: MapPin };

export type ClusterIndex = Supercluster<{ pin: MapPin }, object>;

export function buildClusterIndex(pins: MapPin[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLonLat(pin) },
      properties: { pin },
    })),
  );
}

function toMapItem(
  index: ClusterIndex,
  { geometry, properties }: ClusterFeature<object> | PointFeature<{ pin: MapPin }>,
): MapItem {
  if ('pin' in properties) {
    const { pin } = properties;
    return { kind: 'pin', id: pin.id, point: pin, pin };
  }
  const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
  return {
    kind: expansionZoom > MAX_ZOOM ? 'group' : 'cluster',
    id: `cluster-${properties.cluster_id}`,
    point: fromLonLat(geometry.coordinates),
    count: properties.point_count,
    expansionZoom,
    listPins: () =>
      index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties.pin),
  };
}

/** An animation to a whole zoom level can end a rounding error below it. */
function quantizeZoom(zoom: number): number {
  return Math.floor(zoom * RECLUSTER_STEPS_PER_ZOOM + 0.01) / RECLUSTER_STEPS_PER_ZOOM;
}

/** Returns the pins and clusters on the screen and in a margin around it. */
export function listVisibleItems(
  index: ClusterIndex,
  camera: MapCamera,
  size: { width: number; height: number },
): MapItem[] {
  const x = size.width / 2 + VIEW_MARGIN;
  const y = size.height / 2 + VIEW_MARGIN;
  const southWest = toLonLat(getPointAtOffset({ x: -x, y }, camera));
  const northEast = toLonLat(getPointAtOffset({ x, y: -y }, camera));
  return index
    .getClusters([...southWest, ...northEast], quantizeZoom(camera.zoom))
    .map(feature => toMapItem(index, feature));
}

/** Returns true when the items listed for `previous` no longer suit `current`. */
export function shouldRecluster(previous: MapCamera, current: MapCamera): boolean {
  const { x, y } = getOffsetFromCenter(previous.center, current);
  return (
    quantizeZoom(previous.zoom) !== quantizeZoom(current.zoom) ||
    Math.hypot(x, y) > RECLUSTER_PAN_DISTANCE
  );
}
