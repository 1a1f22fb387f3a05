import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import RatingLabel from '../../components/RatingLabel';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationDetail } from '../../shared/contract/locations';

/** A longer name does not fit a 320-point screen in the display size. */
const MAX_DISPLAY_NAME_LENGTH = 13;

export default function StaffHeader({ location }: { location: LocationDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('LocationDetail', { locationId: location.id })}
        className="min-h-11 flex-1 active:opacity-60"
      >
        <ThemedText
          role="heading"
          variant={location.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          numberOfLines={1}
        >
          {location.name}
        </ThemedText>
        <View className="flex-row items-center gap-2">
          {location.ratingCount > 0 && <RatingLabel location={location} />}
          <View className="shrink flex-row items-center">
            <ThemedText variant="label" color="accent" className="shrink">
              {t('staff.viewPage')}
            </ThemedText>
            <Icon icon={ChevronRight} size={16} color="accent" />
          </View>
        </View>
      </Pressable>
      <IconButton
        icon={Pencil}
        variant="muted"
        label={t('locationEditor.heading.edit')}
        onPress={() => navigation.navigate('LocationEditor')}
      />
    </View>
  );
}
