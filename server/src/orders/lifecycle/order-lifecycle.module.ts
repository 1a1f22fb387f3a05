import { Module } from '@nestjs/common';
import { PaymentsModule } from '../../payments/payments.module.ts';
import { CurrentOrdersService } from './current-orders.service.ts';
import { OrderCancellationsService } from './order-cancellations.service.ts';
import { OrderDeadlinesService } from './order-deadlines.service.ts';
import { OrderJobs } from './order-jobs.ts';
import { OrderPaymentsService } from './order-payments.service.ts';
import { OrderRefundsService } from './order-refunds.service.ts';

const EXPORTED_PROVIDERS = [
  CurrentOrdersService,
  OrderCancellationsService,
  OrderDeadlinesService,
  OrderPaymentsService,
];

/** Separate from `OrdersModule`, so that the modules it imports can apply order deadlines. */
@Module({
  imports: [PaymentsModule],
  providers: [...EXPORTED_PROVIDERS, OrderRefundsService, OrderJobs],
  exports: EXPORTED_PROVIDERS,
})
export class OrderLifecycleModule {}
