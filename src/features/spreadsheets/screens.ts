import type { Screens } from '@/hooks/navigation';

export const spreadsheetsScreens: Screens = {
  Import: { load: () => import('./ImportScreen'), form: true },
};
