import { applyDecorators, type ExecutionContext, Injectable, UseGuards } from '@nestjs/common';
import { Throttle, ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../../../shared/rules/time.ts';
import { DomainError } from './domain-error.ts';

@Injectable()
class RateLimitGuard extends ThrottlerGuard {
  protected override getTracker(request: FastifyRequest): Promise<string> {
    return Promise.resolve(request.userId ?? request.ip);
  }

  protected override throwThrottlingException(
    _context: ExecutionContext,
    detail: ThrottlerLimitDetail,
  ): Promise<void> {
    throw new DomainError('RATE_LIMITED', { retryAfterSeconds: detail.timeToBlockExpire });
  }
}

/** Limits a route per user, or per IP address without a session. Each process counts separately. */
export function RateLimitPerMinute(limit: number): MethodDecorator {
  return applyDecorators(
    UseGuards(RateLimitGuard),
    Throttle({ default: { limit, ttl: MINUTE_MS } }),
  );
}
