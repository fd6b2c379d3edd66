import { sql } from 'drizzle-orm';
import { FIGURES, type Tally } from '@/books/totals';
import type { Db } from '../book';
import { totals } from '../schema';
import { each, inParts, insertRows } from '../sql';

const ADDING = `on conflict do update set ${FIGURES.map((figure) => `${figure} = ${figure} + excluded.${figure}`).join()}`;
const EMPTY = sql.raw(FIGURES.map((figure) => `${figure} = 0`).join(' and '));

/** Adds a tally to the stored totals and balances, and empties it. */
export async function storeTally(db: Db, tally: Tally, onlyAdded: boolean): Promise<void> {
  const changes = tally.drain();
  await insertRows(db, totals, changes, ADDING);

  const byAccount = new Map<string, number>();
  for (const { measure, grain, key, amount } of changes) {
    if (measure === 'account' && grain === 'year') byAccount.set(key, (byAccount.get(key) ?? 0) + amount);
  }
  if (byAccount.size > 0) {
    await db.run(
      sql`update balances set balance = balance + (value->>1) from ${each(byAccount)} where accountId = value->>0`,
    );
  }

  // A total that has come back to nothing goes, as a rebuild would never have made it.
  const mayBeEmpty = changes.filter(({ count }) => !onlyAdded || count === 0);
  for (const part of inParts(mayBeEmpty)) {
    const keys = each(part.map(({ measure, grain, period, key }) => [measure, grain, period, key]));
    await db.run(sql`delete from totals where ${EMPTY}
      and (measure, grain, period, key) in (select value->>0, value->>1, value->>2, value->>3 from ${keys})`);
  }
}
