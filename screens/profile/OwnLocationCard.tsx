import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Photo from '../../components/Photo';
import ThemedText from '../../components/ThemedText';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** A shortcut to the location editor. Staff home shows the query's loading and error states. */
export default function OwnLocationCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const location = useStaffLocationQuery().data;
  if (location === undefined) {
    return null;
  }
  return (
    <Card
      className="flex-row items-center gap-3 p-4"
      onPress={() => navigation.navigate('LocationEditor')}
    >
      <Photo
        url={location?.photoUrl}
        category={location?.category ?? 'store'}
        className="h-16 w-16 rounded-field"
      />
      <View className="flex-1 gap-0.5">
        <ThemedText variant="subtitle" numberOfLines={2}>
          {location?.name ?? t('profile.location.create')}
        </ThemedText>
        <ThemedText variant="caption" color="muted">
          {location?.address ?? t('profile.location.createHint')}
        </ThemedText>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Card>
  );
}
