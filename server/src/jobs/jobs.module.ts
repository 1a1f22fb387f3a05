import { Global, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { JobScheduler } from './job-scheduler.ts';

@Global()
@Module({ imports: [ScheduleModule.forRoot()], providers: [JobScheduler], exports: [JobScheduler] })
export class JobsModule {}
