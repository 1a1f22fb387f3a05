/*
 * A bounded scan reads a fixed number of rows in index order and filters them, so its cost is
 * independent of the catalog's size. Its result is always a prefix of the requested page.
 *
 * The statements are prepared, and one plan has to suit every filter. `coalesce` and the
 * sub-selects in LIMIT hide selectivity from the planner, which then always reads in index order.
 * `OFFSET 0` keeps a lateral lookup from becoming a hash join.
 */
import { decodeCursor } from '../common/pagination.ts';
import {
  bindPosition,
  buildLocationCondition,
  buildOfferCondition,
  type CatalogRequest,
} from './catalog-conditions.ts';
import type { OfferListQueryDto } from './dto/catalog-query.dto.ts';
import { buildKeyset } from './offer-keyset.ts';
import { SqlParameters, type SqlStatement } from './sql-parameters.ts';

/** Enough to fill a default page when about 3% of the offers match. */
export const MAX_SCANNED_OFFER_COUNT = 700;
export const MAX_SCANNED_LOCATION_COUNT = 200;

/** `xmin` is the id of the transaction that wrote a row, so any update changes the version. */
export const ROW_VERSION_COLUMN = `concat_ws(':', offer.id, offer.xmin, location.xmin) AS version`;

function buildOfferScan(request: CatalogRequest<OfferListQueryDto>, columns: string): SqlStatement {
  const parameters = new SqlParameters();
  const { sortColumn, cursorCondition, orderBy, limit } = buildKeyset(parameters, request.query);
  const cityId = parameters.bindValue(request.query.cityId, 'text');
  const text = `
    SELECT ${columns}, ${sortColumn} AS "sortKey"
    FROM (
      SELECT *, xmin FROM offers offer
      WHERE status = 'live' AND city_id = (SELECT ${cityId}) AND ${cursorCondition}
      ORDER BY ${orderBy} LIMIT (SELECT ${MAX_SCANNED_OFFER_COUNT})
    ) offer
    CROSS JOIN LATERAL (
      SELECT *, xmin FROM locations WHERE id = offer.location_id OFFSET 0
    ) location
    WHERE coalesce(${buildOfferCondition(parameters, request)}, false)
      AND coalesce(${buildLocationCondition(parameters, request)}, false)
    ORDER BY ${orderBy} LIMIT (SELECT ${limit})`;
  return { text, values: parameters.values };
}

/** `WITH TIES` keeps the locations at one point together, because their offers interleave. */
function buildNearestLocationScan(
  request: CatalogRequest<OfferListQueryDto>,
  columns: string,
): SqlStatement {
  const { query } = request;
  const parameters = new SqlParameters();
  const { sortColumn, cursorCondition, orderBy, limit } = buildKeyset(parameters, query);
  const cityId = parameters.bindValue(query.cityId, 'text');
  const chordLength = `unit_vector <-> ${bindPosition(parameters, query)}`;
  const minChordLength = query.cursor === undefined ? 0 : decodeCursor(query.cursor).sortKey;
  const text = `
    SELECT ${columns}, ${sortColumn} AS "sortKey"
    FROM (
      SELECT *, xmin, ${chordLength} AS chord_length FROM locations
      WHERE status = 'active' AND coalesce(city_id = ${cityId}
        AND ${chordLength} >= ${parameters.bindValue(minChordLength, 'float8')}, false)
      ORDER BY chord_length FETCH FIRST (SELECT ${MAX_SCANNED_LOCATION_COUNT}) ROWS WITH TIES
    ) location
    CROSS JOIN LATERAL (
      SELECT *, xmin FROM offers WHERE status = 'live' AND location_id = location.id OFFSET 0
    ) offer
    WHERE coalesce(${buildOfferCondition(parameters, request)}, false)
      AND coalesce(${buildLocationCondition(parameters, request)}, false)
      AND ${cursorCondition}
    ORDER BY ${orderBy} LIMIT (SELECT ${limit})`;
  return { text, values: parameters.values };
}

export function buildBoundedScanStatement(
  request: CatalogRequest<OfferListQueryDto>,
  columns: string,
): SqlStatement {
  return request.query.sort === 'distance'
    ? buildNearestLocationScan(request, columns)
    : buildOfferScan(request, columns);
}
