import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The scroll offset at which the text below the photo reaches the top bar on a small screen. */
const PHOTO_END_OFFSET = 120;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns the value for `PhotoTopBar`'s `isOpaque`, and the `onScroll` handler that updates it. */
export function useIsPhotoScrolledAway(): [boolean, ScrollHandler] {
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  return [
    isScrolledAway,
    event => setIsScrolledAway(event.nativeEvent.contentOffset.y > PHOTO_END_OFFSET),
  ];
}
