import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../contexts/SessionContext';
import CitySelectScreen from '../screens/city/CitySelectScreen';
import FavoritesScreen from '../screens/favorites/FavoritesScreen';
import LocationEditorScreen from '../screens/location-editor/LocationEditorScreen';
import LocationDetailScreen from '../screens/location/LocationDetailScreen';
import OfferEditorScreen from '../screens/offer-editor/OfferEditorScreen';
import OfferDetailScreen from '../screens/offer/OfferDetailScreen';
import OrderDetailScreen from '../screens/orders/OrderDetailScreen';
import AboutScreen from '../screens/profile/AboutScreen';
import DeleteAccountScreen from '../screens/profile/DeleteAccountScreen';
import NotificationTogglesScreen from '../screens/profile/NotificationTogglesScreen';
import ReviewScreen from '../screens/review/ReviewScreen';
import NewSupportThreadScreen from '../screens/support/NewSupportThreadScreen';
import SupportChatScreen from '../screens/support/SupportChatScreen';
import SupportThreadsScreen from '../screens/support/SupportThreadsScreen';
import type { SignedInParamList } from './paramLists';
import RoleTabs from './RoleTabs';

const Stack = createNativeStackNavigator<SignedInParamList>();

export default function SignedInStack(): ReactElement {
  const { cityId } = useCurrentUser();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {cityId === null ? (
        <Stack.Screen name="InitialCitySelect" component={CitySelectScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={RoleTabs} />
          <Stack.Screen name="CitySelect" component={CitySelectScreen} />
          <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
          <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Favorites" component={FavoritesScreen} />
          <Stack.Screen name="NotificationToggles" component={NotificationTogglesScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="SupportThreads" component={SupportThreadsScreen} />
          <Stack.Screen name="NewSupportThread" component={NewSupportThreadScreen} />
          <Stack.Screen name="SupportChat" component={SupportChatScreen} />
          <Stack.Screen name="LocationEditor" component={LocationEditorScreen} />
          <Stack.Screen name="OfferEditor" component={OfferEditorScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
