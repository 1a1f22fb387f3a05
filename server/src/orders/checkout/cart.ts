import type { EntityManager } from 'typeorm';
import type { ZonedPickupWindow } from '../../../../shared/contract/common.ts';
import type {
  OrderInput,
  OrderItem,
  OrderItemInput,
  OrderLocation,
} from '../../../../shared/contract/orders.ts';
import { intersectWindows } from '../../../../shared/rules/pickup-window.ts';
import { calculateOrderTotals, type OrderTotals } from '../../../../shared/rules/pricing.ts';
import { getUtcOffsetMinutes } from '../../cities/utc-offset.ts';
import { DomainError, requireFound } from '../../common/domain-error.ts';
import { queryPrepared } from '../../common/query-prepared.ts';

interface CartOffer {
  snapshot: Omit<OrderItem, 'qty'>;
  isOnSale: boolean;
  stockRemaining: number;
  pickupStart: Date;
  pickupEnd: Date;
  locationId: string;
  locationSnapshot: OrderLocation;
  ownerUserId: string | null;
  timezone: string;
}

export interface OrderDraft extends OrderTotals, ZonedPickupWindow {
  locationId: string;
  locationSnapshot: OrderLocation;
  items: OrderItem[];
}

/** The join reads the materialized CTE first, so a location is locked before its offers. */
const LOCK_CART_OFFERS = `
  WITH location AS MATERIALIZED (
    SELECT l.id, l.owner_user_id, c.timezone, l.status = 'active' AND c.active AS is_active,
      json_build_object('name', l.name, 'category', l.category, 'address', l.address,
        'pickupNote', l.pickup_note, 'lat', l.lat, 'lon', l.lon) AS snapshot
    FROM locations l JOIN cities c ON c.id = l.city_id
    WHERE l.id = ANY(ARRAY(SELECT location_id FROM offers WHERE id = ANY($1)))
    FOR SHARE OF l
  )
  SELECT
    json_build_object('offerId', o.id, 'title', o.title, 'contentsCategory', o.contents_category,
      'unitPriceKzt', o.price_kzt, 'originalPriceKzt', o.original_price_kzt, 'terms', o.terms,
      'photoUrl', o.photos[1]) AS snapshot,
    location.is_active AND o.status IN ('live', 'sold_out') AS "isOnSale",
    o.stock_remaining AS "stockRemaining",
    o.pickup_start AS "pickupStart",
    o.pickup_end AS "pickupEnd",
    location.id AS "locationId",
    location.snapshot AS "locationSnapshot",
    location.owner_user_id AS "ownerUserId",
    location.timezone
  FROM offers o JOIN location ON location.id = o.location_id
  WHERE o.id = ANY($1)
  ORDER BY o.id
  FOR NO KEY UPDATE OF o`;

export function lockCartOffers(
  manager: EntityManager,
  items: OrderItemInput[],
): Promise<CartOffer[]> {
  return queryPrepared<CartOffer>(manager, LOCK_CART_OFFERS, [items.map(item => item.offerId)]);
}

function buildOrderItem(
  { offerId, qty }: OrderItemInput,
  offers: CartOffer[],
  now: Date,
): OrderItem {
  const offer = offers.find(candidate => candidate.snapshot.offerId === offerId);
  if (!offer?.isOnSale || now >= offer.pickupEnd) {
    throw new DomainError('OFFER_UNAVAILABLE', { offerId });
  }
  if (qty > offer.stockRemaining) {
    throw new DomainError('NOT_ENOUGH_STOCK', { offerId, remaining: offer.stockRemaining });
  }
  return { ...offer.snapshot, qty };
}

/** Prices the cart from `offers`, or throws the first rule that it violates. */
export function buildOrderDraft(
  buyerId: string,
  input: OrderInput,
  offers: CartOffer[],
  now: Date,
): OrderDraft {
  if (new Set(offers.map(offer => offer.locationId)).size > 1) {
    throw new DomainError('MIXED_LOCATIONS');
  }
  const items = input.items.map(item => buildOrderItem(item, offers, now));
  const { locationId, locationSnapshot, ownerUserId, timezone } = requireFound(offers[0]);
  if (ownerUserId === buyerId) {
    throw new DomainError('OWN_LOCATION_ORDER');
  }
  const window = intersectWindows(
    offers.map(offer => ({
      pickupStart: offer.pickupStart.toISOString(),
      pickupEnd: offer.pickupEnd.toISOString(),
    })),
  );
  if (!window) {
    throw new DomainError('WINDOWS_DO_NOT_OVERLAP');
  }
  const totals = calculateOrderTotals(items);
  if (totals.totalKzt !== input.expectedTotalKzt) {
    throw new DomainError('TOTAL_CHANGED', { totalKzt: totals.totalKzt });
  }
  const utcOffsetMinutes = getUtcOffsetMinutes(timezone, now);
  return { locationId, locationSnapshot, items, utcOffsetMinutes, ...window, ...totals };
}
