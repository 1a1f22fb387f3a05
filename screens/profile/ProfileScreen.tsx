import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import Card from '../../components/Card';
import FormGroup from '../../components/FormGroup';
import LanguageSwitch from '../../components/LanguageSwitch';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import TabTitle from '../../components/TabTitle';
import ThemedText from '../../components/ThemedText';
import { useCurrentUser } from '../../contexts/SessionContext';
import { formatPhone } from '../../i18n/formatter';
import AccountCard from './AccountCard';
import ActivePurchases from './ActivePurchases';
import OwnLocationCard from './OwnLocationCard';
import ProfileMenu from './ProfileMenu';
import RoleSwitch from './RoleSwitch';
import SavingsSection from './SavingsSection';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone, role } = useCurrentUser();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenLayout>
      <TabTitle
        title={t('tabs.profile')}
        trailing={
          <ThemedText variant="label" color="muted" maxFontSizeMultiplier={1.3}>
            {formatPhone(phone)}
          </ThemedText>
        }
      />
      <OfflineBanner />
      <ScrollContent ref={scrollRef}>
        {role === 'staff' && <OwnLocationCard />}
        {role === 'staff' && <ActivePurchases />}
        <SavingsSection />
        <Card>
          <FormGroup label={t('common.language')}>
            <LanguageSwitch />
          </FormGroup>
        </Card>
        <ProfileMenu />
        <Card>
          <RoleSwitch />
        </Card>
        <AccountCard />
      </ScrollContent>
    </ScreenLayout>
  );
}
