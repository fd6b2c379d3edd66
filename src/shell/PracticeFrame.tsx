import type { ReactNode } from 'react';

export function PracticeFrame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
