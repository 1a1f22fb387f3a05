import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatInteger } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import type { LocationDetail } from '../../shared/contract/locations';
import Card from '../Card';
import ThemedText from '../ThemedText';
import StarRow from './StarRow';

const STAR_VALUES = [5, 4, 3, 2, 1] as const;

interface HistogramRowProps {
  stars: number;
  count: number;
  totalCount: number;
}

function HistogramRow({ stars, count, totalCount }: HistogramRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('location.reviews.histogramRow', { stars, count })}
      className="flex-row items-center gap-2"
    >
      <ThemedText variant="badge" color="body" className="min-w-2.5 text-center">
        {stars}
      </ThemedText>
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-surface-muted">
        <View
          className="h-full rounded-full bg-rating"
          style={{ width: `${(count / totalCount) * 100}%` }}
        />
      </View>
      <ThemedText variant="footnote" color="muted" className="min-w-5 text-right">
        {formatInteger(count)}
      </ThemedText>
    </View>
  );
}

/** The average and the 5-to-1 breakdown of a location that has at least one review. */
export default function RatingSummary({ location }: { location: LocationDetail }): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount: count, ratingHistogram } = location;
  const rating = useFormatter().formatDecimal(ratingAvg);
  return (
    <Card className="flex-row items-center gap-5 p-4">
      <View
        accessible
        role="img"
        aria-label={t('common.rating.summary', { rating, count })}
        className="items-center gap-1"
      >
        <ThemedText variant="numberDisplay">{rating}</ThemedText>
        <StarRow stars={Math.round(ratingAvg)} size={14} />
        <ThemedText variant="caption" color="muted">
          {t('location.reviews.count', { count })}
        </ThemedText>
      </View>
      <View className="flex-1 gap-1">
        {STAR_VALUES.map(stars => (
          <HistogramRow
            key={stars}
            stars={stars}
            count={ratingHistogram[stars]}
            totalCount={count}
          />
        ))}
      </View>
    </Card>
  );
}
