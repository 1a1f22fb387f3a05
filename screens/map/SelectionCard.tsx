import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import IconButton from '../../components/IconButton';
import type { MapSelection } from '../../hooks/map/useMapSelection';
import { ELEVATION } from '../../theme/elevation';
import PinCard from './PinCard';

const SLIDE_DISTANCE = 48;
const SLIDE_SPRING = { duration: 260, dampingRatio: 1 };

interface SelectionCardProps {
  location: MapSelection['location'];
  onClose: () => void;
}

export default function SelectionCard({ location, onClose }: SelectionCardProps): ReactElement {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, SLIDE_SPRING));
  }, [progress]);

  return (
    <Animated.View style={animatedStyle}>
      <View aria-live="polite" className="mb-2.5 rounded-card" style={ELEVATION.high}>
        <PinCard location={location} variant="overlay" />
        <IconButton
          icon={X}
          color="muted"
          label={t('common.close')}
          onPress={onClose}
          className="absolute right-0.5 top-0.5"
        />
      </View>
    </Animated.View>
  );
}
