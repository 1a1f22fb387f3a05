import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Badge from '../../components/Badge';
import { describeCancellationDeadline } from '../../components/orders/describeCancellationDeadline';
import { TotalRow } from '../../components/orders/OrderAmounts';
import ThemedText from '../../components/ThemedText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import type { ZonedPickupWindow } from '../../shared/contract/common';
import { CLOSING_SOON_MS } from '../../utils/closingSoon';

function CheckoutTerms({ window }: { window: ZonedPickupWindow }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const remainingMs = Date.parse(window.pickupEnd) - nowMs;
  const closingLabel =
    remainingMs > 0
      ? t('cart.closingSoon', { duration: formatter.formatDuration(remainingMs) })
      : t('orders.countdown.pickupOver');
  return (
    <View className="items-start gap-1">
      <ThemedText variant="caption" color="muted">
        {describeCancellationDeadline(t, window, nowMs) ?? t('cart.notCancellable')}
      </ThemedText>
      {remainingMs <= CLOSING_SOON_MS && <Badge tone="warning" icon={Clock} label={closingLabel} />}
    </View>
  );
}

interface CheckoutFooterProps {
  totalKzt: number;
  window: ZonedPickupWindow | null;
  isPending: boolean;
  onPay: () => void;
}

export default function CheckoutFooter({
  totalKzt,
  window,
  isPending,
  onPay,
}: CheckoutFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      <View>
        <TotalRow totalKzt={totalKzt} />
        {isOffline ? (
          <ThemedText variant="caption" color="warning">
            {t('cart.offlineHint')}
          </ThemedText>
        ) : (
          window && <CheckoutTerms window={window} />
        )}
      </View>
      <ActionButton
        label={t('cart.pay')}
        disabled={isOffline || !window}
        isLoading={isPending}
        onPress={onPay}
      />
    </>
  );
}
