import type { Coordinates, IsoDateTime, PageQuery, ZonedPickupWindow } from './common.ts';
import type { LocationCategory, LocationSummary } from './locations.ts';
import type { ContentsCategory, Diet, Offer } from './offers.ts';

export const OFFER_SORTS = ['distance', 'price', 'pickupStart'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

export const SORT_DIRECTIONS = ['asc', 'desc'] as const;
export type SortDirection = (typeof SORT_DIRECTIONS)[number];

export const PICKUP_DAYS = ['today', 'tomorrow'] as const;
export type PickupDay = (typeof PICKUP_DAYS)[number];

/** Arrays are comma-separated in the query string. */
export interface OfferFilters {
  q?: string;
  /** Matches any listed category. */
  category?: ContentsCategory[];
  /** Matches any listed category. */
  locationCategory?: LocationCategory[];
  /** Matches offers that satisfy every listed diet. Vegan satisfies vegetarian. */
  diet?: Diet[];
  minPrice?: number;
  maxPrice?: number;
  availableNow?: boolean;
  day?: PickupDay;
  minRating?: number;
  favorites?: boolean;
  /** Requires `lat` and `lon`. */
  maxDistanceKm?: number;
}

export interface CatalogQuery extends OfferFilters, Partial<Coordinates> {
  cityId: string;
}

export interface OfferListQuery extends CatalogQuery, PageQuery {
  /** Defaults to `pickupStart`. `distance` requires `lat` and `lon`. */
  sort?: OfferSort;
  /** Defaults to `asc`, the only direction for `distance`. */
  direction?: SortDirection;
}

export interface CatalogOffer extends Offer {
  location: LocationSummary;
  /** Null when the request has no `lat` and `lon`. */
  distanceKm: number | null;
}

export interface OfferCount {
  count: number;
}

/** Aggregates a location's matching offers. The window is the earliest one. */
export interface MapPin extends LocationSummary, ZonedPickupWindow {
  offerCount: number;
  stockRemaining: number;
  minPriceKzt: number;
  /** End of the window that closes last. */
  lastPickupEnd: IsoDateTime;
}
