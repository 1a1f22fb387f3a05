import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCitiesQuery } from '../../hooks/cities/useCitiesQuery';
import { useLanguage } from '../../i18n/useLanguage';
import type { City } from '../../shared/contract/cities';
import { matchesSearchQuery } from '../../shared/rules/search';
import Card from '../Card';
import Icon from '../Icon';
import LiveOfferCount from '../offers/LiveOfferCount';
import QueryFallback from '../QueryFallback';
import SearchField from '../SearchField';
import Skeleton from '../Skeleton';
import Spinner from '../Spinner';
import StatusMessage from '../StatusMessage';
import ThemedText from '../ThemedText';

const SKELETON_ROW_COUNT = 8;

interface CityListProps {
  selectedCityId: string | null;
  onSelect: (city: City) => void;
  /** Shows a spinner on this city and disables the list. */
  pendingCityId?: string;
  /** Rendered above the cities while the search is empty. */
  header?: ReactNode;
}

interface CityRowProps extends Omit<CityListProps, 'header'> {
  city: City;
  hasDivider: boolean;
}

function matchesCity(city: City, searchText: string): boolean {
  const names = [...Object.values(city.names), ...city.aliases];
  return names.some(name => matchesSearchQuery(name, searchText));
}

function CityRow({
  city,
  hasDivider,
  selectedCityId,
  pendingCityId,
  onSelect,
}: CityRowProps): ReactElement {
  const language = useLanguage();
  const isSelected = city.id === selectedCityId;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={pendingCityId !== undefined}
      onPress={() => onSelect(city)}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 border-divider py-2 active:opacity-60',
        hasDivider && 'border-t',
      )}
    >
      {city.id === pendingCityId ? (
        <Spinner />
      ) : (
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
      )}
      <ThemedText variant="row" color={isSelected ? 'accent' : 'strong'} className="flex-1">
        {city.names[language]}
      </ThemedText>
      <LiveOfferCount count={city.liveOfferCount} />
    </Pressable>
  );
}

function CityListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="mb-2 h-12 rounded-field bg-surface-muted" />
      ))}
    </Skeleton>
  );
}

/** The active cities with a search field. The parent provides the scroll view. */
export default function CityList({ header, ...rowProps }: CityListProps): ReactElement {
  const { t } = useTranslation();
  const citiesQuery = useCitiesQuery(0);
  const [searchText, setSearchText] = useState('');

  if (!citiesQuery.data) {
    return <QueryFallback query={citiesQuery} skeleton={<CityListSkeleton />} />;
  }
  const cities = citiesQuery.data.filter(city => matchesCity(city, searchText));
  return (
    <View className="gap-4">
      <SearchField placeholder={t('city.search')} value={searchText} onChangeText={setSearchText} />
      {searchText === '' && header}
      {cities.length === 0 ? (
        <StatusMessage
          icon={SearchX}
          title={t('city.noMatch.title')}
          description={t('city.noMatch.description')}
        />
      ) : (
        <Card className="px-4">
          <View role="radiogroup" aria-label={t('city.title')}>
            {cities.map((city, index) => (
              <CityRow key={city.id} city={city} hasDivider={index > 0} {...rowProps} />
            ))}
          </View>
        </Card>
      )}
    </View>
  );
}
