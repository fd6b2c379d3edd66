import { sql } from 'drizzle-orm';
import { addMonths, monthOf, type Day, type Month } from '@/books/day';
import type { Db } from './book';
import { getItems, type ItemOnShelf } from './lookups';
import { statement, type Given } from './prepared';

const MOST_TILES = 12;

const OFFERED = sql`not archived and kind <> 'asset'`;

const mostSold = statement(
  (first: Given<Month>, last: Given<Month>) => sql`
    select * from (select key from (select key, sum(count) as sales from totals where measure = 'item' and grain = 'month'
        and period between ${first} and ${last} and count > 0 group by key order by sales desc, key limit ${2 * MOST_TILES})
      where exists (select 1 from items where id = key and ${OFFERED}) order by sales desc, key)
    union all select * from (select id from items where salePrice is not null and ${OFFERED} order by search limit ${MOST_TILES})`,
);

/** The items sold most often this month and last, then others that have a price. */
export async function favouriteItems(db: Db, today: Day): Promise<ItemOnShelf[]> {
  const month = monthOf(today);
  const ranked = await mostSold<[string]>(db, addMonths(month, -1), month);
  const ids = [...new Set(ranked.flat())].slice(0, MOST_TILES);
  return (await getItems(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
