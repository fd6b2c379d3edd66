import { sql } from 'drizzle-orm';
import { FIGURES, type Tally } from '@/books/figures/totals';
import type { Db } from '../database/book';
import { insertTotals } from '../database/inserts';
import { statement, type Param } from '../database/prepared';
import { each } from '../database/sql';

const ADDING = `on conflict do update set ${FIGURES.map((figure) => `${figure} = ${figure} + excluded.${figure}`).join()}`;

const addToBalances = statement(
  (changes: Param<Map<string, number>>) =>
    sql`update balances set balance = balance + (value->>1) from ${each(changes)} where accountId = value->>0`,
);

/** Bounds a tally's memory in the middle of bulk work. Nothing may read the totals until `storeTally`. */
export function storeDays(db: Db, tally: Tally): Promise<void> {
  return insertTotals(db, tally.drainDays(), ADDING);
}

/** Adds a tally to the stored totals and balances, and empties it. */
export async function storeTally(db: Db, tally: Tally): Promise<void> {
  const changes = tally.drain();
  await insertTotals(db, changes, ADDING);

  const byAccount = new Map<string, number>();
  for (const { measure, grain, key, amount } of changes) {
    if (measure === 'account' && grain === 'year') byAccount.set(key, (byAccount.get(key) ?? 0) + amount);
  }
  if (byAccount.size > 0) await addToBalances(db, byAccount);
}
