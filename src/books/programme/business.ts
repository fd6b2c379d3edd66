import { compareDays, latestEntryDay, monthOf, type Day } from '../calendar/day';
import { dayOf, localTime, type BookSummary, type LocalTime, type MonthSummary } from './summary';

/** A month with the currency and the time of the summary that gave it. */
export type HeldMonth = MonthSummary & { currency: string; asOf: LocalTime };

/** All that the overview knows of one book. Its name, activity and currency are its newest summary's. */
export interface Business extends Omit<BookSummary, 'months'> {
  /** When its newest summary counts as made. */
  asOf: LocalTime;
  /** In order, and never empty. */
  months: HeldMonth[];
}

function withSummary(held: Business | undefined, summary: BookSummary, asOf: LocalTime): Business {
  const newest = held && held.asOf > asOf ? held : { ...summary, asOf };
  const months = new Map(held?.months.map((each) => [each.month, each]));
  for (const each of summary.months)
    if (asOf >= (months.get(each.month)?.asOf ?? ''))
      months.set(each.month, { ...each, currency: summary.currency, asOf });
  const last = monthOf(newest.madeAt);
  return {
    ...newest,
    // Later months can only have come from a phone whose clock was ahead.
    months: [...months.values()]
      .filter(({ month }) => month <= last)
      .sort((a, b) => compareDays(a.month, b.month)),
  };
}

/** Each month is that of the newest summary that holds it, in whatever order the summaries come. */
export function withSummaries(
  businesses: readonly Business[],
  summaries: readonly BookSummary[],
  today: Day,
): Business[] {
  const byId = new Map(businesses.map((business) => [business.bookId, business]));
  const tomorrow = latestEntryDay(today);
  for (const summary of [...summaries].sort((a, b) => compareDays(a.madeAt, b.madeAt))) {
    // One that is dated in the future counts as made today, or no true one could ever replace it.
    const asOf = dayOf(summary.madeAt) > tomorrow ? localTime(today) : summary.madeAt;
    byId.set(summary.bookId, withSummary(byId.get(summary.bookId), summary, asOf));
  }
  return [...byId.values()];
}

/** The months that can be added up or drawn together with its latest. */
export function ownMonths({ months, currency }: Business): HeldMonth[] {
  return months.filter((month) => month.currency === currency);
}

/** Before this day of a month, its rent may be paid and its sales still to come. */
const TELLING_DAY = '21';

/** The months by which it can be judged. A new book has only its first days. */
export function tellingMonths(business: Business): HeldMonth[] {
  const recorded = ownMonths(business).filter(({ daysRecorded }) => daysRecorded > 0);
  const telling = recorded.filter(({ month, asOf }) => asOf >= `${month}-${TELLING_DAY}`);
  return telling.length > 0 ? telling : recorded;
}
