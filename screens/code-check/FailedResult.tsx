import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ThemedText from '../../components/ThemedText';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import ResultLayout from './ResultLayout';

interface FailedResultProps {
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

/** A check that got no verdict: a network failure, a server error or the rate limit. */
export default function FailedResult({ error, onRetry, onClose }: FailedResultProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  return (
    <ResultLayout
      tone="warning"
      icon={CloudAlert}
      title={t('codeCheck.failed')}
      onClose={onClose}
      actions={
        <>
          <ActionButton label={t('common.retry')} variant="dark" onPress={onRetry} />
          <ActionButton label={t('codeCheck.checkAnother')} variant="outlined" onPress={onClose} />
        </>
      }
    >
      <ThemedText color="body" className="text-center">
        {getErrorMessage(error)}
      </ThemedText>
    </ResultLayout>
  );
}
