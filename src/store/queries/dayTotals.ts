import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { DayTotal, Transaction } from '@/books/entries/entry';
import type { Thousandths } from '@/books/numbers/money';
import { splitTotals } from '@/books/postings/dayTotals';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { entries } from '../database/schema';
import { isOneOf } from '../database/sql';

const TOTALS = sql`select date, id, seq, note, details,
    coalesce((select sum(amount) from postings where seq = entries.seq and accountId = details->>'accountId'), 0)
  from entries indexed by entriesDayTotals where kind = 'dayTotal'`;

const totalsOfDays = statement(
  (days: Param<Iterable<Day>>) => sql`${TOTALS} and ${isOneOf(entries.date, days)} order by date, seq`,
);
const totalsSince = statement((day: Param<Day>) => sql`${TOTALS} and date >= ${day} order by date, seq`);

const salesOfDay = statement(
  (day: Param<Day>) =>
    sql`select id, amount, details->'outsideTotals' from entries where date = ${day} and kind = 'sale'`,
);

export interface StoredTotal extends Omit<DayTotal, 'kind' | 'digits' | 'createdAt' | 'updatedAt'> {
  /** What its postings add to its account now. */
  posted: Thousandths;
}

type TotalRow = [date: Day, id: string, seq: number, note: string, details: string, posted: number];

function fromRow([date, id, seq, note, details, posted]: TotalRow): StoredTotal {
  return { ...(JSON.parse(details) as StoredTotal), date, id, seq, note, posted };
}

/** Of every basis, by day and then in entry order. */
export async function dayTotalsSince(db: Db, day: Day | undefined): Promise<StoredTotal[]> {
  return day === undefined ? [] : (await totalsSince<TotalRow>(db, day)).map(fromRow);
}

/** The totals of all sales on these days, in entry order within each day. */
export async function dayTotalsOn(db: Db, days: Iterable<Day>): Promise<StoredTotal[]> {
  return (await totalsOfDays<TotalRow>(db, days)).map(fromRow).filter(({ basis }) => basis === 'allSales');
}

/** A day's takings and counts, in entry order. */
export async function closingsOn(db: Db, day: Day): Promise<StoredTotal[]> {
  return (await totalsOfDays<TotalRow>(db, [day])).map(fromRow).filter(({ basis }) => basis !== 'allSales');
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

export async function getDayTotal(db: Db, id: string | undefined): Promise<StoredTotal | null> {
  const [row] = id === undefined ? [] : await db.values<TotalRow>(sql`${TOTALS} and id = ${id}`);
  return row ? fromRow(row) : null;
}
