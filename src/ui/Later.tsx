import { useDeferredValue, type ReactNode } from 'react';

/** Draws the lower part of a screen just after the top is on show. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
