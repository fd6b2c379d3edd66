import type { Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
  interface Routes {
    Reminder: { accountId: string };
  }
}

export const accountsScreens: Screens = {
  Account: { load: () => import('./AccountScreen') },
  Reminder: { load: () => import('./ReminderScreen') },
};
