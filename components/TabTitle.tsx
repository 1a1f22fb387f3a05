import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ThemedText from './ThemedText';

interface TabTitleProps {
  title: string;
  trailing?: ReactNode;
}

/** Header of a tab screen. */
export default function TabTitle({ title, trailing }: TabTitleProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 pb-2 pt-3">
      <ThemedText role="heading" variant="display" className="flex-1">
        {title}
      </ThemedText>
      {trailing}
    </View>
  );
}
