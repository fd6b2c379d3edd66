import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { monthOf, type Day } from '@/books/calendar/day';
import type { Entry } from '@/books/entries/entry';
import { ownPurchase, purchaseIdOf, withLineOf } from '@/books/equipment/ownPurchase';
import { Question, ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import { aboveZero, check, zeroOrMore } from '@/books/records/fields';
import { newId } from '@/books/records/id';
import type { Item } from '@/books/records/item';
import type { NewRecord } from '@/books/records/tables';
import { STOCKING, unitCostOf, type ItemWithStock } from '@/books/stock/movement';
import { movements } from '../database/schema';
import { isOneOf } from '../database/sql';
import type { Writer } from '../database/writer';
import { entriesWhere, itemEntries } from '../queries/entries';
import { getItem } from '../queries/lookups';
import { entriesNaming } from './equipmentPurchases';
import { firstDay } from './items';

/**
 * While nothing has been bought or made, a new cost corrects the opening cost. The owner is asked first if that would
 * change an earlier month. After that it holds from now on.
 */
async function changeCost(
  writer: Writer,
  { id: itemId, kind, name }: Item,
  unitCost: Thousandths,
): Promise<void> {
  const { db, today, answers } = writer;
  const [[came, firstOut] = []] = await db.values<[number, Day | null]>(
    sql`select exists (select 1 from movements where itemId = ${itemId} and kind in ('purchase', 'make')),
      (select min(date) from movements where itemId = ${itemId} and delta < 0)`,
  );
  const reachesPast = !came && !!firstOut && monthOf(firstOut) < monthOf(today);
  if (kind === 'stock' && reachesPast && answers.correctsPast === undefined)
    throw new Question({ kind: 'pastCost', itemName: name, since: firstOut });
  if (kind === 'stock' && (came || (reachesPast && !answers.correctsPast)))
    return writer.put('entries', [{ id: newId(), kind: 'cost', itemId, date: today, unitCost }]);
  const earlier = await itemEntries(db, itemId, 'cost');
  await writer.remove(
    'entries',
    earlier.map(({ id }) => id),
  );
  await writer.update('items', itemId, { unitCost });
}

/** A change within a day of typing mends a slip. A later one says what has happened since. */
const SLIP_MS = 24 * 60 * 60 * 1000;

/** The entry that gave an item its first quantity, if that was only just typed and nothing has come or been counted since. */
async function justTyped(writer: Writer, itemId: string): Promise<Entry | undefined> {
  const [first, ...others] = await entriesWhere(
    writer.db,
    sql`seq in (select seq from movements where itemId = ${itemId} and ${isOneOf(movements.kind, STOCKING)} limit 2)`,
  );
  const isStart = first?.kind === 'opening' || first?.id === purchaseIdOf(itemId);
  return isStart && others.length === 0 && Date.parse(writer.now) - Date.parse(first.createdAt) < SLIP_MS
    ? first
    : undefined;
}

/** Gives a purchase that brought an item the item's new figures. Says whether there was one, and it could. */
async function correctPurchase(
  writer: Writer,
  before: ItemWithStock,
  unitCost: Thousandths,
  more: Thousandths,
): Promise<boolean> {
  const own = before.kind === 'asset' ? ownPurchase(before, await entriesNaming(writer, before.id)) : null;
  const purchase = before.kind === 'asset' ? own?.purchase : await justTyped(writer, before.id);
  if (purchase?.kind !== 'purchase') return false;
  const quantity =
    (own?.opening.quantity ?? purchase.lines.find(({ itemId }) => itemId === before.id)?.quantity ?? 0) +
    more;
  if (quantity <= 0) return false;
  const { purchaseDate } = await writer.get('items', before.id);
  const date = own && purchaseDate !== before.purchaseDate ? (purchaseDate ?? purchase.date) : purchase.date;
  const same = more === 0 && unitCost === unitCostOf(before);
  await writer.put('entries', [
    { ...(same ? purchase : withLineOf(purchase, before.id, quantity, unitCost)), date },
  ]);
  if (own)
    await writer.put('entries', [
      { ...own.opening, quantity, date: date === purchase.date ? own.opening.date : date },
    ]);
  if (!same) await writer.update('items', before.id, { unitCost });
  return true;
}

/** A new quantity mends the opening stock if that was only just typed. Otherwise it is a count. */
async function changeQuantity(
  writer: Writer,
  { id: itemId, quantity: had }: ItemWithStock,
  quantity: Thousandths,
): Promise<void> {
  const opening = await justTyped(writer, itemId);
  const corrected = opening?.kind === 'opening' ? opening.quantity + quantity - had : -1;
  if (opening && corrected === 0) return writer.remove('entries', [opening.id]);
  if (opening && corrected > 0) return writer.update('entries', opening.id, { quantity: corrected });
  await writer.put('entries', [{ id: newId(), kind: 'count', itemId, date: writer.today, quantity }]);
}

/** A cost or quantity that is as the shelf has it changes nothing. */
export async function editItem(
  writer: Writer,
  { unitCost = 0, ...fields }: NewRecord<'items'>,
  quantity: Thousandths,
): Promise<void> {
  const before = await getItem(writer.db, fields.id);
  if (!before) throw new ValidationError('gone');
  await writer.update('items', before.id, fields);
  check(z.object({ quantity: zeroOrMore, unitCost: zeroOrMore }), { quantity, unitCost });
  const item = await writer.get('items', before.id);
  const date = firstDay(item, writer);
  if (await correctPurchase(writer, before, unitCost, quantity - before.quantity)) return;
  if (unitCost !== unitCostOf(before)) await changeCost(writer, before, unitCost);
  if (item.kind === 'asset' && item.purchaseDate !== before.purchaseDate) {
    const openings = await itemEntries(writer.db, item.id, 'opening');
    await writer.put(
      'entries',
      openings.map((opening) => ({ ...opening, date })),
    );
  }
  if (quantity !== before.quantity) await changeQuantity(writer, before, quantity);
}

/** Says what one cost of the goods that came with no cost. It takes the place of any stand-in. */
export async function giveOpeningCost(
  writer: Writer,
  itemId: string,
  unitCost: Thousandths | null,
): Promise<void> {
  await writer.update('items', itemId, check(z.object({ unitCost: aboveZero }), { unitCost }));
}
