import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import DirectionsButton from '../../components/locations/DirectionsButton';
import MenuRow from '../../components/MenuRow';
import SectionTitle from '../../components/SectionTitle';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Order } from '../../shared/contract/orders';
import { isAwaitingBuyer } from '../../utils/orders';

function PickupInstructions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { location, items } = order;
  const instructions = [...new Set([location.pickupNote, ...items.map(item => item.terms)])].filter(
    Boolean,
  );
  return (
    <View className="gap-3 pb-2.5">
      {instructions.length > 0 && (
        <View className="gap-1 border-t border-divider pt-3">
          <ThemedText variant="overline" color="muted">
            {t('orders.pickup.terms')}
          </ThemedText>
          {instructions.map(text => (
            <ThemedText key={text} color="body">
              {text}
            </ThemedText>
          ))}
        </View>
      )}
      <DirectionsButton destination={location} />
    </View>
  );
}

export default function PickupSection({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="px-4 pb-1.5 pt-4">
      <SectionTitle title={t('orders.pickup.title')} />
      <MenuRow
        icon={MapPin}
        title={order.location.name}
        description={order.location.address}
        onPress={() => navigation.navigate('LocationDetail', { locationId: order.locationId })}
      />
      {isAwaitingBuyer(order) && <PickupInstructions order={order} />}
    </Card>
  );
}
