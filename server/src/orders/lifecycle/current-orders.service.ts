import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { requireFound } from '../../common/domain-error.ts';
import { queryPrepared } from '../../common/query-prepared.ts';
import { buildSelectList } from '../../database/build-select-list.ts';
import { OrderEntity } from '../entities/order.entity.ts';
import { OrderDeadlinesService } from './order-deadlines.service.ts';

@Injectable()
export class CurrentOrdersService {
  private readonly selectStatement: string;

  constructor(
    private readonly dataSource: DataSource,
    private readonly deadlines: OrderDeadlinesService,
  ) {
    this.selectStatement = `
      SELECT ${buildSelectList(dataSource, OrderEntity)} FROM orders
      WHERE id = $1 AND ($2::uuid IS NULL OR buyer_id = $2)`;
  }

  /** Applies any deadline that has passed. With `buyerId`, other buyers' orders are not found. */
  async getOrder(orderId: string, buyerId?: string): Promise<OrderEntity> {
    const order = await this.selectOrder(orderId, buyerId);
    const isStale = await this.deadlines.applyDeadline(order);
    return isStale ? this.selectOrder(orderId, buyerId) : order;
  }

  private async selectOrder(orderId: string, buyerId?: string): Promise<OrderEntity> {
    const { manager } = this.dataSource;
    const [order] = await queryPrepared<OrderEntity>(manager, this.selectStatement, [
      orderId,
      buyerId,
    ]);
    return requireFound(order);
  }
}
