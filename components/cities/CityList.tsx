import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCitiesQuery } from '../../hooks/cities/useCitiesQuery';
import { useLanguage } from '../../i18n/useLanguage';
import type { City } from '../../shared/contract/cities';
import { matchesSearchQuery } from '../../shared/rules/search';
import Card from '../Card';
import LiveOfferCount from '../offers/LiveOfferCount';
import QueryFallback from '../QueryFallback';
import RadioRow from '../RadioRow';
import SearchField from '../SearchField';
import Skeleton from '../Skeleton';
import Spinner from '../Spinner';
import StatusMessage from '../StatusMessage';

const SKELETON_ROW_COUNT = 8;

interface CityListProps {
  selectedCityId: string | null;
  onSelect: (city: City) => void;
  /** Shows a spinner on this city and disables the list. */
  pendingCityId?: string;
  /** Rendered above the cities while the search is empty. */
  header?: ReactNode;
  showsOfferCounts?: boolean;
}

function matchesCity(city: City, searchText: string): boolean {
  const names = [...Object.values(city.names), ...city.aliases];
  return names.some(name => matchesSearchQuery(name, searchText));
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
export default function CityList({
  selectedCityId,
  onSelect,
  pendingCityId,
  header,
  showsOfferCounts = false,
}: CityListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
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
              <RadioRow
                key={city.id}
                label={city.names[language]}
                isSelected={city.id === (pendingCityId ?? selectedCityId)}
                disabled={pendingCityId !== undefined}
                hasDivider={index < cities.length - 1}
                onPress={() => onSelect(city)}
                trailing={
                  city.id === pendingCityId ? (
                    <Spinner />
                  ) : (
                    showsOfferCounts && <LiveOfferCount count={city.liveOfferCount} />
                  )
                }
              />
            ))}
          </View>
        </Card>
      )}
    </View>
  );
}
