import type { User } from '../../shared/contract/accounts';
import type { CatalogOffer } from '../../shared/contract/catalog';
import type { City } from '../../shared/contract/cities';
import type { LocationDetail } from '../../shared/contract/locations';
import type { Order } from '../../shared/contract/orders';
import { buildLocationInput, buildOfferInput, TEST_START_TIME, toAlmatyTime } from './api-driver';

export function buildPage<Item>(items: Item[] = [], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildUser(overrides: Partial<User> = {}) {
  return {
    id: 'user-1',
    phone: '+77470000001',
    role: 'buyer',
    language: 'en',
    cityId: 'almaty',
    notifyOnPayment: true,
    notifyBeforePickup: true,
    notifyOnRefund: true,
    notifyOnStaffOrders: true,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildCity(overrides: Partial<City> = {}) {
  return {
    id: 'almaty',
    names: { en: 'Almaty', ru: 'Алматы', kk: 'Алматы' },
    aliases: ['Алма-Ата'],
    lat: 43.245,
    lon: 76.93,
    timezone: 'Asia/Almaty',
    utcOffsetMinutes: 300,
    active: true,
    liveOfferCount: 1,
    ...overrides,
  };
}

export function buildLocation(overrides: Partial<LocationDetail> = {}) {
  return {
    ...buildLocationInput(),
    id: 'location-1',
    photoUrl: null,
    ratingAvg: 4.5,
    ratingCount: 2,
    ratingHistogram: { 1: 0, 2: 0, 3: 0, 4: 1, 5: 1 },
    liveOfferCount: 1,
    status: 'active',
    utcOffsetMinutes: 300,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<CatalogOffer> = {}) {
  return {
    ...buildOfferInput(),
    id: 'offer-1',
    locationId: 'location-1',
    location: buildLocation(),
    stockRemaining: 3,
    status: 'live',
    diets: [],
    allergenNote: '',
    utcOffsetMinutes: 300,
    distanceKm: null,
    updatedAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}) {
  const { id, title, contentsCategory, priceKzt, originalPriceKzt, terms, pickupStart, pickupEnd } =
    buildOffer();
  const { cityId, ...location } = buildLocationInput();
  return {
    id: 'order-1',
    number: 1001,
    buyerId: 'user-1',
    locationId: 'location-1',
    location,
    items: [
      {
        offerId: id,
        qty: 1,
        title,
        contentsCategory,
        unitPriceKzt: priceKzt,
        originalPriceKzt,
        terms,
        photoUrl: null,
      },
    ],
    subtotalKzt: 1500,
    feeKzt: 100,
    totalKzt: 1600,
    status: 'paid',
    refundPending: false,
    pickupCode: '012345',
    paymentRef: '1',
    paymentUrl: null,
    pickupStart,
    pickupEnd,
    utcOffsetMinutes: 300,
    cancellationCause: null,
    cancellationReason: null,
    reservedUntil: toAlmatyTime('12:10'),
    createdAt: TEST_START_TIME,
    paidAt: TEST_START_TIME,
    collectedAt: null,
    cancelledAt: null,
    refundedAt: null,
    review: null,
    ...overrides,
  };
}
