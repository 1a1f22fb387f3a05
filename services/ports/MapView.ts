import type { ReactElement } from 'react';
import type { Coordinates, Language } from '../../shared/contract/common';
import type { MapCamera } from '../../utils/mapProjection';

export const CAMERA_ANIMATION_MS = 450;

export interface MapMarker {
  id: string;
  point: Coordinates;
  /** The part of `element` that is placed on `point`. */
  anchor: 'center' | 'bottom';
  /** Draws the marker above the others. */
  isRaised?: boolean;
  /** Lets touches through to the markers and the map below. */
  ignoresTouches?: boolean;
  /** Handles its own presses, which do not reach the map's `onPress`. */
  element: ReactElement;
}

/** A north-up map that fills its parent. It positions markers and makes no camera decisions. */
export interface MapViewProps {
  /** The initial camera. The map animates to each new object, even one with equal values. */
  targetCamera: MapCamera;
  markers: MapMarker[];
  language: Language;
  colorScheme: 'light' | 'dark';
  /** Height covered by overlays at the bottom. The attribution stays above it. */
  bottomInset: number;
  /** Called on every frame of a gesture or animation. */
  onCameraChange?: (camera: MapCamera) => void;
  onPress?: (point: Coordinates) => void;
  /** Called when no map can be drawn, but not for a missing tile. */
  onError: () => void;
}
