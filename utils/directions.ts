import type { Coordinates } from '../shared/contract/common';

export type DirectionsProvider = 'twoGis' | 'yandex' | 'google' | 'apple';

/** Ordered by use in Kazakhstan. */
export function listDirectionsProviders(platform: string): DirectionsProvider[] {
  const providers: DirectionsProvider[] = ['twoGis', 'yandex', 'google'];
  return platform === 'android' ? providers : [...providers, 'apple'];
}

/** Returns an HTTPS link, which works whether or not the provider's app is installed. */
export function buildDirectionsUrl(provider: DirectionsProvider, destination: Coordinates): string {
  const lat = destination.lat.toFixed(6);
  const lon = destination.lon.toFixed(6);
  switch (provider) {
    case 'twoGis':
      // 2GIS is the only provider that takes the longitude first.
      return `https://2gis.kz/routeSearch/rsType/car/to/${lon},${lat}`;
    case 'yandex':
      return `https://yandex.kz/maps/?rtext=~${lat},${lon}`;
    case 'google':
      return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`;
    case 'apple':
      return `https://maps.apple.com/?daddr=${lat},${lon}`;
  }
}
