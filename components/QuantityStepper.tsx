import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from './IconButton';
import ThemedText from './ThemedText';

interface QuantityStepperProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export default function QuantityStepper({
  value,
  min,
  max,
  onChange,
  disabled = false,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-surface-muted">
      <IconButton
        icon={Minus}
        label={t('common.quantity.decrease')}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <ThemedText variant="number" aria-live="polite" className="min-w-5 text-center">
        {value}
      </ThemedText>
      <IconButton
        icon={Plus}
        label={t('common.quantity.increase')}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
