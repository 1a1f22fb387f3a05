import type { Coordinates, Language } from '../../../../shared/contract/common.ts';
import type { GeocodedAddress } from '../../../../shared/contract/locations.ts';
import { calculateDistanceKm } from '../../../../shared/rules/geo.ts';
import { CITY_RADIUS_KM } from '../../../../shared/rules/limits.ts';
import { requestProvider } from '../../common/request-provider.ts';
import type { Geocoder } from '../../ports/geocoder.ts';
import type { NominatimConfig } from './nominatim-config.ts';

const MAX_RESULT_COUNT = 10;

interface NominatimResult {
  lat: string;
  lon: string;
  name?: string;
  display_name: string;
  address?: Partial<Record<string, string>>;
}

/** Returns the bounding box of the city as `west,south,east,north`. */
function formatViewbox({ lat, lon }: Coordinates): string {
  const latDelta = CITY_RADIUS_KM / calculateDistanceKm({ lat, lon }, { lat: lat + 1, lon });
  const lonDelta = CITY_RADIUS_KM / calculateDistanceKm({ lat, lon }, { lat, lon: lon + 1 });
  return [lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta].join(',');
}

/** Prefers "name, street, house" to `display_name`, which runs on to the postcode and country. */
function formatAddress({ name, display_name, address = {} }: NominatimResult): string {
  // Houses in a microdistrict are numbered within it and have no street.
  const street =
    address.road ??
    address.residential ??
    address.neighbourhood ??
    address.quarter ??
    address.suburb;
  const parts = new Set([name, street, address.house_number].filter(Boolean));
  return street ? [...parts].join(', ') : display_name;
}

function toGeocodedAddress(result: NominatimResult): GeocodedAddress {
  return { address: formatAddress(result), lat: Number(result.lat), lon: Number(result.lon) };
}

class NominatimGeocoder implements Geocoder {
  constructor(private readonly config: NominatimConfig) {}

  async searchAddresses(
    query: string,
    cityCenter: Coordinates,
    language: Language,
  ): Promise<GeocodedAddress[]> {
    const results = await this.fetchJson<NominatimResult[]>('/search', language, {
      q: query,
      countrycodes: 'kz',
      viewbox: formatViewbox(cityCenter),
      bounded: 1,
      limit: MAX_RESULT_COUNT,
    });
    // A long street has one result for each district that it crosses.
    return results
      .map(toGeocodedAddress)
      .filter(
        (item, index, items) =>
          items.findIndex(({ address }) => address === item.address) === index,
      );
  }

  async findNearestAddress(
    { lat, lon }: Coordinates,
    language: Language,
  ): Promise<GeocodedAddress | null> {
    const result = await this.fetchJson<NominatimResult | { error: string }>('/reverse', language, {
      lat,
      lon,
      zoom: 18,
      layer: 'address',
    });
    return 'error' in result ? null : toGeocodedAddress(result);
  }

  private fetchJson<Body>(path: string, language: Language, params: object): Promise<Body> {
    return requestProvider('Nominatim', this.config.NOMINATIM_TIMEOUT_MS, {
      baseURL: this.config.NOMINATIM_URL,
      url: path,
      params: { ...params, format: 'jsonv2', addressdetails: 1, 'accept-language': language },
      headers: { 'user-agent': 'Nesibe' },
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }
}

/** Returns null while `NOMINATIM_URL` is unset. */
export function createNominatimGeocoder(config: NominatimConfig): Geocoder | null {
  return config.NOMINATIM_URL ? new NominatimGeocoder(config) : null;
}
