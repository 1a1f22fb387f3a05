import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCart } from '../../hooks/cart/useCart';
import type { CartConflict } from '../../utils/cart';
import ConfirmDialog from '../ConfirmDialog';

interface ReplaceCartDialogProps {
  reason: CartConflict | 'retry';
  onReplace: () => void;
  onCancel: () => void;
}

export default function ReplaceCartDialog({
  reason,
  onReplace,
  onCancel,
}: ReplaceCartDialogProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useCart();
  return (
    <ConfirmDialog
      title={t('cart.replace.title')}
      message={t(`cart.replace.reason.${reason}`, { name: location?.name })}
      confirmLabel={t('cart.replace.confirm')}
      cancelLabel={t('cart.replace.keep')}
      onConfirm={onReplace}
      onCancel={onCancel}
    />
  );
}
