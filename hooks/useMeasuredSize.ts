import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Returns a view's size and its `onLayout` handler. A hidden view keeps its last size. */
export function useMeasuredSize(): [LayoutRectangle | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutRectangle | null>(null);

  function measureView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return [size, measureView];
}
