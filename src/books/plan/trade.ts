import type { Month } from '../calendar/day';
import { share, sum, type Thousandths } from '../numbers/money';

/** A usual month is the average of so many, and a loan is called affordable on no fewer. */
export const USUAL_MONTHS = 3;

/** A usual month. Only `income` and `goods` follow the season. */
export interface Base {
  income: Thousandths;
  /** The part of the costs that follows sales. */
  goods: Thousandths;
  costs: Thousandths;
}

/**
 * A month of the books, as a plan sees it. Equipment, start-up costs, grants and the costs of loans have their own
 * places in a plan, so `income` and `costs` leave them out.
 */
export interface Trade extends Base {
  month: Month;
  /** The outflow that was left out. */
  otherOutflow: Thousandths;
  /** Earned, before the costs of loans and without grants. */
  earned: Thousandths;
  exact: boolean;
  /** Nothing but the usual margin tells what the goods cost. */
  byMargin: boolean;
  /** Start-up costs that name no item. Earned may have charged them to this month. */
  plainStartup: Thousandths;
  /** Money and goods, whatever was put in. */
  takenHome: Thousandths;
}

/** What the goods cost, for so much income, by a usual month. */
export function goodsFor(income: Thousandths, usual: Base | null, digits: number): Thousandths {
  return usual && usual.income > 0
    ? share(income, Math.min(usual.goods, usual.income), usual.income, digits)
    : 0;
}

/** A first stock is no cost of the month that it was bought in. Null where nothing tells what that month earned. */
function withoutFirstStock(
  trade: Trade,
  isFirst: boolean,
  planned: Base | null,
  digits: number,
): Trade | null {
  const { income, costs, goods, earned, plainStartup } = trade;
  const stockedUp = isFirst && goods > income && (earned < 0 || trade.byMargin);
  if (!stockedUp && plainStartup === 0) return trade;
  const bought = stockedUp ? 0 : goods;
  if (!planned && bought === 0) return earned > 0 ? trade : null;
  // What was sold may have come out of that stock, so it cost no less than the plan says.
  const used = Math.max(bought, goodsFor(income, planned, digits));
  const running = costs - goods + used;
  const raised = Math.min(income - running, earned + plainStartup + goods - bought);
  return { ...trade, goods: used, costs: running, earned: Math.max(earned, raised), exact: false };
}

/** The whole months that say how the business does, from the first with income. `firstMonth` is the books' own. */
export function tellingMonths(
  months: readonly Trade[],
  firstMonth: Month,
  planned: Base | null,
  digits: number,
): Trade[] {
  const first = months.findIndex(({ income }) => income > 0);
  if (first < 0) return [];
  const isNew = first > 0 || (months[0]?.month ?? '') <= firstMonth;
  return months
    .slice(first)
    .flatMap((trade, place) => withoutFirstStock(trade, isNew && place === 0, planned, digits) ?? []);
}

export type UsualTrade = Base & Pick<Trade, 'earned' | 'takenHome' | 'exact'>;

export function usualTrade(months: readonly Trade[], digits: number): UsualTrade | null {
  const last = months.slice(-USUAL_MONTHS);
  if (last.length === 0) return null;
  const average = (figure: Exclude<keyof UsualTrade, 'exact'>): Thousandths =>
    share(sum(last.map((trade) => trade[figure])), 1, last.length, digits);
  return {
    income: average('income'),
    goods: average('goods'),
    costs: average('costs'),
    earned: average('earned'),
    takenHome: average('takenHome'),
    exact: last.every(({ exact }) => exact),
  };
}
