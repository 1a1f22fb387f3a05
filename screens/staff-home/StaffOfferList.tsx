import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import OfflineBanner from '../../components/OfflineBanner';
import QueryFallback from '../../components/QueryFallback';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import StatusMessage from '../../components/StatusMessage';
import ThemedText from '../../components/ThemedText';
import { useFocusedPolling } from '../../hooks/staff/staffPolling';
import { useIsCreatingOffer } from '../../hooks/staff/useOfferSaver';
import { useStaffOffersQuery } from '../../hooks/staff/useStaffOffersQuery';
import { useStaffRefresh } from '../../hooks/staff/useStaffRefresh';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import type { LocationStatus } from '../../shared/contract/locations';
import type { Offer } from '../../shared/contract/offers';
import { groupStaffOffers } from '../../utils/staffOffers';
import DaySummaryCard from './DaySummaryCard';
import ListSkeleton from './ListSkeleton';
import LocationStatusCallout from './LocationStatusCallout';
import RepeatableOfferCard from './RepeatableOfferCard';
import StaffOfferCard from './StaffOfferCard';

interface OfferGroupsProps {
  offers: Offer[];
  canPublish: boolean;
}

function OfferGroups({ offers, canPublish }: OfferGroupsProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { currentOffers, repeatableOffers } = groupStaffOffers(offers, nowMs);

  if (offers.length === 0) {
    return (
      <View pointerEvents="none" className="-m-5 grow">
        <StatusMessage
          icon={PackageOpen}
          title={t('staff.offers.empty.title')}
          description={t(canPublish ? 'staff.offers.empty.publish' : 'staff.offers.empty.prepare')}
        />
      </View>
    );
  }
  return (
    <>
      {currentOffers.length === 0 && (
        <ThemedText color="muted">{t('staff.offers.noneCurrent')}</ThemedText>
      )}
      {currentOffers.map(offer => (
        <StaffOfferCard key={offer.id} offer={offer} canPublish={canPublish} nowMs={nowMs} />
      ))}
      {repeatableOffers.length > 0 && currentOffers.length > 0 && (
        <SectionTitle title={t('staff.offers.earlier')} className="mt-3" />
      )}
      {repeatableOffers.map(offer => (
        <RepeatableOfferCard key={offer.id} offer={offer} nowMs={nowMs} />
      ))}
    </>
  );
}

export default function StaffOfferList({
  locationStatus,
}: {
  locationStatus: LocationStatus;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useStaffOffersQuery(useFocusedPolling());
  const isCreatingOffer = useIsCreatingOffer();
  const refreshProps = useStaffRefresh();
  return (
    <ScrollContent
      className="gap-3 px-5 pt-1"
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {query.data && <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} className="" />}
      {locationStatus !== 'active' && <LocationStatusCallout status={locationStatus} />}
      {query.data ? (
        <>
          {locationStatus !== 'pending' && <DaySummaryCard />}
          <SectionTitle
            title={t('staff.offers.title')}
            className="mt-1"
            trailing={
              <ActionButton
                label={t('offerEditor.heading.create')}
                icon={Plus}
                size="small"
                isLoading={isCreatingOffer}
                onPress={() => navigation.navigate('OfferEditor')}
              />
            }
          />
          <OfferGroups offers={query.data} canPublish={locationStatus === 'active'} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton />} />
      )}
      {query.hasNextPage && (
        <ActionButton
          label={t('staff.offers.showOlder')}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </ScrollContent>
  );
}
