import type { Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Thousandths } from '@/books/numbers/money';
import { splitTotals } from '@/books/postings/dayTotals';
import type { Db } from '../database/book';
import { dayTotalsOn, salesOn } from '../queries/dayTotals';

/** The totals of these days whose unnamed part has changed, each with the new one, by place in entry order. */
export async function changedDayTotals(db: Db, days: Iterable<Day>): Promise<Map<number, Thousandths>> {
  const changed = new Map<number, Thousandths>();
  for (const [day, totals] of groupBy(await dayTotalsOn(db, days), ({ date }) => date))
    for (const { seq, unnamed, posted } of splitTotals(totals, await salesOn(db, day)))
      if (unnamed !== posted) changed.set(seq, unnamed);
  return changed;
}
