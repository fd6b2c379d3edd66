import { MAX_EXACT, share, type Thousandths } from '../numbers/money';
import { isPartMonth, type Setting } from './pace';
import type { Expected } from './records';
import type { Trade } from './trade';

/** Percentages of what was planned. */
export interface Adjustment {
  income: number;
  costs: number;
}

/** A month this near its plan, in percent, is on plan. */
const NEAR = 5;

/** One month says little, so the months ahead move by at most half. */
function percentOf(planned: Thousandths, actual: Thousandths): number {
  return planned === 0 ? 100 : Math.max(50, Math.min(150, Math.round((100 * actual) / planned)));
}

/** The change that a finished month suggests for those ahead; null if it was on plan, or was no whole month of trade. */
export function adjustmentAfter(planned: Expected, trade: Trade, { startDate }: Setting): Adjustment | null {
  if (trade.income === 0 || isPartMonth(planned.month, startDate)) return null;
  const off = (percent: number): number => Math.abs(percent - 100);
  const income = percentOf(planned.expectedIncome, trade.income);
  // No costs at all means that they were not recorded.
  const paid = trade.costs === 0 ? 100 : percentOf(planned.expectedCosts, trade.costs);
  // Goods that went on the shelf were paid for and not used, and the months ahead will not buy them again.
  const used = percentOf(planned.expectedCosts, trade.income - trade.earned);
  const costs = paid > income && trade.costs > 0 ? Math.min(paid, Math.max(used, income)) : paid;
  return off(income) > NEAR || off(costs) > NEAR ? { income, costs } : null;
}

export function adjusted<Row extends Expected>(row: Row, by: Adjustment, digits: number): Row {
  const scaled = (amount: Thousandths, percent: number): Thousandths =>
    amount > MAX_EXACT / 2 ? amount : share(amount, percent, 100, digits);
  return {
    ...row,
    expectedIncome: scaled(row.expectedIncome, by.income),
    expectedCosts: scaled(row.expectedCosts, by.costs),
  };
}
