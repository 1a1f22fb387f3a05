import type { ErrorCode, ErrorDetailsByCode } from '../../../shared/contract/errors.ts';

type ErrorDefinitions = {
  [Code in ErrorCode]: {
    status: number;
    message: string | ((details: ErrorDetailsByCode[Code]) => string);
  };
};

const DELETION_BLOCKED_MESSAGES = {
  paid_order: 'Collect or cancel your paid order before deleting your data',
  pending_refund: 'Wait for your refund before deleting your data',
  location_orders: 'Your location has paid orders or pending refunds',
};

/** These two names in `fields` refer to the request as a whole. */
const MALFORMED_REQUEST_MESSAGES = new Map([
  ['body', 'the body is not a well-formed JSON object or form, or is nested too deeply'],
  ['request', 'the URL or a header is malformed, or the Content-Type is not application/json'],
]);

function describeFieldErrors({ fields }: ErrorDetailsByCode['VALIDATION_FAILED']): string {
  const descriptions = Object.entries(fields).flatMap(([name, error]) =>
    error ? [MALFORMED_REQUEST_MESSAGES.get(name) ?? `${name} (${error.code})`] : [],
  );
  return `Invalid input: ${descriptions.join(', ')}`;
}

export const ERROR_DEFINITIONS: ErrorDefinitions = {
  VALIDATION_FAILED: { status: 400, message: describeFieldErrors },
  UNAUTHENTICATED: { status: 401, message: 'Sign in to continue' },
  NOT_FOUND: { status: 404, message: 'Not found' },
  RATE_LIMITED: {
    status: 429,
    message: ({ retryAfterSeconds }) => `Too many requests. Retry in ${retryAfterSeconds} s`,
  },
  PAYLOAD_TOO_LARGE: { status: 413, message: 'The request body is too large' },
  IDEMPOTENCY_KEY_REUSED: {
    status: 409,
    message: 'This Idempotency-Key was used with a different request body',
  },
  SERVICE_UNAVAILABLE: { status: 503, message: 'The service is temporarily unavailable' },
  INTERNAL_ERROR: { status: 500, message: 'Internal server error' },

  PHONE_INVALID: { status: 400, message: 'Enter a Kazakhstan mobile number' },
  SIGN_IN_CODE_INVALID: { status: 400, message: 'Wrong code' },
  SIGN_IN_CODE_EXPIRED: { status: 400, message: 'This code no longer works. Request a new one' },
  SMS_UNAVAILABLE: { status: 503, message: 'The SMS could not be sent' },
  CITY_UNAVAILABLE: { status: 400, message: 'This city is not available' },
  DELETION_BLOCKED: { status: 409, message: ({ reason }) => DELETION_BLOCKED_MESSAGES[reason] },
  FAVORITE_LIMIT_REACHED: {
    status: 409,
    message: ({ max }) => `At most ${max} favourites are allowed`,
  },

  NOT_ENOUGH_STOCK: { status: 409, message: ({ remaining }) => `Only ${remaining} left` },
  OFFER_UNAVAILABLE: { status: 409, message: 'This box is no longer available' },
  TOTAL_CHANGED: { status: 409, message: ({ totalKzt }) => `The total is now ${totalKzt} KZT` },
  MIXED_LOCATIONS: { status: 400, message: 'An order takes boxes from one location only' },
  WINDOWS_DO_NOT_OVERLAP: { status: 409, message: 'These boxes have different pickup windows' },
  OWN_LOCATION_ORDER: { status: 409, message: 'You cannot order from your own location' },
  TOO_MANY_UNPAID_ORDERS: { status: 409, message: 'Pay for or cancel an earlier order first' },
  PAYMENT_UNAVAILABLE: { status: 503, message: 'Kaspi is unavailable. You were not charged' },
  TOO_LATE_TO_PAY: { status: 409, message: 'Too little of the reservation remains to pay' },
  TOO_LATE_TO_CANCEL: { status: 409, message: 'Too late to cancel' },
  ORDER_STATE_CONFLICT: { status: 409, message: 'The order status does not allow this action' },

  TOO_EARLY: { status: 409, message: 'Too early' },
  TOO_LATE: { status: 409, message: 'Too late' },
  ALREADY_COLLECTED: { status: 409, message: 'Already collected' },
  ORDER_REFUNDED: { status: 409, message: 'This order was cancelled and refunded' },
  CODE_UNKNOWN: { status: 404, message: 'Unknown code' },

  ALREADY_REVIEWED: { status: 409, message: 'This order already has a review' },
  ORDER_NOT_COLLECTED: { status: 409, message: 'Only a collected order can be reviewed' },
  REVIEW_EDIT_EXPIRED: { status: 409, message: 'This review can no longer be edited' },

  LOCATION_ALREADY_EXISTS: { status: 409, message: 'This account already has a location' },
  LOCATION_NOT_ACTIVE: { status: 409, message: 'The location is not active' },
  LOCATION_HAS_ACTIVE_ORDERS: {
    status: 409,
    message: 'The name, city and address cannot change while the location has active orders',
  },
  GEOCODER_UNAVAILABLE: { status: 503, message: 'Address search is unavailable' },
  OFFER_HAS_ACTIVE_ORDERS: { status: 409, message: 'The offer has active orders' },
  OFFER_STATE_CONFLICT: { status: 409, message: 'The offer status does not allow this action' },
  STOCK_BELOW_SOLD: {
    status: 409,
    message: ({ soldCount }) => `Stock cannot be below the ${soldCount} already sold`,
  },

  PHOTO_TOO_LARGE: {
    status: 413,
    message:
      'The photo exceeds 15 MB or the pixel limit of its encoding: up to 64 megapixels for ' +
      'baseline JPEG and PNG, up to 28 for progressive JPEG and interlaced PNG, and 21 for WebP',
  },
  PHOTO_FORMAT_UNSUPPORTED: { status: 415, message: 'Use a JPEG, PNG or WebP photo' },
  PHOTO_CORRUPT: { status: 400, message: 'The photo file is damaged' },
  PHOTO_NOT_FOUND: { status: 400, message: 'The photo is not one of your uploads' },
};
