import { sql } from 'drizzle-orm';
import type { DayRange, Month } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';

/**
 * The interest paid on loans that have a schedule, by month. The plan charges their instalments whole, so it
 * takes this out of any past costs that it builds on.
 */
export async function scheduledInterest(db: Db, { from, to }: DayRange): Promise<Map<Month, Thousandths>> {
  return new Map(
    await db.values<
      [Month, Thousandths]
    >(sql`select substr(paid.date, 1, 7), sum(cost.amount) from accounts loan
      cross join postings paid indexed by postingsByAccount on paid.accountId = loan.id and paid.date between ${from} and ${to} and paid.amount >= 0
      cross join postings cost on cost.seq = paid.seq and cost.role = 'cost' and cost.categoryId is not null
      where loan.kind = 'loan' and loan.terms is not null group by 1`),
  );
}
