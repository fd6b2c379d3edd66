import type { Loader, Routes, Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
  interface Routes {
    LendTill: undefined;
    /** What was done while the till was lent. */
    Shift: { shiftId: string };
    CollectForm: { accountId: string };
  }
}

export const lendingScreens: Screens = {
  LendTill: { load: () => import('./LendScreen') },
  Shift: { load: () => import('./ShiftScreen') },
  CollectForm: { load: () => import('./CollectScreen'), form: true },
};

/** A lent till has this in place of the tabs, and no routes but these. */
export const loadLentHome: Loader = () => import('./LentHomeScreen');
export const LENT_ROUTES: readonly (keyof Routes)[] = ['TransactionForm', 'Receipt', 'AsCash', 'CollectForm'];
