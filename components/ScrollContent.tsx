import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Set when `ScreenLayout` has a footer, which already applies the bottom inset. */
  hasFooter?: boolean;
}

/** Scrolling screen body. `className` styles the content; the default adds the gutters. */
export default function ScrollContent({
  children,
  hasFooter = false,
  className = 'gap-4 px-5 pt-2',
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: hasFooter ? 0 : bottomInset }}
      {...scrollProps}
    >
      <View className={clsx('grow pb-6', className)}>{children}</View>
    </ScrollView>
  );
}
