export const LANGUAGES = ['ru', 'kk', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** ISO 8601 timestamp. The server always sends UTC. */
export type IsoDateTime = string;

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface PickupWindow {
  pickupStart: IsoDateTime;
  pickupEnd: IsoDateTime;
}

/** Carries the city's UTC offset so that clients need no time zone database. */
export interface ZonedPickupWindow extends PickupWindow {
  utcOffsetMinutes: number;
}

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export interface PageQuery {
  limit?: number;
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Response header with the server clock as an ISO 8601 timestamp. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
