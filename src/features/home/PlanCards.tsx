import type { ReactNode } from 'react';

export function PlanCards(): ReactNode {
  return null;
}
