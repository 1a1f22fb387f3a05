import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DetailSkeleton from '../../components/catalog/DetailSkeleton';
import PhotoTopBar from '../../components/locations/PhotoTopBar';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import QueryFallback from '../../components/QueryFallback';
import ReviewRow from '../../components/reviews/ReviewRow';
import ScreenLayout from '../../components/ScreenLayout';
import TopBar from '../../components/TopBar';
import { useIsPhotoScrolledAway } from '../../hooks/locations/useIsPhotoScrolledAway';
import { useLocationOffersQuery } from '../../hooks/locations/useLocationOffersQuery';
import { useLocationQuery } from '../../hooks/locations/useLocationQuery';
import { useLocationReviewsQuery } from '../../hooks/locations/useLocationReviewsQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isNotFound } from '../../services/ports/RequestError';
import LocationHeader from './LocationHeader';
import LocationOffers from './LocationOffers';
import PickupSection from './PickupSection';
import RatingSection from './RatingSection';
import UnlistedLocation from './UnlistedLocation';
import WalkingEstimate from './WalkingEstimate';

export default function LocationDetailScreen({
  route,
}: StaticScreenProps<{ locationId: string }>): ReactElement {
  const { locationId } = route.params;
  const { top } = useSafeAreaInsets();
  const locationQuery = useLocationQuery(locationId);
  const offersQuery = useLocationOffersQuery(locationId);
  const reviewsQuery = useLocationReviewsQuery(locationId);
  const [isPhotoScrolledAway, trackScroll] = useIsPhotoScrolledAway();
  const refreshProps = usePullToRefresh(refetchPage);
  const { data: location, error, isFetching } = locationQuery;

  function refetchPage(): Promise<unknown> {
    return Promise.all([locationQuery.refetch(), offersQuery.refetch(), reviewsQuery.refetch()]);
  }

  // The offers are polled, so they are first to report a location suspended while its page is open.
  if (isNotFound(error) || isNotFound(offersQuery.error)) {
    return <UnlistedLocation locationId={locationId} />;
  }
  if (!location) {
    return (
      <ScreenLayout>
        <TopBar />
        <QueryFallback
          query={{ error, isFetching, refetch: refetchPage }}
          skeleton={<DetailSkeleton />}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout isFullBleed>
      <PhotoTopBar title={location.name} location={location} isOpaque={isPhotoScrolledAway} />
      <PagedList
        query={reviewsQuery}
        data={reviewsQuery.data}
        keyExtractor={review => review.id}
        renderItem={({ item }) => (
          <ReviewRow review={item} utcOffsetMinutes={location.utcOffsetMinutes} />
        )}
        ListHeaderComponent={
          <LocationHeader location={location}>
            <OfflineBanner dataUpdatedAt={offersQuery.dataUpdatedAt} className="" />
            <WalkingEstimate location={location} windows={offersQuery.data ?? []} />
            <LocationOffers query={offersQuery} />
            <PickupSection location={location} />
            <RatingSection location={location} />
          </LocationHeader>
        }
        footer={
          location.ratingCount > 0 && !reviewsQuery.data && <QueryFallback query={reviewsQuery} />
        }
        onScroll={trackScroll}
        progressViewOffset={top}
        {...refreshProps}
      />
    </ScreenLayout>
  );
}
