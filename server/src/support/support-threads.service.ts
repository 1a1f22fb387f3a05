import { Injectable } from '@nestjs/common';
import {
  DataSource,
  type FindOptionsWhere,
  IsNull,
  LessThan,
  Or,
  type SelectQueryBuilder,
} from 'typeorm';
import type { Page } from '../../../shared/contract/common.ts';
import type { SupportMessage, SupportThreadStatus } from '../../../shared/contract/support.ts';
import { UserEntity } from '../accounts/entities/user.entity.ts';
import { requireFound } from '../common/domain-error.ts';
import { fetchPageByTimestamp, mapPage, type PageQueryDto } from '../common/pagination.ts';
import { SupportMessageEntity } from './entities/support-message.entity.ts';
import { SupportThreadEntity } from './entities/support-thread.entity.ts';
import { type JoinedSupportThread, toSupportMessage } from './support.mapper.ts';

/** A user's filter must include `userId`; only the back office omits it. */
export type ThreadFilter = FindOptionsWhere<SupportThreadEntity>;

@Injectable()
export class SupportThreadsService {
  constructor(private readonly dataSource: DataSource) {}

  listThreads(filter: ThreadFilter, query: PageQueryDto): Promise<Page<JoinedSupportThread>> {
    return fetchPageByTimestamp(this.selectThreads(filter), 'updatedAt', 'DESC', query);
  }

  async getThread(filter: ThreadFilter): Promise<JoinedSupportThread> {
    return requireFound(await this.selectThreads(filter).getOne());
  }

  async listMessages(filter: ThreadFilter, query: PageQueryDto): Promise<Page<SupportMessage>> {
    const { id: threadId } = await this.getThread(filter);
    const builder = this.dataSource
      .createQueryBuilder(SupportMessageEntity, 'message')
      .where({ threadId });
    return mapPage(await fetchPageByTimestamp(builder, 'sentAt', 'DESC', query), toSupportMessage);
  }

  /** A receipt that arrives after a newer one has no effect. */
  async markThreadRead(userId: string, threadId: string, messageId: string): Promise<void> {
    const { manager } = this.dataSource;
    await this.getThread({ id: threadId, userId });
    const { sentAt } = requireFound(
      await manager.findOneBy(SupportMessageEntity, { id: messageId, threadId }),
    );
    await manager.update(
      SupportThreadEntity,
      { id: threadId, readUntil: Or(IsNull(), LessThan(sentAt)) },
      { readUntil: sentAt },
    );
  }

  async setThreadStatus(
    threadId: string,
    status: SupportThreadStatus,
  ): Promise<JoinedSupportThread> {
    await this.dataSource.manager.update(SupportThreadEntity, threadId, { status });
    return this.getThread({ id: threadId });
  }

  /** Every thread has a last message, but an inner join makes the planner sort all threads. */
  private selectThreads(filter: ThreadFilter): SelectQueryBuilder<JoinedSupportThread> {
    return this.dataSource
      .createQueryBuilder<JoinedSupportThread>(SupportThreadEntity, 'thread')
      .innerJoinAndMapOne('thread.user', UserEntity, 'user', 'user.id = thread.userId')
      .leftJoinAndMapOne(
        'thread.lastMessage',
        SupportMessageEntity,
        'message',
        'message.threadId = thread.id AND message.sentAt = thread.updatedAt',
      )
      .where(filter);
  }
}
