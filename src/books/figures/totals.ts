import { addDays, addMonths, monthOf, monthRange, type Day, type DayRange } from '../calendar/day';
import type { Thousandths } from '../numbers/money';
import { isIncome, isOutflow, type AccountKind, type TransactionType } from '../records/kinds';
import type { Entry } from '../records/records';
import type { Movement } from '../stock/movement';

/**
 * The running totals that a book keeps, for every day, month and year.
 *
 * | measure    | key                   | figures                                                                 |
 * | ---------- | --------------------- | ----------------------------------------------------------------------- |
 * | `flow`     | see `flowKey`         | `amount`, `count`                                                       |
 * | `category` | its id                | `amount`, `count`                                                       |
 * | `account`  | its id                | `amount` (change in balance), `count`                                   |
 * | `item`     | its id                | `amount`, `quantity` (sold less refunded), `count` (sales), `cost` (of goods sold), `shelfQuantity`, `shelfValue` (changes) |
 * | `stock`    | an Effect             | `shelfQuantity`, `shelfValue` (changes), `quantity` (sold at an unknown cost) |
 * | `unnamed`  | `sale`                | `amount`, `count` of the sales that name no item or no quantity         |
 */
export type Measure = 'flow' | 'category' | 'account' | 'item' | 'stock' | 'unnamed';

export const FIGURES = ['amount', 'count', 'quantity', 'cost', 'shelfQuantity', 'shelfValue'] as const;
export type Figures = Record<(typeof FIGURES)[number], number>;

export type Grain = 'day' | 'month' | 'year';
export const PERIOD_LENGTH: Record<Grain, number> = { day: 10, month: 7, year: 4 };

export interface Total extends Figures {
  measure: Measure;
  grain: Grain;
  /** `2026-03-04`, `2026-03` or `2026`. */
  period: string;
  key: string;
}

export type FlowEnd = TransactionType | AccountKind;

/** Where money came from and went to: `sale>wallet`, `supplier>purchase`, `loan>wallet`. */
export function flowKey(from: FlowEnd, to: FlowEnd): string {
  return `${from}>${to}`;
}

export function flowEnds(key: string): [from: FlowEnd, to: FlowEnd] {
  return key.split('>') as [FlowEnd, FlowEnd];
}

export interface Result {
  income: Thousandths;
  outflow: Thousandths;
  profit: Thousandths;
}

/** Income, outflow and profit from a period's `flow` totals. */
export function resultOf(flows: readonly { key: string; amount: Thousandths }[]): Result {
  let [income, outflow] = [0, 0];
  for (const { key, amount } of flows) {
    const [from, to] = flowEnds(key);
    if (isIncome(from)) income += amount;
    if (isOutflow(to)) outflow += amount;
  }
  return { income, outflow, profit: income - outflow };
}

/** What an entry does to the balance of one account. */
export function changeInBalance(
  entry: Pick<Entry, 'type' | 'amount' | 'accountId' | 'toAccountId'>,
  accountId: string,
): Thousandths {
  if (accountId === entry.toAccountId) return entry.amount;
  if (accountId !== entry.accountId) return 0;
  return isIncome(entry.type) ? entry.amount : -entry.amount;
}

export type TalliedEntry = Pick<
  Entry,
  'type' | 'date' | 'amount' | 'accountId' | 'toAccountId' | 'categoryId' | 'itemId' | 'quantity' | 'refundOf'
>;

/** Changes to the running totals. A sign of 1 adds a record, and −1 takes it away. */
export class Tally {
  private readonly days = new Totals('day');

  addEntry(entry: TalliedEntry, sign: number, kindOf: (accountId: string) => AccountKind): void {
    const { type, date, accountId, toAccountId, categoryId, itemId, quantity } = entry;
    const add = (measure: Measure, key: string, amount: number): Total => {
      const total = this.at(measure, date, key);
      total.amount += sign * amount;
      total.count += sign;
      return total;
    };
    const other = type === 'transfer' ? kindOf(toAccountId ?? '') : type;
    add(
      'flow',
      isIncome(type) ? flowKey(other, kindOf(accountId)) : flowKey(kindOf(accountId), other),
      entry.amount,
    );
    add('account', accountId, changeInBalance(entry, accountId));
    if (toAccountId !== null) add('account', toAccountId, entry.amount);
    if (categoryId !== null) add('category', categoryId, entry.amount);
    if (type === 'sale' && (itemId === null || quantity === null)) add('unnamed', type, entry.amount);
    if (itemId === null) return;
    if (type === 'sale') add('item', itemId, entry.amount).quantity += sign * (quantity ?? 0);
    if (entry.refundOf !== null) {
      const total = this.at('item', date, itemId);
      total.amount -= sign * entry.amount;
      total.quantity -= sign * (quantity ?? 0);
    }
  }

  addMovement({ itemId, date, effect, delta, valueDelta, unknownCost }: Movement, sign: number): void {
    const [item, stock] = [this.at('item', date, itemId), this.at('stock', date, effect)];
    for (const total of [item, stock]) {
      total.shelfQuantity += sign * delta;
      total.shelfValue += sign * valueDelta;
    }
    if (effect === 'sold') item.cost -= sign * valueDelta;
    stock.quantity += sign * unknownCost;
  }

  /** Gives the changes so far, by day, month and year, and forgets them. */
  drain(): Total[] {
    const days = this.days.takeAll();
    const months = rollUp(days, 'month');
    return [...days, ...months, ...rollUp(months, 'year')];
  }

  private at(measure: Measure, day: Day, key: string): Total {
    return this.days.at(measure, day, key);
  }
}

/** The totals of one grain. Maps within maps spare a bulk write a million joined keys. */
class Totals {
  private readonly periods = new Map<string, Partial<Record<Measure, Map<string, Total>>>>();
  private readonly all: Total[] = [];

  constructor(private readonly grain: Grain) {}

  at(measure: Measure, period: string, key: string): Total {
    let measures = this.periods.get(period);
    if (!measures) this.periods.set(period, (measures = {}));
    const keys = (measures[measure] ??= new Map<string, Total>());
    let total = keys.get(key);
    if (!total) {
      keys.set(
        key,
        (total = {
          measure,
          grain: this.grain,
          period,
          key,
          amount: 0,
          count: 0,
          quantity: 0,
          cost: 0,
          shelfQuantity: 0,
          shelfValue: 0,
        }),
      );
      this.all.push(total);
    }
    return total;
  }

  /** Those that hold anything. */
  takeAll(): Total[] {
    this.periods.clear();
    return this.all.splice(0).filter((total) => FIGURES.some((figure) => total[figure] !== 0));
  }
}

function rollUp(parts: readonly Total[], grain: Grain): Total[] {
  const totals = new Totals(grain);
  for (const part of parts) {
    const total = totals.at(part.measure, part.period.slice(0, PERIOD_LENGTH[grain]), part.key);
    for (const figure of FIGURES) total[figure] += part[figure];
  }
  return totals.takeAll();
}

export type Span = [grain: Grain, first: string, last: string];

/** Covers a range with the fewest stored periods: whole years, then whole months, then the days left over. */
export function spansOf({ from, to }: DayRange): Span[] {
  if (from > to) return [];
  const first = from.endsWith('-01') ? monthOf(from) : addMonths(monthOf(from), 1);
  const last = to === monthRange(monthOf(to)).to ? monthOf(to) : addMonths(monthOf(to), -1);
  if (first > last) return [['day', from, to]];
  const firstYear = Number(first.slice(0, 4)) + (first.endsWith('-01') ? 0 : 1);
  const lastYear = Number(last.slice(0, 4)) - (last.endsWith('-12') ? 0 : 1);
  const middle: Span[] =
    firstYear > lastYear
      ? [['month', first, last]]
      : [
          ['month', first, `${firstYear - 1}-12`],
          ['year', `${firstYear}`, `${lastYear}`],
          ['month', `${lastYear + 1}-01`, last],
        ];
  const spans: Span[] = [
    ['day', from, addDays(`${first}-01`, -1)],
    ...middle,
    ['day', `${addMonths(last, 1)}-01`, to],
  ];
  return spans.filter(([, start, end]) => start <= end);
}
