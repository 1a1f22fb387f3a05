import type { Coordinates, Language } from '../../../shared/contract/common.ts';
import type { GeocodedAddress } from '../../../shared/contract/locations.ts';
import type { Geocoder } from '../../../server/src/ports/geocoder.ts';
import {
  findCityGeography,
  geocodeAddress,
  reverseGeocodePoint,
} from '../../geography/addresses.ts';

/** Resolves only the streets of the Almaty and Astana schematics. */
export class FakeGeocoder implements Geocoder {
  searchAddresses(
    query: string,
    cityCenter: Coordinates,
    language: Language,
  ): Promise<GeocodedAddress[]> {
    const city = findCityGeography(cityCenter);
    return Promise.resolve(city ? geocodeAddress(city, query, language) : []);
  }

  findNearestAddress(point: Coordinates, language: Language): Promise<GeocodedAddress | null> {
    const city = findCityGeography(point);
    return Promise.resolve(city ? reverseGeocodePoint(city, point, language) : null);
  }
}
