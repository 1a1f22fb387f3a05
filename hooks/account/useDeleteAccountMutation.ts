import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../contexts/PortsContext';
import { useSessionManager } from '../../contexts/SessionContext';
import { showToast } from '../../services/toast';

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { apiClient, crashReporter } = usePorts();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: () => apiClient.requestDeletion(),
    onSuccess: () => {
      sessionManager.endSession().catch(error => crashReporter.reportError(error));
      showToast('success', t('profile.deletion.completed'));
    },
  });
}
