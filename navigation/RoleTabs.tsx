import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Croissant from 'lucide-react-native/icons/croissant';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../contexts/SessionContext';
import { useCart } from '../hooks/cart/useCart';
import CartScreen from '../screens/cart/CartScreen';
import CatalogScreen from '../screens/catalog/CatalogScreen';
import CodeCheckScreen from '../screens/code-check/CodeCheckScreen';
import MapScreen from '../screens/map/MapScreen';
import OrdersScreen from '../screens/orders/OrdersScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import StaffHomeScreen from '../screens/staff-home/StaffHomeScreen';
import type { TabParamList } from './paramLists';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} /> };
}

export default function RoleTabs(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { boxCount } = useCart();
  const cartOptions: BottomTabNavigationOptions = {
    ...buildTabOptions(t('tabs.cart'), ShoppingBag),
    ...(boxCount > 0 && {
      tabBarBadge: boxCount,
      tabBarAccessibilityLabel: t('tabs.cartWithCount', { count: boxCount }),
    }),
  };

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {role === 'buyer' ? (
        <>
          <Tab.Screen
            name="Catalog"
            component={CatalogScreen}
            options={buildTabOptions(t('tabs.catalog'), Croissant)}
          />
          <Tab.Screen
            name="Map"
            component={MapScreen}
            options={buildTabOptions(t('tabs.map'), MapIcon)}
          />
          <Tab.Screen name="Cart" component={CartScreen} options={cartOptions} />
          <Tab.Screen
            name="Orders"
            component={OrdersScreen}
            options={buildTabOptions(t('tabs.orders'), Ticket)}
          />
        </>
      ) : (
        <>
          <Tab.Screen
            name="StaffHome"
            component={StaffHomeScreen}
            options={buildTabOptions(t('tabs.staffHome'), Store)}
          />
          <Tab.Screen
            name="CodeCheck"
            component={CodeCheckScreen}
            options={buildTabOptions(t('tabs.codeCheck'), ScanLine)}
          />
        </>
      )}
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions(t('tabs.profile'), UserRound)}
      />
    </Tab.Navigator>
  );
}
