import type { Screens } from '@/widgets/navigation';

export const spreadsheetsScreens: Screens = {
  Import: { load: () => import('./ImportScreen'), form: true },
};
