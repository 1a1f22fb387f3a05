import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Catalog: undefined;
  /** `locationId` selects that location's pin. */
  Map: { locationId?: string } | undefined;
  Cart: undefined;
  Orders: undefined;
  StaffHome: { section?: 'offers' | 'orders' } | undefined;
  CodeCheck: undefined;
  Profile: undefined;
};

export type SignedInParamList = {
  InitialCitySelect: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CitySelect: undefined;
  OfferDetail: { offerId: string };
  LocationDetail: { locationId: string };
  OrderDetail: { orderId: string };
  Review: { orderId: string };
  Favorites: undefined;
  NotificationToggles: undefined;
  About: undefined;
  DeleteAccount: undefined;
  SupportThreads: undefined;
  NewSupportThread: { orderId?: string } | undefined;
  SupportChat: { threadId: string };
  LocationEditor: undefined;
  /** `offerId` edits an offer; `sourceOfferId` starts a new one from an earlier offer. */
  OfferEditor: { offerId?: string; sourceOfferId?: string } | undefined;
};

export type SignInParamList = {
  Welcome: undefined;
  RoleSelect: undefined;
  PhoneEntry: undefined;
  CodeEntry: { phone: string };
};

declare global {
  // React Navigation reads route types from this global, so screens do not import this module.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList extends SignedInParamList, SignInParamList {}
  }
}
