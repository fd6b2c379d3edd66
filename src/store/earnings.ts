import { eq, sql } from 'drizzle-orm';
import { addDays, FIRST_DAY, LAST_DAY, type Day, type DayRange } from '@/books/day';
import { earningsOf, type Earnings } from '@/books/earnings';
import { equipmentEvents, valueOn, type EquipmentHistory } from '@/books/equipment';
import type { AccountKind } from '@/books/kinds';
import { sum, type Thousandths } from '@/books/money';
import type { Effect } from '@/books/stock/movement';
import type { Db } from './book';
import { equipmentHistories } from './inventory';
import { accountsWhere, getProfile, itemsWhere, type AccountWithBalance, type ItemOnShelf } from './lookups';
import { items } from './schema';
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
  const [[counted] = []] = await db.values<[Day | null]>(
    sql`select date from stockEvents where kind = 'count' and date >= ${range.from} order by date desc limit 1`,
  );
  if (counted && counted > range.to) return 'estimate';
  const [since] = counted
    ? await totalsOver(db, 'unnamed', { from: addDays(counted, 1), to: range.to })
    : [plain];
  return !since ? null : since.amount > income * MOST_UNNAMED ? 'count' : 'estimate';
}

/** Each figure as it is now, less what has happened since the day. */
export async function accountsOn(db: Db, day: Day): Promise<AccountWithBalance[]> {
  const startDate = (await getProfile(db))?.startDate ?? FIRST_DAY;
  const later = new Map(
    (await totalsOver(db, 'account', { from: addDays(day, 1), to: LAST_DAY })).map(({ key, amount }) => [
      key,
      amount,
    ]),
  );
  return (await accountsWhere(db, undefined)).map((account) => {
    const opening = (account.openingDate ?? startDate) <= day ? account.opening : 0;
    return {
      ...account,
      opening,
      balance: account.balance - account.opening + opening - (later.get(account.id) ?? 0),
    };
  });
}

export async function stockOn(db: Db, day: Day): Promise<ItemOnShelf[]> {
  const later = new Map(
    (await totalsOver(db, 'item', { from: addDays(day, 1), to: LAST_DAY })).map((total) => [
      total.key,
      total,
    ]),
  );
  return (await itemsWhere(db, eq(items.kind, 'stock'))).map((item) => ({
    ...item,
    quantity: item.quantity - (later.get(item.id)?.shelfQuantity ?? 0),
    value: item.value - (later.get(item.id)?.shelfValue ?? 0),
  }));
}

export interface Worth {
  accounts: AccountWithBalance[];
  stock: Thousandths;
  equipment: Thousandths;
  /** What the business has, less what it owes. */
  worth: Thousandths;
  /** The other side, worked out apart: worth = broughtIn − takenByOwner + earned. */
  broughtIn: Thousandths;
  takenByOwner: Thousandths;
  earned: Thousandths;
  /** A sale is dated before its purchase, so some stock is below zero on this day. */
  belowZero: boolean;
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
    belowZero: shelf.some(({ quantity }) => quantity < 0),
  };
}

/** The value that each item gained or lost in one way. */
export async function stockByItem(
  db: Db,
  effect: Effect,
  { from, to }: DayRange,
): Promise<Map<string, Thousandths>> {
  return new Map(
    await db.values<
      [string, number]
    >(sql`select item.id, sum(valueDelta) from items item cross join movements indexed by movementsByDate
      on itemId = item.id and date between ${from} and ${to} where effect = ${effect} group by item.id`),
  );
}
