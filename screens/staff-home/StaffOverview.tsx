import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import OfflineBanner from '../../components/OfflineBanner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationStatus } from '../../shared/contract/locations';
import DaySummaryCard from './DaySummaryCard';

interface StaffOverviewProps {
  status: LocationStatus;
  /** When the list below was last fetched. */
  dataUpdatedAt: number;
}

/** The top of both lists: connectivity, the location's status and today's totals. */
export default function StaffOverview({ status, dataUpdatedAt }: StaffOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="gap-3">
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} className="" />
      {status !== 'active' && (
        <Callout
          tone={status === 'pending' ? 'warning' : 'danger'}
          icon={status === 'pending' ? Hourglass : Ban}
          title={t(`staff.locationStatus.${status}.title`)}
          message={t(`staff.locationStatus.${status}.message`)}
        >
          <ActionButton
            label={t('staff.contactSupport')}
            variant="outlined"
            size="small"
            onPress={() => navigation.navigate('SupportThreads')}
          />
        </Callout>
      )}
      {status !== 'pending' && <DaySummaryCard />}
    </View>
  );
}
