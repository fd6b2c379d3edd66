import { sql, type SQL } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import type { Tally } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import { DERIVED_PART, type EntryPosting } from '@/books/postings/posting';
import { deliveryId } from '@/books/promises/orderIds';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { each } from '../database/sql';
import { depositedFor } from '../queries/orders';
import { repost } from './postings';

const ID: SQL = sql`value->>0`;

const deliveriesOf = statement(
  (ids: Param<[order: string, delivery: string][]>) => sql`select ${depositedFor(ID)}, entries.seq,
      (select -coalesce(sum(amount), 0) from postings where seq = entries.seq and part = ${DERIVED_PART} and leg = 0),
      exists (select 1 from orders where id = ${ID})
    from ${each(ids)} left join entries on entries.id = value->>1 and entries.kind = 'sale'`,
);

/** Makes each delivery use all of its order's deposits, as they are now. Gives the new postings. */
export async function applyDeposits(
  db: Db,
  orderIds: Iterable<string>,
  tally: Tally,
): Promise<EntryPosting[]> {
  const found = await deliveriesOf<[deposited: number, seq: number | null, used: number, exists: number]>(
    db,
    [...orderIds].map((id) => [id, deliveryId(id)]),
  );
  const changed = new Map<number, Thousandths>();
  for (const [deposited, seq, used, exists] of found) {
    if (exists && deposited < 0) throw new ValidationError('aboveDeposit', 'amount');
    if (seq !== null && used !== Math.max(0, deposited)) changed.set(seq, Math.max(0, deposited));
  }
  return repost(db, changed, tally);
}
