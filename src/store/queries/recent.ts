import { and, count, desc, eq, isNull, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import type { Origin, TransactionType } from '@/books/records/kinds';
import type { Entry } from '@/books/records/records';
import type { Db } from '../database/book';
import { prepared, type Param, type Preparable } from '../database/prepared';
import { entries } from '../database/schema';

// What a form looks up before it saves.

const MAX_COMPARED = 30;
/** A category has no index, so it is looked for among the latest entries only. */
const LOOK_BACK = 1500;

export interface Alike {
  type: TransactionType;
  origin: Origin;
  categoryId: string;
  itemId: string | null;
}

type Recent = Pick<Entry, 'amount' | 'quantity'>;

function latest(
  db: Db,
  type: Param<TransactionType>,
  origin: Param<Origin>,
  within: number,
  alike?: SQL,
): Preparable<Recent[]> {
  return db
    .select({ amount: entries.amount, quantity: entries.quantity })
    .from(entries)
    .where(
      and(
        alike,
        sql`seq > (select lastSeq from state) - ${within}`,
        eq(entries.type, type),
        eq(entries.origin, origin),
      ),
    )
    .orderBy(desc(entries.seq))
    .limit(MAX_COMPARED);
}

const ofCategory = prepared((db, type: Param<TransactionType>, origin: Param<Origin>, id: Param<string>) =>
  latest(db, type, origin, LOOK_BACK, and(eq(entries.categoryId, id), isNull(entries.itemId))),
);
const ofItem = prepared((db, type: Param<TransactionType>, origin: Param<Origin>, id: Param<string>) =>
  latest(db, type, origin, LOOK_BACK * 10, eq(entries.itemId, id)),
);

/** The latest amounts for this item, or for this category with no item. */
export function recentAmounts(db: Db, { type, origin, categoryId, itemId }: Alike): Promise<Recent[]> {
  return itemId === null ? ofCategory(db, type, origin, categoryId) : ofItem(db, type, origin, itemId);
}

/** The latest amounts that were moved into an account. */
export async function recentlyPaidInto(db: Db, accountId: string): Promise<Thousandths[]> {
  const rows = await db
    .select({ amount: entries.amount })
    .from(entries)
    .where(eq(entries.toAccountId, accountId))
    .orderBy(desc(entries.date))
    .limit(MAX_COMPARED);
  return rows.map(({ amount }) => amount);
}

/** What a day's sales come to, but for the entry with this id. */
export async function otherSalesOn(db: Db, day: Day, exceptId: string): Promise<Thousandths> {
  const [[amount = 0] = []] = await db.values<number[]>(
    sql`select coalesce(sum(amount), 0) from entries where date = ${day} and type = 'sale' and id <> ${exceptId}`,
  );
  return amount;
}

/** Whether some other purchase has paid for this equipment. */
export async function isPaidFor(db: Db, itemId: string, exceptIds: readonly string[]): Promise<boolean> {
  const found = await db
    .select({ purchases: count() })
    .from(entries)
    .where(
      and(eq(entries.itemId, itemId), eq(entries.type, 'purchase'), notInArray(entries.id, [...exceptIds])),
    )
    .get();
  return (found?.purchases ?? 0) > 0;
}
