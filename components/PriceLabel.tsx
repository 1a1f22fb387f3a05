import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../i18n/formatter';
import ThemedText from './ThemedText';

interface PriceLabelProps {
  priceKzt: number;
  originalPriceKzt: number;
  size?: 'regular' | 'large';
  /** Puts the original price above the price, aligned to the end. */
  isStacked?: boolean;
}

export default function PriceLabel({
  priceKzt,
  originalPriceKzt,
  size = 'regular',
  isStacked = false,
}: PriceLabelProps): ReactElement {
  const { t } = useTranslation();
  const price = formatMoney(priceKzt);
  const originalPrice = formatMoney(originalPriceKzt);
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.price.comparison', { price, originalPrice })}
      className={clsx(
        isStacked ? 'flex-col-reverse items-end' : 'flex-row flex-wrap items-baseline gap-x-2',
      )}
    >
      <ThemedText variant={size === 'large' ? 'numberLarge' : 'number'} color="accent">
        {price}
      </ThemedText>
      <ThemedText variant="caption" color="muted" className="line-through">
        {originalPrice}
      </ThemedText>
    </View>
  );
}
