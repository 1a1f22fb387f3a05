import type { Coordinates } from '../shared/contract/common';

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 17;

/** Width of the Web Mercator world at zoom 0, in points. */
const WORLD_SIZE = 512;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** Returns the position of `point` measured from the north-west corner of the world. */
export function projectPoint({ lat, lon }: Coordinates, zoom: number): Pixel {
  const size = WORLD_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lon / 360 + 0.5) * size, y: (0.5 - mercatorY / (2 * Math.PI)) * size };
}

export function unprojectPixel({ x, y }: Pixel, zoom: number): Coordinates {
  const size = WORLD_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / size) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI, lon: (x / size - 0.5) * 360 };
}

/** Returns the screen position of `point` relative to the center of the map. */
export function getOffsetFromCenter(point: Coordinates, { center, zoom }: MapCamera): Pixel {
  const pixel = projectPoint(point, zoom);
  const origin = projectPoint(center, zoom);
  return { x: pixel.x - origin.x, y: pixel.y - origin.y };
}

/** Returns the distance on the screen, in points. */
export function getDistanceFromCenter(point: Coordinates, camera: MapCamera): number {
  const { x, y } = getOffsetFromCenter(point, camera);
  return Math.hypot(x, y);
}

export function getPointAtOffset(offset: Pixel, { center, zoom }: MapCamera): Coordinates {
  const origin = projectPoint(center, zoom);
  return unprojectPixel({ x: origin.x + offset.x, y: origin.y + offset.y }, zoom);
}

/** GeoJSON and the map libraries put the longitude first. */
export function toLonLat({ lat, lon }: Coordinates): [lon: number, lat: number] {
  return [lon, lat];
}

export function fromLonLat([lon, lat]: number[]): Coordinates {
  return { lat: lat!, lon: lon! };
}
