import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomPanel from '../../components/BottomPanel';
import CityList from '../../components/cities/CityList';
import FormGroup from '../../components/FormGroup';
import SelectField from '../../components/forms/SelectField';
import { useLanguage } from '../../i18n/useLanguage';
import type { City } from '../../shared/contract/cities';

interface CityFieldProps {
  /** Undefined when the city has been deactivated. */
  city: City | undefined;
  onChange: (city: City) => void;
}

export default function CityField({ city, onChange }: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCity(selectedCity: City): void {
    setIsSheetOpen(false);
    if (selectedCity.id !== city?.id) {
      onChange(selectedCity);
    }
  }

  return (
    <FormGroup
      label={t('locationEditor.city')}
      errorMessage={city ? undefined : t('errors.CITY_UNAVAILABLE')}
    >
      <SelectField
        label={t('locationEditor.city')}
        value={city?.names[language] ?? t('city.title')}
        hasError={!city}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomPanel title={t('city.title')} onClose={() => setIsSheetOpen(false)}>
          <CityList selectedCityId={city?.id ?? null} onSelect={selectCity} />
        </BottomPanel>
      )}
    </FormGroup>
  );
}
