import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.ts';

export interface Range {
  min: number;
  max: number;
}

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_INTERVAL_MS = 60 * SECOND_MS;

export const SEARCH_QUERY_MAX_LENGTH = 100;
export const MAX_FAVORITE_COUNT = 100;

export const LOCATION_NAME_LENGTH: Range = { min: 2, max: 60 };
export const LOCATION_ADDRESS_LENGTH: Range = { min: 3, max: 200 };
export const LOCATION_PICKUP_NOTE_LENGTH: Range = { min: 0, max: 300 };
export const CITY_RADIUS_KM = 50;

export const OFFER_TITLE_LENGTH: Range = { min: 3, max: 60 };
export const OFFER_DESCRIPTION_LENGTH: Range = { min: 0, max: 1000 };
export const OFFER_TERMS_LENGTH: Range = { min: 0, max: 500 };
export const OFFER_ALLERGEN_NOTE_LENGTH: Range = { min: 0, max: 300 };
export const OFFER_PRICE_KZT: Range = { min: 1, max: 1_000_000 };
export const OFFER_STOCK: Range = { min: 1, max: 50 };
export const MAX_OFFER_PHOTO_COUNT = 3;
export const MAX_OFFER_LIFETIME_MS = 24 * HOUR_MS;

export const MAX_QTY_PER_OFFER = 5;
export const MAX_ORDER_ITEM_COUNT = 20;
export const MAX_UNPAID_ORDER_COUNT = 3;
export const MIN_WINDOW_OVERLAP_MS = 15 * MINUTE_MS;
export const RESERVATION_TTL_MS = 10 * MINUTE_MS;
export const CANCELLATION_CUTOFF_MS = 2 * HOUR_MS;
export const CANCELLATION_REASON_LENGTH: Range = { min: 1, max: 300 };

export const PICKUP_CODE_LENGTH = 6;
export const EARLY_PICKUP_TOLERANCE_MS = 15 * MINUTE_MS;
export const LATE_PICKUP_TOLERANCE_MS = 30 * MINUTE_MS;

export const REVIEW_STARS: Range = { min: 1, max: 5 };
export const REVIEW_TEXT_LENGTH: Range = { min: 0, max: 500 };
export const REVIEW_EDIT_PERIOD_MS = 7 * DAY_MS;

export const SUPPORT_MESSAGE_LENGTH: Range = { min: 1, max: 2000 };

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
