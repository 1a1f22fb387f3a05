import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ThemedText from '../../components/ThemedText';
import { useCurrentCity } from '../../hooks/cities/useCitiesQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../i18n/useLanguage';

/** A longer title does not fit on one line of a 320-point screen at the display size. */
const MAX_DISPLAY_TITLE_LENGTH = 12;

function CatalogHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const title = useCurrentCity()?.names[language] ?? t('tabs.catalog');
  return (
    <View className="min-h-16 flex-row items-center justify-between px-5 pb-2 pt-3">
      <Pressable
        role="button"
        aria-label={t('catalog.cityButton', { city: title })}
        onPress={() => navigation.navigate('CitySelect')}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <ThemedText
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          className="shrink"
        >
          {title}
        </ThemedText>
        <Icon icon={ChevronDown} size={22} color="accent" strokeWidth={2.5} />
      </Pressable>
      <IconButton
        icon={Heart}
        variant="muted"
        label={t('favorites.title')}
        onPress={() => navigation.navigate('Favorites')}
      />
    </View>
  );
}

export default memo(CatalogHeader);
