import type { Screens } from '@/widgets/navigation';

declare module '@/widgets/navigation' {
  interface Routes {
    Business: undefined;
    Categories: undefined;
  }
}

export const settingsScreens: Screens = {
  Business: { load: () => import('./BusinessScreen'), form: true },
  Categories: { load: () => import('./CategoriesScreen') },
};
