import type { Coordinates } from '../shared/contract/common';

const COORDINATES_PATTERN = /^(\d{2}[.,]\d+)°?[\s,;]+(\d{2}[.,]\d+)°?$/;

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Parses a latitude and a longitude as map apps copy them, with a decimal point or comma. */
export function parseCoordinates(text: string): Coordinates | null {
  const [, lat, lon] = COORDINATES_PATTERN.exec(text.replace(/[()]/g, '').trim()) ?? [];
  return lat && lon
    ? { lat: Number(lat.replace(',', '.')), lon: Number(lon.replace(',', '.')) }
    : null;
}
