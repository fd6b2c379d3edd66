import type { Screens } from '@/hooks/navigation';

declare module '@/hooks/navigation' {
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
  ShelfValueForm: { load: () => import('./ShelfValueScreen'), form: true },
  ShoppingList: { load: () => import('./ShoppingScreen') },
};
