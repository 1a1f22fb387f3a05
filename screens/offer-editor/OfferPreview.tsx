import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Callout from '../../components/Callout';
import OfferCard from '../../components/offers/OfferCard';
import { useNow } from '../../hooks/useNow';
import type { CatalogOffer } from '../../shared/contract/catalog';
import type { LocationDetail } from '../../shared/contract/locations';
import { type OfferFormValues, toOfferInput, validateOfferValues } from '../../utils/offerForm';

interface OfferPreviewProps {
  values: OfferFormValues;
  location: LocationDetail;
  soldCount: number;
}

export default function OfferPreview({
  values,
  location,
  soldCount,
}: OfferPreviewProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const errors = validateOfferValues(values, nowMs);
  if (errors.title || errors.priceKzt || errors.originalPriceKzt || errors.stockTotal) {
    return <Callout tone="neutral" icon={Eye} message={t('offerEditor.preview.incomplete')} />;
  }

  const input = toOfferInput(values);
  const offer: CatalogOffer = {
    ...input,
    id: 'preview',
    status: 'live',
    stockRemaining: Math.max(0, input.stockTotal - soldCount),
    location,
    locationId: location.id,
    utcOffsetMinutes: location.utcOffsetMinutes,
    distanceKm: null,
    updatedAt: new Date(nowMs).toISOString(),
  };
  return <OfferCard offer={offer} isPreview />;
}
