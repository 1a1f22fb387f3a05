import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { type ParsedPriceRange, PRICE_BOUNDS, type PriceRangeText } from '../../utils/priceRange';
import FormField from '../FormField';

interface PriceRangeFieldsProps {
  value: PriceRangeText;
  error: ParsedPriceRange['error'];
  onChange: (value: PriceRangeText) => void;
}

export default function PriceRangeFields({
  value,
  error,
  onChange,
}: PriceRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getFieldErrorMessage } = useErrorMessages();
  const errorMessage =
    error?.reason === 'reversed'
      ? t('catalog.filters.priceRangeReversed')
      : getFieldErrorMessage(error?.reason);
  return (
    <View className="flex-row gap-3">
      {PRICE_BOUNDS.map(bound => (
        <FormField
          key={bound}
          className="flex-1"
          label={t(`catalog.filters.${bound}`)}
          placeholder={t('catalog.filters.anyPrice')}
          inputMode="numeric"
          enterKeyHint="done"
          value={value[bound]}
          errorMessage={error?.bound === bound ? errorMessage : undefined}
          onChangeText={text => onChange({ ...value, [bound]: text })}
        />
      ))}
    </View>
  );
}
