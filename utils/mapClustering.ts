import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';
import type { MapPin } from '../shared/contract/catalog';
import type { Coordinates } from '../shared/contract/common';
import {
  fromLonLat,
  getDistanceFromCenter,
  getPointAtOffset,
  type MapCamera,
  MAX_ZOOM,
  toLonLat,
} from './mapProjection';

/** Distances are in screen points. */
const CLUSTER_RADIUS = 68;
/** Pins this far apart are never in one cluster, even just below the next zoom step. */
const EXPANSION_DISTANCE = CLUSTER_RADIUS * 2.4;
const RECLUSTER_PAN_DISTANCE = 64;
/** Covers the pan between two updates, plus half a pin's width. */
const VIEW_MARGIN = RECLUSTER_PAN_DISTANCE + 48;
const STEPS_PER_ZOOM_LEVEL = 4;

export interface PinCluster {
  /** A `group` is a cluster that no zoom level separates, such as the locations in one mall. */
  kind: 'cluster' | 'group';
  id: string;
  point: Coordinates;
  pins: MapPin[];
  expansionZoom: number;
}

export type MapItem = PinCluster | { kind: 'pin'; id: string; point: Coordinates; pin: MapPin };

type ClusterIndex = Supercluster<{ pin: MapPin }, object>;

/** Rounds down to a clustering step. An animation can end a rounding error below its target. */
export function quantizeZoom(zoom: number): number {
  return Math.floor(zoom * STEPS_PER_ZOOM_LEVEL + 0.01) / STEPS_PER_ZOOM_LEVEL;
}

/**
 * Clusters `pins` for one zoom. Supercluster has only whole levels, which would merge pins twice
 * as far apart as necessary, so the fraction of `zoom` scales the radius instead.
 */
export function buildClusterIndex(pins: MapPin[], zoom: number): ClusterIndex {
  const level = Math.floor(zoom);
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS / 2 ** (zoom - level),
    minZoom: level,
    maxZoom: level,
  });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLonLat(pin) },
      properties: { pin },
    })),
  );
}

interface PinSet {
  point: Coordinates;
  pins: MapPin[];
}

function toPinSet(
  index: ClusterIndex,
  { geometry, properties }: ClusterFeature<object> | PointFeature<{ pin: MapPin }>,
): PinSet {
  if ('pin' in properties) {
    return { point: properties.pin, pins: [properties.pin] };
  }
  const pins = index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties.pin);
  return { point: fromLonLat(geometry.coordinates), pins };
}

/** Supercluster draws a cluster at its centroid, which can be next to a pin that it left out. */
function mergeAdjacentPins(pinSets: PinSet[], zoom: number): PinSet[] {
  const clusters = pinSets.filter(({ pins }) => pins.length > 1);
  const separatePins: PinSet[] = [];
  for (const single of pinSets.filter(({ pins }) => pins.length === 1)) {
    const adjacentCluster = clusters.find(
      ({ point }) => getDistanceFromCenter(single.point, { center: point, zoom }) < CLUSTER_RADIUS,
    );
    if (adjacentCluster) {
      adjacentCluster.pins.push(...single.pins);
    } else {
      separatePins.push(single);
    }
  }
  return [...clusters, ...separatePins];
}

function toMapItem(index: ClusterIndex, { point, pins }: PinSet): MapItem {
  const firstPin = pins[0]!;
  if (pins.length === 1) {
    return { kind: 'pin', id: firstPin.id, point, pin: firstPin };
  }
  const spanAtMaxZoom = Math.max(
    ...pins.map(pin => getDistanceFromCenter(pin, { center: firstPin, zoom: MAX_ZOOM })),
  );
  const canExpand = spanAtMaxZoom > CLUSTER_RADIUS && index.options.maxZoom < MAX_ZOOM;
  const kind = canExpand ? 'cluster' : 'group';
  return {
    kind,
    id: `${kind}-${firstPin.id}`,
    point,
    pins,
    expansionZoom: MAX_ZOOM - Math.max(0, Math.log2(spanAtMaxZoom / EXPANSION_DISTANCE)),
  };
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
  const pinSets = index
    .getClusters([...southWest, ...northEast], index.options.maxZoom)
    .map(feature => toPinSet(index, feature));
  return mergeAdjacentPins(pinSets, quantizeZoom(camera.zoom)).map(pinSet =>
    toMapItem(index, pinSet),
  );
}

/** Returns true when the items listed for `previous` no longer suit `current`. */
export function shouldRecluster(previous: MapCamera, current: MapCamera): boolean {
  return (
    quantizeZoom(previous.zoom) !== quantizeZoom(current.zoom) ||
    getDistanceFromCenter(previous.center, current) > RECLUSTER_PAN_DISTANCE
  );
}
