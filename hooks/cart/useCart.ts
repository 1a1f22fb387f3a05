import { type SetStateAction, useMemo } from 'react';
import { getServerTime } from '../../services/serverClock';
import type { CatalogOffer } from '../../shared/contract/catalog';
import type { LocationSummary } from '../../shared/contract/locations';
import { countBoxes } from '../../shared/rules/pricing';
import { addCartItem, type Cart, type CartItem, EMPTY_CART } from '../../utils/cart';
import { useStoredState } from '../useStoredState';

interface CartActions {
  addOffer: (offer: CatalogOffer, qty: number) => void;
  setQty: (offerId: string, qty: number) => void;
  removeOffer: (offerId: string) => void;
  acknowledgeChanges: () => void;
  clearCart: () => void;
  setCart: (action: SetStateAction<Cart>) => void;
}

interface CartState extends Cart, CartActions {
  boxCount: number;
  /** Null while the cart is empty, like `cityId`. */
  location: LocationSummary | null;
  cityId: string | null;
}

export function useCart(): CartState {
  const [cart, setCart] = useStoredState('cart', EMPTY_CART);

  const actions = useMemo<CartActions>(() => {
    function updateItems(update: (items: CartItem[]) => CartItem[]): void {
      setCart(({ items }) => ({ items: update(items), changes: [] }));
    }
    return {
      addOffer: (offer, qty) =>
        updateItems(items => addCartItem(items, offer, qty, getServerTime())),
      setQty: (offerId, qty) =>
        updateItems(items =>
          items.map(item => (item.offer.id === offerId ? { ...item, qty } : item)),
        ),
      removeOffer: offerId => updateItems(items => items.filter(item => item.offer.id !== offerId)),
      acknowledgeChanges: () => updateItems(items => items),
      clearCart: () => setCart(EMPTY_CART),
      setCart,
    };
  }, [setCart]);

  const location = cart.items[0]?.offer.location ?? null;
  return {
    ...cart,
    ...actions,
    boxCount: countBoxes(cart.items),
    location,
    cityId: location?.cityId ?? null,
  };
}
