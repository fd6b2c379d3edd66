import type { Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
  interface Routes {
    RepeatForm: { repeatId: string } | undefined;
  }
}

export const comingUpScreens: Screens = {
  ComingUp: { load: () => import('./ComingUpScreen') },
  RepeatForm: { load: () => import('./RepeatScreen'), form: true },
};
