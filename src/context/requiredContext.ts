import {createContext, useContext, type Context} from 'react';

/** A context and its hook, which throws instead of returning nothing. */
export function requiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`There is no ${name} here.`);
    }
    return value;
  }
  return [context, useValue];
}
