import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useDeleteAccountMutation } from '../../hooks/account/useDeleteAccountMutation';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { formatPhone } from '../../i18n/formatter';
import { getErrorBody } from '../../services/ports/RequestError';
import type { Tone } from '../../theme/tones';
import FactRow from './FactRow';

interface DeletionEffectProps {
  name: 'account' | 'personalData' | 'location' | 'reviews' | 'orders';
  icon: LucideIcon;
  tone?: Tone;
}

function DeletionEffect({ name, icon, tone }: DeletionEffectProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FactRow
      icon={icon}
      tone={tone}
      title={t(`profile.deletion.effects.${name}.title`)}
      description={t(`profile.deletion.effects.${name}.description`)}
    />
  );
}

function DeletionError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useCurrentUser();
  const { getErrorMessage } = useErrorMessages();
  const body = getErrorBody(error);
  // Each role's tabs list only that role's orders.
  const canOpenOrders =
    body?.code === 'DELETION_BLOCKED' &&
    role === (body.details.reason === 'location_orders' ? 'staff' : 'buyer');
  const ordersTab = role === 'staff' ? 'StaffHome' : 'Orders';
  return (
    <Callout tone="danger" message={getErrorMessage(error)}>
      {canOpenOrders && (
        <ActionButton
          label={t('profile.deletion.openOrders')}
          variant="dark"
          size="small"
          onPress={() => navigation.popTo('Tabs', { screen: ordersTab })}
        />
      )}
    </Callout>
  );
}

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  const location = useStaffLocationQuery().data;
  const deletion = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <ScreenLayout
      footer={
        <>
          {deletion.error && <DeletionError error={deletion.error} />}
          <ActionButton
            label={t('profile.deletion.title')}
            variant="dangerOutlined"
            isLoading={deletion.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <TopBar title={t('profile.deletion.title')} />
      <ScrollContent hasFooter className="gap-3 px-5 pt-2">
        <SectionTitle title={t('profile.deletion.deletedTitle')} />
        <Card className="gap-4 p-4">
          <DeletionEffect name="account" icon={UserRoundX} tone="danger" />
          <DeletionEffect name="personalData" icon={Eraser} tone="danger" />
          {location && <DeletionEffect name="location" icon={Store} tone="danger" />}
        </Card>
        <SectionTitle title={t('profile.deletion.keptTitle')} className="mt-3" />
        <Card className="gap-4 p-4">
          <DeletionEffect name="reviews" icon={Star} />
          <DeletionEffect name="orders" icon={ReceiptText} />
        </Card>
        <ThemedText variant="caption" color="muted">
          {t('profile.deletion.note')}
        </ThemedText>
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('profile.deletion.confirm.title')}
          message={t('profile.deletion.confirm.message', { phone: formatPhone(phone) })}
          confirmLabel={t('profile.deletion.confirm.action')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
