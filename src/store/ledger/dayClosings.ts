import { addDays, compareDays, type Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Entry } from '@/books/entries/entry';
import { Question } from '@/books/errors';
import type { Tally } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import { compareWithBooks, countedOn, movedTo, payerOf } from '@/books/postings/dayClosing';
import type { Db } from '../database/book';
import type { Writer } from '../database/writer';
import type { StoredTotal } from '../queries/dayTotals';
import { recordedIn, walletPostings } from '../queries/dayClosing';
import { storeTally } from './tally';
import type { Earliest } from './writeOffs';

/** For each wallet, the first place in its history that an action changed, and the last day. */
export class TouchedWallets {
  private readonly spans = new Map<string, Earliest & { lastDay: Day }>();

  add(id: string, { seq, date }: Earliest): void {
    const span = this.spans.get(id);
    if (!span) this.spans.set(id, { seq, date, lastDay: date });
    else if (date > span.lastDay) span.lastDay = date;
    else if (date < span.date || (date === span.date && seq < span.seq)) Object.assign(span, { seq, date });
  }

  /** The earliest day whose totals may have changed. A count on the morning after reaches one day on. */
  firstDay(saleDays: Iterable<Day>): Day | undefined {
    const [first] = [...[...this.spans.values()].map(({ date }) => date), ...saleDays].sort(compareDays);
    return first && addDays(first, -1);
  }

  /** A count takes in all that came before it, so no change reaches past the first count after it. */
  reaches(closing: StoredTotal, lastCount: Day | undefined): boolean {
    const span = this.spans.get(closing.accountId);
    const day = countedOn(closing);
    if (!span || span.date > day || (closing.nextDay && span.date === day && span.seq > closing.seq))
      return false;
    return ((closing.basis === 'count' ? lastCount : closing.date) ?? span.lastDay) <= span.lastDay;
  }
}

/** The takings and counts whose difference has changed, each with the new one, by place in entry order. */
export async function changedDayClosings(
  db: Db,
  closings: readonly StoredTotal[],
  touched: TouchedWallets,
  tally: Tally,
): Promise<Map<number, Thousandths>> {
  const changed = new Map<number, Thousandths>();
  const lastCounts = new Map<string, Day>();
  /** What the changes so far will add to each wallet. */
  const pending = new Map<string, Thousandths>();
  function shift(walletId: string | null, place: Earliest, by: Thousandths): void {
    if (walletId === null || by === 0) return;
    pending.set(walletId, (pending.get(walletId) ?? 0) + by);
    touched.add(walletId, place);
  }

  for (const [day, own] of groupBy(closings, ({ date }) => date)) {
    if (own.some((closing) => touched.reaches(closing, lastCounts.get(closing.accountId)))) {
      await storeTally(db, tally);
      const stated = [];
      for (const closing of own) {
        const recorded = await recordedIn(db, closing);
        recorded.balance += pending.get(closing.accountId) ?? 0;
        stated.push({
          ...closing,
          recorded,
          movedTo: movedTo(closing),
          hasCause: closing.shortfall !== null,
        });
      }
      for (const { difference, posted, ...closing } of compareWithBooks(stated)) {
        if (difference !== posted) changed.set(closing.seq, difference);
        shift(closing.accountId, closing, difference - posted);
        shift(closing.movedTo, closing, Math.min(0, posted) - Math.min(0, difference));
      }
    }
    for (const { basis, accountId } of own) if (basis === 'count') lastCounts.set(accountId, day);
  }
  return changed;
}

function wasThere(before: Entry | null, { date, accountId }: StoredTotal): boolean {
  if (before?.date !== date) return false;
  return (
    ('accountId' in before && (before.accountId ?? accountId) === accountId) ||
    ('toAccountId' in before && before.toAccountId === accountId) ||
    ('payments' in before && before.payments.some(({ walletId }) => walletId === accountId)) ||
    (before.kind === 'dispose' && before.sale?.accountId === accountId)
  );
}

/** More entries than this in one action are an import, whose preview showed them coming on top. */
const MAX_ASKED_ABOUT = 2;

/**
 * An entry for a day that was closed with a difference may be part of that difference, or may have come after. The
 * owner is asked when the entry first meets the closing.
 */
export async function askAboutLateEntries(writer: Writer, closings: StoredTotal[]): Promise<void> {
  const { db, answers, changes, undoing } = writer;
  if (undoing || changes.entries.size > MAX_ASKED_ABOUT) return;
  const saved = [...changes.entries.values()];
  for (const closing of closings) {
    const { id, seq, date, basis, posted, nextDay, holds } = closing;
    const late = saved.flatMap(({ before, after }) =>
      after?.date === date && after.seq > seq && !holds.includes(after.id) && !wasThere(before, closing)
        ? after.id
        : [],
    );
    if (late.length === 0 || nextDay || posted === 0 || (basis === 'takings' && posted < 0)) continue;
    const met = (await walletPostings(db, closing)).flatMap((posting) =>
      late.includes(posting.entryId) && (basis === 'count' || payerOf(posting)) ? posting.entryId : [],
    );
    if (met.length === 0) continue;
    if (answers.inDayTotal === undefined) throw new Question({ kind: 'inDayTotal', total: closing.amount });
    if (!answers.inDayTotal) continue;
    closing.holds = [...new Set([...holds, ...met])];
    await writer.update('entries', id, { holds: closing.holds });
  }
}
