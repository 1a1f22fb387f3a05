import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOrderQuery } from '../../hooks/orders/useOrderQuery';
import Card from '../Card';
import Icon from '../Icon';
import OrderPhoto from '../orders/OrderPhoto';
import ThemedText from '../ThemedText';

interface LinkedOrderCardProps {
  orderId: string;
  orderNumber?: number | null;
  onOpen?: () => void;
}

/** Only the buyer can load an order, so the staff of its location see just the number. */
export default function LinkedOrderCard({
  orderId,
  orderNumber,
  onOpen,
}: LinkedOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const order = useOrderQuery(orderId).data;
  const number = order?.number ?? orderNumber;
  const onPress = order && onOpen;
  return (
    <Card className="flex-row items-center gap-3 py-2 pl-2 pr-3" onPress={onPress}>
      {order ? (
        <OrderPhoto order={order} className="h-10 w-10 rounded-xl" />
      ) : (
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-surface-muted">
          <Icon icon={ReceiptText} size={18} color="body" />
        </View>
      )}
      <View className="flex-1">
        <ThemedText variant="row">
          {number ? t('common.orderNumber', { number }) : t('support.linkedOrder')}
        </ThemedText>
        {order && (
          <ThemedText variant="caption" color="muted" numberOfLines={1}>
            {order.location.name}
          </ThemedText>
        )}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Card>
  );
}
