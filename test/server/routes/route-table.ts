import {
  buildIdempotencyHeader,
  buildLocationInput,
  buildOfferInput,
  buildOrderInput,
  generatePhone,
} from '../../setup/api-driver.ts';
import { buildPhotoForm, createImage, uploadPhoto } from '../../setup/test-photos.ts';
import {
  allowAnyStaff,
  allowBackoffice,
  allowBuyer,
  allowEveryone,
  allowStaff,
  allowUsers,
} from './expected-statuses.ts';
import { publishOpenOffer } from './route-fixtures.ts';

const PAGE = { limit: 5 };
const POSITION = { lat: 43.24, lon: 76.95 };
const CATALOG_QUERY = {
  ...PAGE,
  ...POSITION,
  cityId: 'almaty',
  q: 'бокс',
  category: 'bakery',
  locationCategory: 'bakery',
  diet: 'halal',
  minPrice: 100,
  maxPrice: 5000,
  availableNow: true,
  day: 'today',
  minRating: 0,
  favorites: false,
  maxDistanceKm: 10,
  sort: 'distance',
  direction: 'asc',
};
const USER_UPDATE = {
  cityId: 'astana',
  language: 'kk',
  role: 'buyer',
  pushToken: null,
  notifyOnPayment: false,
  notifyBeforePickup: false,
  notifyOnRefund: false,
  notifyOnStaffOrders: false,
};
const LOCATION = buildLocationInput({ photoUrl: null });
const OFFER = buildOfferInput({ diets: ['vegan'], allergenNote: 'Nuts' });
const REVIEW = { stars: 4, text: 'Fresh' };
const MESSAGE = { text: 'Hello', photoUrl: null };
const REASON = { reason: 'Closed' };

/** `createRequest` arranges a valid request `{ id, query, body, headers }` that sets every field. */
function defineRoute(statuses, createRequest = _scenario => ({})) {
  return { statuses, createRequest };
}

function buildPageRequest() {
  return { query: PAGE };
}

function buildIdempotentRequest(body, id?) {
  return { ...(id && { id }), body, headers: buildIdempotencyHeader() };
}

async function createReservationRequest({ api, buyer, staff }) {
  const { id } = await api.createReservedOrder(buyer, await publishOpenOffer({ api, staff }));
  return { id };
}

async function createPaidOrder({ api, buyer, staff }) {
  return api.createPaidOrder(buyer, await publishOpenOffer({ api, staff }));
}

async function createRefundRequest(scenario) {
  return { id: (await createPaidOrder(scenario)).id, body: REASON };
}

async function createReviewRequest({ api, buyer, staff }) {
  const { id } = await api.createCollectedOrder(
    buyer,
    staff,
    await publishOpenOffer({ api, staff }),
  );
  return { id, body: REVIEW };
}

async function createReview(scenario) {
  const { id, body } = await createReviewRequest(scenario);
  return scenario.buyer.post(`/v1/orders/${id}/review`, body);
}

async function createDraftRequest({ staff }) {
  return { id: (await staff.post('/v1/staff/offers', OFFER)).id };
}

/** Every route of the server. `access.spec.ts` fails while one is missing. */
export const ROUTE_CASES = {
  'GET /health': defineRoute(allowEveryone(200)),
  'POST /v1/auth/code': defineRoute(allowEveryone(204), () => ({
    body: { phone: generatePhone(), language: 'ru' },
  })),
  'POST /v1/auth/verify': defineRoute(allowEveryone(200), async ({ api }) => {
    const body = { phone: generatePhone(), language: 'ru' };
    await api.anonymous.post('/v1/auth/code', body);
    return { body: { ...body, role: 'buyer', code: await api.readSignInCode(body.phone) } };
  }),
  'POST /v1/auth/sign-out': defineRoute(allowUsers(204)),
  'GET /v1/me': defineRoute(allowUsers(200)),
  'PATCH /v1/me': defineRoute(allowUsers(200), () => ({ body: USER_UPDATE })),
  'GET /v1/me/stats': defineRoute(allowUsers(200)),
  'POST /v1/me/deletion': defineRoute({ ...allowUsers(204), buyer: 409, staff: 409 }),

  'GET /v1/cities': defineRoute(allowEveryone(200)),
  'GET /v1/cities/suggestion': defineRoute(allowEveryone(200)),
  'GET /v1/offers': defineRoute(allowUsers(200), () => ({ query: CATALOG_QUERY })),
  'GET /v1/offers/count': defineRoute(allowUsers(200), () => ({ query: CATALOG_QUERY })),
  'GET /v1/map/pins': defineRoute(allowUsers(200), () => ({ query: CATALOG_QUERY })),
  'GET /v1/offers/:id': defineRoute(allowUsers(200), ({ offer }) => ({
    id: offer.id,
    query: POSITION,
  })),
  'GET /v1/locations': defineRoute(allowUsers(200), () => ({
    query: { ...PAGE, cityId: 'almaty', q: 'нан' },
  })),
  'GET /v1/locations/:id': defineRoute(allowUsers(200), ({ offer }) => ({ id: offer.locationId })),
  'GET /v1/locations/:id/offers': defineRoute(allowUsers(200), ({ offer }) => ({
    id: offer.locationId,
    query: { ...PAGE, ...POSITION },
  })),
  'GET /v1/locations/:id/reviews': defineRoute(allowUsers(200), async scenario => ({
    id: (await createReview(scenario)).locationId,
    query: PAGE,
  })),
  'GET /v1/favorites': defineRoute(allowUsers(200), buildPageRequest),
  'PUT /v1/favorites/:id': defineRoute(allowUsers(204), ({ offer }) => ({ id: offer.locationId })),
  'DELETE /v1/favorites/:id': defineRoute(allowUsers(204), ({ offer }) => ({
    id: offer.locationId,
  })),

  'POST /v1/orders': defineRoute({ ...allowUsers(201), staff: 409 }, async scenario =>
    buildIdempotentRequest(buildOrderInput([await publishOpenOffer(scenario)])),
  ),
  'GET /v1/orders': defineRoute(allowUsers(200), buildPageRequest),
  'GET /v1/orders/:id': defineRoute(allowBuyer(200), ({ order }) => ({ id: order.id })),
  'POST /v1/orders/:id/payment': defineRoute(allowBuyer(200), createReservationRequest),
  'POST /v1/orders/:id/cancel': defineRoute(allowBuyer(200), createReservationRequest),
  'POST /v1/orders/:id/review': defineRoute(allowBuyer(201), createReviewRequest),
  'PATCH /v1/orders/:id/review': defineRoute(allowBuyer(200), async scenario => ({
    id: (await createReview(scenario)).orderId,
    body: REVIEW,
  })),
  'POST /v1/payments/kaspi/callback': defineRoute(allowEveryone(204), ({ order }) => ({
    body: { paymentId: order.paymentRef },
  })),

  'POST /v1/photos': defineRoute(allowUsers(201), async () => ({
    body: buildPhotoForm(await createImage().jpeg().toBuffer()),
  })),
  'GET /v1/photos/:id': defineRoute(
    { ...allowBuyer(200), anonymous: 404, backoffice: 200 },
    async ({ buyer }) => ({
      id: (await uploadPhoto(buyer, 'support')).split('/').at(-1),
      query: { size: 'card' },
    }),
  ),

  'GET /v1/support/threads': defineRoute(allowUsers(200), buildPageRequest),
  'POST /v1/support/threads': defineRoute({ ...allowBuyer(201), staff: 201 }, ({ order }) =>
    buildIdempotentRequest({ ...MESSAGE, orderId: order.id }),
  ),
  'GET /v1/support/threads/:id': defineRoute(allowBuyer(200), ({ thread }) => ({ id: thread.id })),
  'GET /v1/support/threads/:id/messages': defineRoute(allowBuyer(200), ({ thread }) => ({
    id: thread.id,
    query: PAGE,
  })),
  'POST /v1/support/threads/:id/messages': defineRoute(allowBuyer(201), ({ thread }) =>
    buildIdempotentRequest(MESSAGE, thread.id),
  ),
  'POST /v1/support/threads/:id/read': defineRoute(allowBuyer(204), ({ thread }) => ({
    id: thread.id,
    body: { messageId: thread.lastMessage.id },
  })),

  'GET /v1/staff/location': defineRoute(allowAnyStaff(200)),
  'POST /v1/staff/location': defineRoute(
    { ...allowUsers(201), staff: 409, otherStaff: 409 },
    () => ({ body: LOCATION }),
  ),
  'PATCH /v1/staff/location': defineRoute(allowAnyStaff(200), () => ({ body: LOCATION })),
  'GET /v1/staff/geocode': defineRoute(allowUsers(200), () => ({
    query: { ...PAGE, ...POSITION, cityId: 'almaty', q: 'Абая 10' },
  })),
  'GET /v1/staff/summary': defineRoute(allowAnyStaff(200)),
  'GET /v1/staff/offers': defineRoute(allowAnyStaff(200), buildPageRequest),
  'POST /v1/staff/offers': defineRoute(allowAnyStaff(201), () => ({ body: OFFER })),
  'GET /v1/staff/offers/:id': defineRoute(allowStaff(200), ({ offer }) => ({ id: offer.id })),
  'PATCH /v1/staff/offers/:id': defineRoute(allowStaff(200), ({ offer }) => ({
    id: offer.id,
    body: OFFER,
  })),
  'DELETE /v1/staff/offers/:id': defineRoute(allowStaff(204), createDraftRequest),
  'POST /v1/staff/offers/:id/publish': defineRoute(allowStaff(200), createDraftRequest),
  'POST /v1/staff/offers/:id/pause': defineRoute(allowStaff(200), ({ offer }) => ({
    id: offer.id,
  })),
  'GET /v1/staff/orders': defineRoute(allowAnyStaff(200), buildPageRequest),
  'POST /v1/staff/orders/:id/cancel': defineRoute(allowStaff(200), createRefundRequest),
  'POST /v1/staff/code-checks': defineRoute(allowStaff(200), async scenario =>
    buildIdempotentRequest({ code: (await createPaidOrder(scenario)).pickupCode }),
  ),

  'GET /v1/backoffice/locations': defineRoute(allowBackoffice(200), () => ({
    query: { ...PAGE, status: 'active' },
  })),
  'PATCH /v1/backoffice/locations/:id': defineRoute(allowBackoffice(200), ({ offer }) => ({
    id: offer.locationId,
    body: { status: 'suspended' },
  })),
  'PATCH /v1/backoffice/cities/:id': defineRoute(allowBackoffice(200), () => ({
    id: 'astana',
    body: { active: true },
  })),
  'GET /v1/backoffice/threads': defineRoute(allowBackoffice(200), () => ({
    query: { ...PAGE, status: 'open' },
  })),
  'PATCH /v1/backoffice/threads/:id': defineRoute(allowBackoffice(200), ({ thread }) => ({
    id: thread.id,
    body: { status: 'closed' },
  })),
  'GET /v1/backoffice/threads/:id/messages': defineRoute(allowBackoffice(200), ({ thread }) => ({
    id: thread.id,
    query: PAGE,
  })),
  'POST /v1/backoffice/threads/:id/messages': defineRoute(allowBackoffice(201), ({ thread }) =>
    buildIdempotentRequest({ text: 'Hello' }, thread.id),
  ),
  'GET /v1/backoffice/orders': defineRoute(allowBackoffice(200), ({ order }) => ({
    query: { number: order.number },
  })),
  'GET /v1/backoffice/orders/:id': defineRoute(allowBackoffice(200), ({ order }) => ({
    id: order.id,
  })),
  'POST /v1/backoffice/orders/:id/refund': defineRoute(allowBackoffice(200), createRefundRequest),
  'GET /v1/backoffice/refunds': defineRoute(allowBackoffice(200), async scenario => {
    const { id, body } = await createRefundRequest(scenario);
    await scenario.anonymous.post('/dev/kaspi', { mode: 'down' });
    await scenario.backoffice.post(`/v1/backoffice/orders/${id}/refund`, body);
    await scenario.anonymous.post('/dev/kaspi', { mode: 'ok' });
    return buildPageRequest();
  }),
  'GET /v1/backoffice/statement.csv': defineRoute(allowBackoffice(200), ({ offer }) => ({
    query: {
      from: '2030-01-01',
      to: '2030-01-31',
      locationId: offer.locationId,
      delimiter: 'comma',
    },
  })),
};
