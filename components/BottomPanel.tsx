import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import IconButton from './IconButton';
import ModalOverlay from './ModalOverlay';
import ThemedText from './ThemedText';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 800;

interface BottomPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A modal sheet that can be dragged down by its header. It opens when mounted; unmount it in `onClose`. */
export default function BottomPanel({
  title,
  onClose,
  children,
  footer,
}: BottomPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  const translateY = useSharedValue(screenHeight);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    translateY.set(withTiming(0, SLIDE_TIMING));
  }, [translateY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(event => translateY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        translateY.set(withTiming(screenHeight, SLIDE_TIMING, () => scheduleOnRN(onClose)));
      } else {
        translateY.set(withTiming(0, SLIDE_TIMING));
      }
    });

  return (
    <ModalOverlay label={title} onClose={onClose}>
      <View
        className="flex-1 justify-end"
        style={{ paddingTop: insets.top + 24 }}
        pointerEvents="box-none"
      >
        <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
          <View
            className="shrink rounded-t-3xl bg-surface"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-2 pl-5 pr-4 pt-2.5">
                <View className="mb-1 h-1 w-10 self-center rounded-full bg-divider" />
                <View className="flex-row items-center gap-3">
                  <ThemedText role="heading" variant="title" className="flex-1">
                    {title}
                  </ThemedText>
                  <IconButton
                    icon={X}
                    variant="muted"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-4 px-5 pb-3"
            >
              {children}
            </ScrollView>
            {footer ? (
              <View className="gap-2 border-t border-divider px-5 pt-3">{footer}</View>
            ) : null}
          </View>
        </Animated.View>
      </View>
    </ModalOverlay>
  );
}
