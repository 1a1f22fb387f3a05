import type { IsoDateTime, ZonedPickupWindow } from './common.ts';

export type FieldError =
  | { code: 'REQUIRED' }
  | { code: 'INVALID' }
  | { code: 'TOO_SHORT'; min: number }
  | { code: 'TOO_LONG'; max: number }
  | { code: 'OUT_OF_RANGE'; min: number; max: number }
  | { code: 'TOO_MANY_ITEMS'; max: number }
  | { code: 'AMOUNT_NOT_NUMERIC' }
  | { code: 'AMOUNT_NOT_WHOLE' }
  | { code: 'AMOUNT_AMBIGUOUS' }
  | { code: 'PRICE_NOT_BELOW_ORIGINAL' }
  | { code: 'PICKUP_END_NOT_AFTER_START' }
  | { code: 'PICKUP_END_IN_PAST' }
  | { code: 'PICKUP_END_TOO_FAR' }
  | { code: 'POINT_OUTSIDE_CITY' };

export type FieldErrors<Input> = Partial<Record<keyof Input, FieldError>>;

/** Maps each error code to the type of its `details`. */
export interface ErrorDetailsByCode {
  VALIDATION_FAILED: { fields: Partial<Record<string, FieldError>> };
  UNAUTHENTICATED: undefined;
  NOT_FOUND: undefined;
  RATE_LIMITED: { retryAfterSeconds: number };
  PAYLOAD_TOO_LARGE: undefined;
  IDEMPOTENCY_KEY_REUSED: undefined;
  SERVICE_UNAVAILABLE: undefined;
  INTERNAL_ERROR: undefined;

  PHONE_INVALID: undefined;
  SIGN_IN_CODE_INVALID: undefined;
  SIGN_IN_CODE_EXPIRED: undefined;
  SMS_UNAVAILABLE: undefined;
  CITY_UNAVAILABLE: undefined;
  DELETION_BLOCKED: { reason: 'paid_order' | 'pending_refund' | 'location_orders' };
  FAVORITE_LIMIT_REACHED: { max: number };

  NOT_ENOUGH_STOCK: { offerId: string; remaining: number };
  OFFER_UNAVAILABLE: { offerId: string };
  TOTAL_CHANGED: { totalKzt: number };
  MIXED_LOCATIONS: undefined;
  WINDOWS_DO_NOT_OVERLAP: undefined;
  OWN_LOCATION_ORDER: undefined;
  TOO_MANY_UNPAID_ORDERS: undefined;
  PAYMENT_UNAVAILABLE: undefined;
  TOO_LATE_TO_PAY: undefined;
  TOO_LATE_TO_CANCEL: undefined;
  ORDER_STATE_CONFLICT: undefined;

  TOO_EARLY: ZonedPickupWindow;
  TOO_LATE: ZonedPickupWindow;
  ALREADY_COLLECTED: { collectedAt: IsoDateTime; utcOffsetMinutes: number };
  ORDER_REFUNDED: undefined;
  CODE_UNKNOWN: undefined;

  ALREADY_REVIEWED: undefined;
  ORDER_NOT_COLLECTED: undefined;
  REVIEW_EDIT_EXPIRED: undefined;

  LOCATION_ALREADY_EXISTS: undefined;
  LOCATION_NOT_ACTIVE: undefined;
  LOCATION_HAS_ACTIVE_ORDERS: undefined;
  GEOCODER_UNAVAILABLE: undefined;
  OFFER_HAS_ACTIVE_ORDERS: undefined;
  OFFER_STATE_CONFLICT: undefined;
  STOCK_BELOW_SOLD: { soldCount: number };

  PHOTO_TOO_LARGE: undefined;
  PHOTO_FORMAT_UNSUPPORTED: undefined;
  PHOTO_CORRUPT: undefined;
  PHOTO_NOT_FOUND: undefined;
}

export type ErrorCode = keyof ErrorDetailsByCode;

/** Body of every non-2xx response. Narrow on `code` to type `details`. */
export type ErrorBody = {
  [Code in ErrorCode]: ErrorDetailsByCode[Code] extends undefined
    ? { code: Code; message: string; details?: undefined }
    : { code: Code; message: string; details: ErrorDetailsByCode[Code] };
}[ErrorCode];
