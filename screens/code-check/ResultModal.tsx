import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import PackageX from 'lucide-react-native/icons/package-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ThemedText from '../../components/ThemedText';
import { type CodeRejection, getCodeRejection } from '../../hooks/staff/useCodeCheckMutation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { countBoxes } from '../../shared/rules/pricing';
import AcceptedOrder from './AcceptedOrder';
import RejectionDetails from './RejectionDetails';
import ResultLayout, { type ResultLayoutProps } from './ResultLayout';
import type { CodeCheckResult } from './useCodeCheck';

const REJECTION_APPEARANCE: Record<
  CodeRejection['code'],
  Pick<ResultLayoutProps, 'tone' | 'icon'>
> = {
  TOO_EARLY: { tone: 'warning', icon: Clock },
  TOO_LATE: { tone: 'danger', icon: TimerOff },
  ALREADY_COLLECTED: { tone: 'danger', icon: PackageX },
  ORDER_REFUNDED: { tone: 'danger', icon: Undo2 },
  CODE_UNKNOWN: { tone: 'danger', icon: X },
};

interface ResultModalProps {
  result: CodeCheckResult;
  isRetrying: boolean;
  onRetry: (code: string) => void;
  onClose: () => void;
}

/**
 * Every branch returns a `ResultLayout`, so a retry reuses the open modal. iOS can fail to present
 * a modal while another one is closing.
 */
export default function ResultModal({
  result,
  isRetrying,
  onRetry,
  onClose,
}: ResultModalProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();

  if (result.status === 'success') {
    return (
      <ResultLayout
        tone="success"
        icon={Check}
        title={t('codeCheck.accepted.title', { count: countBoxes(result.order.items) })}
        onClose={onClose}
        actions={
          <ActionButton label={t('codeCheck.accepted.next')} variant="dark" onPress={onClose} />
        }
      >
        <AcceptedOrder order={result.order} />
      </ResultLayout>
    );
  }

  const rejection = getCodeRejection(result.error);
  if (rejection) {
    return (
      <ResultLayout
        {...REJECTION_APPEARANCE[rejection.code]}
        title={t(`errors.${rejection.code}`)}
        onClose={onClose}
        actions={
          <ActionButton label={t('codeCheck.checkAnother')} variant="dark" onPress={onClose} />
        }
      >
        <RejectionDetails code={result.code} rejection={rejection} />
      </ResultLayout>
    );
  }

  return (
    <ResultLayout
      tone="warning"
      icon={CloudAlert}
      title={t('codeCheck.failed')}
      onClose={onClose}
      actions={
        <>
          <ActionButton
            label={t('common.retry')}
            variant="dark"
            isLoading={isRetrying}
            onPress={() => onRetry(result.code)}
          />
          <ActionButton
            label={t('codeCheck.checkAnother')}
            variant="outlined"
            disabled={isRetrying}
            onPress={onClose}
          />
        </>
      }
    >
      <ThemedText color="body" className="text-center">
        {getErrorMessage(result.error)}
      </ThemedText>
    </ResultLayout>
  );
}
