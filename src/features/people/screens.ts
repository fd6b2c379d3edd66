import type { Screens } from '@/hooks/navigation';

export const peopleScreens: Screens = {
  Debts: { load: () => import('./DebtsScreen') },
};
