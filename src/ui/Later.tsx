import { useDeferredValue, type ReactNode } from 'react';

function useIsLater(): boolean {
  return useDeferredValue(true, false);
}

/** Draws the lower part of a screen just after the top is on show. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useIsLater() && children;
}

/** The same for a line of things: the first few at once, and then all. */
export function useFirstThenAll<Thing>(things: readonly Thing[], first: number): readonly Thing[] {
  return useIsLater() ? things : things.slice(0, first);
}
