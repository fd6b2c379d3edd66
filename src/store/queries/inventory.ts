import { and, between, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { addDays, daysBetween, type Day, type DayRange } from '@/books/calendar/day';
import type { Entry } from '@/books/entries/entry';
import { equipmentValue } from '@/books/equipment/depreciation';
import { sum, type Thousandths } from '@/books/numbers/money';
import type { Effect, ItemWithStock, Movement } from '@/books/stock/movement';
import { needOf, RATE_DAYS, type Need } from '@/books/stock/shopping';
import type { Db } from '../database/book';
import { entries, items, movements } from '../database/schema';
import { isOneOf } from '../database/sql';
import { entryFromRow } from '../database/tables';
import { hasWords, IS_LOW, itemsWhere } from './lookups';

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
  return {
    stock,
    items: count,
    equipment: sum(assets.map((asset) => equipmentValue(asset, asset.quantity, today))),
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
}

function within({ itemId, range, effects }: HistoryFilter): SQL | undefined {
  return and(
    eq(movements.itemId, itemId),
    range ? between(movements.date, range.from, range.to) : ne(movements.kind, 'realCost'),
    effects && isOneOf(movements.effect, effects),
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

/** What is low or about to run out, the most urgent first. */
export async function shoppingList(db: Db, today: Day): Promise<(ItemWithStock & Need)[]> {
  const rates = new Map(
    (
      await db.values<
        [string, number, Day]
      >(sql`select item.id, -sum(delta), (select min(date) from movements where itemId = item.id)
      from items item cross join movements indexed by movementsByDate on itemId = item.id and date > ${addDays(today, -RATE_DAYS)}
      where movements.kind in ('sale', 'use') group by item.id`)
    ).map(([id, ...rate]) => [id, rate]),
  );
  const stock = await itemsWhere(db, and(eq(items.kind, 'stock'), eq(items.archived, false)));
  return stock
    .flatMap((item) => {
      const [used = 0, came = today] = rates.get(item.id) ?? [];
      const need = needOf(item, used, Math.max(1, Math.min(RATE_DAYS, daysBetween(came, today) + 1)));
      return need ? { ...item, ...need } : [];
    })
    .sort((a, b) => (a.daysLeft ?? Infinity) - (b.daysLeft ?? Infinity) || 0);
}
