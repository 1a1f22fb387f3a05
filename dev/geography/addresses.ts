import type { Coordinates, Language } from '../../shared/contract/common.ts';
import type { GeocodedAddress } from '../../shared/contract/locations.ts';
import { calculateDistanceKm, isWithinCity } from '../../shared/rules/geo.ts';
import { toSearchKeys } from '../../shared/rules/search-key.ts';
import { matchesSearchQuery } from '../../shared/rules/search.ts';
import { CITY_GEOGRAPHIES } from './cities.ts';
import type { CityGeography, Position, Street } from './types.ts';

const HOUSE_SPACING_KM = 0.025;
const MAX_REVERSE_DISTANCE_KM = 2;
/** Matches `10`, `10а` and `10/1`. */
const HOUSE_NUMBER = /\d+(?:\/\d+|\p{L}(?!\p{L}))?/u;
/** Words of an address that do not identify a street. */
const IGNORED_KEYS = new Set(
  toSearchKeys(`г город Алматы Астана Astana пр т просп проспект ул улица д дом
    қаласы даңғылы көшесі үй ave avenue st street`),
);

function toCoordinates([lon, lat]: Position): Coordinates {
  return { lat, lon };
}

/** Returns evenly spaced points along `street`; house number 1 is at index 0. */
function listHousePoints(street: Street): Coordinates[] {
  const vertices = street.path.map(toCoordinates);
  return vertices.flatMap((from, index) => {
    const to = vertices[index + 1] ?? from;
    const houseCount = Math.round(calculateDistanceKm(from, to) / HOUSE_SPACING_KM);
    return Array.from({ length: houseCount }, (_, houseIndex) => ({
      lat: from.lat + ((to.lat - from.lat) * houseIndex) / houseCount,
      lon: from.lon + ((to.lon - from.lon) * houseIndex) / houseCount,
    }));
  });
}

/** A number past the end resolves to the last house; no number resolves to the middle one. */
function locateHouse(street: Street, houseNumber: string | undefined): Coordinates | undefined {
  const points = listHousePoints(street);
  const number = houseNumber ? parseInt(houseNumber, 10) : Math.ceil(points.length / 2);
  return points[Math.min(number, points.length) - 1];
}

function formatAddress(
  street: Street,
  houseNumber: string | undefined,
  language: Language,
): string {
  return houseNumber ? `${street.names[language]}, ${houseNumber}` : street.names[language];
}

export function findCityGeography(point: Coordinates): CityGeography | undefined {
  return CITY_GEOGRAPHIES.find(city => isWithinCity(point, toCoordinates(city.bounds.southWest)));
}

/** `query` is a street name in any of the three languages, with an optional house number. */
export function geocodeAddress(
  city: CityGeography,
  query: string,
  language: Language,
): GeocodedAddress[] {
  const houseNumber = HOUSE_NUMBER.exec(query)?.[0];
  const streetQuery = toSearchKeys(query.replace(HOUSE_NUMBER, ' '))
    .filter(key => !IGNORED_KEYS.has(key))
    .join(' ');
  if (streetQuery === '') {
    return [];
  }
  return city.streets
    .filter(street => matchesSearchQuery(Object.values(street.names).join(' '), streetQuery))
    .flatMap(street => {
      const point = locateHouse(street, houseNumber);
      return point ? { ...point, address: formatAddress(street, houseNumber, language) } : [];
    });
}

export function reverseGeocodePoint(
  city: CityGeography,
  point: Coordinates,
  language: Language,
): GeocodedAddress | null {
  let nearest: GeocodedAddress | null = null;
  let minDistanceKm = MAX_REVERSE_DISTANCE_KM;
  for (const street of city.streets) {
    for (const [index, housePoint] of listHousePoints(street).entries()) {
      const distanceKm = calculateDistanceKm(point, housePoint);
      if (distanceKm < minDistanceKm) {
        minDistanceKm = distanceKm;
        nearest = { ...housePoint, address: formatAddress(street, String(index + 1), language) };
      }
    }
  }
  return nearest;
}
