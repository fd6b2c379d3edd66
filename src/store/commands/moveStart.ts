import { addDays, daysBetween, type Day } from '@/books/calendar/day';
import { firstUnpaid, repeatId, startingOn } from '@/books/promises/repeat';
import { newId } from '@/books/records/id';
import { accounts, items, orders, tags } from '../database/schema';
import type { Writer } from '../database/writer';
import { entriesWhere } from '../queries/entries';
import { listRepeats } from '../queries/repeats';

/**
 * The books were set up while the clock was ahead. Moves them back whole, so that their last day is today and every
 * entry keeps its distance from the others.
 */
export async function moveBooksBack(writer: Writer): Promise<void> {
  const { db, today, profile } = writer;
  const all = await entriesWhere(db, undefined);
  const last = all.reduce((latest, { date }) => (date > latest ? date : latest), profile.startDate);
  const days = daysBetween(last, today);
  // A date before the start was typed by hand, and is right as it is.
  const moved = <Given extends Day | null>(day: Given): Given =>
    day !== null && day >= profile.startDate ? (addDays(day, days) as Given) : day;

  await writer.update('profiles', profile.id, { startDate: moved(profile.startDate) });
  await writer.put(
    'entries',
    all.map((entry) => ({
      ...entry,
      date: moved(entry.date),
      ...('dueDate' in entry && { dueDate: moved(entry.dueDate) }),
    })),
  );
  await writer.put(
    'orders',
    (await db.select().from(orders)).map((order) => ({
      ...order,
      placedOn: moved(order.placedOn),
      dueDate: moved(order.dueDate),
      cancelledOn: moved(order.cancelledOn),
    })),
  );
  // A payment's id holds the day that it settled. With a new id, a repeating payment is rid of those on the wrong days.
  const repeats = await listRepeats(db);
  await writer.remove(
    'repeats',
    repeats.map(({ id }) => id),
  );
  await writer.put(
    'repeats',
    repeats.map((repeat) => ({
      ...repeat,
      ...startingOn(repeat, moved(firstUnpaid(repeat))),
      id: repeatId(newId()),
    })),
  );
  await writer.put(
    'tags',
    (await db.select().from(tags)).map((tag) => ({ ...tag, closedOn: moved(tag.closedOn) })),
  );
  await writer.put(
    'items',
    (await db.select().from(items)).map((item) => ({ ...item, purchaseDate: moved(item.purchaseDate) })),
  );
  await writer.put(
    'accounts',
    (await db.select().from(accounts)).map((account) => ({
      ...account,
      openingDate: moved(account.openingDate),
      terms: account.terms && { ...account.terms, firstPayment: moved(account.terms.firstPayment) },
    })),
  );
}
