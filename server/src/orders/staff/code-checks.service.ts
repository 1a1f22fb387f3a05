import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, MoreThan, Not } from 'typeorm';
import { isCancelledOrRefunded } from '../../../../shared/rules/order-status.ts';
import {
  getCollectionDeadline,
  getCollectionStart,
} from '../../../../shared/rules/pickup-window.ts';
import { DAY_MS, MINUTE_MS } from '../../../../shared/rules/time.ts';
import { createRateLimitError, DomainError } from '../../common/domain-error.ts';
import { Clock } from '../../ports/clock.ts';
import { CodeCheckLimitEntity } from '../entities/code-check-limit.entity.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import { applyOrderEvent, lockOrder } from '../lifecycle/order-transitions.ts';
import { toPickupWindow } from '../order.mapper.ts';

const MAX_FAILURE_COUNT = 10;
const FAILURE_PERIOD_MS = 5 * MINUTE_MS;
/** This long after its pickup window a code counts as unknown. */
const CODE_RETENTION_MS = 7 * DAY_MS;

function assertCollectable(order: OrderEntity, now: Date): void {
  const window = toPickupWindow(order);
  if (isCancelledOrRefunded(order.status)) {
    throw new DomainError('ORDER_REFUNDED');
  }
  if (order.collectedAt) {
    throw new DomainError('ALREADY_COLLECTED', {
      collectedAt: order.collectedAt.toISOString(),
      utcOffsetMinutes: order.utcOffsetMinutes,
    });
  }
  if (order.status === 'no_show' || now.getTime() > getCollectionDeadline(window)) {
    throw new DomainError('TOO_LATE', window);
  }
  if (now.getTime() < getCollectionStart(window)) {
    throw new DomainError('TOO_EARLY', window);
  }
}

function assertWithinLimit({ failureCount, resetsAt }: CodeCheckLimitEntity, now: Date): void {
  if (failureCount >= MAX_FAILURE_COUNT) {
    throw createRateLimitError(resetsAt.getTime() - now.getTime());
  }
}

@Injectable()
export class CodeChecksService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async collectOrder(
    locationId: string,
    code: string,
    idempotencyKey?: string,
  ): Promise<OrderEntity> {
    const collectedOrder = await this.dataSource.transaction(async manager => {
      const now = this.clock.now();
      const limit = await this.lockLimit(manager, locationId, now);
      const candidates = await this.listCandidates(manager, locationId, code, idempotencyKey);
      const replayedOrder = candidates.find(order => order.codeCheckKey === idempotencyKey);
      if (replayedOrder) {
        if (replayedOrder.pickupCode !== code) {
          throw new DomainError('IDEMPOTENCY_KEY_REUSED');
        }
        return replayedOrder;
      }
      assertWithinLimit(limit, now);
      // Codes are unique among paid orders only, so a finished order can have the same one.
      const match = candidates.find(order => order.status === 'paid') ?? candidates[0];
      if (!match) {
        await manager.save(CodeCheckLimitEntity, {
          ...limit,
          failureCount: limit.failureCount + 1,
        });
        return null;
      }
      const order = await lockOrder(manager, { id: match.id });
      assertCollectable(order, now);
      return applyOrderEvent(manager, order, 'code_accepted', {
        collectedAt: now,
        earnedAt: now,
        codeCheckKey: idempotencyKey ?? null,
      });
    });
    // Thrown after the commit, which must keep the incremented failure count.
    if (!collectedOrder) {
      throw new DomainError('CODE_UNKNOWN');
    }
    return collectedOrder;
  }

  /** Serializes the location's code checks and returns its count for the current period. */
  private async lockLimit(
    manager: EntityManager,
    locationId: string,
    now: Date,
  ): Promise<CodeCheckLimitEntity> {
    const resetsAt = new Date(now.getTime() + FAILURE_PERIOD_MS);
    const newLimit = { locationId, failureCount: 0, resetsAt };
    await manager
      .createQueryBuilder()
      .insert()
      .into(CodeCheckLimitEntity)
      .values(newLimit)
      .orIgnore()
      .execute();
    const limit = await manager.findOneOrFail(CodeCheckLimitEntity, {
      where: { locationId },
      lock: { mode: 'for_no_key_update' },
    });
    return now < limit.resetsAt ? limit : newLimit;
  }

  /** Returns the recent orders that have `code` or were collected with `idempotencyKey`. */
  private listCandidates(
    manager: EntityManager,
    locationId: string,
    code: string,
    idempotencyKey?: string,
  ): Promise<OrderEntity[]> {
    const retentionStart = new Date(this.clock.now().getTime() - CODE_RETENTION_MS);
    return manager
      .createQueryBuilder(OrderEntity, 'orders')
      .where({ locationId, paidAt: Not(IsNull()), pickupEnd: MoreThan(retentionStart) })
      .andWhere('(orders.pickupCode = :code OR orders.codeCheckKey = :key)', {
        code,
        key: idempotencyKey ?? null,
      })
      .orderBy('orders.paidAt', 'DESC')
      .getMany();
  }
}
