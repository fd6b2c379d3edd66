import type { Screens } from '@/hooks/navigation';

export const peopleScreens: Screens = {
  WriteOffForm: { load: () => import('./WriteOffScreen'), form: true },
  Debts: { load: () => import('./DebtsScreen') },
};
