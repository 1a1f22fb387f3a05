import { useTranslation } from 'react-i18next';
import { usePorts } from '../../contexts/PortsContext';
import { showToast } from '../../services/toast';
import type { Order } from '../../shared/contract/orders';

/** Returns a function that opens Kaspi for a reserved order and ignores any other order. */
export function useOpenPayment(): (order: Order) => void {
  const { t } = useTranslation();
  const { paymentLauncher } = usePorts();
  return ({ status, paymentUrl }) => {
    if (paymentUrl !== null) {
      paymentLauncher
        .openPaymentLink(paymentUrl)
        .catch(() => showToast('error', t('orders.payment.openFailed')));
    } else if (status === 'reserved') {
      showToast('error', t('orders.payment.linkDelayed'));
    }
  };
}
