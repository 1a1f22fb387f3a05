import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import { formatMoney } from '../../i18n/formatter';
import type { CartChange } from '../../utils/cart';
import { describeCartChanges } from './describeCartChanges';

interface CartChangesDialogProps {
  changes: CartChange[];
  totalKzt: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export default function CartChangesDialog({
  changes,
  totalKzt,
  onConfirm,
  onCancel,
}: CartChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, message } = describeCartChanges(t, changes);
  const messageWithTotal = `${message}\n${t('cart.changes.newTotal', { total: formatMoney(totalKzt) })}`;
  return (
    <ConfirmDialog
      title={title}
      message={messageWithTotal}
      confirmLabel={t('cart.changes.confirm')}
      cancelLabel={t('cart.changes.review')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
