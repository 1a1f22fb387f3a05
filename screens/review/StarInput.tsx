import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarInputProps {
  /** 0 while nothing is selected. */
  value: number;
  hasError: boolean;
  onChange: (stars: number) => void;
}

export default function StarInput({ value, hasError, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const selectedStars = STAR_VALUES.find(stars => stars === value);
  useAnnouncement(hasError ? t('review.starsRequired') : undefined);
  return (
    <View className="items-center gap-1">
      <View role="radiogroup" aria-label={t('review.rating')} className="flex-row">
        {STAR_VALUES.map(stars => (
          <Pressable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={t('review.starCount', { count: stars })}
            onPress={() => onChange(stars)}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              icon={Star}
              size={38}
              strokeWidth={1.25}
              color={stars <= value ? 'rating' : 'inputBorder'}
              isFilled={stars <= value}
            />
          </Pressable>
        ))}
      </View>
      {hasError ? (
        <ThemedText role="alert" variant="label" color="danger" className="text-center">
          {t('review.starsRequired')}
        </ThemedText>
      ) : (
        <ThemedText
          variant="label"
          color={selectedStars ? 'strong' : 'muted'}
          className="text-center"
        >
          {selectedStars ? t(`review.starLabel.${selectedStars}`) : t('review.starsHint')}
        </ThemedText>
      )}
    </View>
  );
}
