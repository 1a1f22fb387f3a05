import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RatingSummary from '../../components/reviews/RatingSummary';
import SectionTitle from '../../components/SectionTitle';
import type { LocationDetail } from '../../shared/contract/locations';
import InfoCard from './InfoCard';

export default function RatingSection({ location }: { location: LocationDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 py-2">
      <SectionTitle title={t('location.reviews.title')} />
      {location.ratingCount > 0 ? (
        <RatingSummary location={location} />
      ) : (
        <InfoCard
          icon={Star}
          title={t('location.reviews.emptyTitle')}
          description={t('location.reviews.emptyDescription')}
        />
      )}
    </View>
  );
}
