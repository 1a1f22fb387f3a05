import { useEffect, useEffectEvent, useRef } from 'react';
import type { Coordinates } from '../../shared/contract/common';
import {
  centerOnPoint,
  excludeOutliers,
  fitPoints,
  isPointInFrame,
  type MapViewport,
  revealPoint,
  STREET_ZOOM,
} from '../../utils/mapCamera';
import { useCatalogQuery } from '../catalog/useCatalogQuery';
import type { CameraUpdate } from './useMapCamera';
import type { MapSelection } from './useMapSelection';

interface FramingOptions {
  /** Empty until the pins for the current filters have loaded. */
  pins: Coordinates[];
  selection: MapSelection | null;
  viewport: MapViewport;
  selectionViewport: MapViewport;
  moveCamera: (update: CameraUpdate) => void;
}

/**
 * Frames the first pins, frames new search results when none is in view, and keeps the selected
 * pin clear of the overlays. A background refresh never moves the camera.
 */
export function useAutomaticFraming({
  pins,
  selection,
  viewport,
  selectionViewport,
  moveCamera,
}: FramingOptions): void {
  const { lat, lon, ...filters } = useCatalogQuery();
  const resultsKey = pins.length > 0 ? JSON.stringify(filters) : null;
  const hasFramedRef = useRef(false);

  const framePins = useEffectEvent(() => {
    const isFirstResult = !hasFramedRef.current;
    hasFramedRef.current = true;
    if (!selection) {
      moveCamera(camera =>
        isFirstResult || !pins.some(pin => isPointInFrame(pin, camera, viewport))
          ? fitPoints(excludeOutliers(pins), viewport)
          : null,
      );
    }
  });

  const frameSelection = useEffectEvent(() => {
    if (selection) {
      moveCamera(camera =>
        selection.request.source === 'link'
          ? centerOnPoint(selection.location, Math.max(camera.zoom, STREET_ZOOM), selectionViewport)
          : revealPoint(selection.location, camera, selectionViewport),
      );
    }
  });

  useEffect(() => {
    if (resultsKey !== null) {
      framePins();
    }
  }, [resultsKey]);

  useEffect(() => frameSelection(), [selection?.request, selectionViewport]);
}
