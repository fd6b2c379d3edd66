import type { Screens } from '@/hooks/navigation';

export const refundsScreens: Screens = {
  RefundForm: { load: () => import('./RefundScreen'), form: true },
};
