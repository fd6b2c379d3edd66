import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { ShelfItem } from '@/books/entries/draftLine';
import type { TransactionType } from '@/books/records/kinds';
import type { ItemWithStock } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { items, STOCKS_SHELF } from '../database/schema';
import { each } from '../database/sql';
import { getItems, itemFinder, itemsWhere } from './lookups';

// What the selling and buying screens read. None of it takes longer for a larger shop.

type Trade = 'sale' | 'purchase';

const lastPurchases = statement(
  (
    ids: Param<string[]>,
  ) => sql`select item.value, valueDelta, delta from ${each(ids)} item cross join movements
    on (itemId, seq, step) = (select itemId, seq, step from movements indexed by movementsStocking
      where itemId = item.value and ${STOCKS_SHELF} and kind = 'purchase' order by date desc, seq desc limit 1)`,
);

/** For a purchase, each stock item comes with what was last paid for it. */
async function forType(db: Db, type: TransactionType, found: ItemWithStock[]): Promise<ShelfItem[]> {
  const ids = found.flatMap(({ id, kind }) => (type === 'purchase' && kind === 'stock' ? id : []));
  if (ids.length === 0) return found;
  const rows = await lastPurchases<[string, number, number]>(db, ids);
  const last = new Map(rows.map(([id, costValue, costQuantity]) => [id, { costValue, costQuantity }]));
  return found.map((item) => ({ ...item, lastBought: last.get(item.id) }));
}

export async function getShelfItems(
  db: Db,
  type: TransactionType,
  ids: readonly string[],
): Promise<ShelfItem[]> {
  return ids.length === 0 ? [] : forType(db, type, await getItems(db, ids));
}

/** Equipment is bought seldom, and found by searching. */
function isOffered(type: Trade | Param<Trade>): SQL {
  return sql`not ${items.archived} and (${items.kind} = 'stock' or ${items.kind} = 'service' and ${type} = 'sale')`;
}

const pinned = itemFinder((type: Param<Trade>) => sql`${isOffered(type)} and items.pin is not null`);

/**
 * The start of the shelf, or of one group: the pins in the order that they were made, then the rest by name. No sale
 * changes a place.
 */
export async function shelfItems(
  db: Db,
  type: Trade,
  group: string | null,
  limit: number,
): Promise<ShelfItem[]> {
  const pins = (await pinned(db, type))
    .filter(({ groupName }) => group === null || groupName === group)
    .sort((a, b) => (a.pin ?? 0) - (b.pin ?? 0));
  const inGroup = group === null ? undefined : eq(items.groupName, group);
  const rest = await itemsWhere(db, and(isOffered(type), isNull(items.pin), inGroup), limit);
  return forType(db, type, [...pins, ...rest]);
}

// It steps through the index from one name to the next, and reads no other item.
const groupNames = statement(
  () => sql`with recursive found (label) as (select '' union all
      select (select min(groupName) from items where groupName > label and not archived) from found where label is not null)
    select label from found where label <> ''`,
);

export async function itemGroups(db: Db): Promise<string[]> {
  return (await groupNames<[string]>(db)).flat();
}

export interface ShelfFacts {
  /** Whether there is anything to tap, and whether any of it has a price. */
  stocked: boolean;
  priced: boolean;
  hasCodes: boolean;
}

const facts = statement(
  () => sql`select exists (select 1 from items where not archived and kind <> 'asset'),
    exists (select 1 from items where not archived and salePrice is not null),
    exists (select 1 from items where code is not null)`,
);

export async function shelfFacts(db: Db): Promise<ShelfFacts> {
  const [[stocked, priced, hasCodes] = []] = await facts<number[]>(db);
  return { stocked: !!stocked, priced: !!priced, hasCodes: !!hasCodes };
}

export function itemsWithCode(db: Db, code: string): Promise<ItemWithStock[]> {
  return itemsWhere(db, and(eq(items.code, code.trim()), eq(items.archived, false)));
}
