import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REVIEW_STARS } from '../../shared/rules/limits';
import Icon from '../Icon';

interface StarRowProps {
  /** A whole number. */
  stars: number;
  size?: number;
}

export default function StarRow({ stars, size = 16 }: StarRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('location.reviews.stars', { stars })}
      className="flex-row gap-0.5"
    >
      {Array.from({ length: REVIEW_STARS.max }, (_, index) => (
        <Icon
          key={index}
          icon={Star}
          size={size}
          color={index < stars ? 'rating' : 'inputBorder'}
          isFilled={index < stars}
          strokeWidth={1.5}
        />
      ))}
    </View>
  );
}
