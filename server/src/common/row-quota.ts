import type { FindOptionsWhere, Repository } from 'typeorm';
import { createRateLimitError } from './domain-error.ts';

/** At most `maxCount` rows that match `where` can be created in any period of `periodMs`. */
interface RowQuota<Entity> {
  where: FindOptionsWhere<Entity>;
  maxCount: number;
  periodMs: number;
}

/** Throws `RATE_LIMITED`, with the longest wait, when one more row would exceed any quota. */
export async function assertWithinQuotas<Entity extends { createdAt: Date }>(
  repository: Repository<Entity>,
  now: Date,
  quotas: RowQuota<Entity>[],
): Promise<void> {
  let retryAfterMs = 0;
  for (const { where, maxCount, periodMs } of quotas) {
    const periodStart = new Date(now.getTime() - periodMs);
    const limitingRow = await repository
      .createQueryBuilder('row')
      .where('row.createdAt > :periodStart', { periodStart })
      .andWhere(where)
      .orderBy('row.createdAt', 'DESC')
      .offset(maxCount - 1)
      .limit(1)
      .getOne();
    if (limitingRow) {
      retryAfterMs = Math.max(
        retryAfterMs,
        limitingRow.createdAt.getTime() - periodStart.getTime(),
      );
    }
  }
  if (retryAfterMs > 0) {
    throw createRateLimitError(retryAfterMs);
  }
}
