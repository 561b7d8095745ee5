import { createContext, type Provider, use } from "react";

/** A provider and its hook, for a value that the app's root always supplies. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  function useRequired(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [Context.Provider, useRequired];
}
