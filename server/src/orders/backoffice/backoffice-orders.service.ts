import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { DomainError } from '../../common/domain-error.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import { CurrentOrdersService } from '../lifecycle/current-orders.service.ts';
import { OrderCancellationsService } from '../lifecycle/order-cancellations.service.ts';
import { type BackofficeOrder, toBackofficeOrder } from '../order.mapper.ts';

@Injectable()
export class BackofficeOrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly currentOrders: CurrentOrdersService,
    private readonly cancellations: OrderCancellationsService,
  ) {}

  async getOrder(orderId: string): Promise<BackofficeOrder> {
    return toBackofficeOrder(await this.currentOrders.getOrder(orderId));
  }

  async findByNumber(orderNumber: number): Promise<BackofficeOrder[]> {
    const order = await this.dataSource.manager.findOneBy(OrderEntity, { number: orderNumber });
    return order ? [await this.getOrder(order.id)] : [];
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
