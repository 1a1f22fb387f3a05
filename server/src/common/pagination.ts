import { Type } from 'class-transformer';
import { IsInt, IsString, isUUID, Max, Min } from 'class-validator';
import type { SelectQueryBuilder } from 'typeorm';
import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '../../../shared/contract/common.ts';
import { createInvalidFieldError } from './domain-error.ts';
import { OptionalField } from './dto-fields.ts';

/** Keeps a decoded sort key inside the range of `Date` and `timestamptz`. */
const MAX_SORT_KEY = Date.UTC(9999, 0);

/** Keyset position: the sort key and id of the last row on the previous page. */
export interface Cursor {
  sortKey: number;
  id: string;
}

export class PageQueryDto implements PageQuery {
  @Type(() => Number)
  @IsInt()
  @Min(1)
  @Max(MAX_PAGE_SIZE)
  limit: number = DEFAULT_PAGE_SIZE;

  @OptionalField()
  @IsString()
  cursor?: string;
}

function encodeCursor({ sortKey, id }: Cursor): string {
  return Buffer.from(`${sortKey}:${id}`).toString('base64url');
}

export function decodeCursor(encoded: string): Cursor {
  const [sortKeyText, id = ''] = Buffer.from(encoded, 'base64url').toString().split(':');
  const sortKey = Number(sortKeyText);
  const isValid = Math.abs(sortKey) <= MAX_SORT_KEY && isUUID(id);
  if (!isValid) {
    throw createInvalidFieldError('cursor');
  }
  return { sortKey, id };
}

/** `rows` must be fetched with `limit + 1`: the extra row signals that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? encodeCursor(getCursor(lastItem)) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** Paginates a query by a timestamp column of its main entity. */
export async function fetchPageByTimestamp<
  Column extends string,
  Entity extends { id: string } & Record<Column, Date>,
>(
  builder: SelectQueryBuilder<Entity>,
  column: Column,
  direction: 'ASC' | 'DESC',
  { limit, cursor }: PageQueryDto,
): Promise<Page<Entity>> {
  const sortColumn = `${builder.alias}.${column}`;
  const idColumn = `${builder.alias}.id`;
  if (cursor !== undefined) {
    const { sortKey, id } = decodeCursor(cursor);
    const operator = direction === 'ASC' ? '>' : '<';
    builder.andWhere(`(${sortColumn}, ${idColumn}) ${operator} (:cursorTime, :cursorId)`, {
      cursorTime: new Date(Math.max(0, sortKey)),
      cursorId: id,
    });
  }
  const rows = await builder
    .orderBy(sortColumn, direction)
    .addOrderBy(idColumn, direction)
    .limit(limit + 1)
    .getMany();
  return buildPage(rows, limit, row => ({ sortKey: row[column].getTime(), id: row.id }));
}
