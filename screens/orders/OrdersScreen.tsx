import { useIsFocused } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import OfflineBanner from '../../components/OfflineBanner';
import OrderCard from '../../components/orders/OrderCard';
import PagedList from '../../components/PagedList';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import Skeleton from '../../components/Skeleton';
import StatusMessage from '../../components/StatusMessage';
import TabTitle from '../../components/TabTitle';
import { useOrdersQuery } from '../../hooks/orders/useOrdersQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { buildOrderListRows, type OrderListRow } from '../../utils/orders';

const SKELETON_ROW_COUNT = 4;

function OrdersSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="mb-3 flex-row gap-3 rounded-card bg-surface p-3.5">
          <View className="h-14 w-14 rounded-field bg-surface-muted" />
          <View className="flex-1 gap-2.5">
            <View className="h-5 w-3/5 rounded-badge bg-surface-muted" />
            <View className="h-4 w-4/5 rounded-badge bg-surface-muted" />
            <View className="h-6 w-2/5 rounded-badge bg-surface-muted" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

function EmptyOrders(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StatusMessage
      icon={Ticket}
      title={t('orders.list.emptyTitle')}
      description={t('orders.list.emptyDescription')}
    >
      <ActionButton
        label={t('cart.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
      />
    </StatusMessage>
  );
}

function ListRow({ row }: { row: OrderListRow }): ReactElement {
  const { t } = useTranslation();
  return typeof row === 'string' ? (
    <SectionTitle title={t(`orders.list.${row}`)} className="px-5 pb-2 pt-1" />
  ) : (
    <View className="px-5 pb-3">
      <OrderCard order={row} />
    </View>
  );
}

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOrdersQuery({ subscribed: useIsFocused() });
  const orders = query.data;
  return (
    <ScreenLayout>
      <TabTitle title={t('tabs.orders')} />
      {orders && <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} />}
      {orders?.length ? (
        <PagedList
          query={query}
          data={buildOrderListRows(orders)}
          keyExtractor={row => (typeof row === 'string' ? row : row.id)}
          getItemType={row => typeof row}
          renderItem={({ item }) => <ListRow row={item} />}
        />
      ) : (
        <ScrollContent>
          {orders ? <EmptyOrders /> : <QueryFallback query={query} skeleton={<OrdersSkeleton />} />}
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
