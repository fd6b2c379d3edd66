import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { stage, type Progress } from '@/books/bytes';
import type { Batch, Entry } from '@/books/entries/entry';
import type { Tally } from '@/books/figures/totals';
import type { ItemKind } from '@/books/records/kinds';
import { stockChangesOf, type StockChange } from '@/books/stock/changes';
import { stockFold, type FoldedItem, type SameDayQuestion } from '@/books/stock/fold';
import type { Movement } from '@/books/stock/movement';
import type { Goods } from '@/books/stock/stockState';
import type { Db } from '../database/book';
import { insertMovements } from '../database/inserts';
import { statement, type Param } from '../database/prepared';
import { entryItems, items, movements } from '../database/schema';
import { finder } from '../database/selected';
import { each, isOneOf } from '../database/sql';
import { entryFinder, originalsOf, type Originals } from '../queries/entries';
import { loadStockState } from './stockState';
import { inWindows } from './windows';

/** The items to fold again, each from a place in entry order. */
export type Refolds = Map<string, number>;

export interface Refolded {
  /** By how much each record's shortfall of an item grew, with the shortfall or cover that tells of it. */
  shortfalls: Map<string, { growth: number; movement: Movement }>;
  sameDayQuestions: SameDayQuestion[];
}

const batchesFrom = entryFinder((from: Param<number>) => sql`seq >= ${from} and kind = 'batch'`);

/** What was made from a refolded item is refolded too, from that batch on. */
async function followBatches(db: Db, refolds: Refolds, from: number): Promise<void> {
  for (const { seq, itemId, inputs } of (await batchesFrom(db, from)) as Batch[]) {
    const touched = inputs.some((input) => (refolds.get(input.itemId) ?? Infinity) <= seq);
    if (touched) refolds.set(itemId, Math.min(seq, refolds.get(itemId) ?? Infinity));
  }
}

type Ids = Param<Iterable<string>>;

const entriesIn = entryFinder(
  (ids: Ids, first: Param<number>, last: Param<number>) =>
    sql`seq in (select seq from entryItems where ${isOneOf(entryItems.itemId, ids)} and seq between ${first} and ${last})`,
);

type Starts = Param<[itemId: string, seq: number][]>;

const fromMovements = (starts: Starts, last: Param<number>): SQL =>
  sql`from movements where (itemId, seq, step) in (select old.itemId, old.seq, old.step from ${each(starts)} start
    cross join movements old on old.itemId = start.value->>0 and old.seq between start.value->>1 and ${last})`;
const findMovements = finder(getTableColumns(movements), fromMovements);
const deleteMovements = statement(
  (starts: Starts, last: Param<number>) => sql`delete ${fromMovements(starts, last)}`,
);

// Only a fold that starts from nothing needs the stand-in, since every movement carries the cost on.
const foldedItems = statement(
  (
    ids: Ids,
  ) => sql`select id, kind, unitCost, iif(unitCost = 0 and not exists (select 1 from movements where itemId = items.id),
      (select json_object('value', amount, 'quantity', quantity) from entryItems cross join postings using (itemId, seq)
        where itemId = items.id and goods = 'named' and postings.kind = 'purchase' order by entryItems.seq limit 1), null)
    from items where ${isOneOf(items.id, ids)}`,
);

async function itemsToFold(db: Db, ids: Iterable<string>): Promise<Map<string, FoldedItem>> {
  const rows = await foldedItems<[string, ItemKind, number, string | null]>(db, ids);
  return new Map(
    rows.map(([id, kind, unitCost, standIn]) => [
      id,
      { kind, unitCost, standIn: JSON.parse(standIn ?? 'null') as Goods | null },
    ]),
  );
}

const firstBought = statement(
  (
    purchases: Param<Refolds>,
  ) => sql`select items.id from ${each(purchases)} purchase cross join items on items.id = purchase.value->>0
    where kind = 'stock' and unitCost = 0
      and not exists (select 1 from movements where itemId = items.id and seq < purchase.value->>1 and kind = 'purchase')`,
);

/** A first purchase stands in for an opening cost that is not known, so a change to it reaches back to the start. */
export async function reachBack(db: Db, refolds: Refolds, purchases: Refolds): Promise<void> {
  if (purchases.size > 0) for (const [id] of await firstBought<[string]>(db, purchases)) refolds.set(id, 1);
}

const replaceStockLevels = statement(
  (ids: Ids) => sql`replace into stockLevels (itemId, quantity, value, costValue, costQuantity)
    select item.id, coalesce(last.quantity, 0), coalesce(last.value, 0),
      iif(item.kind = 'stock', coalesce(last.costValue, item.unitCost), item.unitCost),
      iif(item.kind = 'stock', coalesce(last.costQuantity, 1000), 1000)
    from items item left join movements last on last.itemId = item.id and last.step = 0
      and last.seq = (select max(seq) from movements where itemId = item.id)
    where ${isOneOf(sql`item.id`, ids)}`,
);

async function storeStockLevels(
  db: Db,
  ids: readonly string[],
  known: ReadonlyMap<string, FoldedItem>,
): Promise<void> {
  await replaceStockLevels(db, ids);
  const gone = ids.filter((id) => !known.has(id));
  if (gone.length > 0) await db.run(sql`delete from stockLevels where ${isOneOf(sql`itemId`, gone)}`);
}

/** Folds the entries that it was made for, as far as a place in entry order. */
type FoldTo = (seq: number) => Promise<void>;

/** The share of the time that goes to removing the old movements. */
const REMOVING = 0.3;

/** Replaces the movements of some items from given places on, and adds the difference to the tally. */
export class StockRefold implements Refolded {
  readonly shortfalls: Refolded['shortfalls'] = new Map();
  readonly sameDayQuestions: SameDayQuestion[] = [];
  private items = new Map<string, FoldedItem>();

  constructor(
    private readonly db: Db,
    private readonly refolds: Refolds,
    private readonly tally: Tally,
  ) {}

  /** Folds the entries up to a place again. Call it first, once every purchase has its postings. */
  async upTo(end: number, onProgress: Progress): Promise<void> {
    const { db, refolds, tally } = this;
    if (refolds.size === 0) return;
    const from = [...refolds.values()].reduce((least, seq) => Math.min(least, seq));
    if (from !== Infinity) await followBatches(db, refolds, from);
    // All the old movements go first. `loadStockState` looks by date, and would pass over those still to go in every window.
    await inWindows(db, tally, [from, end], stage(onProgress, 0, REMOVING), (first, last) =>
      this.remove(first, last),
    );
    this.items = await itemsToFold(db, refolds.keys());
    await inWindows(db, tally, [from, end], stage(onProgress, REMOVING, 1), async (first, last) => {
      const found = await entriesIn(db, refolds.keys(), first, last);
      const foldTo = await this.load(found, await originalsOf(db, found), last);
      await foldTo(last);
    });
  }

  /** Reads what is needed to fold the next entries, which end at the place `last`. */
  async load(next: readonly Entry[], originalOf: Originals, last: number): Promise<FoldTo> {
    const changes: StockChange[] = [];
    for (const entry of next)
      for (const change of stockChangesOf(entry, originalOf(entry)))
        if (change.seq >= (this.refolds.get(change.itemId) ?? Infinity)) changes.push(change);
    const folded = stockFold(this.items, await loadStockState(this.db, changes, last));
    let done = 0;
    return (seq) => {
      for (let change = changes[done]; change && change.seq <= seq; change = changes[(done += 1)])
        folded.add(change);
      const added = folded.movements.splice(0);
      for (const movement of added) this.account(movement, 1);
      this.sameDayQuestions.push(...folded.sameDayQuestions.splice(0));
      return insertMovements(this.db, added);
    };
  }

  async finish(): Promise<void> {
    if (this.refolds.size > 0) await storeStockLevels(this.db, [...this.refolds.keys()], this.items);
  }

  private async remove(first: number, last: number): Promise<void> {
    const starts = [...this.refolds]
      .map(([id, start]): [string, number] => [id, Math.max(start, first)])
      .filter(([, start]) => start <= last);
    for (const movement of await findMovements(this.db, starts, last)) this.account(movement, -1);
    await deleteMovements(this.db, starts, last);
  }

  private account(movement: Movement, sign: number): void {
    this.tally.addMovement(movement, sign);
    if (movement.effect !== 'shortfall') return;
    const key = `${movement.about} ${movement.itemId}`;
    const growth = (this.shortfalls.get(key)?.growth ?? 0) + sign * movement.delta;
    if (growth === 0) this.shortfalls.delete(key);
    else this.shortfalls.set(key, { growth, movement });
  }
}
