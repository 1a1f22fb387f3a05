import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ThemedText from '../../components/ThemedText';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../i18n/formatter';
import type { Order } from '../../shared/contract/orders';
import { SECOND_MS } from '../../shared/rules/time';
import { getOrderPhase } from '../../utils/orders';

interface OrderCountdownProps {
  /** A reserved or paid order. */
  order: Order;
  className?: string;
}

export default function OrderCountdown({ order, className }: OrderCountdownProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(SECOND_MS);
  const { name, endMs } = getOrderPhase(order, nowMs);
  return (
    <View accessible role="timer" className={className}>
      <ThemedText variant="caption" color="muted">
        {t(`orders.countdown.${name}`)}
      </ThemedText>
      {endMs !== null && <ThemedText variant="number">{formatCountdown(endMs - nowMs)}</ThemedText>}
    </View>
  );
}
