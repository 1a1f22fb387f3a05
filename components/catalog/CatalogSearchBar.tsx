import { useFocusEffect } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useFilters } from '../../contexts/FiltersContext';
import { useRecentSearches } from '../../hooks/catalog/useRecentSearches';
import CountBadge from '../CountBadge';
import IconButton from '../IconButton';
import SearchField from '../SearchField';
import ActionChip from './ActionChip';
import { listActiveFilters } from './activeFilters';
import ChipRow from './ChipRow';
import FilterSheet from './FilterSheet';

interface CatalogSearchBarProps {
  isLoading?: boolean;
  /** Set where the screen has its own category chips, to omit them from the active filters. */
  hasCategoryChips?: boolean;
}

function ActiveFilterChips({ omitsCategory }: { omitsCategory: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { filters, setFilters } = useFilters();
  const entries = listActiveFilters(t, omitsCategory ? { ...filters, category: [] } : filters);
  if (entries.length === 0) {
    return null;
  }
  return (
    <ChipRow label={t('catalog.filters.active')}>
      {entries.map(({ label, removal }) => (
        <ActionChip
          key={label}
          label={label}
          accessibilityLabel={t('catalog.filters.remove', { label })}
          trailingIcon={X}
          isTinted
          onPress={() => setFilters({ ...filters, ...removal })}
        />
      ))}
      {entries.length > 1 && (
        <ActionChip label={t('catalog.filters.reset')} onPress={() => setFilters({})} />
      )}
    </ChipRow>
  );
}

function FilterButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const filterCount = listActiveFilters(t, useFilters().filters).length;
  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        variant="primary"
        label={
          filterCount > 0
            ? t('catalog.filters.titleWithCount', { filterCount })
            : t('catalog.filters.title')
        }
        onPress={onPress}
      />
      {filterCount > 0 && (
        <CountBadge count={filterCount} className="pointer-events-none absolute -right-1 -top-1" />
      )}
    </View>
  );
}

/** Applies its own gutters and has no background, so it can float over a map. */
function CatalogSearchBar({
  isLoading,
  hasCategoryChips = false,
}: CatalogSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText } = useFilters();
  const { recentSearches, addRecentSearch, clearRecentSearches } = useRecentSearches();
  const [isEditing, setIsEditing] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      // Android's Back button hides the keyboard without blurring the input.
      const subscription = Keyboard.addListener('keyboardDidHide', () => setIsEditing(false));
      return () => {
        subscription.remove();
        Keyboard.dismiss();
      };
    }, []),
  );

  function commitSearch(text: string): void {
    if (text !== '') {
      addRecentSearch(text);
      setIsEditing(false);
    }
  }

  function repeatSearch(text: string): void {
    Keyboard.dismiss();
    setSearchText(text);
    commitSearch(text);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsEditing(false);
    setIsSheetOpen(true);
  }

  return (
    <View className="gap-1" pointerEvents="box-none">
      <View className="flex-row items-center gap-2 px-5" pointerEvents="box-none">
        <SearchField
          className="flex-1"
          placeholder={t('catalog.search.placeholder')}
          value={searchText}
          isLoading={isLoading}
          onChangeText={setSearchText}
          onFocus={() => setIsEditing(true)}
          onBlur={() => commitSearch(searchText)}
        />
        <FilterButton onPress={openSheet} />
      </View>
      {isEditing && searchText === '' && recentSearches.length > 0 ? (
        <ChipRow label={t('catalog.search.recent')}>
          {recentSearches.map(text => (
            <ActionChip
              key={text}
              label={text}
              leadingIcon={Clock}
              onPress={() => repeatSearch(text)}
            />
          ))}
          <ActionChip label={t('catalog.search.clearRecent')} onPress={clearRecentSearches} />
        </ChipRow>
      ) : (
        <ActiveFilterChips omitsCategory={hasCategoryChips} />
      )}
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

export default memo(CatalogSearchBar);
