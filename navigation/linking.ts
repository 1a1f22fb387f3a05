import type { LinkingOptions } from '@react-navigation/native';
import type { SignedInParamList } from './paramLists';

export const LINKING: LinkingOptions<SignedInParamList> = {
  prefixes: ['nesibe://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Catalog: 'catalog',
          Map: 'map',
          Cart: 'cart',
          Orders: 'orders',
          StaffHome: 'staff',
          CodeCheck: 'staff/code-check',
          Profile: 'profile',
        },
      },
      InitialCitySelect: 'welcome/city',
      CitySelect: 'city',
      OfferDetail: 'offers/:offerId',
      LocationDetail: 'locations/:locationId',
      OrderDetail: 'orders/:orderId',
      Review: 'orders/:orderId/review',
      Favorites: 'favorites',
      NotificationToggles: 'profile/notifications',
      About: 'about',
      DeleteAccount: 'profile/delete',
      SupportThreads: 'support',
      NewSupportThread: 'support/new',
      SupportChat: 'support/threads/:threadId',
      LocationEditor: 'staff/location',
      OfferEditor: 'staff/offer',
    },
  },
};
