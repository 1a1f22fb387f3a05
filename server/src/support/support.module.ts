import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { BackofficeSupportController } from './backoffice-support.controller.ts';
import { SupportMessagesService } from './support-messages.service.ts';
import { SupportThreadsService } from './support-threads.service.ts';
import { SupportController } from './support.controller.ts';

@Module({
  imports: [PhotosModule],
  controllers: [SupportController, BackofficeSupportController],
  providers: [SupportThreadsService, SupportMessagesService],
})
export class SupportModule {}
