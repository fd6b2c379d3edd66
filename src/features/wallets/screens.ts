import type { Screens } from '@/hooks/navigation';

export const walletsScreens: Screens = {
  Money: { load: () => import('./MoneyScreen') },
  TransferForm: { load: () => import('./TransferScreen'), form: true },
  CloseDay: { load: () => import('./CloseDayScreen'), form: true },
};
