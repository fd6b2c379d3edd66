import { sql } from 'drizzle-orm';
import { addDays } from '@/books/calendar/day';
import { discountedLines } from '@/books/entries/amounts';
import {
  isRefund,
  isTransaction,
  type Entry,
  type Line,
  type NewTransaction,
  type Transaction,
} from '@/books/entries/entry';
import { costOf } from '@/books/equipment/depreciation';
import { ownPurchase, type OwnPurchase } from '@/books/equipment/ownPurchase';
import { Question } from '@/books/errors';
import { ONE, share, totalOf, type Thousandths } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import type { Item } from '@/books/records/item';
import type { NewRecord } from '@/books/records/tables';
import { searchKey } from '@/books/search';
import { itemsOf } from '@/books/stock/changes';
import { neededByDeleted } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { entriesWhere } from '../queries/entries';
import { equipmentHistories, unnamedEquipment } from '../queries/equipment';
import { listItems } from '../queries/lookups';
import type { Arrival } from './items';

// Equipment and the purchase that brought it are corrected and deleted as one.

/** The entries that name an item. An action's own changes are not yet linked, so this gives them as they were before it. */
export async function entriesNaming({ db, changes }: Writer, itemId: string): Promise<Entry[]> {
  const stored = await entriesWhere(db, sql`seq in (select seq from entryItems where itemId = ${itemId})`);
  const changed = [...changes.entries.values()].flatMap(({ before }) =>
    before && !isRefund(before) && itemsOf(before).includes(itemId) ? before : [],
  );
  return [...stored.filter(({ id }) => !changes.entries.has(id)), ...changed].sort((a, b) => a.seq - b.seq);
}

async function equipmentIn(writer: Writer, entry: Entry | null): Promise<Item[]> {
  const named = entry?.kind === 'purchase' ? await writer.find('items', itemsOf(entry)) : [];
  return named.filter(({ kind }) => kind === 'asset');
}

/** Gives equipment the day, quantity and cost of its purchase. */
async function follow(
  writer: Writer,
  itemId: string,
  purchase: Transaction,
  opening?: OwnPurchase['opening'],
): Promise<void> {
  const line = discountedLines(purchase).find((each) => each.itemId === itemId) as Line;
  const [{ date }, quantity] = [purchase, line.quantity ?? opening?.quantity ?? ONE];
  await writer.update('items', itemId, {
    purchaseDate: date,
    unitCost: share(line.amount, ONE, quantity, 3),
  });
  await writer.put('entries', [{ id: newId(), ...opening, kind: 'opening', itemId, date, quantity }]);
}

/** Call it when a transaction has been saved or deleted. Equipment that the books did not have comes with its purchase. */
export async function keepEquipmentInStep(writer: Writer, entryId: string): Promise<void> {
  const { before = null, after = null } = writer.changes.entries.get(entryId) ?? {};
  const [was, is] = [await equipmentIn(writer, before), await equipmentIn(writer, after)];
  for (const item of new Map([...was, ...is].map((each) => [each.id, each])).values()) {
    const entries = await entriesNaming(writer, item.id);
    const own = ownPurchase(item, entries);
    const bought = is.some(({ id }) => id === item.id);
    const isNew = entries.every((entry) => isTransaction(entry) && entry.kind !== 'purchase');
    if (bought && (isNew || own?.purchase.id === entryId))
      await follow(writer, item.id, after as Transaction, own?.opening);
    else if (own?.purchase.id === entryId) {
      await writer.remove('entries', [own.opening.id]);
      const unused = entries.length === 2 && !(after && itemsOf(after).includes(item.id));
      if (unused && !(await neededByDeleted(writer, item.id))) await writer.remove('items', [item.id]);
    }
  }
}

/** Another of some equipment has its own cost and wear, so it becomes an item of its own: "Oven 2". */
export async function asFurtherEquipment(
  writer: Writer,
  purchase: NewTransaction,
  itemId: string,
): Promise<NewTransaction> {
  const item = await writer.get('items', itemId);
  const stem = item.name.replace(/ \d$/, '').slice(0, 56);
  const taken = (await listItems(writer.db, ['asset'])).map(({ name }) => name);
  let number = 2;
  while (taken.includes(`${stem} ${number}`)) number += 1;
  const id = newId();
  await writer.put('items', [
    { ...item, id, name: `${stem} ${number}`, digits: writer.digits, archived: false },
  ]);
  return {
    ...purchase,
    lines: purchase.lines.map((line) => (line.itemId === itemId ? { ...line, itemId: id } : line)),
  };
}

function isAbout(amount: Thousandths, other: Thousandths): boolean {
  return amount <= 2 * other && other <= 2 * amount;
}

/** Equipment that she had for longer than this was not paid for by a purchase that does not name it. */
const UNPAID_DAYS = 31;

/** A new purchase in the Equipment category may pay for equipment that was just added: of about its cost, or named in its note. */
export async function withLikelyEquipment(writer: Writer, purchase: NewTransaction): Promise<NewTransaction> {
  const [line, ...others] = purchase.lines;
  if (purchase.kind !== 'purchase' || !line || line.itemId || others.length > 0 || !(line.amount > 0))
    return purchase;
  const [category] = await writer.find('categories', [purchase.categoryId]);
  if ((category?.purpose ?? category?.preset) !== 'equipment' || writer.answers.sameEquipment === false)
    return purchase;
  const amount = line.amount - (purchase.discount ?? 0);
  const [likely] = (await equipmentHistories(writer.db))
    .filter(
      (asset) =>
        asset.purchases.length === 0 &&
        (asset.purchaseDate ?? '') >= addDays(purchase.date, -UNPAID_DAYS) &&
        (isAbout(costOf(asset), amount) || searchKey(purchase.note ?? '').includes(searchKey(asset.name))),
    )
    .sort((a, b) => Math.abs(costOf(a) - amount) - Math.abs(costOf(b) - amount));
  if (!likely) return purchase;
  if (writer.answers.sameEquipment) return { ...purchase, lines: [{ ...line, itemId: likely.id }] };
  throw new Question({
    kind: 'sameEquipment',
    itemName: likely.name,
    day: purchase.date,
    amount,
    paying: true,
  });
}

/** New equipment may be what a purchase in the Equipment category bought: one of about its cost, or with its name. */
export async function arrivalOfEquipment(
  writer: Writer,
  { name, unitCost = 0 }: NewRecord<'items'>,
  quantity: Thousandths,
  arrival: Arrival,
): Promise<Arrival> {
  const cost = (unitCost * quantity) / ONE;
  const [likely] = (await unnamedEquipment(writer.db))
    .map((asset) => ({ ...asset, amount: totalOf(asset.purchases) }))
    .filter(
      (asset) => cost === 0 || isAbout(cost, asset.amount) || searchKey(asset.name).includes(searchKey(name)),
    )
    .reverse()
    .sort((a, b) => Math.abs(a.amount - cost) - Math.abs(b.amount - cost));
  if (!likely || 'entryId' in arrival || name.trim() === '' || writer.answers.sameEquipment === false)
    return arrival;
  if (writer.answers.sameEquipment) return { entryId: likely.id };
  throw new Question({
    kind: 'sameEquipment',
    itemName: name.trim(),
    day: likely.purchaseDate ?? '',
    amount: likely.amount,
  });
}
