import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import OrderAmounts, { TotalRow } from '../../components/orders/OrderAmounts';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import { formatMoney } from '../../i18n/formatter';
import type { Order } from '../../shared/contract/orders';
import { calculateSavings, isAwaitingBuyer } from '../../utils/orders';

export default function ReceiptSection({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 p-4">
      <SectionTitle title={t('orders.items.title')} />
      <View className="mb-1 gap-2 border-b border-divider pb-3">
        {order.items.map(({ offerId, title, qty, unitPriceKzt }) => (
          <View key={offerId} accessible className="flex-row items-baseline gap-3">
            <ThemedText variant="row" className="flex-1">
              {title}
            </ThemedText>
            <ThemedText color="body">{[qty, formatMoney(unitPriceKzt)].join(' × ')}</ThemedText>
          </View>
        ))}
      </View>
      <OrderAmounts totals={order} />
      <TotalRow totalKzt={order.totalKzt} />
      {(isAwaitingBuyer(order) || order.status === 'collected') && (
        <Badge
          tone="success"
          icon={BadgePercent}
          label={t('orders.amounts.savings', { amount: formatMoney(calculateSavings(order)) })}
          className="self-start"
        />
      )}
    </Card>
  );
}
