import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import type { Review } from '../../shared/contract/reviews';
import { MINUTE_MS } from '../../shared/rules/time';
import ThemedText from '../ThemedText';
import StarRow from './StarRow';

interface ReviewRowProps {
  review: Review;
  utcOffsetMinutes: number;
}

export default function ReviewRow({ review, utcOffsetMinutes }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const date = useFormatter().formatDay(review.createdAt, utcOffsetMinutes, nowMs);
  return (
    <View accessible className="mx-5 gap-1.5 border-b border-divider py-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <StarRow stars={review.stars} />
        <ThemedText variant="caption" color="muted">
          {review.editedAt ? t('location.reviews.editedDate', { date }) : date}
        </ThemedText>
      </View>
      {review.text ? <ThemedText color="body">{review.text}</ThemedText> : null}
    </View>
  );
}
