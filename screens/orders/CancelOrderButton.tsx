import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatMoney } from '../../i18n/formatter';
import type { Order } from '../../shared/contract/orders';

interface CancelOrderDialogProps {
  order: Order;
  onClose: () => void;
}

function CancelOrderDialog({ order, onClose }: CancelOrderDialogProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const mutation = useOrderMutation(order.id, 'cancelOrder');
  return (
    <ConfirmDialog
      isDestructive
      title={t('orders.cancel.title')}
      message={
        order.status === 'paid'
          ? t('orders.cancel.paidMessage', { amount: formatMoney(order.totalKzt) })
          : t('orders.cancel.reservedMessage')
      }
      confirmLabel={t('orders.cancel.confirm')}
      cancelLabel={t('orders.cancel.keep')}
      isLoading={mutation.isPending}
      errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export default function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ActionButton
        label={t('orders.cancel.action')}
        variant={order.status === 'paid' ? 'dangerOutlined' : 'text'}
        size="small"
        disabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <CancelOrderDialog order={order} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
