import type { SupportMessage, SupportThread } from '../../shared/contract/support';
import { TEST_START_TIME } from './api-driver';

export function buildSupportMessage(overrides: Partial<SupportMessage> = {}) {
  return {
    id: 'message-1',
    threadId: 'thread-1',
    from: 'user',
    text: 'The door was locked',
    photoUrl: null,
    idempotencyKey: null,
    sentAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildSupportThread(overrides: Partial<SupportThread> = {}) {
  return {
    id: 'thread-1',
    orderId: null,
    orderNumber: null,
    status: 'open',
    updatedAt: TEST_START_TIME,
    lastMessage: buildSupportMessage(),
    unreadCount: 0,
    ...overrides,
  };
}
