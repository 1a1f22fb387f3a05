import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ThemedText, { type TextColor } from '../../components/ThemedText';
import { useFocusedPolling } from '../../hooks/staff/staffPolling';
import { useStaffSummaryQuery } from '../../hooks/staff/useStaffSummaryQuery';
import { formatInteger, formatMoney } from '../../i18n/formatter';

const UNKNOWN_VALUE = '–';

interface StatisticProps {
  label: string;
  value: string | undefined;
  color?: TextColor;
}

function Statistic({
  label,
  value = UNKNOWN_VALUE,
  color = 'onFeature',
}: StatisticProps): ReactElement {
  return (
    <View accessible role="group" className="grow">
      <ThemedText variant="numberLarge" color={color}>
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="onFeature" className="opacity-80">
        {label}
      </ThemedText>
    </View>
  );
}

export default function DaySummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { data: summary } = useStaffSummaryQuery(useFocusedPolling());
  return (
    <View className="gap-1.5 rounded-card bg-feature px-4 py-3.5">
      <ThemedText variant="overline" color="featureAccent">
        {t('format.today')}
      </ThemedText>
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <Statistic
          label={t('staff.summary.toPack')}
          value={summary && formatInteger(summary.boxesToPack)}
          color="featureAccent"
        />
        <Statistic
          label={t('staff.summary.collected')}
          value={summary && formatInteger(summary.boxesCollected)}
        />
        <Statistic
          label={t('staff.summary.revenue')}
          value={summary && formatMoney(summary.revenueKzt)}
        />
      </View>
    </View>
  );
}
