import type { OfferSort, SortDirection } from '../../../shared/contract/catalog.ts';
import { type Cursor, decodeCursor, type PageQueryDto } from '../common/pagination.ts';
import type { CatalogOfferRow } from './catalog-rows.ts';
import type { SqlParameters } from './sql-parameters.ts';

export type SortedOfferRow = CatalogOfferRow & { sortKey: number | Date };

interface SortDefinition {
  column: string;
  sqlType: string;
  /** Must accept any cursor's `sortKey`: a client can send the cursor of another sort. */
  toSqlValue: (sortKey: number) => number | Date;
}

/** No sort key depends on the stock, so a sale never moves an offer between pages. */
const SORT_DEFINITIONS: Record<OfferSort, SortDefinition> = {
  distance: { column: 'chord_length', sqlType: 'float8', toSqlValue: sortKey => sortKey },
  price: { column: 'offer.price_kzt', sqlType: 'bigint', toSqlValue: Math.trunc },
  pickupStart: {
    column: 'offer.pickup_start',
    sqlType: 'timestamptz',
    toSqlValue: sortKey => new Date(Math.max(0, sortKey)),
  },
};

interface Keyset {
  sortColumn: string;
  cursorCondition: string;
  orderBy: string;
  limit: string;
}

export function buildKeyset(
  parameters: SqlParameters,
  { sort, direction, cursor, limit }: PageQueryDto & { sort: OfferSort; direction: SortDirection },
): Keyset {
  const { column, sqlType, toSqlValue } = SORT_DEFINITIONS[sort];
  let cursorCondition = 'true';
  if (cursor !== undefined) {
    const { sortKey, id } = decodeCursor(cursor);
    const cursorKey = parameters.bindValue(toSqlValue(sortKey), sqlType);
    const cursorId = parameters.bindValue(id, 'uuid');
    const operator = direction === 'asc' ? '>' : '<';
    cursorCondition = `(${column}, offer.id) ${operator} (${cursorKey}, ${cursorId})`;
  }
  return {
    sortColumn: column,
    cursorCondition,
    orderBy: `${column} ${direction}, offer.id ${direction}`,
    limit: parameters.bindValue(limit + 1, 'integer'),
  };
}

export function getOfferCursor(row: SortedOfferRow): Cursor {
  return { sortKey: Number(row.sortKey), id: row.id };
}
