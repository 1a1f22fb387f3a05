import type { ReactElement } from 'react';
import EditorFallback from '../../components/forms/EditorFallback';
import ScreenLayout from '../../components/ScreenLayout';
import NoLocationMessage from '../../components/staff/NoLocationMessage';
import TopBar from '../../components/TopBar';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useStaffOfferQuery } from '../../hooks/staff/useStaffOffersQuery';
import { useNow } from '../../hooks/useNow';
import type { LocationDetail } from '../../shared/contract/locations';
import { isOfferExpired } from '../../utils/staffOffers';
import OfferEditor from './OfferEditor';

interface ExistingOfferEditorProps {
  location: LocationDetail;
  offerId: string;
  isCopy: boolean;
}

function ExistingOfferEditor({
  location,
  offerId,
  isCopy,
}: ExistingOfferEditorProps): ReactElement {
  const offerQuery = useStaffOfferQuery(offerId);
  const nowMs = useNow();
  const offer = offerQuery.data;
  if (!offer) {
    return <EditorFallback query={offerQuery} />;
  }
  // An expired offer is read-only. The key reopens it as a copy, with the unsaved changes restored.
  const savesCopy = isCopy || isOfferExpired(offer, nowMs);
  return (
    <OfferEditor key={String(savesCopy)} location={location} offer={offer} isCopy={savesCopy} />
  );
}

export default function OfferEditorScreen({
  route,
}: {
  route: { params?: ReactNavigation.RootParamList['OfferEditor'] };
}): ReactElement {
  const { offerId, sourceOfferId } = route.params ?? {};
  const locationQuery = useStaffLocationQuery();
  const location = locationQuery.data;
  const existingOfferId = offerId ?? sourceOfferId;

  if (location === undefined) {
    return <EditorFallback query={locationQuery} />;
  }
  if (location === null) {
    return (
      <ScreenLayout>
        <TopBar />
        <NoLocationMessage />
      </ScreenLayout>
    );
  }
  return existingOfferId ? (
    <ExistingOfferEditor
      key={existingOfferId}
      location={location}
      offerId={existingOfferId}
      isCopy={!offerId}
    />
  ) : (
    <OfferEditor location={location} />
  );
}
