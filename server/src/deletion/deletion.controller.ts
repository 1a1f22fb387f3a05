import { Controller, HttpCode, Post } from '@nestjs/common';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import { RateLimitPerMinute } from '../common/rate-limit.ts';
import { CurrentUserId } from '../common/request-params.ts';
import { DeletionService } from './deletion.service.ts';

/** Each request can call the payment gateway. */
const REQUESTS_PER_MINUTE = 10;

@Controller()
export class DeletionController {
  constructor(private readonly deletion: DeletionService) {}

  @Post(API_PATHS.userDeletion)
  @HttpCode(204)
  @RateLimitPerMinute(REQUESTS_PER_MINUTE)
  requestDeletion(@CurrentUserId() userId: string): Promise<void> {
    return this.deletion.requestDeletion(userId);
  }
}
