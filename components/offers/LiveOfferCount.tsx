import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../Badge';
import ThemedText from '../ThemedText';

/** The number of offers on sale in a city or at a location. */
export default function LiveOfferCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return count > 0 ? (
    <Badge tone="success" label={t('common.boxCount', { count })} />
  ) : (
    <ThemedText variant="caption" color="muted">
      {t('offer.noneOnSale')}
    </ThemedText>
  );
}
