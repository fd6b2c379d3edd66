import type { Screens } from '@/widgets/navigation';

export const homeScreens: Screens = {
  AsCash: { load: () => import('./AsCashScreen') },
};
