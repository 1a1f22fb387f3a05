import { clsx } from 'clsx';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { PinCluster } from '../../utils/mapClustering';
import ThemedText from '../ThemedText';
import PinBubble, { MARKER_MAX_FONT_SCALE } from './PinBubble';

const LARGE_CLUSTER_COUNT = 10;

interface ClusterPinProps {
  cluster: PinCluster;
  onPress: () => void;
}

export default function ClusterPin({
  cluster: { kind, pins },
  onPress,
}: ClusterPinProps): ReactElement {
  const { t } = useTranslation();
  const count = pins.length;
  if (kind === 'group') {
    return (
      <PinBubble
        icon={Building}
        tone="info"
        text={t('map.locationCount', { count })}
        accessibilityLabel={t('map.groupTitle', { count })}
        onPress={onPress}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t('map.clusterLabel', { count })}
      onPress={() => onPress()}
      className="rounded-full bg-accent/20 p-1 active:opacity-80"
    >
      <View
        className={clsx(
          'items-center justify-center rounded-full border-2 border-surface bg-accent px-1.5',
          count >= LARGE_CLUSTER_COUNT ? 'h-11 min-w-11' : 'h-9 min-w-9',
        )}
      >
        <ThemedText variant="number" color="inverse" maxFontSizeMultiplier={MARKER_MAX_FONT_SCALE}>
          {count}
        </ThemedText>
      </View>
    </Pressable>
  );
}
