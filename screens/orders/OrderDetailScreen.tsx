import type { StaticScreenProps } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import { describeCancellationDeadline } from '../../components/orders/describeCancellationDeadline';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useOrderQuery } from '../../hooks/orders/useOrderQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import type { Order } from '../../shared/contract/orders';
import { canRetryOrder, canWriteReview } from '../../utils/orders';
import CancelOrderButton from './CancelOrderButton';
import NotificationPrompt from './NotificationPrompt';
import OrderTicket from './OrderTicket';
import PickupSection from './PickupSection';
import ReceiptSection from './ReceiptSection';
import ReservationActions from './ReservationActions';
import RetryOrderButton from './RetryOrderButton';
import ReviewSection from './ReviewSection';
import TicketSkeleton from './TicketSkeleton';

function CancellationSection({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const deadlineText = describeCancellationDeadline(t, order, useNow());
  return (
    <View className="gap-2">
      {deadlineText !== null && <CancelOrderButton order={order} />}
      <ThemedText variant="caption" color="muted" className="text-center">
        {deadlineText ?? t('orders.cancel.closed')}
      </ThemedText>
    </View>
  );
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCartTab = useCurrentUser().role === 'buyer';
  const nowMs = useNow();
  const { id: orderId, status, review } = order;

  function renderMainAction(): ReactElement | null {
    if (status === 'reserved') {
      return <ReservationActions order={order} />;
    }
    if (status === 'collected' && !review) {
      return (
        <ActionButton
          label={t('orders.review.rate')}
          icon={Star}
          onPress={() => navigation.navigate('Review', { orderId })}
        />
      );
    }
    return hasCartTab && canRetryOrder(order, nowMs) ? <RetryOrderButton order={order} /> : null;
  }

  const footer = renderMainAction();
  return (
    <ScreenLayout footer={footer}>
      <TopBar title={t('common.orderNumber', { number: order.number })} />
      <OfflineBanner />
      {/* The key returns the scroll position to the ticket when the status changes. */}
      <ScrollContent key={status} hasFooter={footer !== null} className="gap-4 px-5">
        <OrderTicket order={order} />
        {status === 'paid' && <NotificationPrompt order={order} />}
        {review && <ReviewSection review={review} isEditable={canWriteReview(order, nowMs)} />}
        <PickupSection order={order} />
        <ReceiptSection order={order} />
        <Card className="px-4">
          <MenuRow
            icon={LifeBuoy}
            title={t('orders.reportProblem')}
            onPress={() => navigation.navigate('NewSupportThread', { orderId })}
          />
        </Card>
        {status === 'paid' && <CancellationSection order={order} />}
      </ScrollContent>
    </ScreenLayout>
  );
}

export default function OrderDetailScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const query = useOrderQuery(route.params.orderId);
  if (query.data) {
    return <OrderDetail key={query.data.id} order={query.data} />;
  }
  return (
    <ScreenLayout>
      <TopBar />
      <QueryFallback query={query} skeleton={<TicketSkeleton />} />
    </ScreenLayout>
  );
}
