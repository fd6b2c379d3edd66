import type { ReactNode } from 'react';

export function PinSection(): ReactNode {
  return null;
}
