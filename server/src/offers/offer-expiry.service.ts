import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { SECOND_MS } from '../../../shared/rules/time.ts';
import { JobScheduler } from '../jobs/job-scheduler.ts';
import { Clock } from '../ports/clock.ts';

const BATCH_SIZE = 1000;

/** Skipping locked rows prevents a deadlock with checkout. The next run expires them. */
const EXPIRE_OFFERS_SQL = `
  UPDATE offers SET status = 'expired', search_vector = '', updated_at = $1
  WHERE id = ANY(ARRAY(
    SELECT id FROM offers
    WHERE status IN ('live', 'paused', 'sold_out') AND pickup_end <= $1
    ORDER BY pickup_end
    LIMIT ${BATCH_SIZE}
    FOR UPDATE SKIP LOCKED
  ))`;

@Injectable()
export class OfferExpiryService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob({
      name: 'expire-offers',
      intervalMs: 15 * SECOND_MS,
      run: () => this.expireOffers(),
    });
  }

  private async expireOffers(): Promise<void> {
    let rowCount: number;
    do {
      [, rowCount] = await this.dataSource.query<[unknown[], number]>(EXPIRE_OFFERS_SQL, [
        this.clock.now(),
      ]);
    } while (rowCount === BATCH_SIZE);
  }
}
