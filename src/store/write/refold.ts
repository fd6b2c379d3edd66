import { and, asc, between, eq, gte, or, sql } from 'drizzle-orm';
import type { Progress } from '@/books/bytes';
import { foldStock, type FoldedItem } from '@/books/stock/fold';
import type { Movement } from '@/books/stock/movement';
import { entrySteps, eventSteps, type Step } from '@/books/stock/steps';
import type { Tally } from '@/books/totals';
import type { Db } from '../book';
import { entries, items, movements, stockEvents } from '../schema';
import { breathe, each, insertRows, isOneOf } from '../sql';
import { recall } from './recall';
import { storeTally } from './tally';

/** The items to fold again, each from a place in entry order. */
export type Refolds = Map<string, number>;

export interface Refolded {
  /** By how much each record's shortfall of an item grew, with the shortfall or cover that tells of it. */
  shortfalls: Map<string, { growth: number; movement: Movement }>;
  doubts: Step[];
}

/** So many places in entry order are worked on at once, which bounds memory and the time between two frames. */
const WINDOW = 4000;

export function* seqWindows(from: number, to: number): Generator<[first: number, last: number]> {
  for (let first = from; first <= to; first += WINDOW) yield [first, Math.min(to, first + WINDOW - 1)];
}

/** What was made from a refolded item is refolded too, from that batch on. */
async function followBatches(db: Db, refolds: Refolds, from: number): Promise<void> {
  const { seq, itemId, inputs, kind } = stockEvents;
  const batches = await db
    .select({ seq, itemId, inputs })
    .from(stockEvents)
    .where(and(gte(seq, from), eq(kind, 'batch')))
    .orderBy(asc(seq));
  for (const batch of batches) {
    const touched = batch.inputs?.some((input) => (refolds.get(input.itemId) ?? Infinity) <= batch.seq);
    if (touched) refolds.set(batch.itemId, Math.min(batch.seq, refolds.get(batch.itemId) ?? Infinity));
  }
}

async function stepsIn(db: Db, refolds: Refolds, first: number, last: number): Promise<Step[]> {
  const { seq, type, date, digits, itemId, quantity, amount, refundOf, coversSameDay } = entries;
  const saleSeq = sql<number | null>`(select sale.seq from entries sale where sale.id = entries.refundOf)`;
  const bought = await db
    .select({ seq, type, date, digits, itemId, quantity, amount, refundOf, coversSameDay, saleSeq })
    .from(entries)
    .where(and(between(seq, first, last), isOneOf(itemId, refolds.keys())));
  const events = await db
    .select()
    .from(stockEvents)
    .where(
      and(
        between(stockEvents.seq, first, last),
        or(isOneOf(stockEvents.itemId, refolds.keys()), eq(stockEvents.kind, 'batch')),
      ),
    );
  return [...bought.flatMap((entry) => entrySteps(entry, entry.saleSeq)), ...events.flatMap(eventSteps)]
    .filter((step) => step.seq >= (refolds.get(step.itemId) ?? Infinity))
    .sort((a, b) => a.seq - b.seq || Number(a.kind === 'make') - Number(b.kind === 'make'));
}

function removeMovements(db: Db, refolds: Refolds, first: number, last: number): Promise<Movement[]> {
  const starts = each(
    [...refolds].flatMap(([id, from]) => (from > last ? [] : [[id, Math.max(from, first)]])),
  );
  return db
    .delete(movements)
    .where(
      sql`(itemId, seq, step) in (select old.itemId, old.seq, old.step from ${starts} start
        cross join movements old on old.itemId = start.value->>0 and old.seq between start.value->>1 and ${last})`,
    )
    .returning();
}

async function storeShelves(
  db: Db,
  ids: readonly string[],
  known: ReadonlyMap<string, FoldedItem>,
): Promise<void> {
  await db.run(sql`replace into shelves (itemId, quantity, value, costValue, costQuantity)
    select item.id, coalesce(last.quantity, 0), coalesce(last.value, 0),
      iif(item.kind = 'stock', coalesce(last.costValue, item.unitCost), item.unitCost),
      iif(item.kind = 'stock', coalesce(last.costQuantity, 1000), 1000)
    from items item left join movements last on last.itemId = item.id and last.step = 0
      and last.seq = (select max(seq) from movements where itemId = item.id)
    where ${isOneOf(sql`item.id`, ids)}`);
  const gone = ids.filter((id) => !known.has(id));
  if (gone.length > 0) await db.run(sql`delete from shelves where ${isOneOf(sql`itemId`, gone)}`);
}

/** Replaces the movements of these items from the given places on, and adds the difference to the tally. */
export async function refold(
  db: Db,
  refolds: Refolds,
  lastSeq: number,
  tally: Tally,
  onProgress?: Progress,
): Promise<Refolded> {
  const refolded: Refolded = { shortfalls: new Map(), doubts: [] };
  if (refolds.size === 0) return refolded;
  const from = [...refolds.values()].reduce((least, seq) => Math.min(least, seq));
  if (from <= lastSeq) await followBatches(db, refolds, from);
  const rows = await db
    .select({ id: items.id, kind: items.kind, unitCost: items.unitCost })
    .from(items)
    .where(isOneOf(items.id, refolds.keys()));
  const known = new Map(rows.map((item) => [item.id, item]));

  function account(movement: Movement, sign: number): void {
    tally.addMovement(movement, sign);
    if (movement.effect !== 'shortfall') return;
    const key = `${movement.about} ${movement.itemId}`;
    const growth = (refolded.shortfalls.get(key)?.growth ?? 0) + sign * movement.delta;
    if (growth === 0) refolded.shortfalls.delete(key);
    else refolded.shortfalls.set(key, { growth, movement });
  }

  for (const [first, last] of seqWindows(from, lastSeq)) {
    for (const movement of await removeMovements(db, refolds, first, last)) account(movement, -1);
    const steps = await stepsIn(db, refolds, first, last);
    const folded = foldStock(steps, known, await recall(db, steps, last));
    for (const movement of folded.movements) account(movement, 1);
    refolded.doubts.push(...folded.doubts);
    await insertRows(db, movements, folded.movements);
    if (last === lastSeq) break;
    await storeTally(db, tally, false);
    onProgress?.((last - from) / (lastSeq - from));
    await breathe();
  }
  await storeShelves(db, [...refolds.keys()], known);
  return refolded;
}
