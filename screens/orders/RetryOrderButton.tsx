import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ReplaceCartDialog from '../../components/cart/ReplaceCartDialog';
import { useCart } from '../../hooks/cart/useCart';
import { useCheckoutAttempt } from '../../hooks/cart/useCheckoutAttempt';
import { useRestoreCartMutation } from '../../hooks/cart/useRestoreCartMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Order } from '../../shared/contract/orders';

/** Puts the boxes of an order whose payment failed back into the cart. */
export default function RetryOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showErrorToast } = useErrorMessages();
  const isOffline = useIsOffline();
  const { boxCount } = useCart();
  const { attempt } = useCheckoutAttempt();
  const mutation = useRestoreCartMutation(order);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openCart(): void {
    navigation.popTo('Tabs', { screen: 'Cart' });
  }

  function restoreCart(): void {
    setIsDialogOpen(false);
    mutation.mutate(undefined, { onSuccess: openCart, onError: showErrorToast });
  }

  function handlePress(): void {
    if (attempt) {
      openCart();
    } else if (boxCount > 0) {
      setIsDialogOpen(true);
    } else {
      restoreCart();
    }
  }

  return (
    <>
      <ActionButton
        label={t('common.retry')}
        icon={RotateCcw}
        disabled={isOffline}
        isLoading={mutation.isPending}
        onPress={handlePress}
      />
      {isDialogOpen && (
        <ReplaceCartDialog
          reason="retry"
          onReplace={restoreCart}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
