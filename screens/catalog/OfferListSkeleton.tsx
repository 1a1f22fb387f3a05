import type { ReactElement } from 'react';
import { View } from 'react-native';
import Skeleton from '../../components/Skeleton';

const CARD_COUNT = 3;

export default function OfferListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3.5 px-5 pt-4">
        <View className="h-3.5 w-20 rounded-full bg-surface-muted" />
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <View key={index} className="overflow-hidden rounded-card bg-surface">
            <View className="aspect-[2/1] w-full bg-surface-muted" />
            <View className="gap-3 p-3.5">
              <View className="h-5 w-3/5 rounded-full bg-surface-muted" />
              <View className="h-3.5 w-2/5 rounded-full bg-surface-muted" />
              <View className="flex-row items-end justify-between">
                <View className="h-3.5 w-1/2 rounded-full bg-surface-muted" />
                <View className="h-6 w-20 rounded-full bg-surface-muted" />
              </View>
            </View>
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
