import type { Screens } from '@/widgets/navigation';

declare module '@/widgets/navigation' {
  interface Routes {
    Business: undefined;
    Categories: undefined;
    Copies: undefined;
  }
}

export const settingsScreens: Screens = {
  Business: { load: () => import('./BusinessScreen'), form: true },
  Copies: { load: () => import('./CopiesScreen') },
  Categories: { load: () => import('./CategoriesScreen') },
};
