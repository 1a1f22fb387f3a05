import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Callout from '../../components/Callout';
import { useCart } from '../../hooks/cart/useCart';
import { useCheckoutAttempt } from '../../hooks/cart/useCheckoutAttempt';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { getErrorBody } from '../../services/ports/RequestError';
import { getCartWindow } from '../../utils/cart';
import { describeCartChanges } from './describeCartChanges';

function CartWarning({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(message);
  return <Callout tone="warning" title={title} message={message} />;
}

/** Shows the most important thing that the buyer must know before paying, if there is one. */
export default function CartAlert({
  checkoutError,
}: {
  checkoutError: Error | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { items, changes } = useCart();
  const { attempt } = useCheckoutAttempt();
  const { getErrorMessage } = useErrorMessages();

  if (attempt) {
    const isRateLimited = getErrorBody(checkoutError)?.code === 'RATE_LIMITED';
    return (
      <CartWarning
        title={t('cart.unconfirmed.title')}
        message={isRateLimited ? getErrorMessage(checkoutError) : t('cart.unconfirmed.message')}
      />
    );
  }
  if (!getCartWindow(items)) {
    return <Callout tone="danger" message={t('errors.WINDOWS_DO_NOT_OVERLAP')} />;
  }
  if (checkoutError) {
    return <Callout tone="danger" message={getErrorMessage(checkoutError)} />;
  }
  return changes.length > 0 ? <CartWarning {...describeCartChanges(t, changes)} /> : null;
}
