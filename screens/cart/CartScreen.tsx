import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import Card from '../../components/Card';
import OfflineBanner from '../../components/OfflineBanner';
import OrderAmounts from '../../components/orders/OrderAmounts';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import TabTitle from '../../components/TabTitle';
import { useCart } from '../../hooks/cart/useCart';
import { useCartRefreshOnFocus } from '../../hooks/cart/useCartRefreshOnFocus';
import { useCheckout } from '../../hooks/cart/useCheckout';
import { useCheckoutAttempt } from '../../hooks/cart/useCheckoutAttempt';
import { useOpenPayment } from '../../hooks/orders/useOpenPayment';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { showToast } from '../../services/toast';
import type { Order } from '../../shared/contract/orders';
import { calculateCartTotals, getCartWindow, isSameWindow } from '../../utils/cart';
import CartAlert from './CartAlert';
import CartChangesDialog from './CartChangesDialog';
import CartItemRow from './CartItemRow';
import CartLocationHeader from './CartLocationHeader';
import CheckoutFooter from './CheckoutFooter';
import EmptyCart from './EmptyCart';

export default function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const { items, changes, location, setQty, removeOffer, acknowledgeChanges } = useCart();
  const { attempt } = useCheckoutAttempt();
  const openPayment = useOpenPayment();
  const window = getCartWindow(items);
  const totals = calculateCartTotals(items);

  function showOrder(order: Order): void {
    navigation.navigate('OrderDetail', { orderId: order.id });
    // The server rejects a changed total, but not a changed window.
    if (order.status === 'reserved' && window && !isSameWindow(order, window)) {
      showToast('error', t('orders.payment.windowChanged'));
    } else {
      openPayment(order);
    }
  }

  const { placeOrder, isPending, error, clearError } = useCheckout(showOrder);
  const needsConfirmation = error !== null && changes.length > 0 && window !== null;

  useCartRefreshOnFocus();
  useFocusEffect(
    useCallback(
      () => () => {
        acknowledgeChanges();
        clearError();
      },
      [acknowledgeChanges, clearError],
    ),
  );
  useEffect(() => {
    if (error) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [error]);

  if (!location) {
    return (
      <ScreenLayout>
        <TabTitle title={t('tabs.cart')} />
        <ScrollContent>
          <EmptyCart changes={changes} />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      footer={
        <CheckoutFooter
          totalKzt={totals.totalKzt}
          window={window}
          isPending={isPending}
          onPay={placeOrder}
        />
      }
    >
      <TabTitle title={t('tabs.cart')} />
      <ScrollContent ref={scrollRef} hasFooter className="gap-3 px-5 pt-1">
        {!attempt && <OfflineBanner className="" />}
        {!isPending && !needsConfirmation && <CartAlert checkoutError={error} />}
        <Card className="px-4 pt-3.5">
          <CartLocationHeader location={location} window={window} />
          {items.map(item => (
            <CartItemRow
              key={item.offer.id}
              item={item}
              isReadOnly={attempt !== null}
              onChangeQty={qty => {
                clearError();
                setQty(item.offer.id, qty);
              }}
              onRemove={() => {
                clearError();
                removeOffer(item.offer.id);
              }}
            />
          ))}
        </Card>
        <View className="-mb-3 mt-auto">
          <OrderAmounts totals={totals} />
        </View>
      </ScrollContent>
      {needsConfirmation && isFocused && (
        <CartChangesDialog
          changes={changes}
          totalKzt={totals.totalKzt}
          onConfirm={placeOrder}
          onCancel={clearError}
        />
      )}
    </ScreenLayout>
  );
}
