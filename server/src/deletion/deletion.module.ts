import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.ts';
import { AccountErasureService } from './account-erasure.service.ts';
import { DeletionController } from './deletion.controller.ts';
import { DeletionService } from './deletion.service.ts';

@Module({
  imports: [OrdersModule],
  controllers: [DeletionController],
  providers: [DeletionService, AccountErasureService],
})
export class DeletionModule {}
