import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SECOND_MS } from '../../../../shared/rules/time.ts';
import { JobScheduler } from '../../jobs/job-scheduler.ts';
import { OrderDeadlinesService } from './order-deadlines.service.ts';
import { OrderPaymentsService } from './order-payments.service.ts';
import { OrderRefundsService } from './order-refunds.service.ts';

@Injectable()
export class OrderJobs implements OnModuleInit {
  constructor(
    private readonly jobScheduler: JobScheduler,
    private readonly orderPayments: OrderPaymentsService,
    private readonly deadlines: OrderDeadlinesService,
    private readonly orderRefunds: OrderRefundsService,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob({
      name: 'poll-payments',
      intervalMs: SECOND_MS,
      run: () => this.orderPayments.pollDuePayments(),
    });
    this.jobScheduler.registerJob({
      name: 'expire-reservations',
      intervalMs: 5 * SECOND_MS,
      run: () => this.deadlines.expireReservations(),
    });
    this.jobScheduler.registerJob({
      name: 'close-missed-pickups',
      intervalMs: 15 * SECOND_MS,
      run: () => this.deadlines.closeMissedPickups(),
    });
    this.jobScheduler.registerJob({
      name: 'send-refunds',
      intervalMs: 5 * SECOND_MS,
      run: () => this.orderRefunds.sendDueRefunds(),
    });
  }
}
