import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Day } from '@/books/calendar/day';
import { discountedLines } from '@/books/entries/amounts';
import { isTransaction } from '@/books/entries/entry';
import { purchaseIdOf } from '@/books/equipment/ownPurchase';
import { ValidationError } from '@/books/errors';
import { amountFor, ONE, share, type Thousandths } from '@/books/numbers/money';
import { check, zeroOrMore } from '@/books/records/fields';
import type { Item } from '@/books/records/item';
import type { NewRecord } from '@/books/records/tables';
import { searchKey } from '@/books/search';
import type { Mix } from '@/books/stock/recipe';
import { items } from '../database/schema';
import { neededByDeleted } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { itemGroups, itemsWithCode } from '../queries/counter';
import { itemsWhere } from '../queries/lookups';
import { firstCategoryId, presetCategoryId, type PresetCategory } from './categories';
import { askIfNameTaken, type NameOf } from './names';

/** How a new item's quantity came: it was there already, it is bought now, or its purchase is in the books. */
export type Arrival =
  { had: true; since?: Day } | { walletId: string; category?: PresetCategory } | { entryId: string };

const figures = z.object({ quantity: zeroOrMore });

/** Equipment comes into the books on the day it was bought, or on the start date if that was earlier. */
export function firstDay({ kind, purchaseDate }: Item, writer: Writer): Day {
  if (purchaseDate !== null && purchaseDate > writer.today)
    throw new ValidationError('startInFuture', 'purchaseDate');
  const day = (kind === 'asset' && purchaseDate) || writer.today;
  return day < writer.profile.startDate ? writer.profile.startDate : day;
}

/** Links a purchase to its item. Equipment is no newer than its purchase, and cost what that paid unless the user says otherwise. */
async function linkPurchase(
  writer: Writer,
  itemId: string,
  quantity: Thousandths,
  entryId: string,
): Promise<void> {
  const purchase = await writer.get('entries', entryId);
  const loose = isTransaction(purchase)
    ? discountedLines(purchase).find((line) => line.itemId === null)
    : undefined;
  if (!isTransaction(purchase) || !loose) throw new ValidationError('gone');
  await writer.put('entries', [
    {
      ...purchase,
      lines: purchase.lines.map((line) =>
        line.id === loose.id ? { ...line, itemId, quantity, unitPrice: null } : line,
      ),
    },
  ]);
  const { kind, purchaseDate, unitCost } = await writer.get('items', itemId);
  if (kind !== 'asset') return;
  const [date, amount] = [purchase.date, loose.amount];
  await writer.update('items', itemId, {
    purchaseDate: purchaseDate !== null && purchaseDate < date ? purchaseDate : date,
    unitCost: unitCost || share(amount, ONE, quantity, 3),
  });
}

/** Gives the id of the purchase that it recorded, if it recorded one. */
export async function addItem(
  writer: Writer,
  draft: NewRecord<'items'>,
  quantity: Thousandths,
  arrival: Arrival = { had: true },
): Promise<string | null> {
  await writer.put('items', [draft]);
  check(figures, { quantity });
  if ('entryId' in arrival && quantity > 0) await linkPurchase(writer, draft.id, quantity, arrival.entryId);
  const item = await writer.get('items', draft.id);
  const { id: itemId, kind } = item;
  const date = (kind === 'stock' && 'had' in arrival && arrival.since) || firstDay(item, writer);
  if (kind === 'service' || (quantity === 0 && 'had' in arrival)) return null;
  if (quantity === 0) throw new ValidationError('aboveZero', 'quantity');
  if (kind === 'asset' || 'had' in arrival)
    await writer.put('entries', [{ id: `${itemId}-opening`, kind: 'opening', itemId, date, quantity }]);

  if (!('walletId' in arrival)) return null;

  const amount = amountFor(quantity, item.unitCost, writer.digits);
  if (amount === 0) throw new ValidationError('aboveZero', 'unitCost');
  if (kind === 'asset' && (item.purchaseDate ?? date) < date)
    throw new ValidationError('beforeStart', 'purchaseDate', { day: date });
  const categoryId = await (arrival.category
    ? presetCategoryId(writer, arrival.category)
    : firstCategoryId(writer, 'purchase'));
  const id = purchaseIdOf(itemId);
  await writer.put('entries', [
    {
      id,
      kind: 'purchase',
      date,
      accountId: arrival.walletId,
      categoryId,
      lines: [{ id, itemId, quantity, unitPrice: item.unitCost, amount }],
    },
  ]);
  return id;
}

/** Call it after an item is added or edited by hand. */
export async function askIfItemNameTaken(writer: Writer, id: string, nameOf: NameOf): Promise<void> {
  const change = writer.changes.items.get(id);
  if (change?.after)
    askIfNameTaken(
      writer,
      change,
      await itemsWhere(writer.db, eq(items.search, searchKey(change.after.name))),
      nameOf,
    );
}

/** The same for its code, which must find one item, and its group, which takes the spelling that is in use. */
export async function checkShelfPlace(writer: Writer, id: string): Promise<void> {
  const { code, groupName } = await writer.get('items', id);
  const other =
    code === null ? undefined : (await itemsWithCode(writer.db, code)).find((item) => item.id !== id);
  if (other) throw new ValidationError('codeTaken', 'code', { item: other.name });
  if (groupName === null) return;
  const inUse = (await itemGroups(writer.db)).find(
    (name) => name !== groupName && searchKey(name) === searchKey(groupName),
  );
  if (inUse !== undefined) await writer.update('items', id, { groupName: inUse });
}

/** A new pin comes after the others, so that they keep their places. */
export async function pinItem(writer: Writer, id: string, pinned: boolean): Promise<void> {
  const [[last = 0] = []] = await writer.db.values<[number]>(
    sql`select coalesce(max(pin), 0) from items where pin is not null`,
  );
  const { pin } = await writer.get('items', id);
  await writer.update('items', id, { pin: pinned ? (pin ?? last + 1) : null });
}

/** A recipe with no inputs is removed. */
export async function saveRecipe(writer: Writer, itemId: string, recipe: Mix): Promise<void> {
  if (recipe.inputs.some((input) => input.itemId === itemId))
    throw new ValidationError('sameItemTwice', 'inputs');
  await writer.update('items', itemId, {
    recipe: recipe.inputs.length > 0 ? (recipe as Item['recipe']) : null,
  });
}

export async function deleteItem(writer: Writer, id: string): Promise<void> {
  const [[used] = []] = await writer.db.values<
    [number]
  >(sql`select exists (select 1 from entryItems where itemId = ${id})
    or exists (select 1 from items, json_each(items.recipe, '$.inputs') input where input.value->>'itemId' = ${id})`);
  if (used || (await neededByDeleted(writer, id))) throw new ValidationError('inUse');
  await writer.remove('items', [id]);
}
