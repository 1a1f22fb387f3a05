import { Module } from '@nestjs/common';
import { CitiesModule } from '../cities/cities.module.ts';
import { LocationsModule } from '../locations/locations.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { BackofficeOrdersController } from './backoffice/backoffice-orders.controller.ts';
import { BackofficeOrdersService } from './backoffice/backoffice-orders.service.ts';
import { StatementService } from './backoffice/statement.service.ts';
import { BuyerOrdersService } from './buyer-orders.service.ts';
import { CheckoutService } from './checkout/checkout.service.ts';
import { KaspiCallbackController } from './checkout/kaspi-callback.controller.ts';
import { ReservationsService } from './checkout/reservations.service.ts';
import { CurrentOrdersService } from './lifecycle/current-orders.service.ts';
import { OrderCancellationsService } from './lifecycle/order-cancellations.service.ts';
import { OrderDeadlinesService } from './lifecycle/order-deadlines.service.ts';
import { OrderJobs } from './lifecycle/order-jobs.ts';
import { OrderPaymentsService } from './lifecycle/order-payments.service.ts';
import { OrderRefundsService } from './lifecycle/order-refunds.service.ts';
import { OrdersController } from './orders.controller.ts';
import { CodeChecksService } from './staff/code-checks.service.ts';
import { StaffOrdersController } from './staff/staff-orders.controller.ts';
import { StaffOrdersService } from './staff/staff-orders.service.ts';

@Module({
  imports: [CitiesModule, LocationsModule, PaymentsModule],
  controllers: [
    OrdersController,
    KaspiCallbackController,
    StaffOrdersController,
    BackofficeOrdersController,
  ],
  providers: [
    OrderRefundsService,
    OrderCancellationsService,
    OrderPaymentsService,
    OrderDeadlinesService,
    OrderJobs,
    CurrentOrdersService,
    BuyerOrdersService,
    ReservationsService,
    CheckoutService,
    CodeChecksService,
    StaffOrdersService,
    BackofficeOrdersService,
    StatementService,
  ],
  exports: [
    BuyerOrdersService,
    CheckoutService,
    OrderCancellationsService,
    OrderDeadlinesService,
    OrderPaymentsService,
    StaffOrdersService,
  ],
})
export class OrdersModule {}
