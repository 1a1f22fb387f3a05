import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useIsOffline } from '../useIsOffline';
import { useRefreshCartMutation } from './useRefreshCartMutation';

/**
 * Refreshes the cart when its screen opens, the app returns to the foreground or it reconnects.
 * A failure is not shown, because the server checks the cart again at checkout.
 */
export function useCartRefreshOnFocus(): void {
  const isOffline = useIsOffline();
  const { mutate: refreshCart } = useRefreshCartMutation();

  useFocusEffect(
    useCallback(() => {
      if (isOffline) {
        return undefined;
      }
      refreshCart();
      return focusManager.subscribe(isForeground => {
        if (isForeground) {
          refreshCart();
        }
      });
    }, [isOffline, refreshCart]),
  );
}
