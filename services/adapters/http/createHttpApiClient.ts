import { API_PATHS } from '../../../shared/contract/paths';
import type { ApiClient } from '../../ports/ApiClient';
import type { CrashReporter } from '../../ports/CrashReporter';
import { HttpTransport } from './HttpTransport';

const UPLOAD_TIMEOUT_MS = 120_000;

interface HttpApiClientOptions {
  /** API origin, without a trailing slash. */
  baseUrl: string;
  crashReporter: CrashReporter;
  /** Converts a local file URI to a `FormData` value. */
  createFilePart?: (uri: string) => Promise<Blob>;
}

/** React Native streams the file from `uri`. The server detects the format from the content. */
function createNativeFilePart(uri: string): Promise<Blob> {
  const filePart = { uri, name: 'photo', type: 'application/octet-stream' };
  return Promise.resolve(filePart as unknown as Blob);
}

export function createHttpApiClient({
  baseUrl,
  crashReporter,
  createFilePart = createNativeFilePart,
}: HttpApiClientOptions): ApiClient {
  const http = new HttpTransport(baseUrl, crashReporter);
  return {
    setSessionToken: token => {
      http.sessionToken = token;
    },
    subscribe: http.events.subscribe,
    getPhotoSource: (url, size, isPrivate) => ({
      uri: `${baseUrl}${url}?size=${size}`,
      headers: isPrivate ? http.getAuthorizationHeader() : undefined,
    }),

    checkHealth: () => http.sendRequest('GET', API_PATHS.health),

    requestSignInCode: body => http.sendRequest('POST', API_PATHS.signInCode, { body }),
    signIn: body => http.sendRequest('POST', API_PATHS.signIn, { body }),
    signOut: () => http.sendRequest('POST', API_PATHS.signOut),
    getUser: () => http.sendRequest('GET', API_PATHS.user),
    updateUser: body => http.sendRequest('PATCH', API_PATHS.user, { body }),
    getUserStats: () => http.sendRequest('GET', API_PATHS.userStats),
    requestDeletion: () => http.sendRequest('POST', API_PATHS.userDeletion),

    listCities: () => http.sendRequest('GET', API_PATHS.cities),
    getCitySuggestion: () => http.sendRequest('GET', API_PATHS.citySuggestion),

    listOffers: query => http.sendRequest('GET', API_PATHS.offers, { query }),
    countOffers: query => http.sendRequest('GET', API_PATHS.offerCount, { query }),
    getOffer: id => http.sendRequest('GET', API_PATHS.offer, { id }),
    listMapPins: query => http.sendRequest('GET', API_PATHS.mapPins, { query }),
    searchLocations: query => http.sendRequest('GET', API_PATHS.locations, { query }),
    getLocation: id => http.sendRequest('GET', API_PATHS.location, { id }),
    listLocationOffers: (id, query) =>
      http.sendRequest('GET', API_PATHS.locationOffers, { id, query }),
    listLocationReviews: (id, query) =>
      http.sendRequest('GET', API_PATHS.locationReviews, { id, query }),
    listFavorites: query => http.sendRequest('GET', API_PATHS.favorites, { query }),
    addFavorite: id => http.sendRequest('PUT', API_PATHS.favorite, { id }),
    removeFavorite: id => http.sendRequest('DELETE', API_PATHS.favorite, { id }),

    createOrder: (body, idempotencyKey) =>
      http.sendRequest('POST', API_PATHS.orders, { body, idempotencyKey }),
    listOrders: query => http.sendRequest('GET', API_PATHS.orders, { query }),
    getOrder: id => http.sendRequest('GET', API_PATHS.order, { id }),
    resumePayment: id => http.sendRequest('POST', API_PATHS.orderPayment, { id }),
    cancelOrder: id => http.sendRequest('POST', API_PATHS.orderCancellation, { id }),
    createReview: (id, body) => http.sendRequest('POST', API_PATHS.orderReview, { id, body }),
    updateReview: (id, body) => http.sendRequest('PATCH', API_PATHS.orderReview, { id, body }),

    uploadPhoto: async ({ uri, purpose, onProgress }) => {
      const body = new FormData();
      body.append('purpose', purpose);
      body.append('file', await createFilePart(uri));
      return http.sendRequest('POST', API_PATHS.photos, {
        body,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      });
    },

    listSupportThreads: query => http.sendRequest('GET', API_PATHS.supportThreads, { query }),
    getSupportThread: id => http.sendRequest('GET', API_PATHS.supportThread, { id }),
    createSupportThread: (body, idempotencyKey) =>
      http.sendRequest('POST', API_PATHS.supportThreads, { body, idempotencyKey }),
    listSupportMessages: (id, query) =>
      http.sendRequest('GET', API_PATHS.supportMessages, { id, query }),
    sendSupportMessage: (id, body, idempotencyKey) =>
      http.sendRequest('POST', API_PATHS.supportMessages, { id, body, idempotencyKey }),
    markSupportThreadRead: (id, body) =>
      http.sendRequest('POST', API_PATHS.supportReadReceipt, { id, body }),

    getStaffLocation: () => http.sendRequest('GET', API_PATHS.staffLocation),
    createStaffLocation: body => http.sendRequest('POST', API_PATHS.staffLocation, { body }),
    updateStaffLocation: body => http.sendRequest('PATCH', API_PATHS.staffLocation, { body }),
    geocodeAddress: query => http.sendRequest('GET', API_PATHS.staffGeocode, { query }),
    getStaffSummary: () => http.sendRequest('GET', API_PATHS.staffSummary),
    listStaffOffers: query => http.sendRequest('GET', API_PATHS.staffOffers, { query }),
    getStaffOffer: id => http.sendRequest('GET', API_PATHS.staffOffer, { id }),
    createStaffOffer: body => http.sendRequest('POST', API_PATHS.staffOffers, { body }),
    updateStaffOffer: (id, body) => http.sendRequest('PATCH', API_PATHS.staffOffer, { id, body }),
    deleteStaffOffer: id => http.sendRequest('DELETE', API_PATHS.staffOffer, { id }),
    publishStaffOffer: id => http.sendRequest('POST', API_PATHS.staffOfferPublish, { id }),
    pauseStaffOffer: id => http.sendRequest('POST', API_PATHS.staffOfferPause, { id }),
    listStaffOrders: query => http.sendRequest('GET', API_PATHS.staffOrders, { query }),
    cancelStaffOrder: (id, body) =>
      http.sendRequest('POST', API_PATHS.staffOrderCancellation, { id, body }),
    checkPickupCode: (body, idempotencyKey) =>
      http.sendRequest('POST', API_PATHS.staffCodeChecks, { body, idempotencyKey }),
  };
}
