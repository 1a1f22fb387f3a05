import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { OrderLifecycleModule } from '../../../server/src/orders/lifecycle/order-lifecycle.module.ts';
import { PaymentsModule } from '../../../server/src/payments/payments.module.ts';
import { DevPorts } from '../dev-ports.ts';
import { DevPaymentsController } from './dev-payments.controller.ts';
import { DevPaymentsService } from './dev-payments.service.ts';
import { PaymentPageController } from './payment-page.controller.ts';

@Module({
  imports: [OrderLifecycleModule, PaymentsModule],
  controllers: [DevPaymentsController, PaymentPageController],
  providers: [DevPaymentsService],
  exports: [DevPaymentsService],
})
export class DevPaymentsModule implements OnModuleInit {
  constructor(
    private readonly ports: DevPorts,
    private readonly adapterHost: HttpAdapterHost,
  ) {}

  onModuleInit(): void {
    const server = this.adapterHost.httpAdapter.getHttpServer() as Server;
    server.once('listening', () => {
      const { port } = server.address() as AddressInfo;
      this.ports.paymentGateway.origin = `http://127.0.0.1:${port}`;
    });
  }
}
