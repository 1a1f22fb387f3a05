import type {
  ExpressionSpecification,
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { MapViewProps } from '../../../services/ports/MapView';
import type { City } from '../../../shared/contract/cities';
import type { Language } from '../../../shared/contract/common';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../../theme/palette';
import { FONT_FAMILIES } from '../../../theme/typography';
import { buildSchematicFeatures, type FeatureKind } from './schematicFeatures';

const SOURCE_ID = 'schematic';

const COLORS = {
  light: {
    ground: '#F0E9DE',
    grid: '#F7F2EA',
    street: LIGHT_PALETTE.surface,
    streetCasing: '#E2D7C7',
    park: '#D3E0C4',
    water: '#B5D4E6',
    label: LIGHT_PALETTE.muted,
    parkLabel: LIGHT_PALETTE.success,
    waterLabel: LIGHT_PALETTE.info,
    metro: LIGHT_PALETTE.danger,
  },
  dark: {
    ground: DARK_PALETTE.background,
    grid: '#1F1916',
    street: DARK_PALETTE.divider,
    streetCasing: '#120E0C',
    park: DARK_PALETTE.successTint,
    water: '#234053',
    label: DARK_PALETTE.muted,
    parkLabel: DARK_PALETTE.success,
    waterLabel: DARK_PALETTE.info,
    metro: DARK_PALETTE.danger,
  },
};

type LabelLayout = SymbolLayerSpecification['layout'];

const ALONG_LINE: LabelLayout = { 'symbol-placement': 'line', 'symbol-spacing': 280 };
const BELOW_POINT: LabelLayout = { 'text-anchor': 'top', 'text-offset': [0, 0.6] };

function selectFeatures(kind: FeatureKind): { source: string; filter: FilterSpecification } {
  return { source: SOURCE_ID, filter: ['==', ['get', 'kind'], kind] };
}

function scaleWithZoom(cityValue: number, streetValue: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 10, cityValue, 17, streetValue];
}

function buildFillLayer(kind: FeatureKind, color: string): LayerSpecification {
  return { id: kind, type: 'fill', ...selectFeatures(kind), paint: { 'fill-color': color } };
}

function buildLineLayer(
  kind: FeatureKind,
  color: string,
  width: ExpressionSpecification,
  id: string = kind,
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...selectFeatures(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** The style has no `glyphs` URL, so MapLibre draws labels with the page's fonts. */
export function buildSchematicStyle(
  cities: City[],
  language: Language,
  colorScheme: MapViewProps['colorScheme'],
): StyleSpecification {
  const colors = COLORS[colorScheme];

  function buildDotLayer(kind: FeatureKind, color: string, minzoom: number): LayerSpecification {
    return {
      id: kind,
      type: 'circle',
      ...selectFeatures(kind),
      minzoom,
      paint: {
        'circle-radius': scaleWithZoom(1.5, 5),
        'circle-color': colors.ground,
        'circle-stroke-color': color,
        'circle-stroke-width': scaleWithZoom(1.2, 3),
      },
    };
  }

  function buildLabelLayer(
    kind: FeatureKind,
    color: string,
    minzoom: number,
    layout?: LabelLayout,
  ): LayerSpecification {
    return {
      id: `${kind}Text`,
      type: 'symbol',
      ...selectFeatures(kind),
      minzoom,
      layout: {
        'text-field': ['get', language],
        'text-font': [FONT_FAMILIES.regular],
        'text-size': scaleWithZoom(10.5, 14),
        'text-max-width': 8,
        ...layout,
      },
      paint: { 'text-color': color, 'text-halo-color': colors.ground, 'text-halo-width': 1 },
    };
  }

  return {
    version: 8,
    transition: { duration: 0 },
    sources: { [SOURCE_ID]: { type: 'geojson', data: buildSchematicFeatures(cities) } },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colors.ground } },
      { ...buildLineLayer('grid', colors.grid, scaleWithZoom(0.4, 10)), minzoom: 10.5 },
      buildFillLayer('park', colors.park),
      buildFillLayer('lake', colors.water),
      buildLineLayer('river', colors.water, scaleWithZoom(2, 26)),
      buildLineLayer('minorStreet', colors.streetCasing, scaleWithZoom(1.8, 23), 'minorCasing'),
      buildLineLayer('majorStreet', colors.streetCasing, scaleWithZoom(3.4, 35), 'majorCasing'),
      buildLineLayer('minorStreet', colors.street, scaleWithZoom(1, 20)),
      buildLineLayer('majorStreet', colors.street, scaleWithZoom(2.2, 32)),
      buildDotLayer('landmark', colors.label, 11),
      buildDotLayer('metroStation', colors.metro, 10),
      // Where labels collide, the later layer wins.
      buildLabelLayer('river', colors.waterLabel, 11, ALONG_LINE),
      buildLabelLayer('minorStreet', colors.label, 12, ALONG_LINE),
      buildLabelLayer('majorStreet', colors.label, 10, ALONG_LINE),
      buildLabelLayer('areaLabel', colors.parkLabel, 11),
      buildLabelLayer('landmark', colors.label, 11, BELOW_POINT),
      buildLabelLayer('metroStation', colors.metro, 12.5, BELOW_POINT),
      buildLabelLayer('city', colors.label, 0, {
        'text-size': 20,
        'text-letter-spacing': 0.12,
        'text-transform': 'uppercase',
        'text-max-width': 20,
      }),
    ],
  };
}
