import { sql } from 'drizzle-orm';
import type { Thousandths } from '@/books/numbers/money';
import type { Version } from '@/books/safety/copies';
import type { Db } from '../database/book';
import { statement } from '../database/prepared';

export interface Summary extends Version {
  lastSeq: number;
  entries: number;
  items: number;
  cash: Thousandths;
  /** Null before set-up. */
  currency: string | null;
}

const figures = statement(
  () => sql`select (select coalesce(sum(count), 0) from totals where measure = 'flow' and grain = 'year'), (select count(*) from items),
    (select coalesce(sum(balance), 0) from balances where kind = 'wallet'), (select currency from profiles), * from state`,
);

/** It works on a database of any format. Format 1's state ends before `base`. */
export async function summaryOf(db: Db): Promise<Summary> {
  const [[entries, items, cash, currency, , lastSeq, revision, , base = 0] = []] = await figures(db);
  return { revision, base, lastSeq, entries, items, cash, currency } as Summary;
}
