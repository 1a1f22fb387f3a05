import { randomUUID } from 'node:crypto';
import { DEFAULT_BACKOFFICE_TOKEN } from '../../dev/defaults.ts';
import { calculateOrderTotals } from '../../shared/rules/pricing.ts';
import { HttpClient } from './http-client.ts';

/** Converts `HH:MM` or `HH:MM:SS` in Almaty on the test date, 7 January 2030, to an ISO timestamp. */
export function toAlmatyTime(time: string, dayOffset = 0) {
  const date = new Date(`2030-01-07T${time}+05:00`);
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString();
}

export const TEST_START_TIME = toAlmatyTime('12:00');

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+7747${String(phoneCount).padStart(7, '0')}`;
}

export function buildLocationInput(overrides = {}) {
  return {
    cityId: 'almaty',
    name: 'Тәтті нан',
    category: 'bakery',
    address: 'пр. Абая, 10',
    lat: 43.2425,
    lon: 76.9496,
    pickupNote: 'У кассы',
    ...overrides,
  };
}

export function buildOfferInput(overrides = {}) {
  return {
    title: 'Тәтті бокс',
    description: 'Выпечка дня',
    contentsCategory: 'bakery',
    priceKzt: 1500,
    originalPriceKzt: 4000,
    stockTotal: 3,
    pickupStart: toAlmatyTime('19:00'),
    pickupEnd: toAlmatyTime('20:00'),
    terms: 'Возьмите свой пакет',
    photos: [],
    ...overrides,
  };
}

export function buildOrderInput(offers, qty = 1) {
  const items = offers.map(offer => ({ unitPriceKzt: offer.priceKzt, qty }));
  return {
    items: offers.map(offer => ({ offerId: offer.id, qty })),
    expectedTotalKzt: calculateOrderTotals(items).totalKzt,
  };
}

export function buildIdempotencyHeader(key: string = randomUUID()) {
  return { 'idempotency-key': key };
}

/** Arranges test state through the HTTP API of a dev server. */
export class ApiDriver {
  readonly baseUrl: string;
  readonly anonymous: HttpClient;
  readonly backoffice: HttpClient;

  constructor(baseUrl: string) {
    this.baseUrl = baseUrl;
    this.anonymous = new HttpClient(baseUrl);
    this.backoffice = new HttpClient(baseUrl, DEFAULT_BACKOFFICE_TOKEN);
  }

  /** Sets the server clock and runs the due background jobs. */
  async setClock(now: string) {
    await this.anonymous.post('/dev/clock', { now });
  }

  async readSignInCode(phone: string) {
    const { items } = await this.anonymous.get(`/dev/sms?phone=${encodeURIComponent(phone)}`);
    return /\d{6}/.exec(items[0].text)[0];
  }

  /** Returns a signed-in `HttpClient` with a `user` property. */
  async signIn({
    phone = generatePhone(),
    role = 'buyer',
    language = 'en',
    cityId = 'almaty',
  } = {}) {
    await this.anonymous.post('/v1/auth/code', { phone, language });
    const code = await this.readSignInCode(phone);
    const session = await this.anonymous.post('/v1/auth/verify', { phone, code, role, language });
    const client = new HttpClient(this.baseUrl, session.token);
    const user = cityId ? await client.patch('/v1/me', { cityId }) : session.user;
    return Object.assign(client, { user });
  }

  /** Returns a signed-in staff client with an active `location` property. */
  async createStaff(locationOverrides = {}, signInOptions = {}) {
    const staff = await this.signIn({ role: 'staff', ...signInOptions });
    const { id } = await staff.post('/v1/staff/location', buildLocationInput(locationOverrides));
    await this.backoffice.patch(`/v1/backoffice/locations/${id}`, { status: 'active' });
    return Object.assign(staff, { location: await staff.get('/v1/staff/location') });
  }

  async publishOffer(staff: HttpClient, overrides = {}) {
    const { id } = await staff.post('/v1/staff/offers', buildOfferInput(overrides));
    return staff.post(`/v1/staff/offers/${id}/publish`);
  }

  createReservedOrder(buyer: HttpClient, offer, qty = 1) {
    return buyer.post('/v1/orders', buildOrderInput([offer], qty), buildIdempotencyHeader());
  }

  async createPaidOrder(buyer: HttpClient, offer, qty = 1) {
    const { id } = await this.createReservedOrder(buyer, offer, qty);
    await this.anonymous.post('/dev/payments', { orderId: id, outcome: 'success' });
    return buyer.get(`/v1/orders/${id}`);
  }

  /** The offer's pickup window must be open. */
  async createCollectedOrder(buyer: HttpClient, staff: HttpClient, offer, qty = 1) {
    const { id, pickupCode } = await this.createPaidOrder(buyer, offer, qty);
    await staff.post('/v1/staff/code-checks', { code: pickupCode }, buildIdempotencyHeader());
    return buyer.get(`/v1/orders/${id}`);
  }
}
