import { useCallback } from 'react';
import { useSessionStore } from '../../contexts/SessionContext';
import type { CheckoutAttempt } from '../../utils/checkoutAttempt';
import { useStoredState } from '../useStoredState';

const STORAGE_KEY = 'checkoutAttempt';

interface CheckoutAttemptState {
  /** While it is set the cart is read-only, because a retry must repeat the same request. */
  attempt: CheckoutAttempt | null;
  /** Reads the store directly, for callbacks that outlive a render. */
  hasAttempt: () => boolean;
  /** Resolves once the attempt is on disk. */
  saveAttempt: (attempt: CheckoutAttempt) => Promise<void>;
  clearAttempt: () => void;
}

export function useCheckoutAttempt(): CheckoutAttemptState {
  const store = useSessionStore();
  const [attempt, setAttempt] = useStoredState<CheckoutAttempt | null>(STORAGE_KEY, null);
  return {
    attempt,
    hasAttempt: () => store.getValue(STORAGE_KEY) !== undefined,
    saveAttempt: value => store.setValue(STORAGE_KEY, value),
    clearAttempt: useCallback(() => setAttempt(null), [setAttempt]),
  };
}
