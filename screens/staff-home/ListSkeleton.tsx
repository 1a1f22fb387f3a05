import type { ReactElement } from 'react';
import { View } from 'react-native';
import Skeleton from '../../components/Skeleton';

export default function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        <View className="h-36 rounded-card bg-surface-muted" />
        <View className="h-36 rounded-card bg-surface-muted" />
      </View>
    </Skeleton>
  );
}
