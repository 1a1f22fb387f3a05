import Bell from 'lucide-react-native/icons/bell';
import Headset from 'lucide-react-native/icons/headset';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import CountBadge from '../../components/CountBadge';
import MenuRow from '../../components/MenuRow';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useCurrentCity } from '../../hooks/cities/useCitiesQuery';
import { useSupportThreadsQuery } from '../../hooks/support/useSupportQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../i18n/useLanguage';

export default function ProfileMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { role } = useCurrentUser();
  const city = useCurrentCity();
  const threads = useSupportThreadsQuery().data ?? [];
  const unreadCount = threads.reduce((total, thread) => total + thread.unreadCount, 0);
  return (
    <Card className="px-4 py-1">
      <MenuRow
        hasDivider
        icon={MapPin}
        title={t('profile.city')}
        description={city?.names[language]}
        onPress={() => navigation.navigate('CitySelect')}
      />
      {role === 'buyer' && (
        <MenuRow
          hasDivider
          icon={Heart}
          title={t('profile.favorites')}
          onPress={() => navigation.navigate('Favorites')}
        />
      )}
      <MenuRow
        hasDivider
        icon={Bell}
        title={t('profile.notifications.title')}
        onPress={() => navigation.navigate('NotificationToggles')}
      />
      <MenuRow
        hasDivider
        icon={Headset}
        title={t('support.title')}
        description={unreadCount > 0 ? t('support.unreadCount', { count: unreadCount }) : undefined}
        trailing={unreadCount > 0 && <CountBadge count={unreadCount} />}
        onPress={() => navigation.navigate('SupportThreads')}
      />
      <MenuRow
        icon={Info}
        title={t('profile.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
}
