/** Buyers see the row aliased `location` only while it and its city are active. */
export const VISIBLE_LOCATION_CONDITION = `location.status = 'active'
  AND location.city_id IN (SELECT id FROM cities WHERE active)`;

/**
 * The row aliased `offer` is on sale at the time bound to `nowPlaceholder`. The sub-select hides
 * that time from the planner, whose statistics are dominated by past offers and predict no rows.
 * `IS TRUE` rules out the index on `pickup_end`, which would be preferred to a selective one.
 */
export function buildLiveOfferCondition(nowPlaceholder: string): string {
  return `offer.status = 'live' AND offer.stock_remaining > 0
    AND (offer.pickup_end > (SELECT CAST(${nowPlaceholder} AS timestamptz))) IS TRUE`;
}
