import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayStatus, type OrderState } from '../../utils/orders';
import Badge from '../Badge';
import { ORDER_STATUS_APPEARANCE } from './orderStatusAppearance';

export default function OrderStatusBadge({ order }: { order: OrderState }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  return <Badge label={t(`orders.status.${status}`)} {...ORDER_STATUS_APPEARANCE[status]} />;
}
