import { daysBetween, monthOf, monthRange, type Day, type Month } from '../calendar/day';
import type { Result } from '../figures/totals';
import { share, smallestAmount, sum, type Thousandths } from '../numbers/money';
import type { Instalment } from './loan';
import type { Forecast, PlanNumbers } from './records';

type Expected = Pick<Forecast, 'month' | 'expectedIncome' | 'expectedCosts'>;

/** A usual month. Only `income` and `goods` follow the season. */
export interface Base {
  income: Thousandths;
  goods: Thousandths;
  costs: Thousandths;
}

export const SEASON_PERCENT = 30;

export function fillMonths(
  months: readonly Month[],
  base: Base,
  { goodMonths, slowMonths }: Pick<PlanNumbers, 'goodMonths' | 'slowMonths'>,
  digits: number,
): Expected[] {
  return months.map((month) => {
    const number = Number(month.slice(5));
    const percent =
      100 +
      (goodMonths.includes(number) ? SEASON_PERCENT : slowMonths.includes(number) ? -SEASON_PERCENT : 0);
    return {
      month,
      expectedIncome: share(base.income, percent, 100, digits),
      expectedCosts: base.costs - base.goods + share(base.goods, percent, 100, digits),
    };
  });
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
  expectedIncome: Thousandths | undefined,
  income: Thousandths,
  { startDate, today }: { startDate: Day; today: Day },
  digits: number,
): Pace | null {
  if (!expectedIncome) return null;
  const { from, to } = monthRange(monthOf(today));
  const [gone, left] = [daysBetween(startDate > from ? startDate : from, today), daysBetween(today, to) + 1];
  const step = smallestAmount(digits);
  return {
    percent: Number((BigInt(income) * 100n) / BigInt(expectedIncome)),
    ahead: income - share(expectedIncome, gone, daysBetween(from, to) + 1, digits),
    neededPerDay: Math.ceil(Math.max(0, expectedIncome - income) / left / step) * step,
  };
}

/** One month says little, so the months ahead move by at most half. */
export function adjustedBy(planned: Thousandths, actual: Thousandths): number {
  return planned === 0 ? 100 : Math.max(50, Math.min(150, Math.round((100 * actual) / planned)));
}

export interface CashOutlook {
  cash: Thousandths;
  today: Day;
  /** This month so far, without the interest of instalments. */
  result: Pick<Result, 'income' | 'outflow'>;
  takenHome: Thousandths;
  ownerPay: Thousandths;
  /** Those still to pay. One that is overdue is paid this month. */
  instalments: readonly Instalment[];
}

/** The cash at the end of this month and of each forecast month after it. */
export function cashByMonth(
  forecasts: readonly Expected[],
  { cash, today, result, takenHome, ownerPay, instalments }: CashOutlook,
): { month: Month; cash: Thousandths }[] {
  const now = monthOf(today);
  let [left, paidUpTo] = [cash, ''];
  return forecasts
    .filter(({ month }) => month >= now)
    .map(({ month, expectedIncome, expectedCosts }) => {
      const stillToCome = (planned: Thousandths, done: Thousandths): Thousandths =>
        month === now ? Math.max(0, planned - done) : planned;
      const due = instalments.filter(({ date }) => monthOf(date) > paidUpTo && monthOf(date) <= month);
      paidUpTo = month;
      left +=
        stillToCome(expectedIncome, result.income) -
        stillToCome(expectedCosts, result.outflow) -
        stillToCome(ownerPay, Math.max(0, takenHome));
      left -= sum(due.map(({ principal, interest }) => principal + interest));
      return { month, cash: left };
    });
}

/** A third of what is earned is easy to pay; more than what is left after the household is not possible. */
export function affordability(
  instalment: Thousandths,
  earned: Thousandths,
  takenHome: Thousandths,
): 'easy' | 'tight' | 'tooMuch' {
  if (instalment > earned - Math.max(0, takenHome)) return 'tooMuch';
  return instalment * 3 <= earned ? 'easy' : 'tight';
}
