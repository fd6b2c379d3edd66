import { sql, type SQL } from 'drizzle-orm';
import { addDays, FIRST_DAY, LAST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import { equipmentOver, valueOn, type EquipmentHistory } from '@/books/equipment/depreciation';
import { NO_ESTIMATE, type Estimate, type EstimateOver } from '@/books/estimate/estimate';
import { certaintyOf, estimateReasons, type Certainty } from '@/books/figures/certainty';
import { earningsOf, type Earnings } from '@/books/figures/earnings';
import { spansOf, type Span } from '@/books/figures/totals';
import { heldOver, lotOn } from '@/books/lots/lot';
import { currencyDigits } from '@/books/numbers/currency';
import { sum, type Thousandths } from '@/books/numbers/money';
import { estimatePostings, lotPostings } from '@/books/postings/ofValue';
import { isOutside, type AccountKind } from '@/books/records/kinds';
import type { Effect } from '@/books/stock/movement';
import type { Goods } from '@/books/stock/stockState';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { isOneOf, listed } from '../database/sql';
import { equipmentHistories } from './equipment';
import { flowOver } from './goodsFlows';
import { getProfile } from './lookups';
import { lotsAround, lotsOpenOn } from './lots';
import { doubtOfCosts } from './olderGoods';
import { ShelfEstimate } from './shelfEstimate';
import { inSpans, totalsOver } from './totals';

/** What the figures of one report share, so that it is read once. */
export interface Shared {
  assets: readonly EquipmentHistory[];
  shelf: ShelfEstimate | null;
  startDate: Day;
  digits: number;
}

export async function sharedFigures(db: Db): Promise<Shared> {
  const { startDate = FIRST_DAY, currency = '' } = (await getProfile(db)) ?? {};
  return {
    assets: await equipmentHistories(db),
    shelf: await ShelfEstimate.of(db),
    startDate,
    digits: currencyDigits(currency),
  };
}

async function estimated(db: Db, range: DayRange, shared?: Shared): Promise<[Earnings, EstimateOver | null]> {
  const { assets, shelf, startDate } = shared ?? (await sharedFigures(db));
  const estimate = shelf && (await shelf.over(range));
  const held = sum((await lotsAround(db, range, startDate)).map((lot) => heldOver(lot, range)));
  const earnings = earningsOf(
    await totalsOver(db, 'flow', range),
    await totalsOver(db, 'stock', range),
    assets.flatMap((asset) => equipmentOver(asset, range)),
    [...estimatePostings(estimate ?? NO_ESTIMATE), ...lotPostings(held)],
  );
  return [earnings, estimate];
}

export async function earningsOver(db: Db, range: DayRange, shared?: Shared): Promise<Earnings> {
  return (await estimated(db, range, shared))[0];
}

export type QualifiedEarnings = Earnings & { certainty: Certainty };

/** Earned with how sure it is. Whatever shows Earned or Worth takes the label from here. */
export async function qualifiedEarnings(db: Db, range: DayRange, given?: Shared): Promise<QualifiedEarnings> {
  const shared = given ?? (await sharedFigures(db));
  const [earnings, estimate] = await estimated(db, range, shared);
  const doubts = {
    estimate,
    unpriced: earnings.estimate ? (await flowOver(db, range)).uncosted : 0,
    ofCosts:
      shared.shelf && estimate && estimateReasons(estimate).length === 0
        ? await doubtOfCosts(db, shared.shelf, range, estimate)
        : null,
    belowZero: await hasStockBelowZero(db, range.to),
  };
  return {
    ...earnings,
    certainty: certaintyOf(earnings, doubts, shared.digits),
  };
}

/** What the estimate adds to the shelf and to what was brought in, at the end of a day. */
export async function estimateOn(shelf: ShelfEstimate | null, day: Day): Promise<Estimate> {
  return shelf ? shelf.over({ from: FIRST_DAY, to: day }) : NO_ESTIMATE;
}

const since = (day: Day): DayRange => ({ from: addDays(day, 1), to: LAST_DAY });

export interface Balance {
  id: string;
  kind: AccountKind;
  opening: Thousandths;
  balance: Thousandths;
}

/** An account's opening balance counts from its own day, or else from the start date. */
export function openingBy(day: Param<Day>): SQL {
  return sql`iif(coalesce(openingDate, (select startDate from profiles)) <= ${day}, opening, 0)`;
}

// A book may have thousands of people and items, so these read no more than the figures, as one text.
const balancesNow = statement(
  (
    day: Param<Day>,
  ) => sql`select json_group_array(json_object('id', id, 'kind', kind, 'opening', opened, 'balance', balance - opening + opened))
    from (select id, accounts.kind, opening, balance, ${openingBy(day)} as opened
      from accounts join balances on accountId = id)`,
);

/** Each item as it is now, less what has happened in the spans. */
const stockBefore = (
  later: Param<Span[]>,
): SQL => sql`select id, sum(quantity) as quantity, sum(value) as value from (
    select itemId as id, quantity, value from stockLevels
    union all select totals.key, -shelfQuantity, -shelfValue ${inSpans('item', later)}) moved
  group by id having exists (select 1 from items item where item.id = moved.id and kind = 'stock')`;

const stockLevelsBefore = statement(
  (later: Param<Span[]>) =>
    sql`select json_group_array(json_object('id', id, 'quantity', quantity, 'value', value)) from (${stockBefore(later)})`,
);
const belowZeroBefore = statement(
  (later: Param<Span[]>) => sql`select 1 from (${stockBefore(later)}) where quantity < 0 limit 1`,
);

/** Each figure as it is now, less what has happened since the day. */
export async function accountsOn(db: Db, day: Day): Promise<Balance[]> {
  const all = listed<Balance>(await balancesNow(db, day));
  const later = new Map(
    (await totalsOver(db, 'account', since(day))).map(({ key, amount }) => [key, amount]),
  );
  for (const account of all) account.balance -= later.get(account.id) ?? 0;
  return all;
}

export async function stockOn(db: Db, day: Day): Promise<(Goods & { id: string })[]> {
  return listed(await stockLevelsBefore(db, spansOf(since(day))));
}

async function hasStockBelowZero(db: Db, day: Day): Promise<boolean> {
  return (await belowZeroBefore(db, spansOf(since(day)))).length > 0;
}

export interface Worth {
  accounts: Balance[];
  /** The value of the items, and what the estimate adds to it. */
  stock: Thousandths;
  estimatedStock: Thousandths;
  lots: Thousandths;
  equipment: Thousandths;
  /** What the business has, less what it owes. */
  worth: Thousandths;
  /** The other side, worked out apart: worth = broughtIn − takenByOwner + earned. */
  broughtIn: Thousandths;
  takenByOwner: Thousandths;
  earned: Thousandths;
}

export async function worthOn(db: Db, day: Day, given?: Shared): Promise<Worth> {
  const own = (await accountsOn(db, day)).filter(({ kind }) => !isOutside(kind));
  const shelf = await stockOn(db, day);
  const shared = given ?? (await sharedFigures(db));
  const estimatedStock = (await estimateOn(shared.shelf, day)).stock;
  const [stock, equipment, lots] = [
    sum(shelf.map(({ value }) => value)),
    sum(shared.assets.map((asset) => valueOn(asset, day))),
    sum((await lotsOpenOn(db, day)).map((lot) => lotOn(lot, day).held)),
  ];
  const { earned, takenByOwner, thingsBroughtIn } = await earningsOver(
    db,
    { from: FIRST_DAY, to: day },
    shared,
  );
  return {
    accounts: own,
    estimatedStock,
    lots,
    stock,
    equipment,
    worth: sum(own.map(({ balance }) => balance)) + stock + estimatedStock + lots + equipment,
    broughtIn: sum(own.map(({ opening }) => opening)) + thingsBroughtIn,
    takenByOwner,
    earned,
  };
}

/** The value that each item gained or lost in these ways. */
export async function stockByItem(
  db: Db,
  effects: readonly Effect[],
  { from, to }: DayRange,
  soldAs?: string,
): Promise<Map<string, Thousandths>> {
  return new Map(
    await db.values<
      [string, number]
    >(sql`select item.id, sum(valueDelta) from items item cross join movements indexed by movementsByDate
      on itemId = item.id and date between ${from} and ${to} where ${isOneOf(sql`effect`, effects)}
      and ${soldAs === undefined ? sql`true` : sql`soldAs = ${soldAs}`} group by item.id`),
  );
}
