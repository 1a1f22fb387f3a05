import type { User } from './accounts.ts';
import type { IsoDateTime } from './common.ts';

export const SUPPORT_THREAD_STATUSES = ['open', 'closed'] as const;
export type SupportThreadStatus = (typeof SUPPORT_THREAD_STATUSES)[number];

export interface SupportMessageInput {
  text: string;
  photoUrl?: string | null;
}

export interface SupportThreadInput extends SupportMessageInput {
  orderId?: string | null;
}

export interface SupportMessage {
  id: string;
  threadId: string;
  from: 'user' | 'agent';
  text: string;
  photoUrl: string | null;
  sentAt: IsoDateTime;
  /** The key of a user's message, by which a client recognizes it after a lost response. */
  idempotencyKey: string | null;
}

export interface SupportThread {
  id: string;
  orderId: string | null;
  orderNumber: number | null;
  status: SupportThreadStatus;
  /** The `sentAt` of `lastMessage`. */
  updatedAt: IsoDateTime;
  lastMessage: SupportMessage;
  /** Agent messages that the user has not read. */
  unreadCount: number;
}

export interface BackofficeSupportThread extends SupportThread {
  userId: string;
  user: Pick<User, 'phone' | 'role' | 'language'>;
}

export interface SupportReadReceipt {
  /** The newest message that the user has seen. */
  messageId: string;
}
