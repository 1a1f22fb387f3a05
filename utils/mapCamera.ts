import type { Coordinates } from '../shared/contract/common';
import {
  getDistanceFromCenter,
  getOffsetFromCenter,
  getPointAtOffset,
  type MapCamera,
  MIN_ZOOM,
  type Pixel,
  projectPoint,
  unprojectPixel,
} from './mapProjection';

export const CITY_ZOOM = 11;
export const DISTRICT_ZOOM = 13.5;
export const STREET_ZOOM = 14.5;

/** A point is an outlier beyond this multiple of the distance that contains 3/4 of the points. */
const OUTLIER_DISTANCE_RATIO = 3;
/** Keeps the zoom finite when overlays cover the whole map. */
const MIN_FRAME_SIZE = 48;

/** The map's size and the margins in which a point would be covered or its pin cut off. */
export interface MapViewport {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
}

/** Returns the corners of the area inside the padding, relative to the center of the map. */
function getFrame({ width, height, padding }: MapViewport): { min: Pixel; max: Pixel } {
  const max = { x: width / 2 - padding.right, y: height / 2 - padding.bottom };
  const min = {
    x: Math.min(padding.left - width / 2, max.x - MIN_FRAME_SIZE),
    y: Math.min(padding.top - height / 2, max.y - MIN_FRAME_SIZE),
  };
  return { min, max };
}

function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

function getQuantile(values: number[], fraction: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * fraction)] ?? 0;
}

/** Returns how far `point` lies outside the frame on each axis. */
function getOverflow(point: Coordinates, camera: MapCamera, viewport: MapViewport): Pixel {
  const { min, max } = getFrame(viewport);
  const { x, y } = getOffsetFromCenter(point, camera);
  return { x: x - clamp(x, min.x, max.x), y: y - clamp(y, min.y, max.y) };
}

export function isPointInFrame(
  point: Coordinates,
  camera: MapCamera,
  viewport: MapViewport,
): boolean {
  const { x, y } = getOverflow(point, camera, viewport);
  return Math.hypot(x, y) < 1;
}

/** Pans by the shortest distance that brings `point` into the frame. */
export function revealPoint(
  point: Coordinates,
  camera: MapCamera,
  viewport: MapViewport,
): MapCamera {
  return {
    center: getPointAtOffset(getOverflow(point, camera, viewport), camera),
    zoom: camera.zoom,
  };
}

/** Puts `point` in the middle of the frame, which uneven padding moves off the map's center. */
export function centerOnPoint(point: Coordinates, zoom: number, viewport: MapViewport): MapCamera {
  const { min, max } = getFrame(viewport);
  const offset = { x: -(min.x + max.x) / 2, y: -(min.y + max.y) / 2 };
  return { center: getPointAtOffset(offset, { center: point, zoom }), zoom };
}

/** Frames a non-empty list of points. `minZoom` takes precedence over `maxZoom`. */
export function fitPoints(
  points: Coordinates[],
  viewport: MapViewport,
  { minZoom = MIN_ZOOM, maxZoom = DISTRICT_ZOOM } = {},
): MapCamera {
  const { min, max } = getFrame(viewport);
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  const topLeft = projectPoint({ lat: Math.max(...lats), lon: Math.min(...lons) }, 0);
  const bottomRight = projectPoint({ lat: Math.min(...lats), lon: Math.max(...lons) }, 0);
  const scale = Math.min(
    (max.x - min.x) / (bottomRight.x - topLeft.x),
    (max.y - min.y) / (bottomRight.y - topLeft.y),
  );
  const middle = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return centerOnPoint(
    unprojectPixel(middle, 0),
    clamp(Math.log2(scale), minZoom, maxZoom),
    viewport,
  );
}

/** Frames the city's locations, or its center when it has none. */
export function fitCity(
  cityCenter: Coordinates,
  points: Coordinates[],
  viewport: MapViewport,
): MapCamera {
  return points.length > 0
    ? fitPoints(points, viewport)
    : centerOnPoint(cityCenter, CITY_ZOOM, viewport);
}

/** Drops the few remote points that would shrink all the others into one cluster when framed. */
export function excludeOutliers(points: Coordinates[]): Coordinates[] {
  const center = {
    lat: getQuantile(
      points.map(point => point.lat),
      0.5,
    ),
    lon: getQuantile(
      points.map(point => point.lon),
      0.5,
    ),
  };
  const distances = points.map(point => getDistanceFromCenter(point, { center, zoom: 0 }));
  const maxDistance = getQuantile(distances, 0.75) * OUTLIER_DISTANCE_RATIO;
  return points.filter((_, index) => distances[index]! <= maxDistance);
}
