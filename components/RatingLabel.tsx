import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatInteger } from '../i18n/formatter';
import { useFormatter } from '../i18n/useFormatter';
import type { LocationSummary } from '../shared/contract/locations';
import Icon from './Icon';
import ThemedText from './ThemedText';

interface RatingLabelProps {
  location: Pick<LocationSummary, 'ratingAvg' | 'ratingCount'>;
  showsCount?: boolean;
}

export default function RatingLabel({
  location: { ratingAvg, ratingCount },
  showsCount = false,
}: RatingLabelProps): ReactElement {
  const { t } = useTranslation();
  const rating = useFormatter().formatDecimal(ratingAvg);
  if (ratingCount === 0) {
    return (
      <ThemedText variant="label" color="success">
        {t('common.rating.new')}
      </ThemedText>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.summary', { rating, count: ratingCount })}
      className="flex-row items-center gap-1"
    >
      <Icon icon={Star} size={14} color="rating" isFilled />
      <ThemedText variant="label">{rating}</ThemedText>
      {showsCount && (
        <ThemedText variant="caption" color="muted">
          ({formatInteger(ratingCount)})
        </ThemedText>
      )}
    </View>
  );
}
