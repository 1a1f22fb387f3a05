import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import type { Order } from '../../../shared/contract/orders.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { PageQueryDto } from '../common/pagination.ts';
import { RateLimitPerMinute } from '../common/rate-limit.ts';
import { CurrentUserId, IdempotencyKey, IdParam } from '../common/request-params.ts';
import { BuyerOrdersService } from './buyer-orders.service.ts';
import { CheckoutService } from './checkout/checkout.service.ts';
import { OrderDto } from './dto/order.dto.ts';

/** Each request reaches the payment gateway. */
const PAYMENT_REQUESTS_PER_MINUTE = 30;

@Controller()
export class OrdersController {
  constructor(
    private readonly checkout: CheckoutService,
    private readonly buyerOrders: BuyerOrdersService,
  ) {}

  @Post(API_PATHS.orders)
  placeOrder(
    @CurrentUserId() userId: string,
    @Body() body: OrderDto,
    @IdempotencyKey() idempotencyKey?: string,
  ): Promise<Order> {
    return this.checkout.placeOrder(userId, body, idempotencyKey);
  }

  @Get(API_PATHS.orders)
  listOrders(@CurrentUserId() userId: string, @Query() query: PageQueryDto): Promise<Page<Order>> {
    return this.buyerOrders.listOrders(userId, query);
  }

  @Get(API_PATHS.order)
  getOrder(@CurrentUserId() userId: string, @IdParam() orderId: string): Promise<Order> {
    return this.buyerOrders.getOrder(userId, orderId);
  }

  @Post(API_PATHS.orderPayment)
  @HttpCode(200)
  @RateLimitPerMinute(PAYMENT_REQUESTS_PER_MINUTE)
  resumePayment(@CurrentUserId() userId: string, @IdParam() orderId: string): Promise<Order> {
    return this.checkout.resumePayment(userId, orderId);
  }

  @Post(API_PATHS.orderCancellation)
  @HttpCode(200)
  cancelOrder(@CurrentUserId() userId: string, @IdParam() orderId: string): Promise<Order> {
    return this.buyerOrders.cancelOrder(userId, orderId);
  }
}
