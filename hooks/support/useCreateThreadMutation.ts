import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { SupportThread } from '../../shared/contract/support';
import type { MessageDraft, OutgoingMessage } from '../../utils/chatRows';
import { useStoredState } from '../useStoredState';
import { createOutgoingMessage, deliverMessage } from './outgoingMessage';

/** Resubmitting an unchanged draft reuses its idempotency key, also after a restart. */
export function useCreateThreadMutation(
  orderId: string | null,
): UseMutationResult<SupportThread, Error, MessageDraft> {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const [storedAttempt, setStoredAttempt] = useStoredState<OutgoingMessage | null>(
    `supportThreadAttempt:${orderId}`,
    null,
  );
  // A form that is reopened during its request still shows the draft after that request succeeds.
  const [initialAttempt] = useState(storedAttempt);
  const lastAttempt = storedAttempt ?? initialAttempt;

  return useMutation({
    mutationFn: (draft: MessageDraft) => {
      const message = createOutgoingMessage(draft);
      const isRetry =
        lastAttempt?.text === message.text && lastAttempt.photoUri === message.photoUri;
      return deliverMessage({
        apiClient,
        message: isRetry ? lastAttempt : message,
        saveMessage: setStoredAttempt,
        sendRequest: (input, key) => apiClient.createSupportThread({ ...input, orderId }, key),
      });
    },
    onSuccess: thread => {
      setStoredAttempt(null);
      queryClient.setQueryData(cacheKeys.support.thread(thread.id), thread);
      void queryClient.invalidateQueries({ queryKey: cacheKeys.support.threads });
    },
  });
}
