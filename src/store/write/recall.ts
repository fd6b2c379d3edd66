import { asc, sql } from 'drizzle-orm';
import type { Day } from '@/books/day';
import type { Movement } from '@/books/stock/movement';
import type { Step } from '@/books/stock/steps';
import type { Db } from '../book';
import { movements } from '../schema';
import { each } from '../sql';

/**
 * The stored movements, up to a place in entry order, that the fold needs for these steps: each item's last
 * one and its first real one; its counts, shortfalls and covers since the earliest step's day; what a batch
 * used; and what became of a sale that is returned. For a sale of today that is two rows, in any book.
 */
export async function recall(db: Db, steps: readonly Step[], last: number): Promise<Movement[]> {
  if (steps.length === 0) return [];
  const earliest = new Map<string, Day>();
  for (const { itemId, date } of steps)
    if (date <= (earliest.get(itemId) ?? date)) earliest.set(itemId, date);
  const sales = steps.flatMap(({ itemId, saleSeq }) => (saleSeq === null ? [] : [[itemId, saleSeq]]));
  const concerned = steps.flatMap(({ kind, seq, saleSeq }) => (kind === 'make' ? seq : (saleSeq ?? [])));

  const wanted = sql`with item as (select value->>0 as id, value->>1 as since from ${each(earliest)})
    select id, (select max(seq) from movements where itemId = item.id and seq <= ${last}) from item
    union all select id, (select seq from movements where itemId = item.id and kind <> 'cost' order by seq limit 1) from item
    union all select itemId, seq from item cross join movements indexed by movementsRecalled
      on itemId = item.id and date >= item.since and kind in ('count', 'shortfall', 'cover')
    union all select value->>0, value->>1 from ${each(sales)}
    union all select itemId, seq from ${each(concerned)} record cross join movements on about = record.value`;
  return db
    .select()
    .from(movements)
    .where(sql`(itemId, seq) in (select * from (${wanted})) and +seq <= ${last}`)
    .orderBy(asc(movements.seq), asc(movements.step));
}
