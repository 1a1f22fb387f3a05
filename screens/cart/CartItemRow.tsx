import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Photo from '../../components/Photo';
import PriceLabel from '../../components/PriceLabel';
import QuantityStepper from '../../components/QuantityStepper';
import ThemedText from '../../components/ThemedText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatMoney } from '../../i18n/formatter';
import { getMaxOrderQty } from '../../shared/rules/offer';
import type { CartItem } from '../../utils/cart';

interface CartItemRowProps {
  item: CartItem;
  isReadOnly: boolean;
  onChangeQty: (qty: number) => void;
  onRemove: () => void;
}

export default function CartItemRow({
  item: { offer, qty },
  isReadOnly,
  onChangeQty,
  onRemove,
}: CartItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="gap-2.5 border-t border-divider py-3">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <Photo
          url={offer.photos[0]}
          category={offer.contentsCategory}
          className="h-14 w-14 rounded-field"
        />
        <View className="flex-1 gap-0.5">
          <ThemedText variant="row" numberOfLines={2}>
            {offer.title}
          </ThemedText>
          <ThemedText variant="caption" color="muted">
            {t('cart.unitPrice', { price: formatMoney(offer.priceKzt) })}
          </ThemedText>
        </View>
      </Pressable>
      <View className="flex-row flex-wrap items-center gap-1">
        <QuantityStepper
          value={qty}
          min={1}
          max={getMaxOrderQty(offer)}
          disabled={isReadOnly}
          onChange={onChangeQty}
        />
        <IconButton
          icon={Trash2}
          color="muted"
          label={t('cart.remove', { title: offer.title })}
          disabled={isReadOnly}
          onPress={onRemove}
          className="mr-auto"
        />
        <PriceLabel
          isStacked
          priceKzt={offer.priceKzt * qty}
          originalPriceKzt={offer.originalPriceKzt * qty}
        />
      </View>
    </View>
  );
}
