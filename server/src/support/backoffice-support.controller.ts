import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import type { Page } from '../../../shared/contract/common.ts';
import type { BackofficeSupportThread, SupportMessage } from '../../../shared/contract/support.ts';
import { Access } from '../common/access.ts';
import { mapPage, PageQueryDto } from '../common/pagination.ts';
import { IdempotencyKey, IdParam } from '../common/request-params.ts';
import { MessageTextDto, ThreadListQueryDto, ThreadStatusDto } from './dto/support.dto.ts';
import { SupportMessagesService } from './support-messages.service.ts';
import { SupportThreadsService } from './support-threads.service.ts';
import { toBackofficeSupportThread } from './support.mapper.ts';

@Controller('v1/backoffice/threads')
@Access('backoffice')
export class BackofficeSupportController {
  constructor(
    private readonly threads: SupportThreadsService,
    private readonly messages: SupportMessagesService,
  ) {}

  @Get()
  async listThreads(
    @Query() { status, ...query }: ThreadListQueryDto,
  ): Promise<Page<BackofficeSupportThread>> {
    const page = await this.threads.listThreads(status ? { status } : {}, query);
    return mapPage(page, toBackofficeSupportThread);
  }

  @Patch(':id')
  async setThreadStatus(
    @IdParam() id: string,
    @Body() body: ThreadStatusDto,
  ): Promise<BackofficeSupportThread> {
    return toBackofficeSupportThread(await this.threads.setThreadStatus(id, body.status));
  }

  @Get(':id/messages')
  listMessages(@IdParam() id: string, @Query() query: PageQueryDto): Promise<Page<SupportMessage>> {
    return this.threads.listMessages({ id }, query);
  }

  @Post(':id/messages')
  sendMessage(
    @IdParam() id: string,
    @Body() body: MessageTextDto,
    @IdempotencyKey() idempotencyKey?: string,
  ): Promise<SupportMessage> {
    return this.messages.sendMessage({ id }, { ...body, sender: 'agent', idempotencyKey });
  }
}
