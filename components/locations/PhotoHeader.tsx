import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PhotoHeaderProps {
  /** Must fill its parent. */
  photo: ReactElement;
  /** Rendered below the photo, inside the gutters. */
  children: ReactNode;
}

/** Starts a full-bleed screen with a photo that extends under the status bar. */
export default function PhotoHeader({ photo, children }: PhotoHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <View>
        <View className="aspect-[8/5] w-full" style={{ marginTop: top }} />
        <View className="absolute inset-0">{photo}</View>
      </View>
      <View className="-mt-6 gap-3 rounded-t-3xl bg-background px-5 pt-5">{children}</View>
    </View>
  );
}
