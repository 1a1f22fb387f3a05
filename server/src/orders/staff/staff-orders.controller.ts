import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { Page } from '../../../../shared/contract/common.ts';
import type { StaffDaySummary, StaffOrder } from '../../../../shared/contract/orders.ts';
import { API_PATHS } from '../../../../shared/contract/paths.ts';
import { PageQueryDto } from '../../common/pagination.ts';
import { CurrentUserId, IdempotencyKey, IdParam } from '../../common/request-params.ts';
import { CodeCheckDto, StaffCancellationDto } from '../dto/order.dto.ts';
import { StaffOrdersService } from './staff-orders.service.ts';

@Controller()
export class StaffOrdersController {
  constructor(private readonly staffOrders: StaffOrdersService) {}

  @Get(API_PATHS.staffOrders)
  listOrders(
    @CurrentUserId() userId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<StaffOrder>> {
    return this.staffOrders.listOrders(userId, query);
  }

  @Get(API_PATHS.staffSummary)
  getDaySummary(@CurrentUserId() userId: string): Promise<StaffDaySummary> {
    return this.staffOrders.getDaySummary(userId);
  }

  @Post(API_PATHS.staffOrderCancellation)
  @HttpCode(200)
  cancelOrder(
    @CurrentUserId() userId: string,
    @IdParam() orderId: string,
    @Body() body: StaffCancellationDto,
  ): Promise<StaffOrder> {
    return this.staffOrders.cancelOrder(userId, orderId, body.reason);
  }

  @Post(API_PATHS.staffCodeChecks)
  @HttpCode(200)
  checkCode(
    @CurrentUserId() userId: string,
    @Body() body: CodeCheckDto,
    @IdempotencyKey() idempotencyKey?: string,
  ): Promise<StaffOrder> {
    return this.staffOrders.checkCode(userId, body.code, idempotencyKey);
  }
}
