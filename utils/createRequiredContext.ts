import { createContext, type Provider, useContext } from 'react';

/** Returns a provider and a hook that throws when it is called outside that provider. */
export function createRequiredContext<Value>(
  name: string,
): [Provider<Value | undefined>, () => Value] {
  const Context = createContext<Value | undefined>(undefined);
  Context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext];
}
