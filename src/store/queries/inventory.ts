import { and, between, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Day, DayRange } from '@/books/calendar/day';
import type { Entry } from '@/books/entries/entry';
import { equipmentValue, valueOn } from '@/books/equipment/depreciation';
import { sum, type Thousandths } from '@/books/numbers/money';
import type { Effect, ItemWithStock, Movement } from '@/books/stock/movement';
import { recipeCost } from '@/books/stock/recipe';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { entries, items, movements } from '../database/schema';
import { isOneOf } from '../database/sql';
import { entryFromRow } from '../database/tables';
import { unnamedEquipment } from './equipment';
import { getItem, getItems, hasWords, IS_LOW, itemsWhere } from './lookups';

const PAGE = 60;

export const INVENTORY_VIEWS = ['all', 'low', 'asset', 'archived'] as const;
export type InventoryView = (typeof INVENTORY_VIEWS)[number];

export async function itemPage(
  db: Db,
  { view, search }: { view: InventoryView; search: string },
  after: string | null,
): Promise<{ rows: ItemWithStock[]; next: string | null }> {
  const rows = await itemsWhere(
    db,
    and(
      eq(items.archived, view === 'archived'),
      { all: undefined, archived: undefined, low: IS_LOW, asset: eq(items.kind, 'asset') }[view],
      hasWords(items.search, search),
      after === null
        ? undefined
        : sql`(${items.search}, ${items.id}) > (select search, id from items last where last.id = ${after})`,
    ),
    PAGE,
  );
  return { rows, next: rows[PAGE - 1]?.id ?? null };
}

/** Archived things keep their value. */
export async function inventoryValue(
  db: Db,
  today: Day,
): Promise<{ stock: Thousandths; equipment: Thousandths; items: number }> {
  const [[stock = 0, count = 0] = []] = await db.values<number[]>(
    sql`select coalesce(sum(value), 0), count(*) from stockLevels`,
  );
  const assets = await itemsWhere(db, eq(items.kind, 'asset'));
  const unnamed = await unnamedEquipment(db);
  return {
    stock,
    items: count + unnamed.length,
    equipment: sum([
      ...assets.map((asset) => equipmentValue(asset, asset.quantity, today)),
      ...unnamed.map((asset) => valueOn(asset, today)),
    ]),
  };
}

export type HistoryLine = Pick<
  Movement,
  'seq' | 'step' | 'date' | 'kind' | 'delta' | 'valueDelta' | 'quantity'
> & {
  entry: Entry;
};
type Place = Pick<Movement, 'date' | 'seq' | 'step'>;

export interface HistoryFilter {
  itemId: string;
  /** With a range, it is about value: a movement of value alone is listed too. */
  range?: DayRange;
  effects?: readonly Effect[];
  /** Only what went into sales of this item. */
  soldAs?: string;
}

function within({ itemId, range, effects, soldAs }: HistoryFilter): SQL | undefined {
  return and(
    eq(movements.itemId, itemId),
    range ? between(movements.date, range.from, range.to) : ne(movements.kind, 'realCost'),
    effects && isOneOf(movements.effect, effects),
    soldAs === undefined ? undefined : eq(movements.soldAs, soldAs),
  );
}

export async function valueMoved(db: Db, filter: HistoryFilter): Promise<Thousandths> {
  const [found] = await db
    .select({ value: sql<number | null>`sum(valueDelta)` })
    .from(movements)
    .where(within(filter));
  return found?.value ?? 0;
}

/** An item's movements in date order, the newest first. */
export async function itemHistory(
  db: Db,
  filter: HistoryFilter,
  after: Place | null,
): Promise<{ rows: HistoryLine[]; next: Place | null }> {
  const { seq, step, date, kind, delta, valueDelta, quantity } = movements;
  const rows = await db
    .select({
      seq,
      step,
      date,
      kind,
      delta,
      valueDelta,
      quantity,
      entry: entries,
    })
    .from(movements)
    .innerJoin(entries, eq(entries.seq, seq))
    .where(
      and(
        within(filter),
        after ? sql`(${date}, ${seq}, ${step}) < (${after.date}, ${after.seq}, ${after.step})` : undefined,
      ),
    )
    .orderBy(desc(date), desc(seq), desc(step))
    .limit(PAGE);
  const last = rows[PAGE - 1];
  return {
    rows: rows.map((row) => ({ ...row, entry: entryFromRow(row.entry) })),
    next: last ? { date: last.date, seq: last.seq, step: last.step } : null,
  };
}

const neverStocked = statement(
  (
    ids: Param<string[]>,
  ) => sql`select id from items join stockLevels on itemId = id where ${isOneOf(items.id, ids)} and recipe is not null and quantity = 0
    and not exists (select 1 from movements where itemId = items.id and kind in ('make', 'purchase'))`,
);

/** Those of these items that have a recipe, are not on the shelf and were never made or bought. A sale uses their inputs. */
export async function madeToOrder(db: Db, ids: string[]): Promise<string[]> {
  return (await neverStocked<[string]>(db, ids)).flat();
}

/** What an item's page needs to know of its cost, beyond the item. */
export async function costFacts(
  db: Db,
  itemId: string,
): Promise<{ toOrder: boolean; byRecipe: Thousandths | null; uncosted: Thousandths }> {
  const item = await getItem(db, itemId);
  const inputs = await getItems(db, item?.recipe?.inputs.map((input) => input.itemId) ?? []);
  const [[uncosted = 0] = []] = await db.values<[number]>(
    sql`select total(delta) from movements where itemId = ${itemId} and effect = 'broughtIn' and delta > 0 and ${item?.kind === 'stock' && item.unitCost === 0 ? 1 : 0}`,
  );
  return {
    toOrder: (await madeToOrder(db, [itemId])).length > 0,
    byRecipe: item?.recipe ? recipeCost(item.recipe, inputs, item.digits) : null,
    uncosted,
  };
}
