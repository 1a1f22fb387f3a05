import Building from 'lucide-react-native/icons/building';
import Bug from 'lucide-react-native/icons/bug';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import Card from '../../components/Card';
import Logo from '../../components/Logo';
import MenuRow from '../../components/MenuRow';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { APP_VERSION } from '../../utils/appVersion';
import FactRow from './FactRow';

const DATA_CATEGORIES = [
  { name: 'account', icon: UserRound },
  { name: 'orders', icon: ReceiptText },
  { name: 'content', icon: MessageCircle },
  { name: 'location', icon: Store },
  { name: 'position', icon: LocateFixed },
  { name: 'device', icon: Smartphone },
  { name: 'diagnostics', icon: Bug },
] as const;

const CREDITS = [
  { name: 'DB-IP', usage: 'ipLookup', icon: Globe, url: 'https://db-ip.com' },
  { name: 'GeoNames', usage: 'cities', icon: Building, url: 'https://www.geonames.org' },
  {
    name: 'OpenStreetMap',
    usage: 'mapData',
    icon: Signpost,
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'Mapbox', usage: 'mapView', icon: MapIcon, url: 'https://www.mapbox.com/about/maps' },
  {
    name: 'Vollkorn',
    usage: 'font',
    icon: Type,
    url: 'https://fonts.google.com/specimen/Vollkorn',
  },
  { name: 'Onest', usage: 'font', icon: Type, url: 'https://fonts.google.com/specimen/Onest' },
] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useErrorMessages();
  return (
    <ScreenLayout>
      <TopBar title={t('profile.about.title')} />
      <ScrollContent className="gap-3 px-5 pt-2">
        <View className="flex-row items-center gap-4">
          <Logo size={64} />
          <View className="flex-1">
            <ThemedText variant="display">{t('common.appName')}</ThemedText>
            <ThemedText variant="caption" color="muted">
              {t('profile.about.version', { version: APP_VERSION })}
            </ThemedText>
          </View>
        </View>
        <ThemedText color="body">{t('profile.about.description')}</ThemedText>

        <SectionTitle title={t('profile.about.dataTitle')} className="mt-3" />
        <Card className="gap-4 p-4">
          {DATA_CATEGORIES.map(({ name, icon }) => (
            <FactRow
              key={name}
              icon={icon}
              title={t(`profile.about.data.${name}.title`)}
              description={t(`profile.about.data.${name}.description`)}
            />
          ))}
        </Card>

        <SectionTitle title={t('profile.about.creditsTitle')} className="mt-3" />
        <Card className="px-4 py-1">
          {CREDITS.map(({ name, usage, icon, url }, index) => (
            <MenuRow
              key={name}
              icon={icon}
              title={name}
              description={t(`profile.about.credits.${usage}`)}
              hasDivider={index < CREDITS.length - 1}
              onPress={() => void Linking.openURL(url).catch(showErrorToast)}
            />
          ))}
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}
