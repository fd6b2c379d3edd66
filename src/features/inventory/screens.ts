import type { Screens } from '@/widgets/navigation';

declare module '@/widgets/navigation' {
  interface Routes {
    Recipe: { itemId: string };
  }
}

export const inventoryScreens: Screens = {
  Item: { load: () => import('./ItemScreen') },
  ItemForm: { load: () => import('./ItemFormScreen'), form: true },
  Recipe: { load: () => import('./RecipeScreen'), form: true },
  DisposalForm: { load: () => import('./DisposalScreen'), form: true },
  Movements: { load: () => import('./MovementsScreen') },
  StockCount: { load: () => import('./CountScreen'), form: true },
  ShoppingList: { load: () => import('./ShoppingScreen') },
};
