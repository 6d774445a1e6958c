import { createContext, use } from 'react';

/** A context and its hook. The hook throws when no provider is mounted above the component. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider above this component.`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
