import type { CatalogQuery } from '../../../shared/contract/catalog.ts';
import { type Diet, DIETS } from '../../../shared/contract/offers.ts';
import { EARTH_RADIUS_KM } from '../../../shared/rules/geo.ts';
import { DAY_MS, getLocalDayStart } from '../../../shared/rules/time.ts';
import type { SqlParameters } from './sql-parameters.ts';
import { toSearchQuery } from './text-search.ts';
import { buildLiveOfferCondition, VISIBLE_LOCATION_CONDITION } from './visibility-sql.ts';

export interface CatalogRequest<Query extends CatalogQuery = CatalogQuery> {
  query: Query;
  userId: string;
  now: Date;
  utcOffsetMinutes: number;
}

const SATISFYING_DIETS: Record<Diet, Diet[]> = {
  halal: ['halal'],
  vegetarian: ['vegetarian', 'vegan'],
  vegan: ['vegan'],
};

/** Converts a great-circle distance to the distance between two unit vectors. */
function toChordLength(distanceKm: number): number {
  return 2 * Math.sin(Math.min(distanceKm / EARTH_RADIUS_KM, Math.PI) / 2);
}

function getDayStart({ query, now, utcOffsetMinutes }: CatalogRequest): Date | undefined {
  if (query.day === undefined) {
    return undefined;
  }
  const todayStartMs = getLocalDayStart(now.getTime(), utcOffsetMinutes);
  return new Date(query.day === 'today' ? todayStartMs : todayStartMs + DAY_MS);
}

/** Returns the buyer's position as a unit vector. The sub-select evaluates it only once. */
export function bindPosition(parameters: SqlParameters, { lat, lon }: CatalogQuery): string {
  const coordinates = [lat, lon].map(value => parameters.bindValue(value, 'float8'));
  return `(SELECT to_unit_vector(${coordinates.join(', ')}))`;
}

/** Returns the visibility rule and the filters that apply to the row aliased `offer`. */
export function buildOfferCondition(parameters: SqlParameters, request: CatalogRequest): string {
  const { query, now } = request;
  return [
    buildLiveOfferCondition(parameters.bindValue(now, 'timestamptz')),
    parameters.bindFilter(
      query.category,
      'text[]',
      categories => `offer.contents_category = ANY(${categories})`,
    ),
    parameters.bindFilter(query.minPrice, 'bigint', price => `offer.price_kzt >= ${price}`),
    parameters.bindFilter(query.maxPrice, 'bigint', price => `offer.price_kzt <= ${price}`),
    parameters.bindFilter(
      query.availableNow ? now : undefined,
      'timestamptz',
      time => `offer.pickup_start <= ${time}`,
    ),
    parameters.bindFilter(
      getDayStart(request),
      'timestamptz',
      dayStart => `offer.pickup_end > (SELECT ${dayStart})
        AND offer.pickup_start < ${dayStart} + interval '24 hours'`,
    ),
    ...DIETS.map(diet =>
      parameters.bindFilter(
        query.diet?.includes(diet) ? SATISFYING_DIETS[diet] : undefined,
        'text[]',
        diets => `offer.diets && ${diets}`,
      ),
    ),
    parameters.bindFilter(
      toSearchQuery(query.q),
      'tsquery',
      searchQuery => `offer.search_vector @@ ${searchQuery}`,
    ),
  ].join(' AND ');
}

/** Returns the visibility rule and the filters that apply to the row aliased `location`. */
export function buildLocationCondition(
  parameters: SqlParameters,
  { query, userId }: CatalogRequest,
): string {
  const position = bindPosition(parameters, query);
  const maxChordLength =
    query.maxDistanceKm === undefined ? undefined : toChordLength(query.maxDistanceKm);
  return [
    VISIBLE_LOCATION_CONDITION,
    parameters.bindFilter(
      query.locationCategory,
      'text[]',
      categories => `location.category = ANY(${categories})`,
    ),
    parameters.bindFilter(query.minRating, 'float8', rating => `location.rating_avg >= ${rating}`),
    parameters.bindFilter(
      query.favorites ? userId : undefined,
      'uuid',
      id => `location.id = ANY(ARRAY(SELECT location_id FROM favorites WHERE user_id = ${id}))`,
    ),
    parameters.bindFilter(
      maxChordLength,
      'float8',
      chordLength => `location.unit_vector <-> ${position} <= ${chordLength}`,
    ),
    // This bounding box is redundant but indexable. A search omits it, because the planner would
    // prefer it to the search index even when it covers the whole city.
    parameters.bindFilter(
      query.q ? undefined : maxChordLength,
      'float8',
      chordLength => `location.unit_vector <@ cube_enlarge(${position}, ${chordLength}, 3)`,
    ),
  ].join(' AND ');
}
