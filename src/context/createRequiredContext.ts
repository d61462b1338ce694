import {createContext, useContext} from 'react';

/** Returns a provider, and a hook that throws outside of that provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`No ${name} provider is above this component`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext] as const;
}
