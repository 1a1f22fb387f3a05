import type { Coordinates, Language } from '../../../shared/contract/common.ts';
import type { GeocodedAddress } from '../../../shared/contract/locations.ts';

/** Both methods reject when the provider is unavailable. */
export abstract class Geocoder {
  abstract searchAddresses(
    query: string,
    cityCenter: Coordinates,
    language: Language,
  ): Promise<GeocodedAddress[]>;
  abstract findNearestAddress(
    point: Coordinates,
    language: Language,
  ): Promise<GeocodedAddress | null>;
}
