import type { Screens } from '@/widgets/navigation';

export const transactionScreens: Screens = {
  Receipt: { load: () => import('./ReceiptScreen'), form: true },
  TransactionForm: { load: () => import('./TransactionScreen'), form: true },
};
