import type { ReactNode } from 'react';

export function BackupReminder(): ReactNode {
  return null;
}
