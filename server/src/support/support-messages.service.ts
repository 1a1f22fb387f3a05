import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type {
  SupportMessage,
  SupportMessageInput,
  SupportThreadInput,
} from '../../../shared/contract/support.ts';
import { validateSupportMessage } from '../../../shared/rules/support.ts';
import { lockActiveUser } from '../accounts/lock-active-user.ts';
import { assertNoFieldErrors, DomainError, requireFound } from '../common/domain-error.ts';
import { LocationEntity } from '../locations/entities/location.entity.ts';
import { OrderEntity } from '../orders/entities/order.entity.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { Clock } from '../ports/clock.ts';
import { SupportMessageEntity } from './entities/support-message.entity.ts';
import { SupportThreadEntity } from './entities/support-thread.entity.ts';
import type { ThreadFilter } from './support-threads.service.ts';
import { toSupportMessage } from './support.mapper.ts';

interface NewMessage extends SupportMessageInput {
  sender: SupportMessage['from'];
  idempotencyKey?: string;
}

/** Throws `NOT_FOUND` unless the user bought the order or owns its location. */
async function assertOrderAccess(
  manager: EntityManager,
  userId: string,
  orderId: string,
): Promise<void> {
  const { buyerId, locationId } = requireFound(
    await manager.findOneBy(OrderEntity, { id: orderId }),
  );
  if (buyerId !== userId) {
    requireFound(await manager.findOneBy(LocationEntity, { id: locationId, ownerUserId: userId }));
  }
}

@Injectable()
export class SupportMessagesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
  ) {}

  /** Creates a thread and returns its first message. */
  startThread(
    userId: string,
    { orderId = null, ...input }: SupportThreadInput,
    idempotencyKey?: string,
  ): Promise<SupportMessage> {
    return this.dataSource.transaction(async manager => {
      await lockActiveUser(manager, userId);
      if (orderId !== null) {
        await assertOrderAccess(manager, userId, orderId);
      }
      let thread = idempotencyKey
        ? await manager.findOneBy(SupportThreadEntity, { userId, idempotencyKey })
        : null;
      if (!thread) {
        thread = manager.create(SupportThreadEntity, {
          userId,
          orderId,
          status: 'open',
          idempotencyKey,
          updatedAt: this.clock.now(),
        });
        await manager.insert(SupportThreadEntity, thread);
      } else if (thread.orderId !== orderId) {
        throw new DomainError('IDEMPOTENCY_KEY_REUSED');
      }
      return this.appendMessage(
        manager,
        { id: thread.id },
        { ...input, sender: 'user', idempotencyKey },
      );
    });
  }

  sendMessage(filter: ThreadFilter, message: NewMessage): Promise<SupportMessage> {
    return this.dataSource.transaction(manager => this.appendMessage(manager, filter, message));
  }

  private async appendMessage(
    manager: EntityManager,
    filter: ThreadFilter,
    { sender, text, photoUrl = null, idempotencyKey }: NewMessage,
  ): Promise<SupportMessage> {
    assertNoFieldErrors(validateSupportMessage({ text }));
    const {
      id: threadId,
      userId,
      status,
      updatedAt,
    } = requireFound(
      await manager.findOne(SupportThreadEntity, {
        where: filter,
        lock: { mode: 'pessimistic_write' },
      }),
    );
    const sentMessage =
      idempotencyKey &&
      (await manager.findOneBy(SupportMessageEntity, { threadId, sender, idempotencyKey }));
    if (sentMessage) {
      if (sentMessage.text !== text || sentMessage.photoUrl !== photoUrl) {
        throw new DomainError('IDEMPOTENCY_KEY_REUSED');
      }
      return toSupportMessage(sentMessage);
    }
    if (photoUrl !== null) {
      await this.photos.assertOwnedPhotos(manager, userId, [photoUrl], 'support');
    }
    // Ordering and read receipts need strictly increasing times, even when server clocks differ.
    const sentAt = new Date(Math.max(this.clock.now().getTime(), updatedAt.getTime() + 1));
    const message = manager.create(SupportMessageEntity, {
      threadId,
      sender,
      text,
      photoUrl,
      idempotencyKey,
      sentAt,
    });
    await manager.insert(SupportMessageEntity, message);
    await manager.update(SupportThreadEntity, threadId, {
      status: sender === 'user' ? 'open' : status,
      updatedAt: sentAt,
    });
    return toSupportMessage(message);
  }
}
