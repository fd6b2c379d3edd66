import type { Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Thousandths } from '@/books/numbers/money';
import { splitTotals } from '@/books/postings/dayTotals';
import type { Db } from '../database/book';
import { salesOn, type StoredTotal } from '../queries/dayTotals';

/** The totals of all sales on these days whose unnamed part has changed, each with the new one, by place in entry order. */
export async function changedDayTotals(
  db: Db,
  stored: readonly StoredTotal[],
  days: ReadonlySet<Day>,
): Promise<Map<number, Thousandths>> {
  const changed = new Map<number, Thousandths>();
  const ofAllSales = stored.filter(({ basis, date }) => basis === 'allSales' && days.has(date));
  for (const [day, totals] of groupBy(ofAllSales, ({ date }) => date))
    for (const { seq, unnamed, posted } of splitTotals(totals, await salesOn(db, day)))
      if (unnamed !== posted) changed.set(seq, unnamed);
  return changed;
}
