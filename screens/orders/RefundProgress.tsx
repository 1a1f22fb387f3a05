import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { IsoDateTime } from '../../shared/contract/common';
import type { Order } from '../../shared/contract/orders';

export default function RefundProgress({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();

  function renderStep(title: string, completedAt: IsoDateTime | null): ReactElement {
    return (
      <View accessible className="flex-row gap-2.5">
        <Icon
          icon={completedAt ? CircleCheck : CircleDashed}
          size={18}
          color={completedAt ? 'success' : 'muted'}
        />
        <View className="flex-1">
          <ThemedText variant="label">{title}</ThemedText>
          <ThemedText variant="caption" color="muted">
            {completedAt
              ? formatter.formatDateTime(completedAt, order.utcOffsetMinutes, nowMs)
              : t('orders.refund.waitingHint')}
          </ThemedText>
        </View>
      </View>
    );
  }

  return (
    <View className="gap-2.5 rounded-field bg-background p-3.5">
      <ThemedText variant="row">
        {t('orders.refund.title', { amount: formatMoney(order.totalKzt) })}
      </ThemedText>
      {renderStep(t('orders.refund.requested'), order.cancelledAt)}
      {order.refundPending
        ? renderStep(t('orders.refund.waiting'), null)
        : renderStep(t('orders.refund.completed'), order.refundedAt)}
    </View>
  );
}
