import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { NewEntry } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import type { Order } from '@/books/promises/order';
import { deliveryId, orderEntryId } from '@/books/promises/orderIds';
import type { Item } from '@/books/records/item';
import type { Writer } from '../database/writer';
import { idStartsWith } from '../queries/orders';
import { deleteTag } from './tags';

// An order that is a lot has a tag with its own id.

async function shelfEntries({ db }: Writer, id: string): Promise<{ id: string; seq: number }[]> {
  const rows = await db.values<[string, number]>(
    sql`select id, seq from entries where ${idStartsWith(id)} and +kind = 'adjust'`,
  );
  return rows.map(([entryId, seq]) => ({ id: entryId, seq }));
}

/**
 * A lot's sale does not pass over the shelf. So at delivery, the goods that were neither bought nor made for the lot,
 * nor put into it, go there from the shelf. With null, none do.
 */
export async function stockLot(
  writer: Writer,
  { id, lines }: Pick<Order, 'id' | 'lines'>,
  delivery: { date: Day; items: readonly Item[] } | null,
): Promise<void> {
  const earlier = await shelfEntries(writer, id);
  const moves: NewEntry[] = [];
  for (const { id: lineId, itemId, quantity } of lines) {
    const item = delivery?.items.find((each) => each.id === itemId);
    if (!delivery || item?.kind !== 'stock') continue;
    const [[inLot = 0] = []] = await writer.db.values<[number]>(sql`select
      (select total(sign(amount) * quantity) from postings where tagId = ${id} and itemId = ${itemId}
        and (kind = 'purchase' or role = 'supplierReturn'))
      + (select total(details->>'quantity') from movements cross join entries using (seq)
        where tagId = ${id} and itemId = ${itemId} and movements.kind = 'makeForLot')
      - (select total(delta) from movements where tagId = ${id} and itemId = ${itemId} and effect = 'toLot'
        and seq not in (select value from json_each(${JSON.stringify(earlier.map(({ seq }) => seq))})))`);
    if (quantity > inLot)
      moves.push({
        id: orderEntryId(id, lineId),
        kind: 'adjust',
        reason: 'other',
        date: delivery.date,
        itemId,
        quantity: inLot - quantity,
        tag: { tagId: id, kind: 'lot' },
      });
  }
  await writer.remove(
    'entries',
    earlier.flatMap((entry) => (moves.some((move) => move.id === entry.id) ? [] : entry.id)),
  );
  await writer.put('entries', moves);
}

/** The lot is closed from the day that its order was delivered or cancelled, so a loss on it shows then. */
export async function keepLotInStep(writer: Writer, id: string): Promise<void> {
  const [[order], [tag]] = [await writer.find('orders', [id]), await writer.find('tags', [id])];
  if (!order || !tag) return;
  const [sale] = await writer.find('entries', [deliveryId(id)]);
  if (!sale) await stockLot(writer, order, null);
  await writer.update('tags', id, { closedOn: sale?.date ?? order.cancelledOn });
}

/** Removes the lot unless an entry is still in it, and says whether it did. */
export async function dropLot(writer: Writer, id: string): Promise<boolean> {
  if ((await writer.find('tags', [id])).length === 0) return true;
  try {
    await deleteTag(writer, id);
    return true;
  } catch (error) {
    if (error instanceof ValidationError && error.code === 'tagInUse') return false;
    throw error;
  }
}
