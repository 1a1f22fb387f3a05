import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import { useOpenPayment } from '../../hooks/orders/useOpenPayment';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Order } from '../../shared/contract/orders';
import CancelOrderButton from './CancelOrderButton';

export default function ReservationActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useErrorMessages();
  const isOffline = useIsOffline();
  const openPayment = useOpenPayment();
  // The cached link is not reused: it may have expired or already been paid.
  const mutation = useOrderMutation(order.id, 'resumePayment');
  return (
    <View className="gap-1">
      <ActionButton
        label={t('orders.payment.continue')}
        disabled={isOffline}
        isLoading={mutation.isPending}
        onPress={() =>
          mutation.mutate(undefined, { onSuccess: openPayment, onError: showErrorToast })
        }
      />
      <CancelOrderButton order={order} />
    </View>
  );
}
