import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import InfoCard from '../../components/catalog/InfoCard';
import RatingSummary from '../../components/reviews/RatingSummary';
import SectionTitle from '../../components/SectionTitle';
import type { LocationDetail } from '../../shared/contract/locations';

export default function RatingSection({ location }: { location: LocationDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pb-2 pt-3">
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
