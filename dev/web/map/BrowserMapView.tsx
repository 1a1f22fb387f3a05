import { type ComponentType, lazy, type ReactElement, Suspense, useEffect } from 'react';
import type { MapViewProps } from '../../../services/ports/MapView';

function FailedMapView({ onError }: MapViewProps): null {
  useEffect(() => onError(), [onError]);
  return null;
}

// MapLibre is about 1 MB, so it loads with the first map instead of at launch.
const MapLibreView = lazy<ComponentType<MapViewProps>>(() =>
  import('./MapLibreView').catch(() => ({ default: FailedMapView })),
);

export default function BrowserMapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <MapLibreView {...props} />
    </Suspense>
  );
}
