import { type RefObject, useEffect, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  Platform,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

/** Leaves room for the hint or error below the input. */
const BOTTOM_MARGIN = 36;

interface FocusedInputScrolling {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Unlike Android, iOS does not scroll to the focused input when the keyboard shrinks a scroll view. */
export function useScrollToFocusedInput(): FocusedInputScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (Platform.OS !== 'ios' || !contentRef.current) {
        return;
      }
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const currentOffset = scrollRef.current?.getNativeScrollRef()?.scrollTop ?? 0;
        const minOffset = top + height + BOTTOM_MARGIN - viewportHeight.current;
        if (minOffset > currentOffset) {
          scrollRef.current?.scrollTo({ y: minOffset });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    contentRef,
    onLayout: event => {
      viewportHeight.current = event.nativeEvent.layout.height;
    },
  };
}
