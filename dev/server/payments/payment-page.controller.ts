import { applyDecorators, Controller, Get, Header, Param, Post, Redirect } from '@nestjs/common';
import { IsIn, Matches } from 'class-validator';
import { DataSource } from 'typeorm';
import { Access } from '../../../server/src/common/access.ts';
import { requireFound } from '../../../server/src/common/domain-error.ts';
import {
  PAYMENT_ID_FORMAT,
  PaymentEntity,
} from '../../../server/src/payments/entities/payment.entity.ts';
import { BUYER_OUTCOMES, type BuyerOutcome, DevPaymentsService } from './dev-payments.service.ts';
import { PAYMENT_PAGE_PATH } from './fake-payment-gateway.ts';
import { renderDonePage, renderPaymentPage } from './payment-page.ts';

/** Replaces helmet's policy, whose `upgrade-insecure-requests` breaks forms on plain HTTP. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'";

function HtmlResponse(): MethodDecorator {
  return applyDecorators(
    Header('content-type', 'text/html; charset=utf-8'),
    Header('content-security-policy', CONTENT_SECURITY_POLICY),
  );
}

class PaymentParamsDto {
  @Matches(PAYMENT_ID_FORMAT)
  paymentId!: string;
}

class OutcomeParamsDto extends PaymentParamsDto {
  @IsIn(BUYER_OUTCOMES)
  outcome!: BuyerOutcome;
}

@Controller(`${PAYMENT_PAGE_PATH}/:paymentId`)
@Access('public')
export class PaymentPageController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly devPayments: DevPaymentsService,
  ) {}

  @Get()
  @HtmlResponse()
  async getPaymentPage(@Param() { paymentId }: PaymentParamsDto): Promise<string> {
    const { id, amountKzt } = await this.getPayment(paymentId);
    return renderPaymentPage(id, amountKzt);
  }

  @Post(':outcome')
  @Redirect('done', 303)
  async submitOutcome(@Param() { paymentId, outcome }: OutcomeParamsDto): Promise<void> {
    await this.devPayments.simulatePaymentOutcome(await this.getPayment(paymentId), outcome);
  }

  @Get('done')
  @HtmlResponse()
  getDonePage(): string {
    return renderDonePage();
  }

  private async getPayment(id: string): Promise<PaymentEntity> {
    return requireFound(await this.dataSource.manager.findOneBy(PaymentEntity, { id }));
  }
}
