import type { CatalogOffer, MapPin } from '../../../shared/contract/catalog.ts';
import type { Coordinates } from '../../../shared/contract/common.ts';
import type { LocationSummary } from '../../../shared/contract/locations.ts';
import { calculateDistanceKm } from '../../../shared/rules/geo.ts';
import { toLocationSummary } from '../locations/location.mapper.ts';
import { type OfferRow, toOffer } from '../offers/offer.mapper.ts';

const METERS_PER_KM = 1000;

const LOCATION_COLUMNS = `location.city_id AS "cityId", location.name, location.category,
  location.address, location.lat, location.lon, location.photo_url AS "photoUrl",
  location.rating_avg AS "ratingAvg", location.rating_count AS "ratingCount"`;

export const CATALOG_OFFER_COLUMNS = `offer.id, offer.location_id AS "locationId", offer.title,
  offer.description, offer.contents_category AS "contentsCategory", offer.price_kzt AS "priceKzt",
  offer.original_price_kzt AS "originalPriceKzt", offer.stock_total AS "stockTotal",
  offer.stock_remaining AS "stockRemaining", offer.pickup_start AS "pickupStart",
  offer.pickup_end AS "pickupEnd", offer.terms, offer.photos, offer.diets,
  offer.allergen_note AS "allergenNote", offer.status, offer.updated_at AS "updatedAt",
  ${LOCATION_COLUMNS}`;

export type CatalogOfferRow = OfferRow & Omit<LocationSummary, 'id'>;

/** Requires `GROUP BY location.id`. */
export const MAP_PIN_COLUMNS = `location.id, ${LOCATION_COLUMNS},
  count(*)::integer AS "offerCount", sum(offer.stock_remaining)::integer AS "stockRemaining",
  min(offer.price_kzt) AS "minPriceKzt", min(offer.pickup_start) AS "pickupStart",
  (min(ARRAY[offer.pickup_start, offer.pickup_end]))[2] AS "pickupEnd",
  max(offer.pickup_end) AS "lastPickupEnd"`;

export interface MapPinRow extends Omit<
  MapPin,
  'pickupStart' | 'pickupEnd' | 'lastPickupEnd' | 'utcOffsetMinutes'
> {
  pickupStart: Date;
  pickupEnd: Date;
  lastPickupEnd: Date;
}

function getDistanceKm({ lat, lon }: Partial<Coordinates>, location: Coordinates): number | null {
  if (lat === undefined || lon === undefined) {
    return null;
  }
  return Math.round(calculateDistanceKm({ lat, lon }, location) * METERS_PER_KM) / METERS_PER_KM;
}

export function toCatalogOffer(
  row: CatalogOfferRow,
  position: Partial<Coordinates>,
  now: Date,
  utcOffsetMinutes: number,
): CatalogOffer {
  // Spreading would copy every field of every row on the hottest route.
  return Object.assign(toOffer(row, now, utcOffsetMinutes), {
    location: Object.assign(toLocationSummary(row), { id: row.locationId }),
    distanceKm: getDistanceKm(position, row),
  });
}

export function toMapPin(row: MapPinRow, utcOffsetMinutes: number): MapPin {
  return {
    ...row,
    pickupStart: row.pickupStart.toISOString(),
    pickupEnd: row.pickupEnd.toISOString(),
    lastPickupEnd: row.lastPickupEnd.toISOString(),
    utcOffsetMinutes,
  };
}
