import type { ReactNode } from 'react';

export function SpreadsheetSection(): ReactNode {
  return null;
}
