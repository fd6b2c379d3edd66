import { daysBetween, monthOf, monthRange, type Day, type Month } from '../calendar/day';
import { share, smallestAmount, type Thousandths } from '../numbers/money';
import type { Expected, PlanNumbers } from './records';

/** What every sum of a plan depends on. */
export interface Setting {
  startDate: Day;
  today: Day;
  digits: number;
}

/** The days of a month since the books began, and all its days. */
export function daysOf(month: Month, startDate: Day): { open: number; all: number } {
  const all = Number(monthRange(month).to.slice(8));
  return { all, open: month === monthOf(startDate) ? all + 1 - Number(startDate.slice(8)) : all };
}

export function isPartMonth(month: Month, startDate: Day): boolean {
  return month === monthOf(startDate) && !startDate.endsWith('-01');
}

/** A whole month's amount, for the days since the books began. */
export function forOpenDays(amount: Thousandths, month: Month, { startDate, digits }: Setting): Thousandths {
  if (!isPartMonth(month, startDate)) return amount;
  const { open, all } = daysOf(month, startDate);
  return share(amount, open, all, digits);
}

/**
 * The forecast, in order, as goals. The month in which the books began may have been typed as a whole month, which
 * shows in its being like the next. Only its open days then count.
 */
export function asGoals<Row extends Expected>(
  rows: readonly Row[],
  { filled }: Pick<PlanNumbers, 'filled'>,
  setting: Setting,
): Row[] {
  return rows.map((row, place) => {
    const { month, expectedIncome, expectedCosts } = row;
    const next = rows[place + 1]?.expectedIncome;
    if (!next || filled.some((each) => each.month === month)) return row;
    const part = (amount: Thousandths): Thousandths => forOpenDays(amount, month, setting);
    return isPartMonth(month, setting.startDate) && 2 * expectedIncome > next + part(next)
      ? { ...row, expectedIncome: part(expectedIncome), expectedCosts: part(expectedCosts) }
      : row;
  });
}

/** Today included. */
export function daysLeft(today: Day): number {
  return daysBetween(today, monthRange(monthOf(today)).to) + 1;
}

export interface Pace {
  percent: number;
  /** Against the share of the goal for the days of the books before today; below zero is behind. */
  ahead: Thousandths;
  /** To reach the goal, today included; 0 once it is reached. */
  neededPerDay: Thousandths;
}

/** Null where there is no goal. */
export function paceOf(
  goal: Thousandths | undefined,
  income: Thousandths,
  { startDate, today, digits }: Setting,
): Pace | null {
  if (!goal) return null;
  const [{ open }, left] = [daysOf(monthOf(today), startDate), daysLeft(today)];
  const step = smallestAmount(digits);
  return {
    percent: Number((BigInt(income) * 100n) / BigInt(goal)),
    ahead: income - share(goal, Math.max(0, open - left), open, digits),
    neededPerDay: Math.ceil(Math.max(0, goal - income) / left / step) * step,
  };
}
