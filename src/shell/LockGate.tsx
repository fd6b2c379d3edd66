import type { ReactNode } from 'react';

export function LockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
