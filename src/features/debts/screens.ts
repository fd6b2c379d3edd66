import type { Screens } from '@/widgets/navigation';

export const debtsScreens: Screens = {
  Money: { load: () => import('./MoneyScreen') },
  Debts: { load: () => import('./DebtsScreen') },
  Account: { load: () => import('./AccountScreen') },
  TransferForm: { load: () => import('./TransferScreen'), form: true },
  RefundForm: { load: () => import('./RefundScreen'), form: true },
  CloseDay: { load: () => import('./CloseDayScreen'), form: true },
};
