import type { StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import QueryFallback from '../../components/QueryFallback';
import StarRow from '../../components/reviews/StarRow';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import StatusMessage from '../../components/StatusMessage';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { useOrderQuery } from '../../hooks/orders/useOrderQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import type { Order } from '../../shared/contract/orders';
import { canWriteReview } from '../../utils/orders';
import ReviewedOrderCard from './ReviewedOrderCard';
import ReviewForm from './ReviewForm';

function ReadOnlyReview({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!order.review) {
    return (
      <StatusMessage
        icon={Star}
        tone="warning"
        title={t('review.unavailable')}
        description={t('errors.ORDER_NOT_COLLECTED')}
      >
        <ActionButton
          label={t('review.openOrder')}
          variant="dark"
          onPress={() => navigation.popTo('OrderDetail', { orderId: order.id })}
        />
      </StatusMessage>
    );
  }
  return (
    <ScrollContent>
      <ReviewedOrderCard order={order}>
        <StarRow stars={order.review.stars} />
        {order.review.text ? <ThemedText color="body">{order.review.text}</ThemedText> : null}
      </ReviewedOrderCard>
      <Callout tone="neutral" icon={Lock} message={t('errors.REVIEW_EDIT_EXPIRED')} />
    </ScrollContent>
  );
}

export default function ReviewScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const orderQuery = useOrderQuery(route.params.orderId);
  const order = orderQuery.data;

  if (order && canWriteReview(order, nowMs)) {
    return <ReviewForm key={order.id} order={order} nowMs={nowMs} />;
  }
  return (
    <ScreenLayout>
      <TopBar title={t('review.ownTitle')} />
      {order ? <ReadOnlyReview order={order} /> : <QueryFallback query={orderQuery} />}
    </ScreenLayout>
  );
}
