import type { Screens } from '@/hooks/navigation';

export const transactionScreens: Screens = {
  Receipt: { load: () => import('./ReceiptScreen'), form: true },
  TransactionForm: { load: () => import('./TransactionScreen'), form: true },
};
