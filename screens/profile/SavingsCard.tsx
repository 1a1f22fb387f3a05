import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { formatInteger, formatMoney } from '../../i18n/formatter';
import type { UserStats } from '../../shared/contract/accounts';
import { FlatbreadOrnament, OrnamentBand } from './SavingsOrnaments';

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="flex-1 rounded-field bg-white/10 px-3 py-2.5">
      <ThemedText variant="numberLarge" color="onFeature">
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="onFeature">
        {label}
      </ThemedText>
    </View>
  );
}

export default function SavingsCard({ stats }: { stats: UserStats }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showErrorToast } = useErrorMessages();
  const amount = formatMoney(stats.moneySavedKzt);
  const kilograms = formatInteger(stats.kgSaved);
  const count = stats.boxesSaved;

  function shareSavings(): void {
    const message = t('profile.savings.shareMessage', { count, amount, kilograms });
    Share.share({ message }).catch(showErrorToast);
  }

  return (
    <View className="overflow-hidden rounded-card bg-feature">
      <FlatbreadOrnament />
      <View className="gap-2 px-4 pb-4 pt-3">
        <View className="min-h-11 flex-row items-center gap-2">
          <Logo size={26} />
          <ThemedText variant="subtitle" color="onFeature" className="flex-1">
            {t('common.appName')}
          </ThemedText>
          {count > 0 && (
            <IconButton
              icon={Share2}
              color="feature"
              label={t('profile.savings.share')}
              className="bg-feature-accent"
              onPress={shareSavings}
            />
          )}
        </View>
        <View accessible>
          <ThemedText variant="overline" color="onFeature">
            {t('profile.savings.money')}
          </ThemedText>
          <ThemedText
            variant="statistic"
            color="featureAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amount}
          </ThemedText>
        </View>
        <View className="flex-row gap-2">
          <Statistic value={formatInteger(count)} label={t('profile.savings.boxes', { count })} />
          <Statistic
            value={t('profile.savings.weight', { kilograms })}
            label={t('profile.savings.food')}
          />
        </View>
        {count === 0 && (
          <ActionButton
            label={t('profile.savings.findFirstBox')}
            size="small"
            className="mt-1"
            onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
          />
        )}
      </View>
      <OrnamentBand />
    </View>
  );
}
