import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { City } from '../../../shared/contract/cities';
import { getPointAtOffset, toLonLat } from '../../../utils/mapProjection';
import { CITY_GEOGRAPHIES } from '../../geography/cities';
import type { AreaFeature, CityGeography, PointFeature, Position } from '../../geography/types';

export type FeatureKind =
  | 'grid'
  | 'city'
  | 'park'
  | 'lake'
  | 'river'
  | 'majorStreet'
  | 'minorStreet'
  | 'areaLabel'
  | 'metroStation'
  | 'landmark';

const GRID_HALF_LINE_COUNT = 60;
/** The zoom level at which one pixel is one grid cell, about 220 m. */
const GRID_CELL_ZOOM = 8;
/** Clockwise degrees that align the grid with the city's main streets. */
const GRID_ROTATIONS: Record<string, number> = { almaty: -6, astana: 13 };

function buildFeature(kind: FeatureKind, geometry: Geometry, names = {}): Feature {
  return { type: 'Feature', geometry, properties: { kind, ...names } };
}

function buildPoint(kind: FeatureKind, { position, names }: PointFeature): Feature {
  return buildFeature(kind, { type: 'Point', coordinates: position }, names);
}

function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Chaikin's corner cutting. */
function smoothPath(path: Position[], iterationCount = 3): Position[] {
  if (iterationCount === 0) {
    return path;
  }
  const innerPositions = path
    .slice(1)
    .flatMap((to, index) =>
      [0.25, 0.75].map(fraction => interpolatePosition(path[index]!, to, fraction)),
    );
  return smoothPath([path[0]!, ...innerPositions, path.at(-1)!], iterationCount - 1);
}

/** Draws a superellipse, which gives a rectangle rounded corners. */
function buildArea(kind: FeatureKind, { shape, bounds, names }: AreaFeature): Feature[] {
  const [lon, lat] = interpolatePosition(bounds.southWest, bounds.northEast, 0.5);
  const exponent = shape === 'ellipse' ? 1 : 0.25;
  const applyExponent = (value: number): number => Math.sign(value) * Math.abs(value) ** exponent;
  const ring = Array.from({ length: 97 }, (_, index) => {
    const angle = ((index % 96) * Math.PI) / 48;
    return [
      lon + (bounds.northEast[0] - lon) * applyExponent(Math.cos(angle)),
      lat + (bounds.northEast[1] - lat) * applyExponent(Math.sin(angle)),
    ];
  });
  return [
    buildFeature(kind, { type: 'Polygon', coordinates: [ring] }),
    buildPoint('areaLabel', { position: [lon, lat], names }),
  ];
}

/** A background texture that makes panning and zooming visible. Its lines are not real streets. */
function buildGrid(city: City): Feature {
  const angle = ((GRID_ROTATIONS[city.id] ?? 0) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const camera = { center: city, zoom: GRID_CELL_ZOOM };
  const getPosition = (x: number, y: number): Position =>
    toLonLat(getPointAtOffset({ x: x * cos - y * sin, y: x * sin + y * cos }, camera));
  const extent = GRID_HALF_LINE_COUNT;
  const coordinates = Array.from({ length: 2 * extent + 1 }, (_, index) => index - extent).flatMap(
    offset => [
      [getPosition(offset, -extent), getPosition(offset, extent)],
      [getPosition(-extent, offset), getPosition(extent, offset)],
    ],
  );
  return buildFeature('grid', { type: 'MultiLineString', coordinates });
}

function buildGeographyFeatures(geography: CityGeography): Feature[] {
  return [
    ...geography.parks.flatMap(park => buildArea('park', park)),
    ...geography.lakes.flatMap(lake => buildArea('lake', lake)),
    ...geography.rivers.map(({ path, names }) =>
      buildFeature('river', { type: 'LineString', coordinates: smoothPath(path) }, names),
    ),
    ...geography.streets.map(({ roadClass, path, names }) =>
      buildFeature(`${roadClass}Street`, { type: 'LineString', coordinates: path }, names),
    ),
    ...geography.metroStations.map(station => buildPoint('metroStation', station)),
    ...geography.landmarks.map(landmark => buildPoint('landmark', landmark)),
  ];
}

/** A city without a schematic gets only the grid and its name. */
export function buildSchematicFeatures(cities: City[]): FeatureCollection {
  const plainCities = cities.filter(
    city => !CITY_GEOGRAPHIES.some(({ cityId }) => cityId === city.id),
  );
  return {
    type: 'FeatureCollection',
    features: [
      ...cities.map(buildGrid),
      ...plainCities.map(city =>
        buildPoint('city', { position: toLonLat(city), names: city.names }),
      ),
      ...CITY_GEOGRAPHIES.flatMap(buildGeographyFeatures),
    ],
  };
}
