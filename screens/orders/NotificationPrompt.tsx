import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

export default function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { notifyBeforePickup } = useCurrentUser();
  const { status, requestPermission } = useNotificationPermission();

  if (status !== 'requestable' || !notifyBeforePickup) {
    return null;
  }
  return (
    <Callout
      tone="accent"
      icon={BellRing}
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
    >
      <ActionButton
        label={t('notifications.prompt.action')}
        size="small"
        onPress={() => void requestPermission()}
      />
    </Callout>
  );
}
