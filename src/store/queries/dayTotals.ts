import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Transaction } from '@/books/entries/entry';
import type { Thousandths } from '@/books/numbers/money';
import { splitTotals } from '@/books/postings/dayTotals';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { entries } from '../database/schema';
import { isOneOf } from '../database/sql';

const totalsOfDays = statement(
  (days: Param<Iterable<Day>>) => sql`select date, id, seq, amount,
      (select amount from postings where seq = entries.seq and accountId is not null)
    from entries indexed by entriesDayTotals where kind = 'dayTotal' and ${isOneOf(entries.date, days)} order by date, seq`,
);

const salesOfDay = statement(
  (day: Param<Day>) =>
    sql`select id, amount, details->'outsideTotals' from entries where date = ${day} and kind = 'sale'`,
);

export interface StoredTotal {
  id: string;
  seq: number;
  date: Day;
  amount: Thousandths;
  /** What its postings add to the books now. */
  posted: Thousandths;
}

/** In entry order within each day. */
export async function dayTotalsOn(db: Db, days: Iterable<Day>): Promise<StoredTotal[]> {
  const rows = await totalsOfDays<[Day, string, number, number, number | null]>(db, days);
  return rows.map(([date, id, seq, amount, posted]) => ({ date, id, seq, amount, posted: posted ?? 0 }));
}

export async function salesOn(
  db: Db,
  day: Day,
): Promise<Pick<Transaction & { amount: Thousandths }, 'id' | 'amount' | 'outsideTotals'>[]> {
  const rows = await salesOfDay<[string, number, string]>(db, day);
  return rows.map(([id, amount, outside]) => ({
    id,
    amount,
    outsideTotals: JSON.parse(outside) as string[],
  }));
}

/** How much of a day's total with this id, saved or not, is in the books already. */
export async function recordedInTotal(db: Db, day: Day, id: string): Promise<Thousandths> {
  const totals = await dayTotalsOn(db, [day]);
  return (
    splitTotals([...totals, { id, amount: 0 }], await salesOn(db, day)).find((total) => total.id === id)
      ?.recorded ?? 0
  );
}
