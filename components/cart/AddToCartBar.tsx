import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useCart } from '../../hooks/cart/useCart';
import { useCheckoutAttempt } from '../../hooks/cart/useCheckoutAttempt';
import { useStaffLocationQuery } from '../../hooks/staff/useStaffLocationQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { CatalogOffer } from '../../shared/contract/catalog';
import { MAX_QTY_PER_OFFER } from '../../shared/rules/limits';
import { getMaxOrderQty } from '../../shared/rules/offer';
import { type CartConflict, findCartConflict, getItemQty } from '../../utils/cart';
import ActionButton from '../ActionButton';
import QuantityStepper from '../QuantityStepper';
import ReplaceCartDialog from './ReplaceCartDialog';
import FooterHint from './FooterHint';

/** The footer of the screen of an offer that is on sale. */
export default function AddToCartBar({ offer }: { offer: CatalogOffer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { items, addOffer, clearCart } = useCart();
  const { attempt } = useCheckoutAttempt();
  const ownLocation = useStaffLocationQuery().data;
  const [selectedQty, setSelectedQty] = useState(1);
  const [conflict, setConflict] = useState<CartConflict | null>(null);

  const cartQty = getItemQty(items, offer.id);
  const addableQty = getMaxOrderQty(offer) - cartQty;
  const qty = Math.min(selectedQty, addableQty);

  function openCart(): void {
    navigation.popTo('Tabs', { screen: 'Cart' });
  }

  function addSelection(): void {
    addOffer(offer, qty);
    setSelectedQty(1);
    AccessibilityInfo.announceForAccessibility(t('cart.add.added'));
  }

  function handleAddPress(): void {
    const foundConflict = findCartConflict(items, offer);
    if (foundConflict) {
      setConflict(foundConflict);
    } else {
      addSelection();
    }
  }

  function replaceCart(): void {
    clearCart();
    addSelection();
    setConflict(null);
  }

  function renderCartLink(hint: string): ReactElement {
    return (
      <View className="gap-2">
        <FooterHint text={hint} />
        <ActionButton label={t('cart.add.openCart')} icon={ShoppingBag} onPress={openCart} />
      </View>
    );
  }

  if (ownLocation?.id === offer.locationId) {
    return <FooterHint text={t('errors.OWN_LOCATION_ORDER')} />;
  }
  if (attempt) {
    return renderCartLink(t('cart.add.checkoutUnfinished'));
  }
  if (addableQty <= 0) {
    return renderCartLink(
      cartQty < offer.stockRemaining
        ? t('cart.add.limitReached', { max: MAX_QTY_PER_OFFER })
        : t('cart.add.allInCart'),
    );
  }
  return (
    <View className="gap-2">
      {isOffline && <FooterHint text={t('cart.offlineHint')} />}
      {cartQty > 0 && (
        <ActionButton
          label={t('cart.add.inCart', { count: cartQty })}
          icon={ShoppingBag}
          variant="tinted"
          size="small"
          onPress={openCart}
        />
      )}
      <View className="flex-row items-center gap-3">
        <QuantityStepper
          value={qty}
          min={1}
          max={addableQty}
          disabled={isOffline}
          onChange={setSelectedQty}
        />
        <ActionButton
          label={t('cart.add.action')}
          disabled={isOffline}
          onPress={handleAddPress}
          className="flex-1"
        />
      </View>
      {conflict && (
        <ReplaceCartDialog
          reason={conflict}
          onReplace={replaceCart}
          onCancel={() => setConflict(null)}
        />
      )}
    </View>
  );
}
