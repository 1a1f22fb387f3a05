import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import type { Order } from '../../shared/contract/orders';
import { planReminders } from '../../utils/orderNotifications';

/** Asks for the permission only while it would give this order a reminder. */
export default function NotificationPrompt({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { notifyBeforePickup } = useCurrentUser();
  const { status, requestPermission } = useNotificationPermission();
  const hasReminder = planReminders([order], useNow()).length > 0;

  if (status !== 'requestable' || !notifyBeforePickup || !hasReminder) {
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
        variant="outlined"
        size="small"
        onPress={() => void requestPermission()}
      />
    </Callout>
  );
}
