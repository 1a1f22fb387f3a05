import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../hooks/useIsOffline';
import { useNow } from '../hooks/useNow';
import { useFormatter } from '../i18n/useFormatter';
import { getServerTime } from '../services/serverClock';
import { MINUTE_MS } from '../shared/rules/time';
import Callout from './Callout';

interface OfflineBannerProps {
  /** The query's `dataUpdatedAt`, to show the age of cached data. */
  dataUpdatedAt?: number;
  /** Replaces the default margins. */
  className?: string;
}

/** Renders nothing while the app is online. */
export default function OfflineBanner({
  dataUpdatedAt,
  className = 'mx-5 mb-2',
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const isOffline = useIsOffline();

  function describeAge(ageMs: number): string {
    return ageMs < MINUTE_MS
      ? t('common.offline.updatedJustNow')
      : t('common.offline.updatedAgo', { duration: formatter.formatDuration(ageMs) });
  }

  if (!isOffline) {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon={WifiOff}
      title={t('common.offline.title')}
      message={dataUpdatedAt ? describeAge(nowMs - getServerTime(dataUpdatedAt)) : undefined}
      className={className}
    />
  );
}
