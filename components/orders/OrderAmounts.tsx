import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../../i18n/formatter';
import type { OrderTotals } from '../../shared/rules/pricing';
import { calculateSavings, type PricedItem } from '../../utils/orders';
import Badge from '../Badge';
import ThemedText from '../ThemedText';

interface AmountRowProps {
  label: string;
  amountKzt: number;
  isTotal?: boolean;
}

function AmountRow({ label, amountKzt, isTotal = false }: AmountRowProps): ReactElement {
  const amount = formatMoney(amountKzt);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, amount].join(': ')}
      className="flex-row items-baseline justify-between gap-3"
    >
      <ThemedText
        variant={isTotal ? 'button' : 'body'}
        color={isTotal ? 'strong' : 'muted'}
        className="shrink"
      >
        {label}
      </ThemedText>
      <ThemedText variant={isTotal ? 'numberLarge' : 'body'}>{amount}</ThemedText>
    </View>
  );
}

export function TotalRow({ totalKzt }: { totalKzt: number }): ReactElement {
  const { t } = useTranslation();
  return <AmountRow isTotal label={t('orders.amounts.total')} amountKzt={totalKzt} />;
}

interface OrderAmountsProps {
  items: PricedItem[];
  totals: OrderTotals;
}

/** The savings, subtotal and fee. The caller places `TotalRow`, which the cart pins above Pay. */
export default function OrderAmounts({ items, totals }: OrderAmountsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Badge
        tone="success"
        icon={BadgePercent}
        label={t('orders.amounts.savings', { amount: formatMoney(calculateSavings(items)) })}
        className="mb-1 self-start"
      />
      <AmountRow label={t('orders.amounts.subtotal')} amountKzt={totals.subtotalKzt} />
      <AmountRow label={t('orders.amounts.fee')} amountKzt={totals.feeKzt} />
    </View>
  );
}
