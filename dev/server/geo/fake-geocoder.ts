import type { GeocodedAddress } from '../../../shared/contract/locations.ts';
import type { Geocoder } from '../../../server/src/ports/geocoder.ts';

export class FakeGeocoder implements Geocoder {
  searchAddresses(): Promise<GeocodedAddress[]> {
    return Promise.resolve([]);
  }

  findNearestAddress(): Promise<GeocodedAddress | null> {
    return Promise.resolve(null);
  }
}
