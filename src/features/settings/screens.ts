import type { Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
  interface Routes {
    Business: undefined;
    Categories: undefined;
    Copies: undefined;
    NewPin: undefined;
  }
}

export const settingsScreens: Screens = {
  Business: { load: () => import('./BusinessScreen'), form: true },
  NewPin: { load: () => import('./NewPinScreen'), form: true },
  Copies: { load: () => import('./CopiesScreen') },
  Categories: { load: () => import('./CategoriesScreen') },
};
