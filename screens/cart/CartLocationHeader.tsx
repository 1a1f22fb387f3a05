import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import type { ZonedPickupWindow } from '../../shared/contract/common';
import type { LocationSummary } from '../../shared/contract/locations';

interface CartLocationHeaderProps {
  location: LocationSummary;
  window: ZonedPickupWindow | null;
}

export default function CartLocationHeader({
  location,
  window,
}: CartLocationHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nowMs = useNow();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('LocationDetail', { locationId: location.id })}
      className="flex-row items-center gap-3 pb-3 active:opacity-60"
    >
      <View className="flex-1">
        <ThemedText variant="subtitle" numberOfLines={2}>
          {location.name}
        </ThemedText>
        <ThemedText variant="caption" color="muted" numberOfLines={1}>
          {location.address}
        </ThemedText>
        {window && (
          <Badge
            tone="accent"
            icon={Clock}
            label={formatter.formatPickupWindow(window, nowMs)}
            className="mt-2 self-start"
          />
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}
