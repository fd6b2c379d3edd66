import { addDays, addMonths, monthOf, monthRange, type DayRange } from '../calendar/day';
import type { Thousandths } from '../numbers/money';
import { isDebtAccount } from '../postings/debts';
import { flowEnds } from '../postings/flows';
import { startsEntry, type EntryPosting } from '../postings/posting';
import { isIncome, isOutflow } from '../records/kinds';
import type { Movement } from '../stock/movement';

/**
 * The running totals that a book keeps, for every day, month and year.
 *
 * | measure    | key                   | figures                                                                 |
 * | ---------- | --------------------- | ----------------------------------------------------------------------- |
 * | `flow`     | see `flowKey`         | `amount`, `count` (of entries)                                          |
 * | `category` | its id                | `amount`                                                                |
 * | `account`  | its id                | `amount` (change in balance)                                            |
 * | `item`     | its id                | `amount`, `quantity` (sold less refunded), `count` (sales), `cost` (of goods sold), `shelfQuantity`, `shelfValue` (changes) |
 * | `stock`    | an Effect             | `shelfQuantity`, `shelfValue` (changes), `quantity` (sold at an unknown cost), `amount` (proceeds) |
 * | `unnamed`  | an item's id          | `shelfQuantity`, `shelfValue` that were sold without naming it          |
 * | `goods`    | `uncosted`, `lumps`, `dearer`, `found`, `firstCounts`, `counts` | `amount`, as in `GoodsFlow`; `count` of items counted  |
 * | `raised`, `lowered` | a person's or group's id | `amount` that raised or lowered the balance, which gives a debt its age |
 */
export type Measure =
  'flow' | 'category' | 'account' | 'item' | 'stock' | 'unnamed' | 'goods' | 'raised' | 'lowered';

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

/** Goods found extra, or found gone with no word that they were lost. Purchases and sales with no item may be why. */
function isUnexplained({ kind, effect, delta, leftAs }: Movement): boolean {
  if (effect === 'toLot') return false;
  if (kind === 'count' || kind === 'alreadyCounted') return effect !== 'broughtIn' && leftAs === null;
  return kind === 'adjust' && (delta > 0 || effect === 'soldUnnamed');
}

function addToShelf(total: Total, { delta, valueDelta }: Movement, sign: number): void {
  total.shelfQuantity += sign * delta;
  total.shelfValue += sign * valueDelta;
}

/** By how much a purchase cost more than the average that it left. That is what it added to the older goods' value. */
function aboveAverage({ delta, valueDelta, costValue, costQuantity }: Movement): Thousandths {
  return valueDelta - Math.round(delta * (costValue / costQuantity));
}

/** Changes to the running totals. A sign of 1 adds a posting or movement, and −1 takes it away. */
export class Tally {
  private readonly days = new Totals('day');
  private readonly months = new Totals('month');

  /** All amounts that have moved, whichever way. */
  turnover = 0;
  /** By how much each wallet has changed. */
  readonly wallets = new Map<string, Thousandths>();

  addPosting(posting: EntryPosting, sign: number): void {
    const { kind, date, role, flow, accountId, categoryId, itemId, quantity, goods } = posting;
    const change = sign * posting.amount;
    const size = sign * Math.abs(posting.amount);
    if (startsEntry(posting)) this.days.at('flow', date, flow).count += sign;
    if (posting.amount > 0) {
      this.days.at('flow', date, flow).amount += size;
      this.turnover += size;
    }
    if (accountId !== null) this.days.at('account', date, accountId).amount += change;
    if (accountId !== null && kind === 'wallet')
      this.wallets.set(accountId, (this.wallets.get(accountId) ?? 0) + change);
    // What is paid with a sale was never owed, so it makes no older debt look younger.
    if (accountId !== null && isDebtAccount(kind) && role === 'payment')
      this.days.at(posting.amount > 0 ? 'lowered' : 'raised', date, accountId).amount -= size;
    else if (accountId !== null && isDebtAccount(kind) && role !== 'recovery')
      this.days.at(posting.amount > 0 ? 'raised' : 'lowered', date, accountId).amount += size;
    if (categoryId !== null) this.days.at('category', date, categoryId).amount += size;
    if (goods === 'sale' && kind === 'sale') this.days.at('goods', date, 'uncosted').amount += size;
    if (goods === 'lump') this.days.at('goods', date, 'lumps').amount += change;
    if (itemId === null || (kind !== 'sale' && role !== 'refund')) return;
    const item = this.days.at('item', date, itemId);
    if (kind === 'sale') item.count += sign;
    // A lot bears the cost of what it sells, so that says nothing of what the item earns.
    if (goods === 'lot') return;
    item.amount -= change;
    item.quantity -= Math.sign(change) * (quantity ?? 0);
  }

  addMovement(movement: Movement, sign: number): void {
    const { itemId, date, kind, effect, valueDelta, unknownCost, proceeds, soldAs } = movement;
    const item = this.days.at('item', date, itemId);
    const stock = this.days.at('stock', date, effect);
    addToShelf(item, movement, sign);
    addToShelf(stock, movement, sign);
    if (effect === 'soldUnnamed') addToShelf(this.days.at('unnamed', date, itemId), movement, sign);
    if (effect === 'sold') item.cost -= sign * valueDelta;
    if (soldAs !== null) this.days.at('item', date, soldAs).cost -= sign * valueDelta;
    stock.quantity += sign * unknownCost;
    stock.amount += sign * proceeds;
    this.days.at('goods', date, 'uncosted').amount -= sign * proceeds;
    if (isUnexplained(movement)) this.days.at('goods', date, 'found').amount += sign * valueDelta;
    if (kind === 'purchase') this.days.at('goods', date, 'dearer').amount += sign * aboveAverage(movement);
    if (kind === 'count' && effect === 'broughtIn')
      this.days.at('goods', date, 'firstCounts').amount += sign * valueDelta;
    if (kind === 'count') this.days.at('goods', date, 'counts').count += sign;
  }

  /** Gives the changes by day and forgets them. The far fewer ones by month and year wait for `drain`. */
  drainDays(): Total[] {
    const days = this.days.takeAll();
    this.months.addAll(days);
    return days;
  }

  /** Gives the changes so far, by day, month and year, and forgets them. */
  drain(): Total[] {
    const [days, months, years] = [this.drainDays(), this.months.takeAll(), new Totals('year')];
    years.addAll(months);
    return [...days, ...months, ...years.takeAll()];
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

  /** Adds the totals of a finer grain. */
  addAll(parts: readonly Total[]): void {
    const length = PERIOD_LENGTH[this.grain];
    for (const part of parts) {
      const total = this.at(part.measure, part.period.slice(0, length), part.key);
      total.amount += part.amount;
      total.count += part.count;
      total.quantity += part.quantity;
      total.cost += part.cost;
      total.shelfQuantity += part.shelfQuantity;
      total.shelfValue += part.shelfValue;
    }
  }

  /** Those that hold anything. */
  takeAll(): Total[] {
    this.periods.clear();
    return this.all
      .splice(0)
      .filter((total) => total.amount !== 0 || FIGURES.some((figure) => total[figure] !== 0));
  }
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
