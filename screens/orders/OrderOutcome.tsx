import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import { ORDER_STATUS_APPEARANCE } from '../../components/orders/orderStatusAppearance';
import ThemedText from '../../components/ThemedText';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../i18n/formatter';
import type { Order } from '../../shared/contract/orders';
import { countBoxes } from '../../shared/rules/pricing';
import { TONES } from '../../theme/tones';
import { getDisplayStatus, hasRefund, isLatePaymentPossible } from '../../utils/orders';

function listCancellationDetails(t: TFunction, order: Order, nowMs: number): string[] {
  const reason = order.cancellationReason;
  const details: string[] = reason ? [t('orders.outcome.reason', { reason })] : [];
  if (order.paidAt === null) {
    details.push(t(hasRefund(order) ? 'orders.outcome.latePayment' : 'orders.outcome.notCharged'));
  }
  if (isLatePaymentPossible(order, nowMs)) {
    details.push(t('orders.outcome.latePaymentHint'));
  }
  return details;
}

function describeOutcome(
  t: TFunction,
  order: Order,
  nowMs: number,
): { title: string; details: string[] } {
  const { status, cancellationCause } = order;
  if (cancellationCause) {
    return {
      title: t(`orders.cause.${cancellationCause}`),
      details: listCancellationDetails(t, order, nowMs),
    };
  }
  if (status === 'collected') {
    return {
      title: t('orders.outcome.collected.title'),
      details: [t('orders.outcome.collected.description', { count: countBoxes(order.items) })],
    };
  }
  if (status === 'no_show') {
    return {
      title: t('orders.outcome.no_show.title'),
      details: [t('orders.outcome.no_show.description')],
    };
  }
  return {
    title: t('orders.payment.due', { amount: formatMoney(order.totalKzt) }),
    details: [t('orders.payment.hint')],
  };
}

/** Fills the ticket of an order that has no pickup code. */
export default function OrderOutcome({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { title, details } = describeOutcome(t, order, useNow());
  const { icon, tone } = ORDER_STATUS_APPEARANCE[getDisplayStatus(order)];
  const { color, backgroundClassName } = TONES[tone];
  return (
    <View className="items-center gap-1">
      <View
        className={clsx(
          'mb-1 h-14 w-14 items-center justify-center rounded-full',
          backgroundClassName,
        )}
      >
        <Icon icon={icon} size={26} color={color} strokeWidth={1.75} />
      </View>
      <ThemedText variant="title" className="text-center">
        {title}
      </ThemedText>
      {details.map(detail => (
        <ThemedText key={detail} variant="caption" color="muted" className="text-center">
          {detail}
        </ThemedText>
      ))}
    </View>
  );
}
