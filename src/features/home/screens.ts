import type { Screens } from '@/hooks/navigation';

export const homeScreens: Screens = {
  AsCash: { load: () => import('./AsCashScreen') },
};
