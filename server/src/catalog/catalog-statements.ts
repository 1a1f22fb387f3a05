import type { PageQueryDto } from '../common/pagination.ts';
import {
  bindPosition,
  buildLocationCondition,
  buildOfferCondition,
  type CatalogRequest,
} from './catalog-conditions.ts';
import { CATALOG_OFFER_COLUMNS, MAP_PIN_COLUMNS } from './catalog-rows.ts';
import type { OfferListQueryDto } from './dto/catalog-query.dto.ts';
import { buildKeyset } from './offer-keyset.ts';
import { SqlParameters, type SqlStatement } from './sql-parameters.ts';
import { buildLiveOfferCondition, VISIBLE_LOCATION_CONDITION } from './visibility-sql.ts';

const OFFERS_WITH_LOCATIONS =
  'offers offer JOIN locations location ON location.id = offer.location_id';

export const OFFER_DETAIL_SQL = `
  SELECT ${CATALOG_OFFER_COLUMNS} FROM ${OFFERS_WITH_LOCATIONS}
  WHERE offer.id = $1 AND offer.status <> 'draft' AND ${VISIBLE_LOCATION_CONDITION}`;

function buildCatalogCondition(parameters: SqlParameters, request: CatalogRequest): string {
  return `offer.city_id = ${parameters.bindValue(request.query.cityId, 'text')}
    AND ${buildOfferCondition(parameters, request)}
    AND ${buildLocationCondition(parameters, request)}`;
}

export function buildOfferPageStatement(request: CatalogRequest<OfferListQueryDto>): SqlStatement {
  const parameters = new SqlParameters();
  const { sortColumn, cursorCondition, orderBy, limit } = buildKeyset(parameters, request.query);
  const position = bindPosition(parameters, request.query);
  const text = `
    SELECT ${CATALOG_OFFER_COLUMNS}, ${sortColumn} AS "sortKey"
    FROM ${OFFERS_WITH_LOCATIONS}
    CROSS JOIN LATERAL (SELECT location.unit_vector <-> ${position} AS chord_length) distance
    WHERE ${buildCatalogCondition(parameters, request)} AND ${cursorCondition}
    ORDER BY ${orderBy} LIMIT ${limit}`;
  return { text, values: parameters.values };
}

export function buildOfferCountStatement(request: CatalogRequest): SqlStatement {
  const parameters = new SqlParameters();
  const text = `
    SELECT count(*)::integer FROM ${OFFERS_WITH_LOCATIONS}
    WHERE ${buildCatalogCondition(parameters, request)}`;
  return { text, values: parameters.values };
}

export function buildMapPinsStatement(request: CatalogRequest): SqlStatement {
  const parameters = new SqlParameters();
  const text = `
    SELECT ${MAP_PIN_COLUMNS} FROM ${OFFERS_WITH_LOCATIONS}
    WHERE ${buildCatalogCondition(parameters, request)}
    GROUP BY location.id ORDER BY location.id`;
  return { text, values: parameters.values };
}

export function buildLocationOffersStatement(
  locationId: string,
  query: PageQueryDto,
  now: Date,
): SqlStatement {
  const parameters = new SqlParameters();
  const { sortColumn, cursorCondition, orderBy, limit } = buildKeyset(parameters, {
    ...query,
    sort: 'pickupStart',
    direction: 'asc',
  });
  const text = `
    SELECT ${CATALOG_OFFER_COLUMNS}, ${sortColumn} AS "sortKey" FROM ${OFFERS_WITH_LOCATIONS}
    WHERE location.id = ${parameters.bindValue(locationId, 'uuid')}
      AND ${buildLiveOfferCondition(parameters.bindValue(now, 'timestamptz'))}
      AND ${cursorCondition}
    ORDER BY ${orderBy} LIMIT ${limit}`;
  return { text, values: parameters.values };
}
