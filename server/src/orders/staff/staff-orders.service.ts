import { Injectable } from '@nestjs/common';
import { And, DataSource, In, IsNull, LessThan, MoreThan, MoreThanOrEqual, Not, Or } from 'typeorm';
import type { Page } from '../../../../shared/contract/common.ts';
import type { StaffDaySummary, StaffOrder } from '../../../../shared/contract/orders.ts';
import { LATE_PICKUP_TOLERANCE_MS } from '../../../../shared/rules/limits.ts';
import { countBoxes } from '../../../../shared/rules/pricing.ts';
import { DAY_MS, getLocalDayStart } from '../../../../shared/rules/time.ts';
import { UserEntity } from '../../accounts/entities/user.entity.ts';
import { CitiesService } from '../../cities/cities.service.ts';
import { requireFound } from '../../common/domain-error.ts';
import { fetchPageByTimestamp, type PageQueryDto } from '../../common/pagination.ts';
import type { LocationEntity } from '../../locations/entities/location.entity.ts';
import { LocationsService } from '../../locations/locations.service.ts';
import { Clock } from '../../ports/clock.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import { OrderCancellationsService } from '../lifecycle/order-cancellations.service.ts';
import { OrderDeadlinesService } from '../lifecycle/order-deadlines.service.ts';
import { toOrderBase } from '../order.mapper.ts';
import { CodeChecksService } from './code-checks.service.ts';

const PHONE_SUFFIX_LENGTH = 4;

@Injectable()
export class StaffOrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly locations: LocationsService,
    private readonly cities: CitiesService,
    private readonly codeChecks: CodeChecksService,
    private readonly cancellations: OrderCancellationsService,
    private readonly deadlines: OrderDeadlinesService,
    private readonly clock: Clock,
  ) {}

  /** Lists orders that were paid for and whose window is today, tomorrow or still collectable. */
  async listOrders(userId: string, query: PageQueryDto): Promise<Page<StaffOrder>> {
    const location = await this.prepareLocation(userId);
    const now = this.clock.now();
    const todayStartMs = await this.getDayStart(location, now);
    const builder = this.dataSource.manager.createQueryBuilder(OrderEntity, 'orders').where({
      locationId: location.id,
      paidAt: Not(IsNull()),
      pickupStart: LessThan(new Date(todayStartMs + 2 * DAY_MS)),
      pickupEnd: Or(
        MoreThan(new Date(todayStartMs)),
        MoreThanOrEqual(new Date(now.getTime() - LATE_PICKUP_TOLERANCE_MS)),
      ),
    });
    const page = await fetchPageByTimestamp(builder, 'pickupStart', 'ASC', query);
    return { items: await this.buildViews(page.items), nextCursor: page.nextCursor };
  }

  async getDaySummary(userId: string): Promise<StaffDaySummary> {
    const location = await this.prepareLocation(userId);
    const todayStartMs = await this.getDayStart(location, this.clock.now());
    const beforeTomorrow = LessThan(new Date(todayStartMs + DAY_MS));
    const orders = await this.dataSource.manager.find(OrderEntity, {
      select: { id: true, status: true, items: true, subtotalKzt: true },
      where: [
        { locationId: location.id, status: 'paid', pickupStart: beforeTomorrow },
        {
          locationId: location.id,
          status: In(['collected', 'no_show']),
          earnedAt: And(MoreThanOrEqual(new Date(todayStartMs)), beforeTomorrow),
        },
      ],
    });
    const paidOrders = orders.filter(order => order.status === 'paid');
    const collectedOrders = orders.filter(order => order.status === 'collected');
    const earnedOrders = orders.filter(order => order.status !== 'paid');
    return {
      boxesToPack: countBoxes(paidOrders.flatMap(order => order.items)),
      boxesCollected: countBoxes(collectedOrders.flatMap(order => order.items)),
      revenueKzt: earnedOrders.reduce((sum, order) => sum + order.subtotalKzt, 0),
    };
  }

  async cancelOrder(userId: string, orderId: string, reason: string): Promise<StaffOrder> {
    const location = await this.prepareLocation(userId);
    const where = { id: orderId, locationId: location.id };
    await this.cancellations.cancelOnRequest(where, 'staff', reason);
    return this.buildView(await this.dataSource.manager.findOneByOrFail(OrderEntity, where));
  }

  async checkCode(userId: string, code: string, idempotencyKey?: string): Promise<StaffOrder> {
    const location = await this.prepareLocation(userId);
    return this.buildView(await this.codeChecks.collectOrder(location.id, code, idempotencyKey));
  }

  /** Returns the user's location after closing its missed pickups. */
  private async prepareLocation(userId: string): Promise<LocationEntity> {
    const location = await this.locations.getOwnLocation(userId);
    await this.deadlines.closeMissedPickups({ locationId: location.id });
    return location;
  }

  private async getDayStart({ cityId }: LocationEntity, time: Date): Promise<number> {
    return getLocalDayStart(time.getTime(), await this.cities.getUtcOffsetMinutes(cityId, time));
  }

  private async buildView(order: OrderEntity): Promise<StaffOrder> {
    const [view] = await this.buildViews([order]);
    return requireFound(view);
  }

  private async buildViews(orders: OrderEntity[]): Promise<StaffOrder[]> {
    const buyers = await this.dataSource.manager.find(UserEntity, {
      select: { id: true, phone: true },
      where: { id: In(orders.map(order => order.buyerId)), deletionRequestedAt: IsNull() },
    });
    return orders.map(order => {
      const buyer = buyers.find(user => user.id === order.buyerId);
      return {
        ...toOrderBase(order),
        buyerPhoneSuffix: buyer?.phone.slice(-PHONE_SUFFIX_LENGTH) ?? null,
      };
    });
  }
}
