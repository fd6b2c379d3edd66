import type { Screens } from '@/widgets/navigation';

export const transactionScreens: Screens = {
  TransactionForm: { load: () => import('./TransactionScreen'), form: true },
};
