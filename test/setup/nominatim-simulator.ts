import type { Coordinates } from '../../shared/contract/common.ts';
import { calculateDistanceKm } from '../../shared/rules/geo.ts';
import { HttpSimulator, type SimulatedRequest } from './http-simulator.ts';

const REVERSE_SEARCH_RADIUS_KM = 0.5;

const FEATURES = [
  { lat: 43.2425, lon: 76.9496, house_number: '10', road: 'проспект Абая', city: 'Алматы' },
  { lat: 51.1677, lon: 71.4102, house_number: '12', road: 'проспект Абая', city: 'Астана' },
  // Inside the bounding box of Almaty, but outside its radius.
  { lat: 43.62, lon: 77.42, house_number: '3', road: 'улица Абая', village: 'Нура' },
  { lat: 43.2336, lon: 76.9567, house_number: '111', neighbourhood: 'Самал-2', city: 'Алматы' },
  { lat: 43.2638, lon: 76.9545, name: 'Зелёный базар', house_number: '53', road: 'Жибек жолы' },
  { lat: 43.25, lon: 76.9558, name: 'проспект Достык', road: 'проспект Достык', city: 'Алматы' },
  { lat: 43.21, lon: 76.9687, name: 'проспект Достык', road: 'проспект Достык', city: 'Алматы' },
  { lat: 43.1575, lon: 77.0589, name: 'Медеу', city: 'Алматы' },
];

function toResult(
  { lat, lon, name = '', ...address }: (typeof FEATURES)[number],
  includesAddress: boolean,
) {
  return {
    lat: String(lat),
    lon: String(lon),
    name,
    display_name: [name, ...Object.values(address), 'Казахстан'].filter(Boolean).join(', '),
    ...(includesAddress && { address }),
  };
}

function isInViewbox({ lat, lon }: Coordinates, viewbox: string) {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = viewbox.split(',').map(Number);
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

function searchFeatures({
  q = '',
  bounded,
  viewbox = '',
  addressdetails,
}: SimulatedRequest['query']) {
  return FEATURES.filter(feature => bounded !== '1' || isInViewbox(feature, viewbox))
    .map(feature => toResult(feature, addressdetails === '1'))
    .filter(result => q.split(' ').every(word => result.display_name.includes(word)));
}

function findNearbyFeature({ lat, lon, addressdetails }: SimulatedRequest['query']) {
  const point = { lat: Number(lat), lon: Number(lon) };
  const nearby = FEATURES.find(
    feature => calculateDistanceKm(feature, point) < REVERSE_SEARCH_RADIUS_KM,
  );
  return nearby ? toResult(nearby, addressdetails !== '0') : { error: 'Unable to geocode' };
}

/** Written from Nominatim's API documentation, not from live traffic. */
export class NominatimSimulator extends HttpSimulator {
  /** The variables that connect the Nominatim adapter to this simulator. */
  get environment() {
    return { NOMINATIM_URL: `${this.baseUrl}/nominatim/` };
  }

  protected handleRequest({ path, query }: SimulatedRequest) {
    const findResults = {
      '/nominatim/search': searchFeatures,
      '/nominatim/reverse': findNearbyFeature,
    }[path];
    if (!findResults) {
      return { status: 404, body: 'Not found' };
    }
    return { body: query.format === 'jsonv2' ? findResults(query) : '<?xml version="1.0"?>' };
  }
}
