import { clsx } from 'clsx';
import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Set when `ScreenLayout` has a footer, which already applies the bottom inset. */
  hasFooter?: boolean;
}

/** Scrolling screen body. `className` styles the content; the default adds the gutters. */
export default function ScrollContent({
  ref,
  children,
  hasFooter = false,
  className = 'gap-4 px-5 pt-2',
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const bottomInset = useBottomInset();
  const { scrollRef, contentRef, onLayout } = useScrollToFocusedInput();
  useImperativeHandle(ref, () => scrollRef.current!, [scrollRef]);
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={onLayout}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: hasFooter ? 0 : bottomInset }}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} className={clsx('grow pb-6', className)}>
        {children}
      </View>
    </ScrollView>
  );
}
