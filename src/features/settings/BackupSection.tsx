import type { ReactNode } from 'react';

export function BackupSection(): ReactNode {
  return null;
}
