import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function LocationStatusCallout({
  status,
}: {
  status: 'pending' | 'suspended';
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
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
  );
}
