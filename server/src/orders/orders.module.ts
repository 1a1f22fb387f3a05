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
import { OrderLifecycleModule } from './lifecycle/order-lifecycle.module.ts';
import { OrdersController } from './orders.controller.ts';
import { CodeChecksService } from './staff/code-checks.service.ts';
import { StaffOrdersController } from './staff/staff-orders.controller.ts';
import { StaffOrdersService } from './staff/staff-orders.service.ts';

@Module({
  imports: [CitiesModule, LocationsModule, OrderLifecycleModule, PaymentsModule],
  controllers: [
    OrdersController,
    KaspiCallbackController,
    StaffOrdersController,
    BackofficeOrdersController,
  ],
  providers: [
    BuyerOrdersService,
    ReservationsService,
    CheckoutService,
    CodeChecksService,
    StaffOrdersService,
    BackofficeOrdersService,
    StatementService,
  ],
})
export class OrdersModule {}
