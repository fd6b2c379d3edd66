import type { Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
  interface Routes {
    More: undefined;
  }
}

export const homeScreens: Screens = {
  AsCash: { load: () => import('./AsCashScreen') },
  More: { load: () => import('./MoreScreen') },
};
