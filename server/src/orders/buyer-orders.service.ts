import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { Order } from '../../../shared/contract/orders.ts';
import type { PageQueryDto } from '../common/pagination.ts';
import type { PaymentEntity } from '../payments/entities/payment.entity.ts';
import { isPayable, PaymentsService } from '../payments/payments.service.ts';
import { Clock } from '../ports/clock.ts';
import { ReviewEntity } from '../reviews/entities/review.entity.ts';
import { fetchBuyerOrderPage } from './buyer-order-page.ts';
import type { OrderEntity } from './entities/order.entity.ts';
import { CurrentOrdersService } from './lifecycle/current-orders.service.ts';
import { OrderCancellationsService } from './lifecycle/order-cancellations.service.ts';
import { OrderDeadlinesService } from './lifecycle/order-deadlines.service.ts';
import { toBuyerOrder } from './order.mapper.ts';

@Injectable()
export class BuyerOrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly currentOrders: CurrentOrdersService,
    private readonly deadlines: OrderDeadlinesService,
    private readonly cancellations: OrderCancellationsService,
    private readonly clock: Clock,
  ) {}

  async getOrder(buyerId: string, orderId: string): Promise<Order> {
    const order = await this.currentOrders.getOrder(orderId, buyerId);
    return this.buildView(buyerId, order, await this.listReviews([order]));
  }

  async listOrders(buyerId: string, query: PageQueryDto): Promise<Page<Order>> {
    await this.deadlines.applyDeadlines({ buyerId });
    const page = await fetchBuyerOrderPage(this.dataSource, buyerId, query);
    const reviews = await this.listReviews(page.items);
    return {
      items: await Promise.all(page.items.map(order => this.buildView(buyerId, order, reviews))),
      nextCursor: page.nextCursor,
    };
  }

  async cancelOrder(buyerId: string, orderId: string): Promise<Order> {
    const { id } = await this.currentOrders.getOrder(orderId, buyerId);
    await this.cancellations.cancelOnRequest({ id, buyerId }, 'buyer');
    return this.getOrder(buyerId, id);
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
