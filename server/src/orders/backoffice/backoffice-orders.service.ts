import { Injectable } from '@nestjs/common';
import { DomainError } from '../../common/domain-error.ts';
import { CurrentOrdersService } from '../lifecycle/current-orders.service.ts';
import { OrderCancellationsService } from '../lifecycle/order-cancellations.service.ts';
import { type BackofficeOrder, toBackofficeOrder } from '../order.mapper.ts';

@Injectable()
export class BackofficeOrdersService {
  constructor(
    private readonly currentOrders: CurrentOrdersService,
    private readonly cancellations: OrderCancellationsService,
  ) {}

  async getOrder(orderId: string): Promise<BackofficeOrder> {
    return toBackofficeOrder(await this.currentOrders.getOrder(orderId));
  }

  async refundOrder(orderId: string, reason?: string): Promise<BackofficeOrder> {
    const { id, paymentRef } = await this.currentOrders.getOrder(orderId);
    if (paymentRef === null) {
      throw new DomainError('ORDER_STATE_CONFLICT');
    }
    await this.cancellations.cancelOnRequest({ id }, 'backoffice', reason);
    return this.getOrder(id);
  }
}
