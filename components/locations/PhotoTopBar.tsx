import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationSummary } from '../../shared/contract/locations';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';
import FavoriteButton from './FavoriteButton';

/** The scrim's height as a multiple of the status bar's. */
const SCRIM_HEIGHT_RATIO = 1.8;

interface PhotoTopBarProps {
  title: string;
  /** Adds a background and the title. Otherwise the buttons float over the photo. */
  isOpaque: boolean;
  /** Adds a favorite button for this location. */
  location?: LocationSummary;
}

/** Light status bar icons on a dark gradient, which are legible over any photo. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0" style={{ height }}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="black" stopOpacity={0.6} />
            <Stop offset={1} stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

/** Top bar of a screen that starts with a `PhotoHeader`. */
export default function PhotoTopBar({ title, isOpaque, location }: PhotoTopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const variant = isOpaque ? 'plain' : 'floating';
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-1 px-3 pb-2"
      style={{ paddingTop: top + 8 }}
    >
      {isOpaque ? (
        <View className="absolute inset-0 border-b border-divider bg-background" />
      ) : (
        <StatusBarScrim height={top * SCRIM_HEIGHT_RATIO} />
      )}
      <IconButton
        icon={ChevronLeft}
        variant={variant}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {isOpaque && (
        <ThemedText aria-hidden variant="subtitle" numberOfLines={1} className="flex-1">
          {title}
        </ThemedText>
      )}
      {location && <FavoriteButton location={location} variant={variant} />}
    </View>
  );
}
