/** Keys are nested: invalidating a group's `all` invalidates every query in the group. */
export const cacheKeys = {
  user: ['user'],
  cities: ['cities'],
  citySuggestion: ['citySuggestion'],
  favorites: ['favorites'],
  geocoding: (query: object) => ['geocoding', query],
  device: {
    position: ['device', 'position'],
    locationPermission: ['device', 'locationPermission'],
    notificationPermission: ['device', 'notificationPermission'],
  },
  catalog: {
    all: ['catalog'],
    offerLists: ['catalog', 'offerList'],
    offerList: (query: object) => ['catalog', 'offerList', query],
    offerCount: (query: object) => ['catalog', 'offerCount', query],
    offer: (offerId: string) => ['catalog', 'offer', offerId],
    mapPins: (query: object) => ['catalog', 'mapPins', query],
    locationSearch: (query: object) => ['catalog', 'locationSearch', query],
    location: (locationId: string) => ['catalog', 'location', locationId],
    locationReviews: (locationId: string) => ['catalog', 'locationReviews', locationId],
  },
  orders: {
    all: ['orders'],
    list: ['orders', 'list'],
    detail: (orderId: string) => ['orders', 'detail', orderId],
    stats: ['orders', 'stats'],
  },
  support: {
    all: ['support'],
    threads: ['support', 'threads'],
    thread: (threadId: string) => ['support', 'thread', threadId],
    messages: (threadId: string) => ['support', 'messages', threadId],
  },
  staff: {
    all: ['staff'],
    location: ['staff', 'location'],
    summary: ['staff', 'summary'],
    offers: ['staff', 'offers'],
    offer: (offerId: string) => ['staff', 'offer', offerId],
    orders: ['staff', 'orders'],
  },
} satisfies CacheKeyTree;

interface CacheKeyTree {
  [name: string]: unknown[] | ((parameter: never) => unknown[]) | CacheKeyTree;
}
