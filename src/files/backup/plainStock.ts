import { compareDays, type Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import { entrySchema, type StockEntry } from '@/books/entries/entry';
import { check } from '@/books/records/fields';
import { newId } from '@/books/records/id';
import { inSteps, type Pause } from '@/books/steps';
import { stockChangesOf, type StockChange } from '@/books/stock/changes';
import { stockFold } from '@/books/stock/fold';
import { entryOfPlain, type FileItem, type PlainMovement, type PlainTransaction } from './records';

// A file with only the specification's keys has movements, and no entry order or stock events. This works them out.

type Placed = { transaction: PlainTransaction; place: number };
type Loose = PlainMovement & { opening?: boolean };
type Happening = Placed | Loose;

export interface PlainStock {
  /** Each transaction's place in entry order. */
  seqs: Map<string, number>;
  events: StockEntry[];
  /** How many items needed an adjustment to end at the file's quantity. */
  adjusted: number;
}

/** One item's transactions in entry order, with its other movements among them by date, the opening first. */
function merge(item: FileItem, trades: readonly Placed[], movements: readonly PlainMovement[]): Happening[] {
  const places = new Map(movements.map((movement, place) => [movement.transactionId ?? movement.id, place]));
  const loose: Loose[] = movements.filter(
    ({ transactionId, delta }) => delta !== 0 && (transactionId === null || item.kind === 'asset'),
  );
  const earliest = movements.reduce<PlainMovement | undefined>(
    (first, next) => (first && first.date <= next.date ? first : next),
    undefined,
  );
  const opening = [movements[0], earliest].find((first) => first && loose.includes(first) && first.delta > 0);
  const merged: Happening[] = opening ? [{ ...opening, opening: true }] : [];
  let next = 0;
  for (const movement of loose
    .filter((other) => other !== opening)
    .sort((a, b) => compareDays(a.date, b.date))) {
    const isBefore = ({ transaction: { id, date } }: Placed): boolean =>
      date < movement.date ||
      (date === movement.date && (places.get(id) ?? 0) < (places.get(movement.id) ?? 0));
    for (let trade = trades[next]; trade && isBefore(trade); trade = trades[(next += 1)]) merged.push(trade);
    merged.push(movement);
  }
  return merged.concat(trades.slice(next));
}

/** Leaves out an adjustment that only made up for the sale beside it: the fold gives that sale its shortfall. */
function withoutClamps(happenings: readonly Happening[]): Happening[] {
  let [quantity, short] = [0, { date: '', by: 0 }];
  return happenings.filter((happening, place) => {
    const previous = short;
    short = { date: '', by: 0 };
    if ('transaction' in happening) {
      const { type, date, quantity: moved } = happening.transaction;
      quantity += type === 'sale' ? -(moved ?? 0) : (moved ?? 0);
      short = { date, by: Math.max(0, -quantity) };
    } else {
      const { delta, date, opening } = happening;
      const after = happenings[place + 1];
      const sale =
        after && 'transaction' in after && after.transaction.type === 'sale' ? after.transaction : undefined;
      const clamps =
        (previous.date === date && previous.by === delta) ||
        (sale?.date === date && (sale.quantity ?? 0) - quantity === delta);
      if (clamps && delta > 0 && !opening) return false;
      quantity += delta;
    }
    quantity = Math.max(0, quantity);
    return true;
  });
}

export async function plainStock(
  transactions: readonly PlainTransaction[],
  movements: readonly PlainMovement[],
  items: readonly FileItem[],
  { startDate, digits, now }: { startDate: Day; digits: number; now: string },
  pause: Pause,
): Promise<PlainStock> {
  const sorted = [...transactions].sort((a, b) => compareDays(a.createdAt ?? now, b.createdAt ?? now));
  await pause(0);
  const ordered = sorted.map((transaction, place): Placed => ({ transaction, place }));
  await pause(0);
  const trades = groupBy(ordered, ({ transaction: { type, quantity, itemId } }) =>
    quantity !== null && (type === 'sale' || type === 'purchase') ? itemId : null,
  );
  await pause(0);
  const movementsOf = groupBy(movements, ({ itemId }) => itemId);
  const before: { place: number; event: StockEntry }[] = [];
  let adjusted = 0;

  for (const item of items) {
    await pause(0);
    const happenings = withoutClamps(
      merge(item, item.kind === 'asset' ? [] : (trades.get(item.id) ?? []), movementsOf.get(item.id) ?? []),
    );
    const blank = {
      itemId: item.id,
      note: '',
      tag: null,
      coversSameDay: null,
      digits,
      createdAt: now,
      updatedAt: now,
    };
    let [place, lastDate] = [0, startDate];
    function event(
      id: string,
      kind: 'opening' | 'adjust',
      date: Day,
      quantity: number,
      sold = false,
    ): StockEntry {
      const made: StockEntry = {
        ...blank,
        id,
        kind,
        quantity,
        seq: 0,
        date: date < startDate ? startDate : date,
        reason: sold ? 'soldUnnamed' : null,
      };
      before.push({ place, event: made });
      return made;
    }
    function changesOf(happening: Happening, index: number): StockChange[] {
      const { date } = 'transaction' in happening ? happening.transaction : happening;
      if (date > lastDate) lastDate = date;
      if ('transaction' in happening) {
        place = happening.place + 1;
        return stockChangesOf(
          check(entrySchema, { ...entryOfPlain(happening.transaction), ...blank, seq: index + 1 }),
        );
      }
      return stockChangesOf({
        ...event(
          happening.id,
          happening.opening ? 'opening' : 'adjust',
          date,
          happening.delta,
          happening.reason === 'sale',
        ),
        seq: index + 1,
      });
    }
    const fold = stockFold(new Map([[item.id, item]]));
    await inSteps(happenings, pause, (happening, index) => changesOf(happening, index).forEach(fold.add));
    const missing = item.quantity - (fold.movements.pop()?.quantity ?? 0);
    if (missing === 0) continue;
    event(newId(), happenings.length === 0 ? 'opening' : 'adjust', lastDate, missing);
    adjusted += 1;
  }

  const seqs = new Map<string, number>();
  await pause(0);
  before.sort((a, b) => a.place - b.place);
  // An event goes before the transaction that has its place.
  before.forEach(({ place, event }, earlier) => (event.seq = place + earlier + 1));
  let passed = 0;
  await inSteps(ordered, pause, ({ transaction, place }) => {
    while ((before[passed]?.place ?? Infinity) <= place) passed += 1;
    seqs.set(transaction.id, place + passed + 1);
  });
  return { seqs, events: before.map(({ event }) => event), adjusted };
}
