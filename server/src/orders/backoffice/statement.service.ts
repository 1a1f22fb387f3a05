import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';
import { DataSource } from 'typeorm';
import { DomainError } from '../../common/domain-error.ts';
import { queryPrepared } from '../../common/query-prepared.ts';
import { LocationEntity } from '../../locations/entities/location.entity.ts';
import { Clock } from '../../ports/clock.ts';
import { CSV_DELIMITERS, type StatementQueryDto } from '../dto/statement-query.dto.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import {
  buildMissedPickupFilter,
  OrderDeadlinesService,
} from '../lifecycle/order-deadlines.service.ts';
import {
  formatAccountingDate,
  parseStatementPeriod,
  type StatementPeriod,
} from './statement-period.ts';

/** Totals have a column of their own, so that summing `amountKzt` does not count them twice. */
const COLUMNS = [
  'locationId',
  'locationName',
  'date',
  'type',
  'orderNumber',
  'amountKzt',
  'payoutKzt',
];

interface StatementLine {
  time: Date;
  type: 'collected' | 'no_show' | 'refund';
  orderNumber: number;
  amountKzt: number;
}

const SELECT_LINES = `
  SELECT earned_at AS time, number AS "orderNumber", subtotal_kzt AS "amountKzt",
    CASE WHEN collected_at IS NULL THEN 'no_show' ELSE 'collected' END AS type
  FROM orders WHERE location_id = $1 AND earned_at >= $2 AND earned_at < $3
  UNION ALL
  SELECT cancelled_at, number, -subtotal_kzt, 'refund'
  FROM orders
  WHERE location_id = $1 AND earned_at IS NOT NULL AND cancelled_at >= $2 AND cancelled_at < $3
  ORDER BY time, "orderNumber", "amountKzt" DESC`;

/** Excel splits on the list separator of its locale, which can start a cell inside `text`. */
function escapeEmbeddedFormulas(text: string): string {
  return text.replace(/([,;][\s"]*)([=+@-])/g, "$1'$2");
}

/** What the operator owes each location: the subtotals it earned, less those refunded later. */
@Injectable()
export class StatementService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly deadlines: OrderDeadlinesService,
    private readonly clock: Clock,
  ) {}

  async createCsvStream({ from, to, locationId, delimiter }: StatementQueryDto): Promise<Readable> {
    const period = parseStatementPeriod(from, to);
    const locations = await this.dataSource.manager.find(LocationEntity, {
      select: { id: true, name: true },
      where: locationId === undefined ? {} : { id: locationId },
      order: { name: 'ASC', id: 'ASC' },
    });
    if (locationId !== undefined && locations.length === 0) {
      throw new DomainError('NOT_FOUND');
    }
    await this.closeAllMissedPickups();
    const chunks = this.generateCsvChunks(locations, period, CSV_DELIMITERS[delimiter]);
    return Readable.from(chunks, { objectMode: false });
  }

  /** Fails when a backlog outlasts one run: a statement without those no-shows would underpay. */
  private async closeAllMissedPickups(): Promise<void> {
    const filter = buildMissedPickupFilter(this.clock.now());
    await this.deadlines.closeMissedPickups();
    if (await this.dataSource.manager.existsBy(OrderEntity, filter)) {
      throw new DomainError('SERVICE_UNAVAILABLE');
    }
  }

  /** Holds the lines of one location in memory at a time. */
  private async *generateCsvChunks(
    locations: LocationEntity[],
    { start, end }: StatementPeriod,
    delimiter: string,
  ): AsyncGenerator<string> {
    const options = {
      columns: COLUMNS,
      delimiter,
      record_delimiter: '\r\n',
      escape_formulas: true,
    };
    // Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
    yield stringify([], { ...options, header: true, bom: true });
    for (const { id, name } of locations) {
      const lines = await queryPrepared<StatementLine>(this.dataSource.manager, SELECT_LINES, [
        id,
        start,
        end,
      ]);
      if (lines.length > 0) {
        const location = { locationId: id, locationName: escapeEmbeddedFormulas(name) };
        const rows = lines.map(line => ({
          ...location,
          ...line,
          date: formatAccountingDate(line.time),
        }));
        const payoutKzt = lines.reduce((sum, line) => sum + line.amountKzt, 0);
        yield stringify([...rows, { ...location, type: 'total', payoutKzt }], options);
      }
    }
  }
}
