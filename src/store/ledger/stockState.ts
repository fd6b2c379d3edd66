import { getTableColumns, sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { StockChange } from '@/books/stock/changes';
import type { StoredStock } from '@/books/stock/fold';
import { STOCKING } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { movements } from '../database/schema';
import { finder } from '../database/selected';
import { each, isOneOf } from '../database/sql';

/** For each item, the day of its earliest step. */
type Earliest = Map<string, Day>;

function earliestOf(changes: readonly StockChange[]): Earliest {
  const earliest: Earliest = new Map();
  for (const { itemId, date } of changes)
    if (date <= (earliest.get(itemId) ?? date)) earliest.set(itemId, date);
  return earliest;
}

const relevantMovements = finder(
  getTableColumns(movements),
  (
    all: Param<Earliest>,
    arriving: Param<Earliest>,
    counted: Param<string[]>,
    sales: Param<unknown[]>,
    concerned: Param<number[]>,
    last: Param<number>,
  ) => {
    const wanted = sql`with item as (select value->>0 as id, value->>1 as since from ${each(all)})
      select id, (select max(seq) from movements where itemId = item.id and seq <= ${last}) from item
      union all select counted.value, (select seq from movements where itemId = counted.value and ${isOneOf(movements.kind, STOCKING)} order by seq limit 1)
        from ${each(counted)} counted
      union all select itemId, seq from item cross join movements indexed by movementsCounted
        on itemId = item.id and date >= item.since and kind = 'count'
      union all select itemId, seq from ${each(arriving)} arrival cross join movements indexed by movementsShort
        on itemId = arrival.value->>0 and date >= arrival.value->>1 and kind in ('shortfall', 'cover')
      union all select value->>0, value->>1 from ${each(sales)}
      union all select itemId, seq from ${each(concerned)} record cross join movements on about = record.value`;
    return sql`from movements where (itemId, seq) in (select * from (${wanted})) and +seq <= ${last} order by seq, step`;
  },
);

const laterDays = statement(
  (all: Param<Earliest>) => sql`select itemId, date, sum(delta) from ${each(all)} item
    cross join movements indexed by movementsByDate on itemId = item.value->>0 and date > item.value->>1
    group by itemId, date`,
);

/**
 * What the fold needs to know of the stored movements, up to a place in entry order, for these steps: each item's
 * last one, and its first stocking if it is counted; its counts since the earliest step's day, and its shortfalls
 * and covers if goods arrive; what a batch used; and what became of a sale that is returned. For a sale of today
 * that is one row, in any book.
 */
export async function loadStockState(
  db: Db,
  changes: readonly StockChange[],
  last: number,
): Promise<StoredStock> {
  if (changes.length === 0) return { movements: [], days: [] };
  const all = earliestOf(changes);
  const arriving = earliestOf(changes.filter(({ kind }) => kind === 'purchase' || kind === 'make'));
  const counted = changes.flatMap(({ kind, itemId }) => (kind === 'count' ? itemId : []));
  const sales = changes.flatMap(({ itemId, saleSeq }) => (saleSeq === null ? [] : [[itemId, saleSeq]]));
  const concerned = changes.flatMap(({ kind, seq, saleSeq }) => (kind === 'make' ? seq : (saleSeq ?? [])));
  return {
    movements: await relevantMovements(db, all, arriving, counted, sales, concerned, last),
    days: await laterDays(db, all),
  };
}
