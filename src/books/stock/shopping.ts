import { daysBetween, type Day } from '../calendar/day';
import { ONE, type Thousandths } from '../numbers/money';
import type { ItemWithStock } from './movement';

/** The rate of use is that of so many days, or of all the days of a newer item. */
export const RATE_DAYS = 30;
/** What came at once is looked for in so many days. */
export const RESTOCK_DAYS = 90;
const SOON_DAYS = 7;
const ENOUGH_DAYS = 14;

export interface Need {
  /** Null if nothing has gone out lately. */
  daysLeft: number | null;
  toBuy: Thousandths;
}

/** What has lately gone out of an item, and come in. */
export interface Usage {
  came: Day;
  /** Sold by name, or used to make something. */
  used: Thousandths;
  /** What counts found sold, the day of the last of them, and that of the count before them all. */
  unnamed: Thousandths;
  counted: Day | null;
  countedBefore: Day | null;
  /** The most that came at once. */
  largest: Thousandths | null;
}

function usedInADay({ came, used, unnamed, counted, countedBefore }: Usage, today: Day): number {
  const named = used / Math.max(1, Math.min(RATE_DAYS, daysBetween(came, today) + 1));
  if (counted === null) return named;
  const days = countedBefore ? daysBetween(countedBefore, counted) : daysBetween(came, counted) + 1;
  return named + Math.max(0, unnamed) / Math.max(1, days);
}

/**
 * What to buy of an item that is low or will last under a week: two weeks' use above its reorder level, in whole packs.
 * The owner knows what keeps and what she can pay for, so it is no more than she has lately got at once.
 */
export function needOf(item: ItemWithStock, usage: Usage | undefined, today: Day): Need | null {
  const { quantity, reorderLevel, pack, recipe } = item;
  const daily = usage ? usedInADay(usage, today) : 0;
  const daysLeft = daily > 0 ? Math.floor(quantity / daily + 1e-9) : null;
  if (quantity > (reorderLevel ?? -1) && (daysLeft ?? Infinity) >= SOON_DAYS) return null;
  const lacking = (reorderLevel ?? 0) - quantity;
  const wanted = lacking + Math.max(Math.round(daily * ENOUGH_DAYS), reorderLevel ?? 0, ONE);
  const atOnce = Math.max(
    usage?.largest ?? recipe?.makes ?? Math.max(usage?.used ?? 0, reorderLevel ?? 0),
    lacking + ONE,
  );
  const step = pack?.size ?? ONE;
  return { daysLeft, toBuy: Math.max(1, Math.ceil(Math.min(wanted, atOnce) / step)) * step };
}
