import { Module } from '@nestjs/common';
import { OrderLifecycleModule } from '../orders/lifecycle/order-lifecycle.module.ts';
import { AccountErasureService } from './account-erasure.service.ts';
import { DeletionController } from './deletion.controller.ts';
import { DeletionService } from './deletion.service.ts';

@Module({
  imports: [OrderLifecycleModule],
  controllers: [DeletionController],
  providers: [DeletionService, AccountErasureService],
})
export class DeletionModule {}
