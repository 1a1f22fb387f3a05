import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import OrderCard from '../../components/orders/OrderCard';
import SectionTitle from '../../components/SectionTitle';
import { useOrdersQuery } from '../../hooks/orders/useOrdersQuery';
import { isOrderActive } from '../../utils/orders';

/** Keeps pickup codes reachable in the staff role, which has no Orders tab and cannot be left offline. */
export default function ActivePurchases(): ReactElement | null {
  const { t } = useTranslation();
  const orders = useOrdersQuery({ subscribed: useIsFocused() }).data ?? [];
  const activeOrders = orders.filter(isOrderActive);
  if (activeOrders.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionTitle title={t('profile.purchases')} />
      {activeOrders.map(order => (
        <OrderCard key={order.id} order={order} />
      ))}
    </View>
  );
}
