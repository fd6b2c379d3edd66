import { sql, type SQL } from 'drizzle-orm';
import { addDays, FIRST_DAY, LAST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import { equipmentOver, valueOn, type EquipmentHistory } from '@/books/equipment/depreciation';
import { certaintyOf, type Certainty } from '@/books/figures/certainty';
import { earningsOf, type Earnings } from '@/books/figures/earnings';
import type { Figures } from '@/books/figures/totals';
import { sum, type Thousandths } from '@/books/numbers/money';
import { isOutside, type AccountKind } from '@/books/records/kinds';
import type { Effect } from '@/books/stock/movement';
import type { Goods } from '@/books/stock/stockState';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { isOneOf, listed } from '../database/sql';
import { equipmentHistories } from './equipment';
import { totalsOver } from './totals';
import { unnamedSales } from './unnamedSales';

export async function earningsOver(
  db: Db,
  range: DayRange,
  assets?: readonly EquipmentHistory[],
): Promise<Earnings> {
  const events = (assets ?? (await equipmentHistories(db))).flatMap((asset) => equipmentOver(asset, range));
  return earningsOf(await totalsOver(db, 'flow', range), await totalsOver(db, 'stock', range), events);
}

export type QualifiedEarnings = Earnings & { certainty: Certainty };

/** Earned with how sure it is. Whatever shows Earned or Worth takes the label from here. */
export async function qualifiedEarnings(
  db: Db,
  range: DayRange,
  assets?: readonly EquipmentHistory[],
): Promise<QualifiedEarnings> {
  const earnings = await earningsOver(db, range, assets);
  const reasons = [
    earnings.estimate && ('estimate' as const),
    await unnamedSales(db, range, earnings),
    (await hasStockBelowZero(db, range.to)) && ('belowZero' as const),
  ];
  return {
    ...earnings,
    certainty: certaintyOf(reasons.filter((reason) => reason !== false && reason !== null)),
  };
}

async function hasStockBelowZero(db: Db, day: Day): Promise<boolean> {
  return (await stockOn(db, day)).some(({ quantity }) => quantity < 0);
}

async function changesAfter(db: Db, measure: 'account' | 'item', day: Day): Promise<Map<string, Figures>> {
  const later = await totalsOver(db, measure, { from: addDays(day, 1), to: LAST_DAY });
  return new Map(later.map((total) => [total.key, total]));
}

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
const stockLevelsNow = statement(
  () => sql`select json_group_array(json_object('id', id, 'quantity', quantity, 'value', value))
    from items join stockLevels on itemId = id where kind = 'stock'`,
);

/** Each figure as it is now, less what has happened since the day. */
export async function accountsOn(db: Db, day: Day): Promise<Balance[]> {
  const [all, later] = [listed<Balance>(await balancesNow(db, day)), await changesAfter(db, 'account', day)];
  for (const account of all) account.balance -= later.get(account.id)?.amount ?? 0;
  return all;
}

export async function stockOn(db: Db, day: Day): Promise<(Goods & { id: string })[]> {
  const later = await changesAfter(db, 'item', day);
  return listed<Goods & { id: string }>(await stockLevelsNow(db)).map(({ id, quantity, value }) => ({
    id,
    quantity: quantity - (later.get(id)?.shelfQuantity ?? 0),
    value: value - (later.get(id)?.shelfValue ?? 0),
  }));
}

export interface Worth {
  accounts: Balance[];
  stock: Thousandths;
  equipment: Thousandths;
  /** What the business has, less what it owes. */
  worth: Thousandths;
  /** The other side, worked out apart: worth = broughtIn − takenByOwner + earned. */
  broughtIn: Thousandths;
  takenByOwner: Thousandths;
  earned: Thousandths;
}

export async function worthOn(db: Db, day: Day): Promise<Worth> {
  const own = (await accountsOn(db, day)).filter(({ kind }) => !isOutside(kind));
  const shelf = await stockOn(db, day);
  const assets = await equipmentHistories(db);
  const [stock, equipment] = [
    sum(shelf.map(({ value }) => value)),
    sum(assets.map((asset) => valueOn(asset, day))),
  ];
  const { earned, takenByOwner, thingsBroughtIn } = await earningsOver(
    db,
    { from: FIRST_DAY, to: day },
    assets,
  );
  return {
    accounts: own,
    stock,
    equipment,
    worth: sum(own.map(({ balance }) => balance)) + stock + equipment,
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
): Promise<Map<string, Thousandths>> {
  return new Map(
    await db.values<
      [string, number]
    >(sql`select item.id, sum(valueDelta) from items item cross join movements indexed by movementsByDate
      on itemId = item.id and date between ${from} and ${to} where ${isOneOf(sql`effect`, effects)} group by item.id`),
  );
}
