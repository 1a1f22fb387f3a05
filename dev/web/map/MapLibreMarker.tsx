import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../services/ports/MapView';

interface MapLibreMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
}

export default function MapLibreMarker({
  map,
  marker: {
    point: { lat, lon },
    anchor,
    isRaised = false,
    ignoresTouches = false,
    element,
  },
}: MapLibreMarkerProps): ReactElement {
  const marker = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor }),
    [anchor],
  );

  useEffect(() => {
    marker.setLngLat([lon, lat]).addTo(map);
    // `addTo` makes the container a button, but `element` has its own role and label.
    marker.getElement().removeAttribute('role');
    marker.getElement().removeAttribute('aria-label');
    return () => {
      marker.remove();
    };
  }, [marker, map, lat, lon]);

  useEffect(() => {
    marker.getElement().classList.toggle('map-marker-raised', isRaised);
    marker.getElement().classList.toggle('map-marker-passive', ignoresTouches);
  }, [marker, isRaised, ignoresTouches]);

  return createPortal(element, marker.getElement());
}
