import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { getErrorBody } from '../../services/ports/RequestError';
import type { GeocodedAddress } from '../../shared/contract/locations';
import Callout from '../Callout';
import Card from '../Card';
import MenuRow from '../MenuRow';
import Spinner from '../Spinner';
import ThemedText from '../ThemedText';

interface AddressResultsProps {
  query: UseQueryResult<GeocodedAddress[]>;
  isMapAvailable: boolean;
  onSelect: (result: GeocodedAddress) => void;
}

export default function AddressResults({
  query: { data: results, error, isFetching },
  isMapAvailable,
  onSelect,
}: AddressResultsProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();

  if (error && !isFetching) {
    // The standard message for this code tells the user to use the map.
    const hasNoAlternative =
      !isMapAvailable && getErrorBody(error)?.code === 'GEOCODER_UNAVAILABLE';
    return (
      <Callout
        tone="warning"
        message={hasNoAlternative ? t('address.searchUnavailable') : getErrorMessage(error)}
      />
    );
  }
  if (!results) {
    return <Spinner />;
  }
  if (results.length === 0) {
    return <Callout message={t('address.noResults')} />;
  }
  return (
    <Card className="px-4">
      {results.map((result, index) => (
        <MenuRow
          key={index}
          icon={MapPin}
          title={result.address}
          hasDivider
          onPress={() => onSelect(result)}
        />
      ))}
      <ThemedText variant="footnote" color="muted" className="py-2.5">
        {t('address.attribution')}
      </ThemedText>
    </Card>
  );
}
