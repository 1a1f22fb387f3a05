import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import LanguageSwitch from '../../components/LanguageSwitch';
import Logo from '../../components/Logo';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import WelcomeIllustration from './WelcomeIllustration';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      footer={
        <View className="gap-3">
          <LanguageSwitch />
          <ActionButton
            label={t('welcome.start')}
            onPress={() => navigation.navigate('RoleSelect')}
          />
        </View>
      }
    >
      <ScrollContent hasFooter className="gap-5 px-5 pt-5">
        <View className="flex-row items-center gap-2.5">
          <Logo size={40} />
          <ThemedText variant="display">{t('common.appName')}</ThemedText>
        </View>
        <View className="max-h-[380px] grow">
          <WelcomeIllustration />
        </View>
        <View className="gap-2">
          <ThemedText role="heading" variant="display">
            {t('welcome.title')}
          </ThemedText>
          <ThemedText color="body">{t('welcome.description')}</ThemedText>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}
