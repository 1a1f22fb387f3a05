import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import ThemedText from '../../components/ThemedText';
import { useCurrentUser } from '../../contexts/SessionContext';
import { useUserStatsQuery } from '../../hooks/account/useUserStatsQuery';
import SavingsCard from './SavingsCard';

/** Staff see the savings only if they have also collected a box as a buyer. */
export default function SavingsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { data: stats, isError, refetch } = useUserStatsQuery();

  if (role === 'staff' && !stats?.boxesSaved) {
    return null;
  }
  if (stats) {
    return <SavingsCard stats={stats} />;
  }
  if (isError) {
    return (
      <Card className="items-center gap-3 p-5">
        <ThemedText variant="subtitle" className="text-center">
          {t('profile.savings.loadFailed')}
        </ThemedText>
        <ActionButton
          label={t('common.retry')}
          variant="dark"
          size="small"
          onPress={() => void refetch()}
        />
      </Card>
    );
  }
  return (
    <Skeleton>
      <View className="h-60 gap-4 rounded-card bg-surface p-4">
        <View className="h-8 w-28 rounded-badge bg-surface-muted" />
        <View className="h-12 w-3/5 rounded-badge bg-surface-muted" />
        <View className="flex-1 flex-row gap-2">
          <View className="flex-1 rounded-field bg-surface-muted" />
          <View className="flex-1 rounded-field bg-surface-muted" />
        </View>
      </View>
    </Skeleton>
  );
}
