import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../../i18n/formatter';
import type { OrderTotals } from '../../shared/rules/pricing';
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

/** The subtotal and fee. The caller places `TotalRow`, which the cart pins above Pay. */
export default function OrderAmounts({ totals }: { totals: OrderTotals }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <AmountRow label={t('orders.amounts.subtotal')} amountKzt={totals.subtotalKzt} />
      <AmountRow label={t('orders.amounts.fee')} amountKzt={totals.feeKzt} />
    </View>
  );
}
