import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ThemedText from '../../components/ThemedText';
import { useFilters } from '../../contexts/FiltersContext';
import type { MapPins } from '../../hooks/map/useMapPins';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { ELEVATION } from '../../theme/elevation';

interface StatusCardProps {
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

function StatusCard({ title, description, action }: StatusCardProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className="mb-2.5 gap-0.5 rounded-card border border-divider bg-surface p-4"
      style={ELEVATION.high}
    >
      <ThemedText variant="subtitle">{title}</ThemedText>
      <ThemedText variant="caption" color="muted">
        {description}
      </ThemedText>
      {action && <ActionButton {...action} variant="tinted" size="small" className="mt-2.5" />}
    </View>
  );
}

/** Explains why the map has no pins. Renders nothing while they load and when there are some. */
export default function PinsStatusCard({ query, pins }: MapPins): ReactNode {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const { hasActiveFilters, clearFilters } = useFilters();

  if (!pins && query.error && !query.isFetching) {
    return (
      <StatusCard
        title={t('map.loadFailed')}
        description={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (pins?.length !== 0) {
    return null;
  }
  return hasActiveFilters ? (
    <StatusCard
      title={t('map.noMatches.title')}
      description={t('map.noMatches.description')}
      action={{ label: t('map.noMatches.showAll'), onPress: clearFilters }}
    />
  ) : (
    <StatusCard title={t('map.empty.title')} description={t('map.empty.description')} />
  );
}
