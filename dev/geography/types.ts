import type { Language } from '../../shared/contract/common.ts';

/** GeoJSON axis order. */
export type Position = [lon: number, lat: number];

export interface Bounds {
  southWest: Position;
  northEast: Position;
}

interface NamedFeature {
  names: Record<Language, string>;
}

export interface PointFeature extends NamedFeature {
  position: Position;
}

export interface LineFeature extends NamedFeature {
  path: Position[];
}

/** House numbers increase from the first position of `path`. */
export interface Street extends LineFeature {
  roadClass: 'major' | 'minor';
}

export interface AreaFeature extends NamedFeature {
  /** An ellipse is inscribed in `bounds`. */
  shape: 'rectangle' | 'ellipse';
  bounds: Bounds;
}

export interface CityGeography {
  cityId: string;
  bounds: Bounds;
  streets: Street[];
  rivers: LineFeature[];
  parks: AreaFeature[];
  lakes: AreaFeature[];
  /** In line order. */
  metroStations: PointFeature[];
  landmarks: PointFeature[];
}
