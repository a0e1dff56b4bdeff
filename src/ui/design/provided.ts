import { type Context, use } from 'react';

/** Reads a context that the app's root always provides. */
export function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('This component has to be rendered inside <App>.');
  return value;
}
