import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import type { Order } from '../../shared/contract/orders';

interface ReviewedOrderCardProps {
  order: Order;
  /** The rating, below the order's summary. */
  children: ReactNode;
}

export default function ReviewedOrderCard({
  order: { items, location },
  children,
}: ReviewedOrderCardProps): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3 border-b border-divider pb-3">
        <Photo
          url={items[0]?.photoUrl}
          category={items[0]?.contentsCategory ?? location.category}
          className="h-14 w-14 rounded-field"
        />
        <View className="flex-1">
          <ThemedText variant="subtitle" numberOfLines={2}>
            {location.name}
          </ThemedText>
          <ThemedText variant="caption" color="muted" numberOfLines={2}>
            {items.map(item => item.title).join(', ')}
          </ThemedText>
        </View>
      </View>
      {children}
    </Card>
  );
}
