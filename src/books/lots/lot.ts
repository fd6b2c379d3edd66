import { addDays, type Day, type DayRange } from '../calendar/day';
import { clamp } from '../estimate/statistics';
import { fitsExactly, ONE, share, type Thousandths } from '../numbers/money';
import type { Tag } from '../records/tag';
import { shownCost } from '../stock/recipe';
import { partOf } from '../stock/stockStep';

// A lot holds its costs as value until its sales take them.

/** What one day's entries did to a lot. */
export interface LotDay {
  date: Day;
  /** Money spent and goods from the shelf, less what was sent back. */
  cost: Thousandths;
  /** Sales and other income, less refunds. */
  brought: Thousandths;
  /** The units in that, what gives none, and the part of that which is sales. */
  units: Thousandths;
  unitless: Thousandths;
  unitlessSales: Thousandths;
}

export interface LotState {
  cost: Thousandths;
  brought: Thousandths;
  /** The units that are sold. */
  units: Thousandths;
  /** The cost that no sale has taken yet. */
  held: Thousandths;
}

export type Lot = Tag & { days: readonly LotDay[] };

/** With a number of units, each sale takes its share of what is held. A refund gives back what a unit took on average. */
function heldByUnits(
  all: Thousandths,
  before: LotState,
  { cost, units, unitless }: LotDay,
  digits: number,
): Thousandths {
  const held = Math.max(0, before.held + cost);
  const charged = Math.max(0, before.cost - before.held);
  const taken =
    units >= 0
      ? partOf(held, units, Math.max(0, all - before.units), digits)
      : -partOf(charged, -units, before.units, digits);
  return clamp(held - taken - unitless, 0, before.cost + cost);
}

/** A lot at the end of a day. A day's costs come before its sales. With no number of units, sales recover the cost first. */
export function lotOn({ days, units: all, closedOn, digits }: Lot, until: Day): LotState {
  let state: LotState = { cost: 0, brought: 0, units: 0, held: 0 };
  for (const day of days.filter(({ date }) => date <= until)) {
    const [cost, brought, units] = [
      state.cost + day.cost,
      state.brought + day.brought,
      state.units + day.units,
    ];
    const held = all === null ? clamp(cost - brought, 0, cost) : heldByUnits(all, state, day, digits);
    state = { cost, brought, units, held };
  }
  return closedOn !== null && closedOn <= until ? { ...state, held: 0 } : state;
}

export function heldOver(lot: Lot, { from, to }: DayRange): Thousandths {
  return lotOn(lot, to).held - lotOn(lot, addDays(from, -1)).held;
}

/** Some of its sales do not say how many they were. */
export function lacksUnits({ days }: Lot): boolean {
  return days.some(({ unitlessSales }) => unitlessSales > 0);
}

/** The cost of one unit: of those that it has or, once it is closed, of those that it sold if that is known. Null if there are none. */
export function costOfOne(lot: Lot, { cost, units }: LotState): Thousandths | null {
  const { units: all, closedOn, digits } = lot;
  const count = closedOn !== null && units > 0 && !lacksUnits(lot) ? units : all && Math.max(all, units);
  return count && fitsExactly(cost, (ONE * ONE) / count)
    ? shownCost(share(cost, ONE, count, 3), digits)
    : null;
}

/** Every change in what a lot holds. */
export function heldChanges(lot: Lot): { date: Day; amount: Thousandths }[] {
  const days = new Set([
    ...lot.days.map(({ date }) => date),
    ...(lot.closedOn === null ? [] : [lot.closedOn]),
  ]);
  return [...days].map((date) => ({ date, amount: heldOver(lot, { from: date, to: date }) }));
}
