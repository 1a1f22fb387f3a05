import type { ReactElement } from 'react';
import { View } from 'react-native';
import Skeleton from '../Skeleton';

/** The loading state of an offer or a location page. */
export default function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5">
        <View className="h-32 rounded-card bg-surface-muted" />
        <View className="h-8 w-2/3 rounded-badge bg-surface-muted" />
        <View className="mb-3 h-4 w-1/2 rounded-badge bg-surface-muted" />
        <View className="h-28 rounded-card bg-surface-muted" />
        <View className="h-28 rounded-card bg-surface-muted" />
      </View>
    </Skeleton>
  );
}
