import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useCitiesQuery } from '../../../hooks/cities/useCitiesQuery';
import { CAMERA_ANIMATION_MS, type MapViewProps } from '../../../services/ports/MapView';
import { fromLonLat, MAX_ZOOM, MIN_ZOOM, toLonLat } from '../../../utils/mapProjection';
import { GEOGRAPHY_ATTRIBUTION } from '../../geography/cities';
import MapLibreMarker from './MapLibreMarker';
import { buildSchematicStyle } from './schematicStyle';
import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';

const SCHEMATIC_LABELS = { en: 'Schematic', ru: 'Схема', kk: 'Сызба' };

export default function MapLibreView({
  targetCamera,
  markers,
  language,
  colorScheme,
  bottomInset,
  onCameraChange,
  onPress,
  onError,
}: MapViewProps): ReactElement {
  const cities = useCitiesQuery().data;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();

  const reportCamera = useEffectEvent(({ target }: { target: MapLibreMap }) =>
    onCameraChange?.({ center: fromLonLat(target.getCenter().toArray()), zoom: target.getZoom() }),
  );

  const reportPress = useEffectEvent(({ target, originalEvent, lngLat }: MapMouseEvent) => {
    if (originalEvent.target === target.getCanvas()) {
      onPress?.(fromLonLat(lngLat.toArray()));
    }
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    try {
      return new MapLibreMap({
        container,
        center: toLonLat(targetCamera.center),
        zoom: targetCamera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        keyboard: false,
        fadeDuration: 0,
      });
    } catch {
      // The constructor throws when the browser has no WebGL.
      onError();
    }
  });

  useEffect(() => {
    const instance = createMap(containerRef.current!);
    if (!instance) {
      return;
    }
    instance.touchZoomRotate.disableRotation();
    // The markers carry the accessible content; the canvas is a picture.
    ['role', 'aria-label', 'tabindex'].forEach(name => instance.getCanvas().removeAttribute(name));
    instance.on('move', event => reportCamera(event));
    instance.on('click', event => reportPress(event));
    instance.on('render', () => instance.getContainer().setAttribute('aria-busy', 'true'));
    instance.on('idle', () => instance.getContainer().setAttribute('aria-busy', 'false'));
    setMap(instance);
    return () => instance.remove();
  }, []);

  useEffect(() => {
    map?.getContainer().setAttribute('aria-busy', 'true');
    map?.setStyle(buildSchematicStyle(cities ?? [], language, colorScheme));
    map?.triggerRepaint();
  }, [map, cities, language, colorScheme]);

  useEffect(() => {
    map?.easeTo({
      center: toLonLat(targetCamera.center),
      zoom: targetCamera.zoom,
      duration: CAMERA_ANIMATION_MS,
    });
  }, [map, targetCamera]);

  return (
    <div className="map-view">
      <div ref={containerRef} aria-busy />
      <div className="map-attribution" style={{ bottom: bottomInset }}>
        {SCHEMATIC_LABELS[language]} · {GEOGRAPHY_ATTRIBUTION}
      </div>
      {map && markers.map(marker => <MapLibreMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
