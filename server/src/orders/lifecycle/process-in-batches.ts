import { Logger } from '@nestjs/common';
import { SECOND_MS } from '../../../../shared/rules/time.ts';

/** Also the number of concurrent gateway calls that one run makes. */
const BATCH_SIZE = 50;
/** Bounds a run, and thereby a graceful shutdown, when the backlog is long or the gateway slow. */
const MAX_RUN_DURATION_MS = 15 * SECOND_MS;

/** A row that fails is logged and left for a later run; it does not block the other rows. */
export async function processInBatches<Row>(
  fetchBatch: (limit: number) => Promise<Row[]>,
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  const deadlineMs = performance.now() + MAX_RUN_DURATION_MS;
  let processedCount: number;
  do {
    const rows = await fetchBatch(BATCH_SIZE);
    const results = await Promise.allSettled(rows.map(processRow));
    const failures = results.filter(result => result.status === 'rejected');
    failures.forEach(failure => Logger.error(failure.reason));
    processedCount = rows.length - failures.length;
  } while (processedCount === BATCH_SIZE && performance.now() < deadlineMs);
}
