import { IsNull, MoreThan, Not } from 'typeorm';
import { isWindowOpen } from '../../shared/rules/pickup-window.ts';
import { OfferEntity } from '../../server/src/offers/entities/offer.entity.ts';
import { toOfferInput } from '../../server/src/offers/offer.mapper.ts';
import { OrderEntity } from '../../server/src/orders/entities/order.entity.ts';
import { BAKERY_OFFERS } from './content/bakery-offers.ts';
import { UNPAID_OFFER } from './content/test-buyer.ts';
import { TEST_BAKERY } from './content/test-locations.ts';
import type { OfferTemplate } from './content/types.ts';
import { ensureDemoBuyer } from './ensure-user.ts';
import { collectOrder, isAtUnpaidOrderLimit, placeOrder } from './order-actions.ts';
import { getMinPickupEnd } from './pickup-slots.ts';
import type { SeedContext } from './seed-context.ts';
import { type DemoLocation, findAlmatySeller } from './seed-locations.ts';

interface PaidOrder {
  buyerId: string;
  template: OfferTemplate;
  qty: number;
  isCollected?: boolean;
}

/** Requires more than `qty` boxes, so that a demo order never sells an offer out. */
function findOrderableOffer(
  { manager, nowMs }: SeedContext,
  location: DemoLocation,
  { title }: OfferTemplate,
  qty: number,
): Promise<OfferEntity | null> {
  return manager.findOne(OfferEntity, {
    where: {
      locationId: location.id,
      title,
      status: 'live',
      stockRemaining: MoreThan(qty),
      pickupEnd: MoreThan(getMinPickupEnd(nowMs)),
    },
    order: { pickupStart: 'ASC' },
  });
}

async function ensurePaidOrder(
  context: SeedContext,
  location: DemoLocation,
  { buyerId, template, qty, isCollected }: PaidOrder,
): Promise<void> {
  const offer = await findOrderableOffer(context, location, template, qty);
  const hasOrder = await context.manager.existsBy(OrderEntity, {
    buyerId,
    locationId: location.id,
    paidAt: Not(IsNull()),
    pickupEnd: MoreThan(getMinPickupEnd(context.nowMs)),
  });
  if (!offer || hasOrder || (await isAtUnpaidOrderLimit(context, buyerId))) {
    return;
  }
  const order = await placeOrder(context, buyerId, offer, qty, 'success');
  if (isCollected && isWindowOpen(toOfferInput(offer), context.nowMs)) {
    await collectOrder(context, order);
  }
}

/** Placed once per account: an expired reservation is not renewed. */
async function ensureUnpaidOrder(
  context: SeedContext,
  location: DemoLocation,
  buyerId: string,
): Promise<void> {
  const offer = await findOrderableOffer(context, location, UNPAID_OFFER, 1);
  const hasOrder = await context.manager.existsBy(OrderEntity, {
    buyerId,
    locationId: location.id,
  });
  if (offer && !hasOrder && !(await isAtUnpaidOrderLimit(context, buyerId))) {
    await placeOrder(context, buyerId, offer, 1, 'timeout');
  }
}

/** Adds today's orders at the test bakery, one of them the test buyer's, and an unpaid order. */
export async function seedCurrentOrders(
  context: SeedContext,
  locations: DemoLocation[],
  testBuyerId: string,
): Promise<void> {
  const bakery = locations.find(location => location.template === TEST_BAKERY);
  if (bakery) {
    const { pastryOfTheDay, sourdough } = BAKERY_OFFERS;
    const orders: PaidOrder[] = [
      {
        buyerId: await ensureDemoBuyer(context, 4817),
        template: pastryOfTheDay,
        qty: 2,
        isCollected: true,
      },
      { buyerId: await ensureDemoBuyer(context, 2604), template: pastryOfTheDay, qty: 1 },
      { buyerId: await ensureDemoBuyer(context, 7321), template: sourdough, qty: 2 },
      { buyerId: testBuyerId, template: pastryOfTheDay, qty: 1 },
    ];
    for (const order of orders) {
      await ensurePaidOrder(context, bakery, order);
    }
  }
  const seller = findAlmatySeller(locations, UNPAID_OFFER);
  if (seller) {
    await ensureUnpaidOrder(context, seller, testBuyerId);
  }
}
