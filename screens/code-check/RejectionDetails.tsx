import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import type { CodeRejection } from '../../hooks/staff/useCodeCheckMutation';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { getCollectionDeadline, getCollectionStart } from '../../shared/rules/pickup-window';

interface RejectionDetailsProps {
  code: string;
  rejection: CodeRejection;
}

export default function RejectionDetails({ code, rejection }: RejectionDetailsProps): ReactElement {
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
    <>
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
    </>
  );
}
