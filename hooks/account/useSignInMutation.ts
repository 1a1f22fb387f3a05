import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePorts } from '../../contexts/PortsContext';
import { useSessionManager } from '../../contexts/SessionContext';
import { useLanguage } from '../../i18n/useLanguage';
import type { Role } from '../../shared/contract/accounts';

/** The mutation's variable is the code from the SMS. */
export function useSignInMutation(
  phone: string,
  role: Role,
): UseMutationResult<void, Error, string> {
  const { apiClient } = usePorts();
  const sessionManager = useSessionManager();
  const language = useLanguage();
  return useMutation({
    mutationFn: async (code: string) => {
      await sessionManager.startSession(await apiClient.signIn({ phone, code, role, language }));
    },
  });
}
