import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource } from 'typeorm';
import { queryPrepared } from '../common/query-prepared.ts';
import { buildBoundedScanStatement, ROW_VERSION_COLUMN } from './bounded-scan-statements.ts';
import type { CatalogRequest } from './catalog-conditions.ts';
import { CATALOG_OFFER_COLUMNS } from './catalog-rows.ts';
import type { OfferListQueryDto } from './dto/catalog-query.dto.ts';
import { buildOfferPageStatement } from './catalog-statements.ts';
import type { SortedOfferRow } from './offer-keyset.ts';

/** At most about 30 MB, with every text field at its length limit. */
const MAX_CACHED_ROW_COUNT = 5000;

type PageRequest = CatalogRequest<OfferListQueryDto>;
type RowVersion = Pick<SortedOfferRow, 'sortKey'> & { version: string };

/**
 * Fetches the rows of a catalog page. Parsing them is the largest cost of a request, so parsed
 * rows are cached by version. Every request reads the current versions, so no row is ever stale.
 */
@Injectable()
export class OfferPagesService {
  private readonly rowsByVersion = new LRUCache<string, SortedOfferRow>({
    max: MAX_CACHED_ROW_COUNT,
  });

  constructor(private readonly dataSource: DataSource) {}

  /**
   * The bounded scan fills most pages. When it does not, the filters are selective or the list
   * is ending, and a statement planned for these values can use the index of the best filter.
   */
  async fetchPageRows(request: PageRequest): Promise<SortedOfferRow[]> {
    const versions = await this.scanFullPage<RowVersion>(request, ROW_VERSION_COLUMN);
    const rows =
      versions && (this.getCachedRows(versions) ?? (await this.scanAndCacheRows(request)));
    if (rows) {
      return rows;
    }
    const { text, values } = buildOfferPageStatement(request);
    return this.dataSource.query<SortedOfferRow[]>(text, values);
  }

  /** Returns null unless every version is cached. */
  private getCachedRows(versions: RowVersion[]): SortedOfferRow[] | null {
    const rows: SortedOfferRow[] = [];
    for (const { version, sortKey } of versions) {
      const row = this.rowsByVersion.get(version);
      if (!row) {
        return null;
      }
      rows.push({ ...row, sortKey });
    }
    return rows;
  }

  /** Scans again instead of fetching by id, so that the whole page comes from one snapshot. */
  private async scanAndCacheRows(request: PageRequest): Promise<SortedOfferRow[] | null> {
    const columns = `${ROW_VERSION_COLUMN}, ${CATALOG_OFFER_COLUMNS}`;
    const rows = await this.scanFullPage<SortedOfferRow & RowVersion>(request, columns);
    rows?.forEach(row => this.rowsByVersion.set(row.version, row));
    return rows;
  }

  /** Returns null when the bounded scan does not fill the page. */
  private async scanFullPage<Row extends RowVersion>(
    request: PageRequest,
    columns: string,
  ): Promise<Row[] | null> {
    const { text, values } = buildBoundedScanStatement(request, columns);
    const rows = await queryPrepared<Row>(this.dataSource.manager, text, values);
    return rows.length > request.query.limit ? rows : null;
  }
}
