import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import OrderCountdown from '../../components/orders/OrderCountdown';
import OrderPhoto from '../../components/orders/OrderPhoto';
import OrderStatusBadge from '../../components/orders/OrderStatusBadge';
import ThemedText from '../../components/ThemedText';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import type { Order } from '../../shared/contract/orders';
import { countBoxes } from '../../shared/rules/pricing';
import { usePalette } from '../../theme/usePalette';
import { hasRefund, isAwaitingBuyer } from '../../utils/orders';
import OrderOutcome from './OrderOutcome';
import PickupCode from './PickupCode';
import RefundProgress from './RefundProgress';

function Perforation(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="h-6 flex-row items-center gap-2 overflow-hidden bg-surface">
      <View className="-ml-3 h-6 w-6 rounded-full border border-divider bg-background" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={palette.divider}
            strokeWidth={2}
            strokeDasharray={[6, 6]}
          />
        </Svg>
      </View>
      <View className="-mr-3 h-6 w-6 rounded-full border border-divider bg-background" />
    </View>
  );
}

export default function OrderTicket({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const closedAt = hasRefund(order) ? null : (order.cancelledAt ?? order.collectedAt);
  return (
    <View>
      <View className="flex-row items-center gap-3 rounded-t-card bg-feature px-4 py-3.5">
        <OrderPhoto order={order} />
        <View className="flex-1">
          <ThemedText variant="title" color="onFeature" numberOfLines={2}>
            {order.location.name}
          </ThemedText>
          <ThemedText variant="label" color="featureAccent">
            {formatter.formatPickupWindow(order, nowMs)}
          </ThemedText>
          <ThemedText variant="caption" color="onFeature">
            {t('common.boxCount', { count: countBoxes(order.items) })}
          </ThemedText>
        </View>
      </View>
      <View className="flex-row items-center justify-between gap-2 border-x border-divider bg-surface px-4 pt-3">
        <OrderStatusBadge order={order} />
        {isAwaitingBuyer(order) && <OrderCountdown order={order} isRightAligned />}
        {closedAt ? (
          <ThemedText variant="caption" color="muted" className="shrink text-right">
            {formatter.formatDateTime(closedAt, order.utcOffsetMinutes, nowMs)}
          </ThemedText>
        ) : null}
      </View>
      <Perforation />
      <View
        aria-live="polite"
        className="gap-4 rounded-b-card border-x border-b border-divider bg-surface px-4 pb-5 pt-2"
      >
        {order.pickupCode ? <PickupCode code={order.pickupCode} /> : <OrderOutcome order={order} />}
        {hasRefund(order) && <RefundProgress order={order} />}
      </View>
    </View>
  );
}
