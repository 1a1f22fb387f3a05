import EyeOff from 'lucide-react-native/icons/eye-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Callout from '../../components/Callout';
import PhotoTopBar from '../../components/locations/PhotoTopBar';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import StatusMessage from '../../components/StatusMessage';
import TopBar from '../../components/TopBar';
import { useIsPhotoScrolledAway } from '../../hooks/locations/useIsPhotoScrolledAway';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocationDetail } from '../../shared/contract/locations';
import LocationHeader from './LocationHeader';
import PickupSection from './PickupSection';
import RatingSection from './RatingSection';

function OwnerPreview({ location }: { location: LocationDetail }): ReactElement {
  const { t } = useTranslation();
  const [isPhotoScrolledAway, trackScroll] = useIsPhotoScrolledAway();
  const status = location.status === 'pending' ? 'pending' : 'suspended';
  return (
    <ScreenLayout isFullBleed>
      <PhotoTopBar title={location.name} isOpaque={isPhotoScrolledAway} />
      <ScrollContent className="" scrollEventThrottle={16} onScroll={trackScroll}>
        <LocationHeader location={location}>
          <Callout
            tone="warning"
            icon={EyeOff}
            title={t('location.ownerPreview.title')}
            message={t(`location.ownerPreview.status.${status}`)}
          />
          <PickupSection location={location} />
          <RatingSection location={location} />
        </LocationHeader>
      </ScrollContent>
    </ScreenLayout>
  );
}

/** A location that the public routes do not return. Only its owner sees a page, from the staff route. */
export default function UnlistedLocation({ locationId }: { locationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownLocationQuery = useStaffLocationQuery();

  if (ownLocationQuery.data?.id === locationId) {
    return <OwnerPreview location={ownLocationQuery.data} />;
  }
  return (
    <ScreenLayout>
      <TopBar />
      {ownLocationQuery.isPending ? (
        <QueryFallback query={ownLocationQuery} />
      ) : (
        <StatusMessage
          icon={Store}
          title={t('location.notFound.title')}
          description={t('location.notFound.description')}
        >
          <ActionButton
            label={t('location.notFound.goBack')}
            variant="dark"
            onPress={() => navigation.goBack()}
          />
        </StatusMessage>
      )}
    </ScreenLayout>
  );
}
