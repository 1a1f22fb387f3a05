import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fromLonLat, MAX_ZOOM, MIN_ZOOM, toLonLat } from '../../../utils/mapProjection';
import { CAMERA_ANIMATION_MS, type MapViewProps } from '../../ports/MapView';

/** `localizeLabels` has no effect on the Mapbox Standard style. */
const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};
/** Mapbox has no Kazakh label locale, and its iOS SDK rejects `kk`. */
const LABEL_LOCALES = { en: { locale: 'en' }, ru: { locale: 'ru' }, kk: { locale: 'ru' } };
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

function MapboxMapView({
  targetCamera,
  markers,
  language,
  colorScheme,
  bottomInset,
  onCameraChange,
  onPress,
  onError,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialCamera] = useState(targetCamera);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;

  // `MapView` mounts its children after its first layout, so an earlier command would be lost.
  useEffect(() => {
    if (isStyleLoaded && targetCamera !== initialCamera) {
      cameraRef.current?.setCamera({
        centerCoordinate: toLonLat(targetCamera.center),
        zoomLevel: targetCamera.zoom,
        animationMode: 'easeTo',
        animationDuration: CAMERA_ANIMATION_MS,
      });
    }
  }, [isStyleLoaded, targetCamera, initialCamera]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      localizeLabels={LABEL_LOCALES[language]}
      // Android cannot clip a SurfaceView to rounded corners or animate it with its screen.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom: ornamentBottom }}
      onCameraChanged={({ properties: { center, zoom } }) => {
        // Until the style loads, events can describe the SDK's default camera.
        if (isStyleLoaded) {
          onCameraChange?.({ center: fromLonLat(center), zoom });
        }
      }}
      onPress={({ geometry }) => onPress?.(fromLonLat(geometry.coordinates))}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onMapLoadingError={() => {
        // After the style has loaded, this event reports individual tiles.
        if (!isStyleLoaded) {
          onError();
        }
      }}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{
          centerCoordinate: toLonLat(initialCamera.center),
          zoomLevel: initialCamera.zoom,
        }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {markers.map(({ id, point, anchor, isRaised, ignoresTouches, element }) => (
        <MarkerView
          key={id}
          coordinate={toLonLat(point)}
          anchor={ANCHORS[anchor]}
          isSelected={isRaised}
          pointerEvents={ignoresTouches ? 'none' : 'auto'}
          allowOverlap
        >
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Returns null without a token: on Android even `setTelemetryEnabled` requires one. */
export function createMapboxMapView(
  accessToken: string | undefined,
): ComponentType<MapViewProps> | null {
  if (!accessToken) {
    return null;
  }
  // Calls to one native module run in order, so the token is set first.
  void setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return MapboxMapView;
}
