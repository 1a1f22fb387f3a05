import type { ReactElement } from 'react';
import { View } from 'react-native';
import Skeleton from '../../components/Skeleton';

export default function TicketSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="mx-5 overflow-hidden rounded-card bg-surface">
        <View className="h-[88px] bg-surface-muted" />
        <View className="items-center gap-6 p-4 pb-8">
          <View className="h-6 w-24 self-start rounded-badge bg-surface-muted" />
          <View className="h-10 w-44 rounded-badge bg-surface-muted" />
          <View className="h-36 w-36 rounded-field bg-surface-muted" />
          <View className="h-4 w-3/5 rounded-badge bg-surface-muted" />
        </View>
      </View>
    </Skeleton>
  );
}
