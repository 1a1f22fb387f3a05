import type { CatalogOffer } from '../shared/contract/catalog';
import type { IsoDateTime, PickupWindow, ZonedPickupWindow } from '../shared/contract/common';
import type { OrderInput, OrderItem } from '../shared/contract/orders';
import { MAX_ORDER_ITEM_COUNT } from '../shared/rules/limits';
import { getMaxOrderQty, isOfferOrderable } from '../shared/rules/offer';
import { intersectWindows } from '../shared/rules/pickup-window';
import { calculateOrderTotals, type OrderTotals } from '../shared/rules/pricing';

export interface CartItem {
  /** Snapshot from the last fetch, so that the cart renders offline. */
  offer: CatalogOffer;
  qty: number;
  addedAt: IsoDateTime;
}

export type CartChange = { title: string } & (
  | { type: 'soldOut' | 'unavailable' | 'window' }
  | { type: 'qty'; qty: number }
  | { type: 'price'; previousPriceKzt: number; priceKzt: number }
);

export interface Cart {
  items: CartItem[];
  /** Adjustments to `items` that the buyer has not acknowledged yet. */
  changes: CartChange[];
}

/** Current offers by id. Null means that the offer no longer exists. */
export type OfferUpdates = ReadonlyMap<string, CatalogOffer | null>;

export type CartConflict = 'location' | 'window' | 'itemLimit';

export const EMPTY_CART: Cart = { items: [], changes: [] };

export function getItemQty(items: CartItem[], offerId: string): number {
  return items.find(item => item.offer.id === offerId)?.qty ?? 0;
}

/** Returns why `offer` cannot share an order with `items`, or null when it can. */
export function findCartConflict(items: CartItem[], offer: CatalogOffer): CartConflict | null {
  const otherOffers = items.map(item => item.offer).filter(({ id }) => id !== offer.id);
  if (otherOffers.some(({ locationId }) => locationId !== offer.locationId)) {
    return 'location';
  }
  if (!intersectWindows([...otherOffers, offer])) {
    return 'window';
  }
  return otherOffers.length >= MAX_ORDER_ITEM_COUNT ? 'itemLimit' : null;
}

export function addCartItem(
  items: CartItem[],
  offer: CatalogOffer,
  qty: number,
  nowMs: number,
): CartItem[] {
  const currentQty = getItemQty(items, offer.id);
  const update = { offer, qty: Math.min(currentQty + qty, getMaxOrderQty(offer)) };
  return currentQty === 0
    ? [...items, { ...update, addedAt: new Date(nowMs).toISOString() }]
    : items.map(item => (item.offer.id === offer.id ? { ...item, ...update } : item));
}

/** Returns null when `items` is empty or their windows overlap too little. */
export function getCartWindow(items: CartItem[]): ZonedPickupWindow | null {
  const window = intersectWindows(items.map(item => item.offer));
  return window && items[0]
    ? { ...window, utcOffsetMinutes: items[0].offer.utcOffsetMinutes }
    : null;
}

export function isSameWindow(first: PickupWindow, second: PickupWindow): boolean {
  return first.pickupStart === second.pickupStart && first.pickupEnd === second.pickupEnd;
}

export function calculateCartTotals(items: CartItem[]): OrderTotals {
  return calculateOrderTotals(
    items.map(({ offer, qty }) => ({ unitPriceKzt: offer.priceKzt, qty })),
  );
}

export function toOrderInput(items: CartItem[]): OrderInput {
  return {
    items: items.map(({ offer, qty }) => ({ offerId: offer.id, qty })),
    expectedTotalKzt: calculateCartTotals(items).totalKzt,
  };
}

function reconcileItem(item: CartItem, offer: CatalogOffer | null, nowMs: number): Cart {
  const { title, priceKzt: previousPriceKzt } = item.offer;
  if (!offer || !isOfferOrderable(offer, nowMs)) {
    const type = offer?.stockRemaining === 0 ? 'soldOut' : 'unavailable';
    return { items: [], changes: [{ title, type }] };
  }
  const qty = Math.min(item.qty, getMaxOrderQty(offer));
  const changes: CartChange[] = [];
  if (qty < item.qty) {
    changes.push({ title, type: 'qty', qty });
  }
  if (offer.priceKzt !== previousPriceKzt) {
    changes.push({ title, type: 'price', previousPriceKzt, priceKzt: offer.priceKzt });
  }
  if (!isSameWindow(offer, item.offer)) {
    changes.push({ title, type: 'window' });
  }
  return { items: [{ ...item, offer, qty }], changes };
}

/** Applies `updates` and records what changed. An item without an update stays as it is. */
export function reconcileCart(cart: Cart, updates: OfferUpdates, nowMs: number): Cart {
  const results = cart.items.map((item): Cart => {
    const offer = updates.get(item.offer.id);
    return offer === undefined ? { items: [item], changes: [] } : reconcileItem(item, offer, nowMs);
  });
  return {
    items: results.flatMap(result => result.items),
    changes: [...cart.changes, ...results.flatMap(result => result.changes)],
  };
}

/** Rebuilds the cart of an unpaid order and records what changed since it was placed. */
export function restoreCart(orderItems: OrderItem[], updates: OfferUpdates, nowMs: number): Cart {
  const cart: Cart = { items: [], changes: [] };
  const addedAt = new Date(nowMs).toISOString();
  for (const { offerId, title, qty, unitPriceKzt } of orderItems) {
    const offer = updates.get(offerId);
    if (offer) {
      cart.items.push({ offer: { ...offer, priceKzt: unitPriceKzt }, qty, addedAt });
    } else {
      cart.changes.push({ title, type: 'unavailable' });
    }
  }
  return reconcileCart(cart, updates, nowMs);
}
