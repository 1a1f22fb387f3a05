import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import OrderPhoto from '../../components/orders/OrderPhoto';
import ThemedText from '../../components/ThemedText';
import type { Order } from '../../shared/contract/orders';

interface ReviewedOrderCardProps {
  order: Order;
  /** The rating, below the order's summary. */
  children: ReactNode;
}

export default function ReviewedOrderCard({
  order,
  children,
}: ReviewedOrderCardProps): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3 border-b border-divider pb-3">
        <OrderPhoto order={order} />
        <View className="flex-1">
          <ThemedText variant="subtitle" numberOfLines={2}>
            {order.location.name}
          </ThemedText>
          <ThemedText variant="caption" color="muted" numberOfLines={2}>
            {order.items.map(item => item.title).join(', ')}
          </ThemedText>
        </View>
      </View>
      {children}
    </Card>
  );
}
