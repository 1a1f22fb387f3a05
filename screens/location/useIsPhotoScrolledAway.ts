import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { PHOTO_HEIGHT } from './LocationHeader';

/** The top bar's height, plus the part of the photo that the page overlaps. */
const COVERED_PHOTO_HEIGHT = 84;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns the state and the `onScroll` handler that updates it. */
export function useIsPhotoScrolledAway(): [boolean, ScrollHandler] {
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  return [
    isScrolledAway,
    event =>
      setIsScrolledAway(event.nativeEvent.contentOffset.y > PHOTO_HEIGHT - COVERED_PHOTO_HEIGHT),
  ];
}
