import { type SetStateAction, useCallback, useSyncExternalStore } from 'react';
import { usePorts } from '../contexts/PortsContext';
import { useSessionStore } from '../contexts/SessionContext';

/**
 * Like `useState`, but shared by every caller with the same `key`, kept across restarts and
 * deleted on sign-out. `defaultValue` must have a stable identity; setting it deletes the entry.
 */
export function useStoredState<Value>(
  key: string,
  defaultValue: Value,
): [Value, (action: SetStateAction<Value>) => void] {
  const store = useSessionStore();
  const { crashReporter } = usePorts();
  const getValue = useCallback(
    () => store.getValue<Value>(key) ?? defaultValue,
    [store, key, defaultValue],
  );

  const setValue = useCallback(
    (action: SetStateAction<Value>) => {
      const value = action instanceof Function ? action(getValue()) : action;
      store
        .setValue(key, value === defaultValue ? undefined : value)
        .catch(error => crashReporter.reportError(error));
    },
    [store, key, defaultValue, getValue, crashReporter],
  );

  return [useSyncExternalStore(store.changes.subscribe, getValue), setValue];
}
