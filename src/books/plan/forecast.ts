import { addMonths, monthOf, type Month } from '../calendar/day';
import { MAX_EXACT, share, sum, type Thousandths } from '../numbers/money';
import { asGoals, daysOf, forOpenDays, isPartMonth, type Setting } from './pace';
import { MAX_FORECASTS, type Expected, type PlanNumbers } from './records';
import { usualMonth } from './targets';
import { goodsFor, type Base, type Trade } from './trade';

export const SEASON_PERCENT = 30;

export type Seasons = Pick<PlanNumbers, 'goodMonths' | 'slowMonths'>;

/** One month of a forecast, from a usual one. */
export function expectedIn(month: Month, base: Base, seasons: Seasons, setting: Setting): Expected {
  const number = Number(month.slice(5));
  const [good, slow] = [seasons.goodMonths.includes(number), seasons.slowMonths.includes(number)];
  const inSeason = (amount: Thousandths): Thousandths =>
    share(amount, 100 + (good ? SEASON_PERCENT : slow ? -SEASON_PERCENT : 0), 100, setting.digits);
  return {
    month,
    expectedIncome: forOpenDays(inSeason(base.income), month, setting),
    expectedCosts: forOpenDays(base.costs - base.goods + inSeason(base.goods), month, setting),
  };
}

/** The same from the answers on price and cost; null until they describe a month. */
function byAnswers(month: Month, numbers: PlanNumbers, setting: Setting): Expected | null {
  const usual = usualMonth(numbers, setting.digits);
  return usual && expectedIn(month, usual, numbers, setting);
}

function isAsAnswered(row: Expected, numbers: PlanNumbers, setting: Setting): boolean {
  const answered = byAnswers(row.month, numbers, setting);
  return answered?.expectedIncome === row.expectedIncome && answered.expectedCosts === row.expectedCosts;
}

/** Where a month's figures come from: the answers on price and cost, another usual month, or the owner's hand. */
export type Origin = 'answers' | 'usual' | 'hand';

export type MonthAhead = Expected & { origin: Origin };

/** The forecast from this month on, as goals. */
export function monthsAhead(rows: readonly Expected[], numbers: PlanNumbers, setting: Setting): MonthAhead[] {
  return asGoals(rows, numbers, setting)
    .filter(({ month }) => month >= monthOf(setting.today))
    .map((row) => {
      const { month, expectedIncome, expectedCosts } = row;
      const filled = numbers.filled.find((each) => each.month === month);
      const fromAnswers = filled?.fromAnswers || isAsAnswered(row, numbers, setting);
      return {
        month,
        expectedIncome,
        expectedCosts,
        origin: fromAnswers ? 'answers' : filled ? 'usual' : 'hand',
      };
    });
}

/** Those months once the answers have changed. One that a review moved stays moved by as much. */
export function followAnswers(
  ahead: readonly MonthAhead[],
  before: PlanNumbers,
  after: PlanNumbers,
  setting: Setting,
): MonthAhead[] {
  return ahead.map((row) => {
    const [old, now] = [before, after].map((numbers) => byAnswers(row.month, numbers, setting));
    if (row.origin !== 'answers' || !now) return row;
    function moved(figure: 'expectedIncome' | 'expectedCosts'): Thousandths {
      const [was, is] = [old?.[figure] ?? 0, now?.[figure] ?? 0];
      if (was === is) return row[figure];
      const tooLarge = !((is * row[figure]) / was < MAX_EXACT / 2);
      return was === row[figure] || tooLarge ? is : share(is, row[figure], was, setting.digits);
    }
    return { ...row, expectedIncome: moved('expectedIncome'), expectedCosts: moved('expectedCosts') };
  });
}

/** The months that say something else than the answers do. */
export function unlikeAnswers(ahead: readonly Expected[], numbers: PlanNumbers, setting: Setting): Month[] {
  if (!usualMonth(numbers, setting.digits)) return [];
  return ahead.flatMap((row) => (isAsAnswered(row, numbers, setting) ? [] : row.month));
}

/** The average whole month of a forecast; null if it has no months. */
export function averageMonth(rows: readonly Expected[], numbers: PlanNumbers, setting: Setting): Base | null {
  const { startDate, digits } = setting;
  const whole = rows.filter(({ month }) => !isPartMonth(month, startDate));
  const [first] = rows;
  if (!first) return null;
  const { open, all } = daysOf(first.month, startDate);
  const average = (figure: 'expectedIncome' | 'expectedCosts'): Thousandths =>
    whole.length > 0
      ? share(sum(whole.map((row) => row[figure])), 1, whole.length, digits)
      : share(Math.min(first[figure], Math.floor(MAX_EXACT / 32)), all, open, digits);
  const [income, costs] = [average('expectedIncome'), average('expectedCosts')];
  return { income, costs, goods: Math.min(costs, goodsFor(income, usualMonth(numbers, digits), digits)) };
}

/** The month that a plan expects: that of its answers, unless its forecast says something else. */
export function plannedMonth(
  ahead: readonly Expected[],
  numbers: PlanNumbers,
  setting: Setting,
): Base | null {
  const answered = usualMonth(numbers, setting.digits);
  return answered && unlikeAnswers(ahead, numbers, setting).length === 0
    ? answered
    : averageMonth(ahead, numbers, setting);
}

/**
 * Twelve months from this one, for the plan that follows another. Each is what the old plan still expected of it, or
 * what that month of the year really was, or else a usual month. `lived` holds the old plan's past months.
 */
export function nextYear(
  old: { rows: readonly Expected[]; numbers: PlanNumbers; lived: readonly Trade[] },
  recent: Base | null,
  setting: Setting,
): MonthAhead[] {
  const { rows, numbers, lived } = old;
  const ahead = monthsAhead(rows, numbers, setting);
  const answered = usualMonth(numbers, setting.digits);
  const usual = answered ?? recent ?? averageMonth(asGoals(rows, numbers, setting), numbers, setting);
  const months = Array.from({ length: MAX_FORECASTS }, (_, place) =>
    addMonths(monthOf(setting.today), place),
  );
  return months.flatMap((month): MonthAhead | [] => {
    const isAlike = (other: { month: Month }): boolean =>
      other.month.slice(5) === month.slice(5) && !isPartMonth(other.month, setting.startDate);
    const real = lived.filter((trade) => isAlike(trade) && trade.income > 0).pop();
    const planned = answered ? undefined : rows.find(isAlike);
    const kept = ahead.find((row) => row.month === month);
    if (kept) return kept;
    if (real) return { month, expectedIncome: real.income, expectedCosts: real.costs, origin: 'usual' };
    if (planned) return { ...planned, month, origin: 'usual' };
    return usual
      ? { ...expectedIn(month, usual, numbers, setting), origin: answered ? 'answers' : 'usual' }
      : [];
  });
}
