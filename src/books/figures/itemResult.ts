import { amountFor, fitsExactly, opposite, type Thousandths } from '../numbers/money';
import type { Item } from '../records/item';
import type { Figures } from './totals';

export interface ItemResult {
  /** What the sales that name it brought, less refunds, and how many they were. */
  sales: Thousandths;
  quantity: Thousandths;
  /** The cost of the goods that those took from the shelf. */
  cost: Thousandths;
  /** For a service with no recipe, what the owner says that they cost. */
  statedCost: Thousandths;
  /** What counts found sold with no name, and what that earned at the item's price. Null if it has no price. */
  unnamed: { quantity: Thousandths; cost: Thousandths; earned: Thousandths | null };
  earned: Thousandths;
}

/** What one item earned, from its `item` and `unnamed` totals. */
export function itemResult(item: Item, named?: Figures, unnamed?: Figures): ItemResult {
  const { amount: sales = 0, quantity = 0, cost = 0 } = named ?? {};
  const [gone, goneCost] = [opposite(unnamed?.shelfQuantity ?? 0), opposite(unnamed?.shelfValue ?? 0)];
  const at = (count: Thousandths, price: Thousandths): Thousandths =>
    fitsExactly(count, price) ? amountFor(count, price, item.digits) : 0;
  const statedCost =
    item.kind === 'service' && !item.recipe?.inputs.length && cost === 0 ? at(quantity, item.unitCost) : 0;
  const earned = item.salePrice === null || gone <= 0 ? null : at(gone, item.salePrice) - goneCost;
  return {
    sales,
    quantity,
    cost,
    statedCost,
    unnamed: { quantity: gone, cost: goneCost, earned },
    earned: sales - cost - statedCost + (earned ?? 0),
  };
}
