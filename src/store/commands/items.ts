import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Day } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { amountFor, ONE, share, type Thousandths } from '@/books/numbers/money';
import { check, zeroOrMore } from '@/books/records/fields';
import { newId } from '@/books/records/id';
import type { Entry, Item } from '@/books/records/records';
import { unitCostOf } from '@/books/stock/movement';
import type { Mix } from '@/books/stock/recipe';
import type { Db } from '../database/book';
import { entries, movements, stockEvents } from '../database/schema';
import type { Draft } from '../database/tables';
import { neededByDeleted } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { getItem } from '../queries/lookups';
import { firstCategoryId, presetCategoryId, type PresetCategory } from './categories';
import { saveGroup } from './entries';

/** How a new item's quantity came: it was there already, it is bought now, or its purchase is in the books. */
export type Arrival =
  { had: true; since?: Day } | { walletId: string; category?: PresetCategory } | { entryId: string };

const figures = z.object({ quantity: zeroOrMore });

/** Equipment comes into the books on the day it was bought, or on the start date if that was earlier. */
function firstDay({ kind, purchaseDate }: Item, writer: Writer): Day {
  if (purchaseDate !== null && purchaseDate > writer.today)
    throw new ValidationError('startInFuture', 'purchaseDate');
  const day = (kind === 'asset' && purchaseDate) || writer.today;
  return day < writer.profile.startDate ? writer.profile.startDate : day;
}

/** Equipment is no newer than its purchase, and cost what that paid unless the user says otherwise. */
async function takeFromPurchase(
  writer: Writer,
  itemId: string,
  quantity: Thousandths,
  entryId: string,
): Promise<void> {
  const { kind, purchaseDate, unitCost } = await writer.get('items', itemId);
  if (kind !== 'asset') return;
  const { date, amount } = await writer.get('entries', entryId);
  await writer.update('items', itemId, {
    purchaseDate: purchaseDate !== null && purchaseDate < date ? purchaseDate : date,
    unitCost: unitCost || share(amount, ONE, quantity, 3),
  });
}

/** Gives the id of the purchase that it recorded, if it recorded one. */
export async function addItem(
  writer: Writer,
  draft: Draft<'items'>,
  quantity: Thousandths,
  arrival: Arrival = { had: true },
): Promise<string | null> {
  await writer.put('items', [draft]);
  check(figures, { quantity });
  if ('entryId' in arrival && quantity > 0)
    await takeFromPurchase(writer, draft.id, quantity, arrival.entryId);
  const item = await writer.get('items', draft.id);
  const { id: itemId, kind } = item;
  const date = (kind === 'stock' && 'had' in arrival && arrival.since) || firstDay(item, writer);
  if (kind === 'service' || (quantity === 0 && 'had' in arrival)) return null;
  if (quantity === 0) throw new ValidationError('aboveZero', 'quantity');
  if (kind === 'asset' || 'had' in arrival)
    await writer.put('stockEvents', [{ id: `${itemId}-opening`, kind: 'opening', itemId, date, quantity }]);
  if ('entryId' in arrival)
    await writer.update('entries', arrival.entryId, { itemId, quantity, unitPrice: null });
  if (!('walletId' in arrival)) return null;

  const amount = amountFor(quantity, item.unitCost, writer.digits);
  if (amount === 0) throw new ValidationError('aboveZero', 'unitCost');
  if (kind === 'asset' && (item.purchaseDate ?? date) < date)
    throw new ValidationError('beforeStart', 'purchaseDate', { day: date });
  const categoryId = await (arrival.category
    ? presetCategoryId(writer, arrival.category)
    : firstCategoryId(writer, 'purchase'));
  const id = `${itemId}-bought`;
  await writer.put('entries', [
    {
      id,
      type: 'purchase',
      date,
      amount,
      accountId: arrival.walletId,
      categoryId,
      itemId,
      quantity,
      unitPrice: item.unitCost,
    },
  ]);
  return id;
}

/** While nothing has been bought or made, a new cost corrects the opening cost. After that it holds from now on. */
async function changeCost(writer: Writer, { id: itemId, kind }: Item, unitCost: Thousandths): Promise<void> {
  const came = await writer.db
    .select()
    .from(movements)
    .where(and(eq(movements.itemId, itemId), inArray(movements.kind, ['purchase', 'make'])))
    .limit(1);
  if (kind === 'stock' && came.length > 0)
    return writer.put('stockEvents', [
      { id: newId(), kind: 'cost', itemId, date: writer.today, quantity: 0, unitCost },
    ]);
  const earlier = await writer.db
    .select()
    .from(stockEvents)
    .where(and(eq(stockEvents.itemId, itemId), eq(stockEvents.kind, 'cost')));
  await writer.remove(
    'stockEvents',
    earlier.map(({ id }) => id),
  );
  await writer.update('items', itemId, { unitCost });
}

/** A cost or quantity that is as the shelf has it changes nothing. A new quantity of stock is a count. */
export async function editItem(
  writer: Writer,
  { unitCost = 0, ...fields }: Draft<'items'>,
  quantity: Thousandths,
): Promise<void> {
  const before = await getItem(writer.db, fields.id);
  if (!before) throw new ValidationError('gone');
  await writer.update('items', before.id, fields);
  check(figures, { quantity });
  if (unitCost !== unitCostOf(before)) await changeCost(writer, before, unitCost);

  const item = await writer.get('items', before.id);
  const date = firstDay(item, writer);
  if (item.kind === 'asset' && item.purchaseDate !== before.purchaseDate) {
    const openings = await writer.db
      .select()
      .from(stockEvents)
      .where(and(eq(stockEvents.itemId, item.id), eq(stockEvents.kind, 'opening')));
    await writer.put(
      'stockEvents',
      openings.map((opening) => ({ ...opening, date })),
    );
  }
  if (quantity !== before.quantity)
    await writer.put('stockEvents', [
      { id: newId(), kind: 'count', itemId: item.id, date: writer.today, quantity },
    ]);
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
  >(sql`select exists (select 1 from movements where itemId = ${id})
    or exists (select 1 from entries where itemId = ${id}) or exists (select 1 from stockEvents where itemId = ${id})
    or exists (select 1 from items, json_each(items.recipe, '$.inputs') input where input.value->>'itemId' = ${id})`);
  if (used || (await neededByDeleted(writer, id))) throw new ValidationError('inUse');
  await writer.remove('items', [id]);
}

export interface Disposal {
  id: string;
  itemId: string;
  date: Day;
  quantity: Thousandths;
  /** Null if it was scrapped. */
  amount: Thousandths | null;
  accountId: string;
  category: PresetCategory;
}

/** Selling equipment is other income. Sold or scrapped, its remaining value goes. */
export async function disposeOf(
  writer: Writer,
  { id, itemId, date, quantity, amount, accountId, category }: Disposal,
): Promise<void> {
  const eventId = (await getDisposal(writer.db, id))?.id ?? `${id}-gone`;
  await writer.put('stockEvents', [{ id: eventId, kind: 'dispose', itemId, date, quantity, groupId: id }]);
  const [[had = 0] = []] = await writer.db.values<[number]>(sql`select coalesce(sum(delta), 0) from movements
    where itemId = ${itemId} and (date <= ${date} or delta < 0) and seq <> (select seq from stockEvents where id = ${eventId})`);
  if (quantity > had) throw new ValidationError('moreThanHad', 'quantity');
  const sold = amount !== null && amount !== 0;
  await saveGroup(
    writer,
    id,
    sold
      ? [
          {
            id,
            type: 'otherIncome',
            origin: 'disposal',
            date,
            amount,
            accountId,
            itemId,
            categoryId: await presetCategoryId(writer, category),
          },
        ]
      : [],
  );
}

export async function getDisposal(db: Db, groupId: string): Promise<typeof stockEvents.$inferSelect | null> {
  return (await db.select().from(stockEvents).where(eq(stockEvents.groupId, groupId)).get()) ?? null;
}

const LOOK_BACK = 2000;

/** The latest purchases that name no item. */
export function loosePurchases(db: Db): Promise<Entry[]> {
  return db
    .select()
    .from(entries)
    .where(
      and(
        sql`seq > (select lastSeq from state) - ${LOOK_BACK}`,
        eq(entries.type, 'purchase'),
        isNull(entries.itemId),
      ),
    )
    .orderBy(desc(entries.seq))
    .limit(30);
}
