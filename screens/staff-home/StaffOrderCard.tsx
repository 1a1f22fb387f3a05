import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import OrderStatusBadge from '../../components/orders/OrderStatusBadge';
import ThemedText from '../../components/ThemedText';
import { formatMoney } from '../../i18n/formatter';
import type { StaffOrder } from '../../shared/contract/orders';
import { joinDetails } from '../../utils/joinDetails';

interface StaffOrderCardProps {
  order: StaffOrder;
  onCancel: (order: StaffOrder) => void;
}

export default function StaffOrderCard({ order, onCancel }: StaffOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const isPaid = order.status === 'paid';
  const phone =
    order.buyerPhoneSuffix && t('staff.orders.phone', { suffix: order.buyerPhoneSuffix });
  return (
    <Card className="mb-2.5 gap-1.5 px-4 py-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <ThemedText variant="label" color="muted">
          {t('common.orderNumber', { number: order.number })}
        </ThemedText>
        <OrderStatusBadge order={order} />
      </View>
      {order.items.map(item => (
        <ThemedText key={item.offerId} variant="row" color={isPaid ? 'strong' : 'muted'}>
          {t('staff.orders.item', { qty: item.qty, title: item.title })}
        </ThemedText>
      ))}
      {order.cancellationReason ? (
        <ThemedText variant="caption" color="body">
          {t('staff.orders.reason', { reason: order.cancellationReason })}
        </ThemedText>
      ) : null}
      <View className="flex-row items-center">
        <ThemedText variant="caption" color="muted" className="flex-1">
          {joinDetails(formatMoney(order.subtotalKzt), phone)}
        </ThemedText>
        {isPaid && (
          <ActionButton
            label={t('staff.cancellation.open')}
            accessibilityLabel={t('staff.cancellation.title', { number: order.number })}
            variant="text"
            size="small"
            onPress={() => onCancel(order)}
            className="-my-2.5 -mr-4"
          />
        )}
      </View>
    </Card>
  );
}
