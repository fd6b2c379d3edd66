import { sql } from 'drizzle-orm';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';

export interface Summary {
  revision: number;
  lastSeq: number;
  entries: number;
  items: number;
  cash: Thousandths;
  /** Null before set-up. */
  currency: string | null;
}

/** It reads only what every format has. */
export async function summaryOf(db: Db): Promise<Summary> {
  const [[revision, lastSeq, entries, items, cash, currency] = []] = await db.values<
    [number, number, number, number, number, string | null]
  >(sql`select revision, lastSeq,
    (select coalesce(sum(count), 0) from totals where measure = 'flow' and grain = 'year'), (select count(*) from items),
    (select coalesce(sum(balance), 0) from balances where kind = 'wallet'), (select currency from profiles) from state`);
  return { revision, lastSeq, entries, items, cash, currency } as Summary;
}
