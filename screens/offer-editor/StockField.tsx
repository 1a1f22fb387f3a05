import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DraftTextField from '../../components/forms/DraftTextField';
import IconButton from '../../components/IconButton';
import { parseStock } from '../../utils/offerForm';
import { getStockRange } from '../../utils/staffOffers';
import type { OfferForm } from './useOfferEditor';

interface StockFieldProps {
  form: OfferForm;
  soldCount: number;
}

export default function StockField({ form, soldCount }: StockFieldProps): ReactElement {
  const { t } = useTranslation();
  const stock = parseStock(form.values.stockTotal) || 0;
  const { min, max } = getStockRange(soldCount);
  return (
    <DraftTextField
      form={form}
      field="stockTotal"
      label={t('offerEditor.stock.label')}
      hint={soldCount > 0 ? t('offerEditor.stock.soldHint', { soldCount }) : undefined}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <View className="-mr-2.5 flex-row">
          <IconButton
            icon={Minus}
            label={t('common.quantity.decrease')}
            disabled={stock <= min}
            onPress={() => form.changeValues({ stockTotal: String(Math.min(stock - 1, max)) })}
          />
          <IconButton
            icon={Plus}
            label={t('common.quantity.increase')}
            disabled={stock >= max}
            onPress={() => form.changeValues({ stockTotal: String(Math.max(stock + 1, min)) })}
          />
        </View>
      }
    />
  );
}
