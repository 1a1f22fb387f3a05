import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { normalizePhone } from '../../shared/rules/phone.ts';
import { Access } from '../../server/src/common/access.ts';
import { TimestampField } from '../../server/src/common/dto-fields.ts';
import { JobScheduler } from '../../server/src/jobs/job-scheduler.ts';
import { SessionEntity } from '../../server/src/sign-in/entities/session.entity.ts';
import { DevPorts } from './dev-ports.ts';
import type { SentSms } from './fake-sms-sender.ts';

class ClockDto {
  @TimestampField()
  now!: string;
}

@Controller('dev')
@Access('public')
export class DevController {
  constructor(
    private readonly ports: DevPorts,
    private readonly dataSource: DataSource,
    private readonly jobScheduler: JobScheduler,
  ) {}

  @Get('sms')
  listSms(@Query('phone') phone?: string): { items: SentSms[] } {
    return { items: this.ports.smsSender.listMessages(phone && (normalizePhone(phone) ?? phone)) };
  }

  @Get('clock')
  getClock(): ClockDto {
    return { now: this.ports.clock.now().toISOString() };
  }

  @Post('clock')
  @HttpCode(200)
  async setClock(@Body() body: ClockDto): Promise<ClockDto> {
    const now = new Date(body.now);
    // Skipped time does not count toward the idle timeout of a session.
    await this.dataSource.manager.updateAll(SessionEntity, { renewedAt: now });
    this.ports.clock.setTime(now);
    await this.jobScheduler.runAllJobs();
    return this.getClock();
  }
}
