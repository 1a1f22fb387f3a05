import { ALMATY } from './almaty.ts';
import { ASTANA } from './astana.ts';
import type { CityGeography } from './types.ts';

/** The geometry derives from OpenStreetMap (ODbL), so a map that draws it must show this credit. */
export const GEOGRAPHY_ATTRIBUTION = '© OpenStreetMap contributors';

/**
 * Schematics of the city centres, accurate to about 300 m. Most translations of the names are
 * model-written.
 */
export const CITY_GEOGRAPHIES: CityGeography[] = [ALMATY, ASTANA];
