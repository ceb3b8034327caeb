import { createContext, useContext } from 'react';

/** Returns a context and a hook that throws when the component has no provider above it. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [Context, useRequiredValue] as const;
}
