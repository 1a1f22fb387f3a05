import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { SchedulerRegistry } from '@nestjs/schedule';
import { ServerConfig } from '../config/server-config.ts';

/** `run` must be idempotent and safe to execute on several servers concurrently. */
export interface PeriodicJob {
  name: string;
  intervalMs: number;
  run: () => Promise<unknown>;
}

@Injectable()
export class JobScheduler implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly jobs: PeriodicJob[] = [];
  private readonly activeRuns = new Map<PeriodicJob, Promise<unknown>>();

  constructor(
    private readonly config: ServerConfig,
    private readonly registry: SchedulerRegistry,
  ) {}

  /** Call from `onModuleInit`. */
  registerJob(job: PeriodicJob): void {
    this.jobs.push(job);
  }

  /** Runs every job once, in registration order, after any run that is already in progress. */
  async runAllJobs(): Promise<void> {
    for (const job of this.jobs) {
      await this.activeRuns.get(job);
      await this.runJob(job);
    }
  }

  onApplicationBootstrap(): void {
    if (this.config.BACKGROUND_JOBS === 'off') {
      return;
    }
    for (const job of this.jobs) {
      // Otherwise frequent restarts would postpone a job with a long interval indefinitely.
      void this.runJob(job);
      this.registry.addInterval(
        job.name,
        setInterval(() => void this.runJob(job), job.intervalMs),
      );
    }
  }

  async onModuleDestroy(): Promise<void> {
    for (const name of this.registry.getIntervals()) {
      this.registry.deleteInterval(name);
    }
    await Promise.all(this.activeRuns.values());
  }

  /** Joins the active run of `job` instead of starting an overlapping one. */
  private runJob(job: PeriodicJob): Promise<unknown> {
    const run =
      this.activeRuns.get(job) ??
      job
        .run()
        .catch((error: unknown) => Logger.error(error))
        .finally(() => this.activeRuns.delete(job));
    this.activeRuns.set(job, run);
    return run;
  }
}
