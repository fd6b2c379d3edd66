import { ONE, type Thousandths } from '../numbers/money';
import type { Item } from '../records/item';

/** The rate of use is that of so many days, or of all the days of a newer item. */
export const RATE_DAYS = 30;
const SOON_DAYS = 7;
const ENOUGH_DAYS = 14;

export interface Need {
  /** Null if nothing has gone out lately. */
  daysLeft: number | null;
  toBuy: Thousandths;
}

/** What to buy of an item that is low or will last under a week: two weeks' use above its reorder level, in whole packs. */
export function needOf(
  item: Pick<Item, 'reorderLevel' | 'pack'> & { quantity: Thousandths },
  used: Thousandths,
  days: number,
): Need | null {
  const { quantity, reorderLevel, pack } = item;
  const daysLeft = used > 0 ? Math.floor((quantity * days) / used) : null;
  if (quantity > (reorderLevel ?? -1) && (daysLeft ?? Infinity) >= SOON_DAYS) return null;
  const wanted =
    (reorderLevel ?? 0) + Math.max((used * ENOUGH_DAYS) / days, reorderLevel ?? 0, ONE) - quantity;
  const step = pack?.size ?? ONE;
  return { daysLeft, toBuy: Math.max(1, Math.ceil(wanted / step)) * step };
}
