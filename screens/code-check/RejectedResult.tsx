import Clock from 'lucide-react-native/icons/clock';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import type { CodeRejection } from '../../hooks/staff/useCodeCheckMutation';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { getCollectionDeadline, getCollectionStart } from '../../shared/rules/pickup-window';
import ResultLayout, { type ResultLayoutProps } from './ResultLayout';

const APPEARANCE: Record<CodeRejection['code'], Pick<ResultLayoutProps, 'tone' | 'icon'>> = {
  TOO_EARLY: { tone: 'warning', icon: Clock },
  TOO_LATE: { tone: 'danger', icon: TimerOff },
  ALREADY_COLLECTED: { tone: 'danger', icon: PackageCheck },
  ORDER_REFUNDED: { tone: 'danger', icon: Undo2 },
  CODE_UNKNOWN: { tone: 'danger', icon: X },
};

interface RejectedResultProps {
  code: string;
  rejection: CodeRejection;
  onClose: () => void;
}

export default function RejectedResult({
  code,
  rejection,
  onClose,
}: RejectedResultProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();

  function describeRejection(): { label: string; value: string; explanation: string } {
    switch (rejection.code) {
      case 'TOO_EARLY':
      case 'TOO_LATE': {
        const window = rejection.details;
        const limitMs =
          rejection.code === 'TOO_EARLY'
            ? getCollectionStart(window)
            : getCollectionDeadline(window);
        return {
          label: t('codeCheck.rejected.windowLabel'),
          value: formatter.formatPickupWindow(window, nowMs),
          explanation: t(`codeCheck.rejected.${rejection.code}`, {
            time: formatTime(limitMs, window.utcOffsetMinutes),
          }),
        };
      }
      case 'ALREADY_COLLECTED': {
        const { collectedAt, utcOffsetMinutes } = rejection.details;
        return {
          label: t('codeCheck.rejected.collectedLabel'),
          value: formatter.formatDateTime(collectedAt, utcOffsetMinutes, nowMs),
          explanation: t('codeCheck.rejected.ALREADY_COLLECTED'),
        };
      }
      default:
        return {
          label: t('codeCheck.codeLabel'),
          value: code,
          explanation: t(`codeCheck.rejected.${rejection.code}`),
        };
    }
  }

  const { label, value, explanation } = describeRejection();
  return (
    <ResultLayout
      {...APPEARANCE[rejection.code]}
      title={t(`errors.${rejection.code}`)}
      onClose={onClose}
      actions={
        <ActionButton label={t('codeCheck.checkAnother')} variant="dark" onPress={onClose} />
      }
    >
      <Card className="items-center gap-1 p-4">
        <ThemedText variant="overline" color="muted">
          {label}
        </ThemedText>
        <ThemedText
          variant={rejection.details ? 'numberLarge' : 'numberDisplay'}
          className="text-center"
        >
          {value}
        </ThemedText>
      </Card>
      <ThemedText color="body" className="text-center">
        {explanation}
      </ThemedText>
    </ResultLayout>
  );
}
