import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Icon from '../../components/Icon';
import OfflineBanner from '../../components/OfflineBanner';
import QueryFallback from '../../components/QueryFallback';
import SectionTitle from '../../components/SectionTitle';
import StatusMessage from '../../components/StatusMessage';
import ThemedText from '../../components/ThemedText';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useStaffRefresh } from '../../hooks/staff/useStaffRefresh';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useNow } from '../../hooks/useNow';
import { formatTimeRange } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { ZonedPickupWindow } from '../../shared/contract/common';
import type { StaffOrder } from '../../shared/contract/orders';
import { MINUTE_MS } from '../../shared/rules/time';
import { buildStaffOrderRows, type StaffOrderListRow } from '../../utils/staffOrders';
import CancelOrderSheet from './CancelOrderSheet';
import ListSkeleton from './ListSkeleton';
import StaffOrderCard from './StaffOrderCard';

function DayHeading({ window }: { window: ZonedPickupWindow }): ReactElement {
  const formatter = useFormatter();
  const nowMs = useNow(MINUTE_MS);
  const day = formatter.formatDay(window.pickupStart, window.utcOffsetMinutes, nowMs);
  return <SectionTitle title={day} className="pt-2" />;
}

interface WindowHeadingProps {
  window: ZonedPickupWindow;
  boxesToPack: number;
}

function WindowHeading({ window, boxesToPack }: WindowHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 pb-2.5 pt-2">
      <Icon icon={Clock} size={16} color="body" />
      <ThemedText role="heading" aria-level={3} variant="number" className="grow">
        {formatTimeRange(window)}
      </ThemedText>
      {boxesToPack > 0 && (
        <ThemedText variant="label" color="accent">
          {t('staff.orders.toPack', { count: boxesToPack })}
        </ThemedText>
      )}
    </View>
  );
}

function NotificationButton(): ReactElement | null {
  const { t } = useTranslation();
  const { notifyOnStaffOrders } = useCurrentUser();
  const { status, requestPermission } = useNotificationPermission();
  if (!notifyOnStaffOrders || status !== 'requestable') {
    return null;
  }
  return (
    <ActionButton
      label={t('staff.orders.enableNotifications')}
      icon={Bell}
      variant="tinted"
      size="small"
      onPress={() => void requestPermission()}
    />
  );
}

interface StaffOrderListProps {
  query: UseQueryResult<StaffOrder[]>;
}

export default function StaffOrderList({ query }: StaffOrderListProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const refreshProps = useStaffRefresh();
  const [orderToCancel, setOrderToCancel] = useState<StaffOrder | null>(null);

  function renderRow({ item: row }: { item: StaffOrderListRow }): ReactElement {
    switch (row.type) {
      case 'day':
        return <DayHeading window={row.window} />;
      case 'window':
        return <WindowHeading window={row.window} boxesToPack={row.boxesToPack} />;
      case 'order':
        return <StaffOrderCard order={row.order} onCancel={setOrderToCancel} />;
    }
  }

  return (
    <>
      <FlashList
        data={buildStaffOrderRows(query.data ?? [])}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        // The default keeps the old first row in view, which hides orders inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottomInset + 16 }}
        ListHeaderComponent={
          <View className="gap-3 py-1">
            <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} className="" />
            <NotificationButton />
          </View>
        }
        ListEmptyComponent={
          query.data ? (
            <StatusMessage
              icon={Ticket}
              title={t('staff.orders.empty.title')}
              description={t('staff.orders.empty.description')}
            />
          ) : (
            <QueryFallback query={query} skeleton={<ListSkeleton />} />
          )
        }
        {...refreshProps}
      />
      {orderToCancel && (
        <CancelOrderSheet order={orderToCancel} onClose={() => setOrderToCancel(null)} />
      )}
    </>
  );
}
