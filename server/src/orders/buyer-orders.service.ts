import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { Order } from '../../../shared/contract/orders.ts';
import { requireFound } from '../common/domain-error.ts';
import type { PageQueryDto } from '../common/pagination.ts';
import { queryPrepared } from '../common/query-prepared.ts';
import { buildSelectList } from '../database/build-select-list.ts';
import type { PaymentEntity } from '../payments/entities/payment.entity.ts';
import { isPayable, PaymentsService } from '../payments/payments.service.ts';
import { Clock } from '../ports/clock.ts';
import { ReviewEntity } from '../reviews/entities/review.entity.ts';
import { fetchBuyerOrderPage } from './buyer-order-page.ts';
import { OrderEntity } from './entities/order.entity.ts';
import { OrderCancellationsService } from './lifecycle/order-cancellations.service.ts';
import { OrderDeadlinesService } from './lifecycle/order-deadlines.service.ts';
import { toBuyerOrder } from './order.mapper.ts';

@Injectable()
export class BuyerOrdersService {
  private readonly selectStatement: string;

  constructor(
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly deadlines: OrderDeadlinesService,
    private readonly cancellations: OrderCancellationsService,
    private readonly clock: Clock,
  ) {
    this.selectStatement = `SELECT ${buildSelectList(dataSource, OrderEntity)} FROM orders WHERE id = $1`;
  }

  /** Returns the buyer's order after applying any deadline that has passed. */
  async getCurrentOrder(buyerId: string, orderId: string): Promise<OrderEntity> {
    const order = await this.getStoredOrder(buyerId, orderId);
    const isStale = await this.deadlines.applyDeadline(order);
    return isStale ? this.getStoredOrder(buyerId, orderId) : order;
  }

  async getOrder(buyerId: string, orderId: string): Promise<Order> {
    const order = await this.getCurrentOrder(buyerId, orderId);
    return this.buildView(buyerId, order, await this.listReviews([order]));
  }

  async listOrders(buyerId: string, query: PageQueryDto): Promise<Page<Order>> {
    await this.deadlines.expireReservations({ buyerId });
    await this.deadlines.closeMissedPickups({ buyerId });
    const page = await fetchBuyerOrderPage(this.dataSource, buyerId, query);
    const reviews = await this.listReviews(page.items);
    return {
      items: await Promise.all(page.items.map(order => this.buildView(buyerId, order, reviews))),
      nextCursor: page.nextCursor,
    };
  }

  async cancelOrder(buyerId: string, orderId: string): Promise<Order> {
    const { id } = await this.getCurrentOrder(buyerId, orderId);
    await this.cancellations.cancelOnRequest({ id, buyerId }, 'buyer');
    return this.getOrder(buyerId, id);
  }

  private async getStoredOrder(buyerId: string, orderId: string): Promise<OrderEntity> {
    const orders = await queryPrepared<OrderEntity>(this.dataSource.manager, this.selectStatement, [
      orderId,
    ]);
    return requireFound(orders.find(order => order.buyerId === buyerId));
  }

  private async buildView(
    buyerId: string,
    order: OrderEntity,
    reviews: ReviewEntity[],
  ): Promise<Order> {
    return toBuyerOrder(order, buyerId, {
      payablePayment: await this.findPayablePayment(order),
      review: reviews.find(review => review.orderId === order.id),
    });
  }

  private async findPayablePayment(order: OrderEntity): Promise<PaymentEntity | undefined> {
    if (order.status !== 'reserved') {
      return undefined;
    }
    const payment = await this.payments.findLatestPayment(order.id);
    return payment && isPayable(payment, this.clock.now()) ? payment : undefined;
  }

  private async listReviews(orders: OrderEntity[]): Promise<ReviewEntity[]> {
    const orderIds = orders.filter(order => order.collectedAt !== null).map(order => order.id);
    return orderIds.length === 0
      ? []
      : this.dataSource.manager.findBy(ReviewEntity, { orderId: In(orderIds) });
  }
}
