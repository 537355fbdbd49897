import { createContext, use } from 'react';

/** Returns a context and a hook that reads it, and throws when no provider is above the caller. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(Context);
    if (value === undefined) throw new Error(`${name} has no provider`);
    return value;
  }
  return [Context, useValue] as const;
}
