import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import type { Offer } from '../../shared/contract/offers';
import { isWindowOpen } from '../../shared/rules/pickup-window';
import { CLOSING_SOON_MS } from '../../utils/closingSoon';
import Badge from '../Badge';

interface OfferBadgesProps {
  offer: Offer;
  nowMs: number;
}

/** The remaining count and the closing-soon mark. The parent lays them out. */
export default function OfferBadges({ offer, nowMs }: OfferBadgesProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const remainingMs = Date.parse(offer.pickupEnd) - nowMs;
  const isLastBox = offer.stockRemaining === 1;
  return (
    <>
      <Badge
        tone={isLastBox ? 'danger' : 'success'}
        label={
          isLastBox
            ? t('offer.lastBox')
            : t('common.remainingCount', { count: offer.stockRemaining })
        }
      />
      {isWindowOpen(offer, nowMs) && remainingMs <= CLOSING_SOON_MS && (
        <Badge
          tone="warning"
          icon={Hourglass}
          label={t('offer.closesIn', { duration: formatter.formatDuration(remainingMs) })}
        />
      )}
    </>
  );
}
