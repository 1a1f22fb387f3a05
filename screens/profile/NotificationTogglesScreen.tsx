import { clsx } from 'clsx';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Switch, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import Card from '../../components/Card';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { usePorts } from '../../contexts/PortsContext';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useUserField } from '../../hooks/account/useUserField';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import type { NotificationToggles, Role } from '../../shared/contract/accounts';
import { usePalette } from '../../theme/usePalette';

type ToggleName = keyof NotificationToggles;

const BUYER_TOGGLES: ToggleName[] = ['notifyOnPayment', 'notifyBeforePickup', 'notifyOnRefund'];
const TOGGLES_BY_ROLE: Record<Role, ToggleName[]> = {
  buyer: BUYER_TOGGLES,
  staff: ['notifyOnStaffOrders', ...BUYER_TOGGLES],
};

function PermissionCallout(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  const { showErrorToast } = useErrorMessages();
  const { status, requestPermission } = useNotificationPermission();
  if (!status) {
    return null;
  }
  if (status === 'granted') {
    return (
      <Callout
        tone="success"
        icon={BellRing}
        message={t('profile.notifications.permission.granted')}
      />
    );
  }
  const isBlocked = status === 'blocked';
  const enableNotifications = isBlocked ? openSystemSettings : requestPermission;
  return (
    <Callout
      tone="warning"
      icon={BellOff}
      title={t('profile.notifications.permission.title')}
      message={t(`profile.notifications.permission.${status}`)}
    >
      <ActionButton
        label={t(isBlocked ? 'common.openSettings' : 'profile.notifications.permission.allow')}
        variant="dark"
        size="small"
        onPress={() => void enableNotifications().catch(showErrorToast)}
      />
    </Callout>
  );
}

function ToggleRow({ name, hasDivider }: { name: ToggleName; hasDivider: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isEnabled, setIsEnabled] = useUserField(name);
  const title = t(`profile.notifications.${name}.title`);
  return (
    // The row only enlarges the touch target; screen readers and keyboards use the switch.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => setIsEnabled(!isEnabled)}
      className={clsx(
        'flex-row items-center gap-3 border-divider py-3.5 active:opacity-70',
        hasDivider && 'border-t',
      )}
    >
      <View className="flex-1 gap-0.5">
        <ThemedText variant="row">{title}</ThemedText>
        <ThemedText variant="caption" color="muted">
          {t(`profile.notifications.${name}.description`)}
        </ThemedText>
      </View>
      <Switch
        aria-label={title}
        value={isEnabled}
        onValueChange={setIsEnabled}
        trackColor={{ false: palette.inputBorder, true: palette.accent }}
        thumbColor={palette.onFeature}
        ios_backgroundColor={palette.inputBorder}
      />
    </Pressable>
  );
}

export default function NotificationTogglesScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <ScreenLayout>
      <TopBar title={t('profile.notifications.title')} />
      <OfflineBanner />
      <ScrollContent>
        <PermissionCallout />
        <Card className="px-4 py-1">
          {TOGGLES_BY_ROLE[role].map((name, index) => (
            <ToggleRow key={name} name={name} hasDivider={index > 0} />
          ))}
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}
