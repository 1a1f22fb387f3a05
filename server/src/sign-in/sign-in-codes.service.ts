import { createHmac, timingSafeEqual } from 'node:crypto';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, LessThan, Not } from 'typeorm';
import type { Language } from '../../../shared/contract/common.ts';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_RESEND_INTERVAL_MS } from '../../../shared/rules/limits.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../shared/rules/time.ts';
import { DomainError } from '../common/domain-error.ts';
import { generateDigitCode } from '../common/generate-digit-code.ts';
import { assertWithinQuotas } from '../common/row-quota.ts';
import { ServerConfig } from '../config/server-config.ts';
import { JobScheduler } from '../jobs/job-scheduler.ts';
import { Clock } from '../ports/clock.ts';
import { SmsSender } from '../ports/sms-sender.ts';
import { SignInCodeEntity } from './entities/sign-in-code.entity.ts';
import { formatSignInSms } from './sign-in-sms.ts';

const CODE_TTL_MS = 5 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_HOUR = 5;
const CODES_PER_DAY = 10;

@Injectable()
export class SignInCodesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
    private readonly smsSender: SmsSender,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob({
      name: 'delete-old-sign-in-codes',
      intervalMs: HOUR_MS,
      run: () => this.deleteOldCodes(),
    });
  }

  async sendCode(phone: string, language: Language): Promise<void> {
    const code = generateDigitCode(SIGN_IN_CODE_LENGTH);
    const { id } = await this.dataSource.transaction(async manager => {
      // Makes check-then-insert atomic across servers, for the global limit too.
      await manager.query(`SELECT pg_advisory_xact_lock(hashtext('sign_in_codes'))`);
      await this.assertWithinSendLimits(manager, phone);
      return manager.save(
        manager.create(SignInCodeEntity, {
          phone,
          codeHash: this.hashCode(phone, code),
          status: 'unsent',
          createdAt: this.clock.now(),
        }),
      );
    });
    try {
      await this.smsSender.sendMessage(
        phone,
        formatSignInSms(code, language, this.config.ANDROID_APP_HASH),
      );
    } catch (error) {
      Logger.error(error);
      throw new DomainError('SMS_UNAVAILABLE');
    }
    await this.dataSource.manager.update(SignInCodeEntity, id, { status: 'sent' });
  }

  /** Marks the latest code sent to `phone` as used, or throws when `code` is not accepted. */
  async consumeCode(phone: string, code: string): Promise<void> {
    // The error is thrown after the commit so that a failed attempt stays counted.
    const errorCode = await this.dataSource.transaction(async manager => {
      const latest = await manager.findOne(SignInCodeEntity, {
        where: { phone, status: Not('unsent') },
        order: { id: 'DESC' },
        lock: { mode: 'pessimistic_write' },
      });
      if (!latest || !this.isCodeUsable(latest)) {
        return 'SIGN_IN_CODE_EXPIRED';
      }
      const isMatch = timingSafeEqual(latest.codeHash, this.hashCode(phone, code));
      await manager.update(SignInCodeEntity, latest.id, {
        attemptCount: latest.attemptCount + 1,
        status: isMatch ? 'used' : 'sent',
      });
      return isMatch ? null : 'SIGN_IN_CODE_INVALID';
    });
    if (errorCode) {
      throw new DomainError(errorCode);
    }
  }

  private isCodeUsable({ status, attemptCount, createdAt }: SignInCodeEntity): boolean {
    const ageMs = this.clock.now().getTime() - createdAt.getTime();
    return status === 'sent' && attemptCount < MAX_ATTEMPT_COUNT && ageMs < CODE_TTL_MS;
  }

  private assertWithinSendLimits(manager: EntityManager, phone: string): Promise<void> {
    return assertWithinQuotas(manager.getRepository(SignInCodeEntity), this.clock.now(), [
      { where: { phone }, maxCount: 1, periodMs: SIGN_IN_RESEND_INTERVAL_MS },
      { where: { phone }, maxCount: CODES_PER_HOUR, periodMs: HOUR_MS },
      { where: { phone }, maxCount: CODES_PER_DAY, periodMs: DAY_MS },
      { where: {}, maxCount: this.config.SMS_HOURLY_LIMIT, periodMs: HOUR_MS },
    ]);
  }

  private hashCode(phone: string, code: string): Buffer {
    return createHmac('sha256', this.config.SIGN_IN_CODE_SECRET)
      .update(`${phone}:${code}`)
      .digest();
  }

  private async deleteOldCodes(): Promise<void> {
    const cutoff = new Date(this.clock.now().getTime() - DAY_MS);
    await this.dataSource.manager.delete(SignInCodeEntity, { createdAt: LessThan(cutoff) });
  }
}
