import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import ActionButton from '../ActionButton';
import ScrollContent from '../ScrollContent';
import StatusMessage from '../StatusMessage';

/** Replaces a screen's content while the user owns no location. */
export default function NoLocationMessage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent className="">
      <StatusMessage
        icon={Store}
        title={t('staff.noLocation.title')}
        description={t('staff.noLocation.description')}
      >
        <ActionButton
          label={t('staff.createLocation')}
          onPress={() => navigation.navigate('LocationEditor')}
        />
      </StatusMessage>
    </ScrollContent>
  );
}
