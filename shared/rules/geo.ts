import type { Coordinates } from '../contract/common.ts';
import { CITY_RADIUS_KM } from './limits.ts';

export const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isWithinCity(point: Coordinates, cityCenter: Coordinates): boolean {
  return calculateDistanceKm(point, cityCenter) <= CITY_RADIUS_KM;
}

/** Returns null when `point` is outside all of `cities`. */
export function findNearestCity<City extends Coordinates>(
  point: Coordinates,
  cities: readonly City[],
): City | null {
  const candidates = cities.filter(city => isWithinCity(point, city));
  candidates.sort((a, b) => calculateDistanceKm(point, a) - calculateDistanceKm(point, b));
  return candidates[0] ?? null;
}
