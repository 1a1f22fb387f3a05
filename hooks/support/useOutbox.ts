import {
  type InfiniteData,
  useIsMutating,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { type SetStateAction, useEffect, useMemo } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { Page } from '../../shared/contract/common';
import type { SupportMessage } from '../../shared/contract/support';
import {
  isDelivered,
  type MessageDraft,
  type OutboxEntry,
  type OutgoingMessage,
} from '../../utils/chatRows';
import { useStoredState } from '../useStoredState';
import { createOutgoingMessage, deliverMessage } from './outgoingMessage';

const NO_MESSAGES: OutgoingMessage[] = [];

type MessagePages = InfiniteData<Page<SupportMessage>>;

export interface Outbox {
  entries: OutboxEntry[];
  sendMessage: (draft: MessageDraft) => void;
  retryMessage: (message: OutgoingMessage) => void;
  removeMessage: (message: OutgoingMessage) => void;
}

function prependMessage(data: MessagePages, message: SupportMessage): MessagePages {
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  return { ...data, pages };
}

export function useOutgoingMessages(
  threadId: string,
): [OutgoingMessage[], (action: SetStateAction<OutgoingMessage[]>) => void] {
  return useStoredState(`supportOutbox:${threadId}`, NO_MESSAGES);
}

export function useIsSendingMessage(threadId: string): boolean {
  return useIsMutating({ mutationKey: cacheKeys.support.messages(threadId) }) > 0;
}

/** Keeps each message on the device until the server confirms it or it is in `deliveredMessages`. */
export function useOutbox(threadId: string, deliveredMessages: SupportMessage[]): Outbox {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const queryKey = cacheKeys.support.messages(threadId);
  const [messages, setMessages] = useOutgoingMessages(threadId);

  function saveMessage(message: OutgoingMessage): void {
    setMessages(stored =>
      stored.map(item => (item.idempotencyKey === message.idempotencyKey ? message : item)),
    );
  }

  function removeMessage({ idempotencyKey }: OutgoingMessage): void {
    setMessages(stored => stored.filter(item => item.idempotencyKey !== idempotencyKey));
  }

  const { mutate: startDelivery } = useMutation({
    mutationKey: queryKey,
    // Serializes the requests, so that a text cannot overtake an earlier message with a photo.
    scope: { id: threadId },
    mutationFn: (message: OutgoingMessage) =>
      deliverMessage({
        apiClient,
        message,
        saveMessage,
        sendRequest: (input, key) => apiClient.sendSupportMessage(threadId, input, key),
      }),
    onSuccess: async (sentMessage, message) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<MessagePages>(
        queryKey,
        data => data && prependMessage(data, sentMessage),
      );
      await queryClient.invalidateQueries({ queryKey: cacheKeys.support.all });
      removeMessage(message);
    },
  });

  // Read from the mutation cache, because a request continues after the user leaves the screen.
  const attempts = useMutationState({
    filters: { mutationKey: queryKey },
    select: ({ state }) => ({
      idempotencyKey: (state.variables as OutgoingMessage | undefined)?.idempotencyKey,
      isSending: state.status === 'pending',
      error: state.error,
    }),
  });

  const entries = useMemo(() => {
    const latestAttempts = new Map(attempts.map(attempt => [attempt.idempotencyKey, attempt]));
    return messages.map(message => {
      const { isSending = false, error = null } = latestAttempts.get(message.idempotencyKey) ?? {};
      return { message, isSending, error };
    });
  }, [messages, attempts]);

  // A message whose response was lost arrives through polling.
  useEffect(() => {
    if (messages.some(message => isDelivered(message, deliveredMessages))) {
      setMessages(stored => stored.filter(message => !isDelivered(message, deliveredMessages)));
    }
  }, [messages, deliveredMessages, setMessages]);

  return {
    entries,
    sendMessage: draft => {
      const message = createOutgoingMessage(draft);
      startDelivery(message);
      setMessages(stored => [...stored, message]);
    },
    retryMessage: startDelivery,
    removeMessage,
  };
}
