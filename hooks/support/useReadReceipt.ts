import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePorts } from '../../contexts/PortsContext';
import { cacheKeys } from '../../services/query/cacheKeys';
import type { SupportMessage } from '../../shared/contract/support';
import { useIsOffline } from '../useIsOffline';

/** Marks the agent messages in `messages` (newest first) as read while the screen is focused. */
export function useReadReceipt(threadId: string, messages: SupportMessage[]): void {
  const { apiClient } = usePorts();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const newestReplyId = messages.find(message => message.from === 'agent')?.id;
  const { mutate: sendReceipt } = useMutation({
    mutationFn: (messageId: string) => apiClient.markSupportThreadRead(threadId, { messageId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: cacheKeys.support.threads }),
  });

  useEffect(() => {
    if (newestReplyId && isFocused && !isOffline) {
      sendReceipt(newestReplyId);
    }
  }, [newestReplyId, isFocused, isOffline, sendReceipt]);
}
