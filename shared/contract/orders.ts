import type { Coordinates, IsoDateTime, ZonedPickupWindow } from './common.ts';
import type { LocationCategory } from './locations.ts';
import type { ContentsCategory } from './offers.ts';
import type { OwnReview } from './reviews.ts';

export const ORDER_STATUSES = [
  'reserved',
  'paid',
  'collected',
  'no_show',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export type CancellationCause =
  | 'reservation_expired'
  | 'payment_declined'
  | 'payment_unavailable'
  | 'buyer'
  | 'staff'
  | 'backoffice'
  | 'location_suspended';

export interface OrderItemInput {
  offerId: string;
  qty: number;
}

export interface OrderInput {
  items: OrderItemInput[];
  expectedTotalKzt: number;
}

/** Snapshot of the offer at order time. */
export interface OrderItem extends OrderItemInput {
  title: string;
  contentsCategory: ContentsCategory;
  unitPriceKzt: number;
  originalPriceKzt: number;
  terms: string;
  photoUrl: string | null;
}

/** Snapshot of the location at order time. */
export interface OrderLocation extends Coordinates {
  name: string;
  category: LocationCategory;
  address: string;
  pickupNote: string;
}

export interface OrderBase extends ZonedPickupWindow {
  id: string;
  /** Short reference for support and statements. It does not authorize pickup. */
  number: number;
  locationId: string;
  items: OrderItem[];
  subtotalKzt: number;
  feeKzt: number;
  totalKzt: number;
  status: OrderStatus;
  refundPending: boolean;
  cancellationCause: CancellationCause | null;
  /** Text entered by staff or the back office. */
  cancellationReason: string | null;
  reservedUntil: IsoDateTime;
  createdAt: IsoDateTime;
  paidAt: IsoDateTime | null;
  collectedAt: IsoDateTime | null;
  cancelledAt: IsoDateTime | null;
  refundedAt: IsoDateTime | null;
}

export interface Order extends OrderBase {
  buyerId: string;
  location: OrderLocation;
  /** Non-null only while `status` is `paid`. */
  pickupCode: string | null;
  paymentRef: string | null;
  /** Non-null only while `status` is `reserved` and a payment link is valid. */
  paymentUrl: string | null;
  review: OwnReview | null;
}

export interface StaffOrder extends OrderBase {
  /** Last 4 digits of the buyer's phone number; null after account deletion. */
  buyerPhoneSuffix: string | null;
}

export interface StaffCancellationInput {
  reason: string;
}

export interface CodeCheckInput {
  code: string;
}

/** Totals for the current calendar day in the location's city. */
export interface StaffDaySummary {
  boxesToPack: number;
  boxesCollected: number;
  revenueKzt: number;
}
