import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DraftTextField from '../../components/forms/DraftTextField';
import ThemedText from '../../components/ThemedText';
import type { OfferForm } from './useOfferEditor';

const PRICE_FIELDS = ['priceKzt', 'originalPriceKzt'] as const;
const TENGE_SIGN = '₸';

export default function PriceFields({ form }: { form: OfferForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {PRICE_FIELDS.map(field => (
        <DraftTextField
          key={field}
          form={form}
          field={field}
          label={t(`offerEditor.${field}`)}
          inputMode="numeric"
          trailing={
            <ThemedText aria-hidden color="muted">
              {TENGE_SIGN}
            </ThemedText>
          }
          className="flex-1"
        />
      ))}
    </View>
  );
}
