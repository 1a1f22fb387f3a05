import { Module } from '@nestjs/common';
import { BackofficeRefundsController } from './backoffice-refunds.controller.ts';
import { PaymentsService } from './payments.service.ts';
import { RefundsService } from './refunds.service.ts';

@Module({
  controllers: [BackofficeRefundsController],
  providers: [PaymentsService, RefundsService],
  exports: [PaymentsService, RefundsService],
})
export class PaymentsModule {}
