import { Body, Controller, Get, HttpCode, Post, Query, StreamableFile } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Page } from '../../../../shared/contract/common.ts';
import { Access } from '../../common/access.ts';
import { IdParam } from '../../common/request-params.ts';
import { BackofficeRefundDto, OrderNumberQueryDto } from '../dto/order.dto.ts';
import { StatementQueryDto } from '../dto/statement-query.dto.ts';
import type { BackofficeOrder } from '../order.mapper.ts';
import { BackofficeOrdersService } from './backoffice-orders.service.ts';
import { StatementService } from './statement.service.ts';

@Controller('v1/backoffice')
@Access('backoffice')
export class BackofficeOrdersController {
  constructor(
    private readonly backofficeOrders: BackofficeOrdersService,
    private readonly statement: StatementService,
  ) {}

  @Get('orders')
  async findOrders(@Query() query: OrderNumberQueryDto): Promise<Page<BackofficeOrder>> {
    return { items: await this.backofficeOrders.findByNumber(query.number), nextCursor: null };
  }

  @Get('orders/:id')
  getOrder(@IdParam() orderId: string): Promise<BackofficeOrder> {
    return this.backofficeOrders.getOrder(orderId);
  }

  @Post('orders/:id/refund')
  @HttpCode(200)
  refundOrder(
    @IdParam() orderId: string,
    @Body() body: BackofficeRefundDto,
  ): Promise<BackofficeOrder> {
    return this.backofficeOrders.refundOrder(orderId, body.reason);
  }

  @Get('statement.csv')
  @ApiOkResponse({ content: { 'text/csv': { schema: { type: 'string' } } } })
  async getStatement(@Query() query: StatementQueryDto): Promise<StreamableFile> {
    return new StreamableFile(await this.statement.createCsvStream(query), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="statement.csv"',
    });
  }
}
