import QrCode from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../Card';
import Icon from '../Icon';
import OrderPhoto from './OrderPhoto';
import OrderStatusBadge from './OrderStatusBadge';
import StarRow from '../reviews/StarRow';
import ThemedText from '../ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { formatMoney } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { Order } from '../../shared/contract/orders';
import { countBoxes } from '../../shared/rules/pricing';
import { joinDetails } from '../../utils/joinDetails';
import { isAwaitingBuyer } from '../../utils/orders';
import OrderCountdown from './OrderCountdown';

/** The capsule only labels the action: the whole card is the button. */
function NextStep({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isPaid = order.status === 'paid';
  return (
    <View className="flex-row items-center gap-2 border-t border-divider pt-3">
      <OrderCountdown order={order} />
      <View className="min-h-9 shrink flex-row items-center gap-1.5 rounded-full bg-accent px-3">
        <Icon icon={isPaid ? QrCode : Wallet} size={16} color="inverse" />
        <ThemedText variant="label" color="inverse" className="shrink">
          {t(isPaid ? 'orders.list.showCode' : 'orders.list.pay')}
        </ThemedText>
      </View>
    </View>
  );
}

function ReviewSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return order.review ? (
    <StarRow stars={order.review.stars} />
  ) : (
    <ThemedText variant="badge" color="accent">
      {t('orders.list.notRated')}
    </ThemedText>
  );
}

export default function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const boxCount = t('common.boxCount', { count: countBoxes(order.items) });
  return (
    <Card
      className="gap-3 p-3.5"
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <View className="flex-row gap-3">
        <OrderPhoto order={order} />
        <View className="flex-1">
          <ThemedText variant="subtitle" numberOfLines={1}>
            {order.location.name}
          </ThemedText>
          <ThemedText variant="caption" color="body">
            {formatter.formatPickupWindow(order, nowMs)}
          </ThemedText>
          <ThemedText variant="caption" color="muted">
            {joinDetails(boxCount, formatMoney(order.totalKzt))}
          </ThemedText>
          <View className="mt-2 flex-row flex-wrap items-center gap-2">
            <OrderStatusBadge order={order} />
            {order.status === 'collected' && <ReviewSummary order={order} />}
          </View>
        </View>
      </View>
      {isAwaitingBuyer(order) && <NextStep order={order} />}
    </Card>
  );
}
