import { type DynamicModule, Module } from '@nestjs/common';
import { SignInModule } from '../../server/src/sign-in/sign-in.module.ts';
import { DevPorts } from './dev-ports.ts';
import { DevSessionsController } from './dev-sessions.controller.ts';
import { DevController } from './dev.controller.ts';
import { DevPaymentsModule } from './payments/dev-payments.module.ts';

@Module({
  imports: [DevPaymentsModule, SignInModule],
  controllers: [DevController, DevSessionsController],
})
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
