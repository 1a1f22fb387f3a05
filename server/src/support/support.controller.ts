import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import { API_PATHS } from '../../../shared/contract/paths.ts';
import type { SupportMessage, SupportThread } from '../../../shared/contract/support.ts';
import { mapPage, PageQueryDto } from '../common/pagination.ts';
import { RateLimitPerMinute } from '../common/rate-limit.ts';
import { CurrentUserId, IdempotencyKey, IdParam } from '../common/request-params.ts';
import {
  SupportMessageInputDto,
  SupportReadReceiptDto,
  SupportThreadInputDto,
} from './dto/support.dto.ts';
import { SupportMessagesService } from './support-messages.service.ts';
import { SupportThreadsService } from './support-threads.service.ts';
import { toSupportThread } from './support.mapper.ts';

const THREADS_PER_MINUTE = 30;
const MESSAGES_PER_MINUTE = 60;

@Controller()
export class SupportController {
  constructor(
    private readonly threads: SupportThreadsService,
    private readonly messages: SupportMessagesService,
  ) {}

  @Get(API_PATHS.supportThreads)
  async listThreads(
    @CurrentUserId() userId: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<SupportThread>> {
    return mapPage(await this.threads.listThreads({ userId }, query), toSupportThread);
  }

  @Post(API_PATHS.supportThreads)
  @RateLimitPerMinute(THREADS_PER_MINUTE)
  async createThread(
    @CurrentUserId() userId: string,
    @Body() body: SupportThreadInputDto,
    @IdempotencyKey() idempotencyKey?: string,
  ): Promise<SupportThread> {
    const { threadId } = await this.messages.startThread(userId, body, idempotencyKey);
    return this.getThread(userId, threadId);
  }

  @Get(API_PATHS.supportThread)
  async getThread(@CurrentUserId() userId: string, @IdParam() id: string): Promise<SupportThread> {
    return toSupportThread(await this.threads.getThread({ id, userId }));
  }

  @Get(API_PATHS.supportMessages)
  listMessages(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<SupportMessage>> {
    return this.threads.listMessages({ id, userId }, query);
  }

  @Post(API_PATHS.supportMessages)
  @RateLimitPerMinute(MESSAGES_PER_MINUTE)
  sendMessage(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() body: SupportMessageInputDto,
    @IdempotencyKey() idempotencyKey?: string,
  ): Promise<SupportMessage> {
    return this.messages.sendMessage({ id, userId }, { ...body, sender: 'user', idempotencyKey });
  }

  @Post(API_PATHS.supportReadReceipt)
  @HttpCode(204)
  markThreadRead(
    @CurrentUserId() userId: string,
    @IdParam() id: string,
    @Body() body: SupportReadReceiptDto,
  ): Promise<void> {
    return this.threads.markThreadRead(userId, id, body.messageId);
  }
}
