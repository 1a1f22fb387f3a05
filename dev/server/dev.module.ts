import { type DynamicModule, Module } from '@nestjs/common';
import { DevPorts } from './dev-ports.ts';
import { DevController } from './dev.controller.ts';
import { DevPaymentsModule } from './payments/dev-payments.module.ts';

@Module({ imports: [DevPaymentsModule], controllers: [DevController] })
export class DevModule {
  static register(ports: DevPorts): DynamicModule {
    return {
      module: DevModule,
      global: true,
      providers: [{ provide: DevPorts, useValue: ports }],
      exports: [DevPorts],
    };
  }
}
