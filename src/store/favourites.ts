import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { addMonths, monthOf, type Day } from '@/books/day';
import type { Db } from './book';
import { ITEM_ON_SHELF, type ItemOnShelf } from './lookups';
import { items, shelves } from './schema';

const MOST_TILES = 12;

/** The items sold most often this month and last, then others that have a price. */
export function favouriteItems(db: Db, today: Day): Promise<ItemOnShelf[]> {
  const month = monthOf(today);
  const sold = sql`(select key, sum(count) as sales from totals where measure = 'item' and grain = 'month'
    and period between ${addMonths(month, -1)} and ${month} and count > 0 group by key
    union all select * from (select id, 0 from items where salePrice is not null and not archived and kind <> 'asset'
      order by search limit ${MOST_TILES})) sold`;
  return db
    .select(ITEM_ON_SHELF)
    .from(sold)
    .crossJoin(items)
    .crossJoin(shelves)
    .where(
      and(
        sql`${items.id} = sold.key`,
        eq(shelves.itemId, items.id),
        eq(items.archived, false),
        ne(items.kind, 'asset'),
      ),
    )
    .groupBy(sql`sold.key`)
    .orderBy(desc(sql`max(sold.sales)`), items.search)
    .limit(MOST_TILES);
}
