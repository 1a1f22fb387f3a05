import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext, useState } from 'react';
import { type LayoutRectangle, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import CountBadge from '../components/CountBadge';
import ThemedText from '../components/ThemedText';
import { ELEVATION } from '../theme/elevation';
import { usePalette } from '../theme/usePalette';

const INDICATOR_SPRING = { duration: 220, dampingRatio: 0.9 };

function SelectionIndicator({ layout: { x, width } }: { layout: LayoutRectangle }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withSpring(width, INDICATOR_SPRING),
    transform: [{ translateX: withSpring(x, INDICATOR_SPRING) }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0, left: 0 }, animatedStyle]}>
      <View className="flex-1 rounded-3xl bg-accent" />
    </Animated.View>
  );
}

/** Fades the content that scrolls behind the bar, so that no cut-off text shows below it. */
function BackgroundFade(): ReactElement {
  const { background } = usePalette();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.75} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (layout: LayoutRectangle) => void;
}

/** Sized by its label: equal widths would truncate the Kazakh labels on a 320-point screen. */
function TabButton({ options, isSelected, onPress, onLayout }: TabButtonProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'inverse' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={options.tabBarAccessibilityLabel ?? options.title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={options.title}
      onPress={onPress}
      onLayout={event => onLayout(event.nativeEvent.layout)}
      className="min-h-[52px] min-w-11 shrink grow items-center justify-center gap-0.5 px-1 active:opacity-70"
    >
      {options.tabBarIcon?.({ focused: isSelected, color: palette[color], size: 20 })}
      <ThemedText
        variant="footnote"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {options.title}
      </ThemedText>
      {options.tabBarBadge !== undefined && (
        <CountBadge count={options.tabBarBadge} className="absolute left-1/2 top-0.5 ml-1" />
      )}
    </Pressable>
  );
}

export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [layoutByRouteKey, setLayoutByRouteKey] = useState<Record<string, LayoutRectangle>>({});
  const selectedKey = state.routes[state.index]?.key ?? '';
  const selectedLayout = layoutByRouteKey[selectedKey];

  function selectTab(route: { key: string; name: string }): void {
    if (
      !navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
        .defaultPrevented
    ) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      pointerEvents="box-none"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 items-center px-2"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}
    >
      <BackgroundFade />
      <View className="w-full max-w-[358px] rounded-[28px] bg-surface p-1" style={ELEVATION.high}>
        <View role="tablist" className="flex-row">
          {selectedLayout && <SelectionIndicator layout={selectedLayout} />}
          {state.routes.map(route => (
            <TabButton
              key={route.key}
              options={descriptors[route.key]?.options ?? {}}
              isSelected={route.key === selectedKey}
              onPress={() => selectTab(route)}
              onLayout={layout =>
                setLayoutByRouteKey(layouts => ({ ...layouts, [route.key]: layout }))
              }
            />
          ))}
        </View>
      </View>
    </View>
  );
}
