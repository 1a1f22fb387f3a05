import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import StarRow from '../../components/reviews/StarRow';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { OwnReview } from '../../shared/contract/reviews';

interface ReviewSectionProps {
  review: OwnReview;
  isEditable: boolean;
}

export default function ReviewSection({ review, isEditable }: ReviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="gap-3 p-4">
      <SectionTitle title={t('orders.review.title')} trailing={<StarRow stars={review.stars} />} />
      {review.text ? <ThemedText color="body">{review.text}</ThemedText> : null}
      {isEditable && (
        <ActionButton
          label={t('orders.review.edit')}
          icon={Pencil}
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('Review', { orderId: review.orderId })}
        />
      )}
    </Card>
  );
}
