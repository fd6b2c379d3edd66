import { monthOf, type Day } from '../calendar/day';
import { sum, type Thousandths } from '../numbers/money';
import { boughtForSale, salesIn, type Slice } from './flow';
import { clamp, median, type Clue } from './statistics';

// A shelf is about as full after one restocking as after another, so between them as much was used as was bought.

/** All sales and all goods bought for sale, up to one restocking. */
export interface Restocking {
  /** Days since the first slice. */
  at: number;
  sales: number;
  bought: number;
  /** What this restocking brought. */
  size: number;
}

/** A day's goods are taken to come before its sales. Of a whole month, only its end is known. */
export function restockingsIn(slices: readonly Slice[], byMonth: boolean): Restocking[] {
  const found: Restocking[] = [];
  let [sales, bought, size] = [0, 0, 0];
  slices.forEach(({ from, to, flow }, place) => {
    const before = sales;
    sales += salesIn(flow);
    bought += boughtForSale(flow);
    size += flow.purchased + flow.lumps;
    if (byMonth && monthOf(slices[place + 1]?.to ?? '') === monthOf(to)) return;
    if (size > 0 && (byMonth || from === to))
      found.push({ at: daysApart(slices[0]?.from ?? to, to), sales: byMonth ? sales : before, bought, size });
    size = 0;
  });
  return found;
}

/** Much quicker than the calendar, for the hundreds of days of one estimate. */
export function daysApart(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / 86_400_000;
}

/** Prices change, so a share comes from the restockings of the months around, as long as those are enough. */
const NEAR_DAYS = 110;
const ENOUGH = 12;
const MAX_COMPARED = 40;

export function nearest(all: readonly Restocking[], at: number): Restocking[] {
  const distance = (each: Restocking): number => Math.abs(each.at - at);
  const reach = Math.max(NEAR_DAYS, all.map(distance).sort((a, b) => a - b)[ENOUGH - 1] ?? Infinity);
  const near = all.filter((each) => distance(each) <= reach);
  const every = Math.ceil(near.length / MAX_COMPARED);
  return near.filter((_, place) => place % every === 0);
}

/** Turns the median distance from a line into a standard error. */
const TO_ERROR = 1.48;
/** However evenly a few restockings lie, the shelf may differ after them by this much of one. */
const FEW_UNEVEN = 0.5;
/** A shelf may be growing or running down by this much of its value. */
const SHELF_DRIFT = 0.1;

/**
 * The share of sales that goods cost: the median of bought ÷ sold from each restocking to each later one. One large
 * purchase moves an average, and leaves the median. Null if there is no whole run, or if the shelf was being filled.
 */
export function shareOfSales(restockings: readonly Restocking[], shelf: Thousandths): Clue | null {
  const shares = restockings.flatMap((from, place) =>
    restockings
      .slice(place + 1)
      .flatMap((to) => (to.sales > from.sales ? (to.bought - from.bought) / (to.sales - from.sales) : [])),
  );
  const value = median(shares);
  if (shares.length === 0 || value > 1) return null;
  const levels = restockings.map(({ sales, bought }) => bought - value * sales);
  const usual = median(levels);
  const scatter = Math.hypot(
    TO_ERROR * median(levels.map((level) => Math.abs(level - usual))),
    (FEW_UNEVEN * median(restockings.map(({ size }) => size))) / (restockings.length - 1),
  );
  const sales = restockings.map((each) => each.sales);
  const middle = sum(sales) / sales.length;
  const spread = Math.hypot(...sales.map((each) => each - middle));
  const sold = Math.max(...sales) - Math.min(...sales);
  return { value, error: Math.hypot(scatter / spread, (SHELF_DRIFT * shelf) / sold) };
}

/** The shares of what seems to be used by which the shelf may have been growing, and running down. */
export interface Leeway {
  up: number;
  down: number;
}

/** However often it is restocked, a shelf may keep this share of what is bought. */
export const GROWTH = 0.1;
const MONTH_DAYS = 30;

/**
 * Stock that grows steadily looks just like a thin margin. A shelf may gain, each month, what is used between two
 * restockings. It can lose only what it first held beyond one of them, if the books say what that was.
 */
export function leewayOf(slices: readonly Slice[], held: Thousandths | null): Leeway {
  const all = restockingsIn(slices, false);
  const every = median(all.slice(1).map(({ at }, place) => at - (all[place]?.at ?? at)));
  const up = Math.max(GROWTH, every / (MONTH_DAYS + every));
  const [first, last] = [all[0], all[all.length - 1]];
  if (held === null || !first || !last) return { up, down: up };
  const spare = held + first.size - median(all.map(({ size }) => size));
  return { up, down: clamp(spare / Math.max(1, last.bought - first.size), 0, 1) };
}
