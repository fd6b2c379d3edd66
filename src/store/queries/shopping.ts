import { and, eq, sql } from 'drizzle-orm';
import { addDays, type Day } from '@/books/calendar/day';
import type { ItemWithStock } from '@/books/stock/movement';
import { needOf, RATE_DAYS, RESTOCK_DAYS, type Need, type Usage } from '@/books/stock/shopping';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { items } from '../database/schema';
import { listed } from '../database/sql';
import { madeToOrder } from './inventory';
import { itemsWhere } from './lookups';

const OWN = sql`movements indexed by movementsByDate where itemId = item.id`;
const UNNAMED = sql`effect = 'soldUnnamed' and kind <> 'realCost'`;

// What a count finds sold went out since the count before it, or since the item first came.
const usage = statement(
  (after: Param<Day>, longAgo: Param<Day>) => sql`select json_group_array(json_object('id', id, 'came', came,
      'used', (select total(-delta) from ${OWN} and date > ${after} and kind in ('sale', 'use', 'ingredient')),
      'unnamed', (select total(-delta) from ${OWN} and date > ${after} and ${UNNAMED}),
      'counted', (select max(date) from ${OWN} and date > ${after} and ${UNNAMED}),
      'countedBefore', (select max(date) from movements indexed by movementsCounted where itemId = item.id and kind = 'count' and date <= ${after}),
      'largest', (select max(delta) from ${OWN} and date > ${longAgo} and kind in ('opening', 'purchase', 'make'))))
    from (select id, (select min(date) from movements where itemId = items.id) as came from items where kind = 'stock' and not archived) item
    where came is not null`,
);

/** What is low or about to run out, the most urgent first. */
export async function shoppingList(db: Db, today: Day): Promise<(ItemWithStock & Need)[]> {
  const uses = listed<Usage & { id: string }>(
    await usage(db, addDays(today, -RATE_DAYS), addDays(today, -RESTOCK_DAYS)),
  );
  const byId = new Map(uses.map((use) => [use.id, use]));
  const stock = await itemsWhere(db, and(eq(items.kind, 'stock'), eq(items.archived, false)));
  const toOrder = await madeToOrder(
    db,
    stock.flatMap(({ id, recipe }) => (recipe && !byId.has(id) ? id : [])),
  );
  return stock
    .flatMap((item) => {
      const need = toOrder.includes(item.id) ? null : needOf(item, byId.get(item.id), today);
      return need ? { ...item, ...need } : [];
    })
    .sort((a, b) => (a.daysLeft ?? Infinity) - (b.daysLeft ?? Infinity) || 0);
}
