import BadgeCheck from 'lucide-react-native/icons/badge-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const STEPS = [
  { name: 'describe', icon: Store },
  { name: 'approval', icon: BadgeCheck },
  { name: 'publish', icon: PackageOpen },
] as const;

/** Staff home before the user has a location. */
export default function StaffOnboarding(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      footer={
        <ActionButton
          label={t('staff.createLocation')}
          onPress={() => navigation.navigate('LocationEditor')}
        />
      }
    >
      <ScrollContent hasFooter className="gap-3 px-5 pt-4">
        <ThemedText role="heading" variant="display">
          {t('staff.onboarding.title')}
        </ThemedText>
        <ThemedText color="body">{t('staff.onboarding.description')}</ThemedText>
        <Card className="mt-1 gap-5 p-4">
          {STEPS.map(({ name, icon }) => (
            <View key={name} className="flex-row gap-3.5">
              <View className="h-11 w-11 items-center justify-center rounded-field bg-accent-tint">
                <Icon icon={icon} size={22} color="accent" strokeWidth={1.75} />
              </View>
              <View className="flex-1 gap-0.5">
                <ThemedText variant="row">{t(`staff.onboarding.${name}.title`)}</ThemedText>
                <ThemedText variant="caption" color="muted">
                  {t(`staff.onboarding.${name}.description`)}
                </ThemedText>
              </View>
            </View>
          ))}
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}
