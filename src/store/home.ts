import { count, eq, sql } from 'drizzle-orm';
import { monthOf, monthRange, type Day } from '@/books/day';
import type { Thousandths } from '@/books/money';
import type { Result } from '@/books/totals';
import type { Db } from './book';
import { IS_LOW } from './lookups';
import { items, shelves } from './schema';
import { resultOver } from './totals';

export interface HomeFigures {
  cash: Thousandths;
  owedToMe: Thousandths;
  /** To suppliers, and to customers who paid in advance. Loans are shown apart. */
  iOwe: Thousandths;
  /** Someone owes, is owed, or ever bought or sold on credit. */
  hasDebts: boolean;
  month: Result;
  lowStock: number;
  hasEntries: boolean;
}

export async function homeFigures(db: Db, today: Day): Promise<HomeFigures> {
  const people = sql`select coalesce(sum(balance), 0) from balances where kind in ('customer', 'supplier')`;
  const low = db
    .select({ count: count() })
    .from(items)
    .innerJoin(shelves, eq(shelves.itemId, items.id))
    .where(IS_LOW);
  const [[cash = 0, owedToMe = 0, owed = 0, lowStock = 0, any = 0, credit = 0] = []] = await db.values<
    number[]
  >(sql`select
    (select coalesce(sum(balance), 0) from balances where kind = 'wallet'),
    (${people} and balance > 0), (${people} and balance < 0), ${low}, exists (select 1 from entries),
    exists (select 1 from totals where measure = 'flow' and grain = 'year' and (key like '%customer%' or key like '%supplier%'))`);
  const month = await resultOver(db, monthRange(monthOf(today)));
  return {
    cash,
    owedToMe,
    iOwe: Math.abs(owed),
    hasDebts: credit === 1 || owedToMe !== owed,
    month,
    lowStock,
    hasEntries: any === 1,
  };
}
