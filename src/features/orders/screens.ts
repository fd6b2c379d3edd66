import type { Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
  interface Routes {
    OrderSlip: { orderId: string };
  }
}

export const ordersScreens: Screens = {
  Orders: { load: () => import('./OrdersScreen') },
  Order: { load: () => import('./OrderScreen') },
  OrderForm: { load: () => import('./OrderFormScreen'), form: true },
  OrderSlip: { load: () => import('./SlipScreen') },
};
