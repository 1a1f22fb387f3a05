import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import { useFocusedPolling } from '../../hooks/staff/staffPolling';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useStaffOrdersQuery } from '../../hooks/staff/useStaffOrdersQuery';
import type { LocationDetail } from '../../shared/contract/locations';
import StaffHeader from './StaffHeader';
import StaffOfferList from './StaffOfferList';
import StaffOnboarding from './StaffOnboarding';
import StaffOrderList from './StaffOrderList';

type Section = 'offers' | 'orders';
type StaffHomeParams = { section?: Section } | undefined;

interface StaffDashboardProps {
  location: LocationDetail;
  section: Section;
}

function StaffDashboard({ location, section }: StaffDashboardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ StaffHome: StaffHomeParams }>>();
  const ordersQuery = useStaffOrdersQuery(useFocusedPolling());
  const paidCount = ordersQuery.data?.filter(order => order.status === 'paid').length ?? 0;
  const options: { value: Section; label: string }[] = [
    { value: 'offers', label: t('staff.section.offers') },
    {
      value: 'orders',
      label:
        paidCount > 0
          ? t('staff.section.ordersWithCount', { paidCount })
          : t('staff.section.orders'),
    },
  ];

  return (
    <ScreenLayout>
      <StaffHeader location={location} />
      <View className="px-5 pb-2">
        <SegmentedControl
          label={t('staff.section.label')}
          options={options}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'orders' ? (
        <StaffOrderList query={ordersQuery} />
      ) : (
        <StaffOfferList locationStatus={location.status} />
      )}
    </ScreenLayout>
  );
}

export default function StaffHomeScreen({
  route,
}: {
  route: { params?: StaffHomeParams };
}): ReactElement {
  const locationQuery = useStaffLocationQuery(useFocusedPolling());
  const location = locationQuery.data;

  if (location === undefined) {
    return (
      <ScreenLayout>
        <QueryFallback query={locationQuery} />
      </ScreenLayout>
    );
  }
  return location ? (
    <StaffDashboard location={location} section={route.params?.section ?? 'offers'} />
  ) : (
    <StaffOnboarding />
  );
}
