import { Controller, Get, Query } from '@nestjs/common';
import type { IsoDateTime, Page } from '../../../shared/contract/common.ts';
import { Access } from '../common/access.ts';
import { mapPage, PageQueryDto } from '../common/pagination.ts';
import type { RefundEntity } from './entities/refund.entity.ts';
import { RefundsService } from './refunds.service.ts';

export interface OwedRefund {
  id: string;
  orderId: string;
  paymentRef: string;
  amountKzt: number;
  attemptCount: number;
  lastError: string | null;
  createdAt: IsoDateTime;
  nextAttemptAt: IsoDateTime;
}

function toOwedRefund(refund: RefundEntity): OwedRefund {
  return {
    id: refund.id,
    orderId: refund.orderId,
    paymentRef: refund.paymentId,
    amountKzt: refund.amountKzt,
    attemptCount: refund.attemptCount,
    lastError: refund.lastError,
    createdAt: refund.createdAt.toISOString(),
    nextAttemptAt: refund.nextAttemptAt.toISOString(),
  };
}

@Controller('v1/backoffice/refunds')
@Access('backoffice')
export class BackofficeRefundsController {
  constructor(private readonly refunds: RefundsService) {}

  @Get()
  async listOwedRefunds(@Query() query: PageQueryDto): Promise<Page<OwedRefund>> {
    return mapPage(await this.refunds.listOwedRefunds(query), toOwedRefund);
  }
}
