/** Route templates for the server's controllers and the app's HTTP client. */
export const API_PATHS = {
  health: '/health',

  signInCode: '/v1/auth/code',
  signIn: '/v1/auth/verify',
  signOut: '/v1/auth/sign-out',
  user: '/v1/me',
  userStats: '/v1/me/stats',
  userDeletion: '/v1/me/deletion',

  cities: '/v1/cities',
  citySuggestion: '/v1/cities/suggestion',

  offers: '/v1/offers',
  offerCount: '/v1/offers/count',
  offer: '/v1/offers/:id',
  mapPins: '/v1/map/pins',
  locations: '/v1/locations',
  location: '/v1/locations/:id',
  locationOffers: '/v1/locations/:id/offers',
  locationReviews: '/v1/locations/:id/reviews',
  favorites: '/v1/favorites',
  favorite: '/v1/favorites/:id',

  orders: '/v1/orders',
  order: '/v1/orders/:id',
  orderPayment: '/v1/orders/:id/payment',
  orderCancellation: '/v1/orders/:id/cancel',
  orderReview: '/v1/orders/:id/review',
  kaspiCallback: '/v1/payments/kaspi/callback',

  photos: '/v1/photos',
  photo: '/v1/photos/:id',

  supportThreads: '/v1/support/threads',
  supportThread: '/v1/support/threads/:id',
  supportMessages: '/v1/support/threads/:id/messages',
  supportReadReceipt: '/v1/support/threads/:id/read',

  staffLocation: '/v1/staff/location',
  staffGeocode: '/v1/staff/geocode',
  staffSummary: '/v1/staff/summary',
  staffOffers: '/v1/staff/offers',
  staffOffer: '/v1/staff/offers/:id',
  staffOfferPublish: '/v1/staff/offers/:id/publish',
  staffOfferPause: '/v1/staff/offers/:id/pause',
  staffOrders: '/v1/staff/orders',
  staffOrderCancellation: '/v1/staff/orders/:id/cancel',
  staffCodeChecks: '/v1/staff/code-checks',
} as const;

export type ApiPath = (typeof API_PATHS)[keyof typeof API_PATHS];

export function buildPath(template: ApiPath, id: string): string {
  return template.replace(':id', encodeURIComponent(id));
}
