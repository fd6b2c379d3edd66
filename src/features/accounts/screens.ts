import type { Screens } from '@/hooks/navigation';

export const accountsScreens: Screens = {
  Account: { load: () => import('./AccountScreen') },
};
