import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessages } from '../hooks/useErrorMessages';
import { useIsOffline } from '../hooks/useIsOffline';
import ActionButton from './ActionButton';
import Spinner from './Spinner';
import StatusMessage from './StatusMessage';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };
  /** Replaces the spinner. */
  skeleton?: ReactElement;
}

/** Renders a query that has no data: progress, or the error with a retry button. */
export default function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const isOffline = useIsOffline();

  if (query.error && !query.isFetching) {
    return (
      <StatusMessage
        icon={isOffline ? WifiOff : CircleAlert}
        tone={isOffline ? 'warning' : 'danger'}
        title={t(isOffline ? 'common.offline.title' : 'common.loadFailed')}
        description={getErrorMessage(query.error)}
      >
        <ActionButton
          label={t('common.retry')}
          variant="dark"
          onPress={() => void query.refetch()}
        />
      </StatusMessage>
    );
  }
  return (
    skeleton ?? (
      <View className="grow items-center justify-center py-10">
        <Spinner size="large" />
      </View>
    )
  );
}
