import type {
  BackofficeSupportThread,
  SupportMessage,
  SupportThread,
} from '../../../shared/contract/support.ts';
import type { UserEntity } from '../accounts/entities/user.entity.ts';
import type { SupportMessageEntity } from './entities/support-message.entity.ts';
import type { SupportThreadEntity } from './entities/support-thread.entity.ts';

export interface JoinedSupportThread extends SupportThreadEntity {
  user: UserEntity;
  lastMessage: SupportMessageEntity;
}

export function toSupportMessage(message: SupportMessageEntity): SupportMessage {
  return {
    id: message.id,
    threadId: message.threadId,
    from: message.sender,
    text: message.text,
    photoUrl: message.photoUrl,
    sentAt: message.sentAt.toISOString(),
    idempotencyKey: message.sender === 'user' ? (message.idempotencyKey ?? null) : null,
  };
}

export function toSupportThread(thread: JoinedSupportThread): SupportThread {
  return {
    id: thread.id,
    orderId: thread.orderId,
    orderNumber: thread.orderNumber,
    status: thread.status,
    updatedAt: thread.updatedAt.toISOString(),
    lastMessage: toSupportMessage(thread.lastMessage),
    unreadCount: thread.unreadCount,
  };
}

export function toBackofficeSupportThread(thread: JoinedSupportThread): BackofficeSupportThread {
  const { phone, role, language } = thread.user;
  return { ...toSupportThread(thread), userId: thread.userId, user: { phone, role, language } };
}
