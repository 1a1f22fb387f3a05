import { RequestError } from '../../../services/ports/RequestError';
import { EventEmitter } from '../../../utils/EventEmitter';
import {
  buildCity,
  buildLocation,
  buildOffer,
  buildOrder,
  buildPage,
  buildUser,
} from '../builders';

export function buildRequestError(code, details?) {
  return new RequestError('response', { code, message: code, details });
}

function mockResponse(value?) {
  return jest.fn().mockResolvedValue(value);
}

/** Returns canned responses. Every method is a Jest mock, so a test can override or reject it. */
export function createFakeApiClient(user = buildUser()) {
  const events = new EventEmitter();
  let currentUser = user;
  return {
    events,
    subscribe: events.subscribe,
    setSessionToken: jest.fn(),
    getPhotoSource: (url, size) => ({ uri: `${url}?size=${size}` }),
    checkHealth: mockResponse(),

    requestSignInCode: mockResponse(),
    signIn: mockResponse({ token: 'session-token', user }),
    signOut: mockResponse(),
    getUser: jest.fn(async () => currentUser),
    updateUser: jest.fn(async update => (currentUser = { ...currentUser, ...update })),
    getUserStats: mockResponse({ boxesSaved: 1, moneySavedKzt: 2500, kgSaved: 1 }),
    requestDeletion: mockResponse(),

    listCities: mockResponse(buildPage([buildCity()])),
    getCitySuggestion: mockResponse({ city: buildCity() }),

    listOffers: mockResponse(buildPage([buildOffer()])),
    countOffers: mockResponse({ count: 1 }),
    getOffer: mockResponse(buildOffer()),
    listMapPins: mockResponse(buildPage()),
    searchLocations: mockResponse(buildPage()),
    getLocation: mockResponse(buildLocation()),
    listLocationOffers: mockResponse(buildPage([buildOffer()])),
    listLocationReviews: mockResponse(buildPage()),
    listFavorites: mockResponse(buildPage()),
    addFavorite: mockResponse(),
    removeFavorite: mockResponse(),

    createOrder: mockResponse(buildOrder()),
    listOrders: mockResponse(buildPage()),
    getOrder: mockResponse(buildOrder()),
    resumePayment: mockResponse(),
    cancelOrder: mockResponse(),
    createReview: mockResponse(),
    updateReview: mockResponse(),

    uploadPhoto: mockResponse({ url: '/v1/photos/photo-1' }),

    listSupportThreads: mockResponse(buildPage()),
    getSupportThread: mockResponse(),
    createSupportThread: mockResponse(),
    listSupportMessages: mockResponse(buildPage()),
    sendSupportMessage: mockResponse(),
    markSupportThreadRead: mockResponse(),

    getStaffLocation:
      user.role === 'staff'
        ? mockResponse(buildLocation())
        : jest.fn().mockRejectedValue(buildRequestError('NOT_FOUND')),
    createStaffLocation: mockResponse(buildLocation({ status: 'pending' })),
    updateStaffLocation: mockResponse(buildLocation()),
    geocodeAddress: mockResponse(buildPage()),
    getStaffSummary: mockResponse({ boxesToPack: 0, boxesCollected: 0, revenueKzt: 0 }),
    listStaffOffers: mockResponse(buildPage([buildOffer()])),
    getStaffOffer: mockResponse(buildOffer()),
    createStaffOffer: mockResponse(buildOffer({ status: 'draft' })),
    updateStaffOffer: mockResponse(buildOffer()),
    deleteStaffOffer: mockResponse(),
    publishStaffOffer: mockResponse(buildOffer()),
    pauseStaffOffer: mockResponse(buildOffer({ status: 'paused' })),
    listStaffOrders: mockResponse(buildPage()),
    cancelStaffOrder: mockResponse(),
    checkPickupCode: mockResponse(),
  };
}
