import type { Coordinates, IsoDateTime } from './common.ts';

export const LOCATION_CATEGORIES = ['cafe', 'bakery', 'store'] as const;
export type LocationCategory = (typeof LOCATION_CATEGORIES)[number];

export const LOCATION_STATUSES = ['pending', 'active', 'suspended'] as const;
export type LocationStatus = (typeof LOCATION_STATUSES)[number];

export interface LocationSummary extends Coordinates {
  id: string;
  cityId: string;
  name: string;
  category: LocationCategory;
  address: string;
  photoUrl: string | null;
  /** 0 while `ratingCount` is 0. */
  ratingAvg: number;
  ratingCount: number;
}

export interface LocationListItem extends LocationSummary {
  liveOfferCount: number;
}

export interface LocationDetail extends LocationListItem {
  pickupNote: string;
  status: LocationStatus;
  utcOffsetMinutes: number;
  /** Review count per star value. */
  ratingHistogram: Record<1 | 2 | 3 | 4 | 5, number>;
  /** In the owner's view only: the pin at the latest activation, or null before the first one. */
  approvedPoint?: Coordinates | null;
}

export interface BackofficeLocation extends LocationSummary {
  pickupNote: string;
  status: LocationStatus;
  /** Null once the owner has requested deletion. Such a location stays suspended. */
  ownerPhone: string | null;
  createdAt: IsoDateTime;
}

export interface LocationSearchQuery {
  cityId: string;
  q: string;
}

export interface LocationInput extends Coordinates {
  cityId: string;
  name: string;
  category: LocationCategory;
  address: string;
  pickupNote: string;
  photoUrl?: string | null;
}

/** `q` requests forward geocoding; `lat` and `lon` request reverse geocoding. */
export interface GeocodeQuery extends Partial<Coordinates> {
  cityId: string;
  q?: string;
}

export interface GeocodedAddress extends Coordinates {
  address: string;
}
