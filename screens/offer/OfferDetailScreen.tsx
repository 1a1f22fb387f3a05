import type { StaticScreenProps } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import AddToCartBar from '../../components/cart/AddToCartBar';
import DetailSkeleton from '../../components/catalog/DetailSkeleton';
import LocationRow from '../../components/locations/LocationRow';
import PhotoHeader from '../../components/locations/PhotoHeader';
import PhotoTopBar from '../../components/locations/PhotoTopBar';
import OfflineBanner from '../../components/OfflineBanner';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import StatusMessage from '../../components/StatusMessage';
import TopBar from '../../components/TopBar';
import { useCheckoutAttempt } from '../../hooks/cart/useCheckoutAttempt';
import { useOfferQuery } from '../../hooks/catalog/useOfferQuery';
import { useIsPhotoScrolledAway } from '../../hooks/locations/useIsPhotoScrolledAway';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { isNotFound } from '../../services/ports/RequestError';
import type { CatalogOffer } from '../../shared/contract/catalog';
import { isOfferOrderable } from '../../shared/rules/offer';
import { hasWindowEnded } from '../../shared/rules/pickup-window';
import OfferSections from './OfferSections';
import OfferSummary from './OfferSummary';
import PhotoGallery from './PhotoGallery';

interface OfferDetailProps {
  offer: CatalogOffer;
  /** True when the server no longer has the cached offer. */
  isRemoved: boolean;
  dataUpdatedAt: number;
}

function getUnavailableReason(
  offer: CatalogOffer,
  nowMs: number,
): 'ended' | 'soldOut' | 'withdrawn' {
  if (offer.status === 'expired' || hasWindowEnded(offer, nowMs)) {
    return 'ended';
  }
  return offer.stockRemaining === 0 ? 'soldOut' : 'withdrawn';
}

function OtherOffersButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label={t('offer.seeOtherOffers')}
      variant="dark"
      onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
    />
  );
}

function OfferDetail({ offer, isRemoved, dataUpdatedAt }: OfferDetailProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [isPhotoScrolledAway, trackScroll] = useIsPhotoScrolledAway();
  const isAvailable = !isRemoved && isOfferOrderable(offer, nowMs);
  // After a lost order response, the buyer's own reservation can hold the remaining stock.
  const isInCheckout = useCheckoutAttempt().attempt?.input.items.some(
    item => item.offerId === offer.id,
  );
  const footer =
    isAvailable || isInCheckout ? (
      <AddToCartBar offer={offer} />
    ) : (
      <>
        <Callout
          tone="danger"
          icon={PackageX}
          title={t(`offer.unavailable.${getUnavailableReason(offer, nowMs)}`)}
        />
        <OtherOffersButton />
      </>
    );

  return (
    <ScreenLayout isFullBleed footer={footer}>
      <PhotoTopBar title={offer.title} location={offer.location} isOpaque={isPhotoScrolledAway} />
      <ScrollContent hasFooter className="" scrollEventThrottle={16} onScroll={trackScroll}>
        <PhotoHeader photo={<PhotoGallery offer={offer} />}>
          <OfflineBanner dataUpdatedAt={dataUpdatedAt} className="m-0" />
          <OfferSummary offer={offer} isAvailable={isAvailable} nowMs={nowMs} />
          <LocationRow location={offer.location} />
          <OfferSections offer={offer} />
        </PhotoHeader>
      </ScrollContent>
    </ScreenLayout>
  );
}

export default function OfferDetailScreen({
  route,
}: StaticScreenProps<{ offerId: string }>): ReactElement {
  const { t } = useTranslation();
  const { offerId } = route.params;
  const query = useOfferQuery(offerId);
  const isRemoved = isNotFound(query.error);

  if (query.data) {
    return (
      <OfferDetail
        key={offerId}
        offer={query.data}
        isRemoved={isRemoved}
        dataUpdatedAt={query.dataUpdatedAt}
      />
    );
  }
  return (
    <ScreenLayout>
      <TopBar />
      {isRemoved ? (
        <StatusMessage icon={PackageX} title={t('offer.unavailable.withdrawn')}>
          <OtherOffersButton />
        </StatusMessage>
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </ScreenLayout>
  );
}
