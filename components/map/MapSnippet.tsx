import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import type { Coordinates } from '../../shared/contract/common';
import CenterPin from './CenterPin';
import MapCanvas from './MapCanvas';

/** Shows about 2 km across a phone's width. */
const SNIPPET_ZOOM = 13.4;

interface MapSnippetProps {
  point: Coordinates;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onError: () => void;
}

/** A small static map with a pin on `point`. */
export default function MapSnippet({
  point: { lat, lon },
  icon,
  action,
  onError,
}: MapSnippetProps): ReactElement {
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: SNIPPET_ZOOM }), [lat, lon]);
  return (
    <View className="h-40 overflow-hidden rounded-field bg-surface-muted">
      <View aria-hidden pointerEvents="none" className="flex-1">
        <MapCanvas targetCamera={camera} markers={[]} bottomInset={0} onError={onError} />
      </View>
      <CenterPin icon={icon} />
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="absolute inset-0 active:bg-black/10"
        />
      )}
    </View>
  );
}
