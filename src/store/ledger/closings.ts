import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import { closingGains } from '@/books/postings/closings';
import type { Account } from '@/books/records/account';
import type { Db } from '../database/book';

/** The closing payouts of a savings group whose gain or loss has changed, each with the new one. */
export async function changedClosings(
  db: Db,
  { id, opening }: Account,
): Promise<[seq: number, derived: Thousandths][]> {
  const rows = await db.values<[number, Day, number, number | null]>(
    sql`select seq, date, sum(iif(role = 'closing', 0, amount)), sum(iif(role = 'closing', amount, null))
      from postings where accountId = ${id} group by seq order by seq`,
  );
  const gains = closingGains(
    opening,
    rows.map(([seq, date, change, posted]) => ({ seq, date, change, closes: posted !== null })),
  );
  return rows.flatMap(([seq, , , posted]) =>
    posted === null || posted === gains.get(seq) ? [] : [[seq, gains.get(seq) ?? 0]],
  );
}
