import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { API_PATHS } from '../../../../shared/contract/paths.ts';
import { Access } from '../../common/access.ts';
import { PAYMENT_ID_FORMAT } from '../../payments/entities/payment.entity.ts';
import { OrderPaymentsService } from '../lifecycle/order-payments.service.ts';

@Controller()
export class KaspiCallbackController {
  constructor(private readonly orderPayments: OrderPaymentsService) {}

  /**
   * The request is unauthenticated, so it only triggers a status request to the gateway.
   * It has no DTO because the response must be 204 whatever fields the body has.
   */
  @Post(API_PATHS.kaspiCallback)
  @HttpCode(204)
  @Access('public')
  @ApiBody({ schema: { type: 'object', properties: { paymentId: { type: 'string' } } } })
  async handleCallback(@Body('paymentId') value: unknown): Promise<void> {
    const paymentId = typeof value === 'number' ? String(value) : value;
    if (typeof paymentId === 'string' && PAYMENT_ID_FORMAT.test(paymentId)) {
      await this.orderPayments.handleCallback(paymentId);
    }
  }
}
