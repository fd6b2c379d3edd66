import { sql, type SQL } from 'drizzle-orm';
import { addDays, FIRST_DAY, LAST_DAY, type Day, type DayRange } from '@/books/day';
import { earningsOf, type Earnings } from '@/books/earnings';
import { equipmentEvents, valueOn, type EquipmentHistory } from '@/books/equipment';
import type { AccountKind } from '@/books/kinds';
import { sum, type Thousandths } from '@/books/money';
import type { Goods } from '@/books/stock/memory';
import type { Effect } from '@/books/stock/movement';
import type { Figures } from '@/books/totals';
import type { Db } from './book';
import { equipmentHistories } from './inventory';
import { statement, type Given } from './prepared';
import { isOneOf } from './sql';
import { totalsOver } from './totals';

export async function earningsOver(
  db: Db,
  range: DayRange,
  assets?: readonly EquipmentHistory[],
): Promise<Earnings> {
  const events = (assets ?? (await equipmentHistories(db)))
    .flatMap((asset) => equipmentEvents(asset, range.to))
    .filter(({ date }) => date >= range.from);
  return earningsOf(await totalsOver(db, 'flow', range), await totalsOver(db, 'stock', range), events);
}

/** Above this share of sales, plain amounts hide too much of the cost of goods for Earned to be shown. */
const MOST_UNNAMED = 0.25;

/** For each item on the shelf: the last day up to which its quantity is known, and its value. The least known come first. */
const knownUntil = statement(
  (day: Given<Day>) => sql`select coalesce(counted, date(first, '-1 day')), value from (select value,
      (select max(date) from movements indexed by movementsCounted where itemId = shelves.itemId and kind = 'count') as counted,
      (select min(date) from movements where itemId = shelves.itemId) as first from shelves where value > 0)
    where first <= ${day} order by 1`,
);

const countAfter = statement(
  (day: Given<Day>) => sql`select 1 from stockEvents where kind = 'count' and date > ${day} limit 1`,
);

/**
 * Where stock is bought by item but sold as plain amounts, Earned is too high until the shelf is counted.
 * Gives `count` if a count is needed before a figure can be shown, and `estimate` if the figure is a little off.
 */
export async function unnamedSales(
  db: Db,
  range: DayRange,
  { income }: Earnings,
): Promise<'count' | 'estimate' | null> {
  const [plain] = await totalsOver(db, 'unnamed', range);
  const [bought] = plain ? await totalsOver(db, 'stock', { from: FIRST_DAY, to: range.to }, 'purchased') : [];
  if (!plain || !bought) return null;
  const shelf = await knownUntil<[Day, Thousandths]>(db, range.to);
  async function soldSince(day: Day | undefined): Promise<Thousandths> {
    if (day === undefined) return 0;
    const from = day < range.from ? range.from : addDays(day, 1);
    return (await totalsOver(db, 'unnamed', { from, to: range.to }))[0]?.amount ?? 0;
  }
  // A count that skipped a few cheap items still tells most of the cost.
  let skipped = MOST_UNNAMED * sum(shelf.map(([, value]) => value));
  const mostly = shelf.find(([, value]) => (skipped -= value) < 0);
  if ((await soldSince(mostly?.[0])) > income * MOST_UNNAMED) return 'count';
  // A later count puts the cost of these sales in a later period.
  return (await soldSince(shelf[0]?.[0])) > 0 || (await countAfter(db, range.to)).length > 0
    ? 'estimate'
    : null;
}

export type GuardedEarnings = Earnings & { unnamed: Awaited<ReturnType<typeof unnamedSales>> };

export async function guardedEarnings(
  db: Db,
  range: DayRange,
  assets?: readonly EquipmentHistory[],
): Promise<GuardedEarnings> {
  const earnings = await earningsOver(db, range, assets);
  return { ...earnings, unnamed: await unnamedSales(db, range, earnings) };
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
export function openingBy(day: Given<Day>): SQL {
  return sql`iif(coalesce(openingDate, (select startDate from profiles)) <= ${day}, opening, 0)`;
}

// A book may have thousands of people and items, so these read no more than the figures, as one text.
const balancesNow = statement(
  (
    day: Given<Day>,
  ) => sql`select json_group_array(json_object('id', id, 'kind', kind, 'opening', opened, 'balance', balance - opening + opened))
    from (select id, accounts.kind, opening, balance, ${openingBy(day)} as opened
      from accounts join balances on accountId = id)`,
);
const shelvesNow = statement(
  () => sql`select json_group_array(json_object('id', id, 'quantity', quantity, 'value', value))
    from items join shelves on itemId = id where kind = 'stock'`,
);

function listed<Row>(found: [string][]): Row[] {
  return JSON.parse(found[0]?.[0] ?? '[]') as Row[];
}

/** Each figure as it is now, less what has happened since the day. */
export async function accountsOn(db: Db, day: Day): Promise<Balance[]> {
  const [all, later] = [listed<Balance>(await balancesNow(db, day)), await changesAfter(db, 'account', day)];
  for (const account of all) account.balance -= later.get(account.id)?.amount ?? 0;
  return all;
}

export async function stockOn(db: Db, day: Day): Promise<(Goods & { id: string })[]> {
  const later = await changesAfter(db, 'item', day);
  return listed<Goods & { id: string }>(await shelvesNow(db)).map(({ id, quantity, value }) => ({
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

const OUTSIDE: readonly AccountKind[] = ['owner', 'writtenOff'];

export async function worthOn(db: Db, day: Day): Promise<Worth> {
  const own = (await accountsOn(db, day)).filter(({ kind }) => !OUTSIDE.includes(kind));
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
