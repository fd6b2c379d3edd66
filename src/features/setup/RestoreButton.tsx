import type { ReactNode } from 'react';

export function RestoreButton(): ReactNode {
  return null;
}
