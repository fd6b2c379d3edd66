import { sql } from 'drizzle-orm';
import { addMonths, monthOf, type Day, type Month } from '@/books/calendar/day';
import type { ItemWithStock } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { STOCKS_SHELF } from '../database/schema';
import { getItems } from './lookups';

const MAX_TILES = 12;

const LIMIT = sql.raw(String(MAX_TILES));
const OFFERED = sql`not archived and kind <> 'asset'`;

const mostSold = statement(
  (first: Param<Month>, last: Param<Month>, today: Param<Day>) => sql`
    select * from (select id from items where pin is not null and ${OFFERED} order by pin limit ${LIMIT})
    union all select * from (select key from (select key, sum(count) as sales from (
          select key, count from totals where measure = 'item' and grain = 'month' and period between ${first} and ${last} and count > 0
          union all select key, -count from totals where measure = 'item' and grain = 'day' and period = ${today})
        group by key having sales > 0 order by sales desc, key limit ${LIMIT} * 2)
      where exists (select 1 from items where id = key and ${OFFERED}) order by sales desc, key)
    union all select * from (select id from items where ${OFFERED} and (salePrice is not null
      or unitCost = 0 and not exists (select 1 from movements where itemId = id and ${STOCKS_SHELF} and kind in ('opening', 'purchase'))
      or exists (select 1 from totals where measure = 'item' and grain = 'day' and period = ${today} and key = id and count > 0))
      order by search limit ${LIMIT})`,
);

/**
 * The pins, the items sold most often this month and last, then others that seem to be for sale. Today's sales do not
 * change the order, so a tile stays under the thumb all day.
 */
export async function favouriteItems(db: Db, today: Day): Promise<ItemWithStock[]> {
  const month = monthOf(today);
  const ranked = await mostSold<[string]>(db, addMonths(month, -1), month, today);
  const ids = [...new Set(ranked.flat())].slice(0, MAX_TILES);
  return (await getItems(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
