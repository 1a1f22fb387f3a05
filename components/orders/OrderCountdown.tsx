import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ThemedText from '../ThemedText';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../i18n/formatter';
import type { Order } from '../../shared/contract/orders';
import { SECOND_MS } from '../../shared/rules/time';
import { getOrderPhase } from '../../utils/orders';

interface OrderCountdownProps {
  /** A reserved or paid order. */
  order: Order;
  isRightAligned?: boolean;
}

export default function OrderCountdown({
  order,
  isRightAligned = false,
}: OrderCountdownProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(SECOND_MS);
  const { name, endMs } = getOrderPhase(order, nowMs);
  const textClassName = isRightAligned ? 'text-right' : undefined;
  return (
    <View accessible role="timer" className="flex-1">
      <ThemedText variant="caption" color="muted" className={textClassName}>
        {t(`orders.countdown.${name}`)}
      </ThemedText>
      {endMs !== null && (
        <ThemedText variant="countdown" className={textClassName}>
          {formatCountdown(endMs - nowMs)}
        </ThemedText>
      )}
    </View>
  );
}
