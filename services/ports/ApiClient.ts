import type {
  SignInCodeRequest,
  SignInRequest,
  SignInResponse,
  User,
  UserStats,
  UserUpdate,
} from '../../shared/contract/accounts';
import type {
  CatalogOffer,
  CatalogQuery,
  MapPin,
  OfferCount,
  OfferListQuery,
} from '../../shared/contract/catalog';
import type { City, CitySuggestion } from '../../shared/contract/cities';
import type { Page, PageQuery } from '../../shared/contract/common';
import type {
  GeocodedAddress,
  GeocodeQuery,
  LocationDetail,
  LocationInput,
  LocationListItem,
  LocationSearchQuery,
} from '../../shared/contract/locations';
import type { Offer, OfferInput } from '../../shared/contract/offers';
import type {
  CodeCheckInput,
  Order,
  OrderInput,
  StaffCancellationInput,
  StaffDaySummary,
  StaffOrder,
} from '../../shared/contract/orders';
import type { PhotoPurpose, PhotoSize, UploadedPhoto } from '../../shared/contract/photos';
import type { OwnReview, Review, ReviewInput } from '../../shared/contract/reviews';
import type {
  SupportMessage,
  SupportMessageInput,
  SupportReadReceipt,
  SupportThread,
  SupportThreadInput,
} from '../../shared/contract/support';

export type ApiEvent =
  { type: 'serverTime'; timeMs: number } | { type: 'unreachable' } | { type: 'unauthenticated' };

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PhotoUpload {
  /** Local file URI from the image picker. */
  uri: string;
  purpose: PhotoPurpose;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Every request method rejects with `RequestError`. */
export interface ApiClient {
  setSessionToken(token: string | null): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: ApiEvent) => void): () => void;
  /** Support photos are private: their source carries the session token. */
  getPhotoSource(url: string, size: PhotoSize, isPrivate: boolean): PhotoSource;

  checkHealth(): Promise<unknown>;

  requestSignInCode(request: SignInCodeRequest): Promise<void>;
  signIn(request: SignInRequest): Promise<SignInResponse>;
  signOut(): Promise<void>;
  getUser(): Promise<User>;
  updateUser(update: UserUpdate): Promise<User>;
  getUserStats(): Promise<UserStats>;
  requestDeletion(): Promise<void>;

  listCities(): Promise<Page<City>>;
  getCitySuggestion(): Promise<CitySuggestion>;

  listOffers(query: OfferListQuery): Promise<Page<CatalogOffer>>;
  countOffers(query: CatalogQuery): Promise<OfferCount>;
  getOffer(offerId: string): Promise<CatalogOffer>;
  listMapPins(query: CatalogQuery): Promise<Page<MapPin>>;
  searchLocations(query: LocationSearchQuery): Promise<Page<LocationListItem>>;
  getLocation(locationId: string): Promise<LocationDetail>;
  listLocationOffers(locationId: string, query: PageQuery): Promise<Page<CatalogOffer>>;
  listLocationReviews(locationId: string, query: PageQuery): Promise<Page<Review>>;
  listFavorites(query: PageQuery): Promise<Page<LocationListItem>>;
  addFavorite(locationId: string): Promise<void>;
  removeFavorite(locationId: string): Promise<void>;

  createOrder(input: OrderInput, idempotencyKey: string): Promise<Order>;
  listOrders(query: PageQuery): Promise<Page<Order>>;
  getOrder(orderId: string): Promise<Order>;
  resumePayment(orderId: string): Promise<Order>;
  cancelOrder(orderId: string): Promise<Order>;
  createReview(orderId: string, input: ReviewInput): Promise<OwnReview>;
  updateReview(orderId: string, input: ReviewInput): Promise<OwnReview>;

  uploadPhoto(upload: PhotoUpload): Promise<UploadedPhoto>;

  listSupportThreads(query: PageQuery): Promise<Page<SupportThread>>;
  getSupportThread(threadId: string): Promise<SupportThread>;
  createSupportThread(input: SupportThreadInput, idempotencyKey: string): Promise<SupportThread>;
  listSupportMessages(threadId: string, query: PageQuery): Promise<Page<SupportMessage>>;
  sendSupportMessage(
    threadId: string,
    input: SupportMessageInput,
    idempotencyKey: string,
  ): Promise<SupportMessage>;
  markSupportThreadRead(threadId: string, receipt: SupportReadReceipt): Promise<void>;

  /** Rejects with `NOT_FOUND` when the user owns no location. */
  getStaffLocation(): Promise<LocationDetail>;
  createStaffLocation(input: LocationInput): Promise<LocationDetail>;
  updateStaffLocation(input: Partial<LocationInput>): Promise<LocationDetail>;
  geocodeAddress(query: GeocodeQuery): Promise<Page<GeocodedAddress>>;
  getStaffSummary(): Promise<StaffDaySummary>;
  listStaffOffers(query: PageQuery): Promise<Page<Offer>>;
  getStaffOffer(offerId: string): Promise<Offer>;
  createStaffOffer(input: OfferInput): Promise<Offer>;
  updateStaffOffer(offerId: string, input: Partial<OfferInput>): Promise<Offer>;
  deleteStaffOffer(offerId: string): Promise<void>;
  publishStaffOffer(offerId: string): Promise<Offer>;
  pauseStaffOffer(offerId: string): Promise<Offer>;
  listStaffOrders(query: PageQuery): Promise<Page<StaffOrder>>;
  cancelStaffOrder(orderId: string, input: StaffCancellationInput): Promise<StaffOrder>;
  checkPickupCode(input: CodeCheckInput, idempotencyKey: string): Promise<StaffOrder>;
}
