import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { formatDiscount } from '../../i18n/formatter';
import type { Offer } from '../../shared/contract/offers';
import { calculateDiscountPercent } from '../../shared/rules/pricing';
import ThemedText from '../ThemedText';

interface DiscountTagProps {
  offer: Offer;
  className?: string;
}

/** Renders nothing for a discount below one percent. */
export default function DiscountTag({ offer, className }: DiscountTagProps): ReactElement | null {
  const percent = calculateDiscountPercent(offer.priceKzt, offer.originalPriceKzt);
  if (percent === 0) {
    return null;
  }
  return (
    <ThemedText
      variant="label"
      color="inverse"
      className={clsx('overflow-hidden rounded-badge bg-accent px-2 py-[3px]', className)}
    >
      {formatDiscount(percent)}
    </ThemedText>
  );
}
