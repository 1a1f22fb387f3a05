import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { useLanguage } from '../../i18n/useLanguage';
import type { City } from '../../shared/contract/cities';

interface CitySuggestionCardProps {
  city: City;
  isSaving: boolean;
  onConfirm: () => void;
}

export default function CitySuggestionCard({
  city,
  isSaving,
  onConfirm,
}: CitySuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View
      role="group"
      aria-label={t('city.suggestion.title')}
      className="gap-3 rounded-card bg-feature p-4"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ThemedText variant="overline" color="featureAccent">
            {t('city.suggestion.title')}
          </ThemedText>
          <ThemedText variant="headline" color="onFeature">
            {city.names[language]}
          </ThemedText>
          {city.liveOfferCount > 0 && (
            <ThemedText variant="caption" color="onFeature">
              {t('city.suggestion.offerCount', { count: city.liveOfferCount })}
            </ThemedText>
          )}
        </View>
        <View className="h-12 w-12 items-center justify-center rounded-full bg-white/10">
          <Icon icon={MapPin} size={24} color="featureAccent" />
        </View>
      </View>
      <ActionButton label={t('city.suggestion.confirm')} isLoading={isSaving} onPress={onConfirm} />
    </View>
  );
}
