import { sql } from 'drizzle-orm';
import { monthOf, monthRange, type Day } from '@/books/calendar/day';
import type { Promises } from '@/books/plan/promised';
import type { DueKind } from '@/books/promises/dues';
import type { Db } from '../database/book';
import { idStartsWith } from './orders';
import { listRepeats } from './repeats';

/** What a projection needs of orders, debts to collect and repeating payments. */
export async function promisesOf(db: Db, today: Day): Promise<Promises> {
  const byMonth = await db.values<[DueKind, string, number, number]>(
    sql`select kind, substr(date, 1, 7), sum(amount), sum(deposited) from dues where kind <> 'pay' group by 1, 2`,
  );
  const [repeats, { from, to }] = [await listRepeats(db), monthRange(monthOf(today))];
  let repeatsPaid = 0;
  for (const { id } of repeats) {
    const [[paid = 0] = []] = await db.values<[number]>(
      sql`select total(amount) from entries where ${idStartsWith(id)} and kind <> 'transfer' and +date between ${from} and ${to}`,
    );
    repeatsPaid += paid;
  }
  return {
    dues: byMonth.map(([kind, month, amount, deposited]) => ({ kind, month, amount, deposited })),
    repeats,
    repeatsPaid,
  };
}
