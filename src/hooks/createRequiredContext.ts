import { createContext, use } from "react";

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`component must be rendered inside ${providerName}`);
    return value;
  }
  return [Context, useValue] as const;
}
