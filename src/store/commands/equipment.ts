import { sql } from 'drizzle-orm';
import { isRefund, isTransaction, type Disposal, type Entry } from '@/books/entries/entry';
import { ownPurchase } from '@/books/equipment/ownPurchase';
import { ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import type { TagLink } from '@/books/records/tag';
import { itemsOf } from '@/books/stock/changes';
import type { Writer } from '../database/writer';
import { presetCategoryId, type PresetCategory } from './categories';
import { entriesNaming } from './equipmentPurchases';

export interface NewDisposal extends Pick<Disposal, 'id' | 'itemId' | 'date' | 'quantity'> {
  tag?: TagLink | null;
  /** Null if it was scrapped. */
  amount: Thousandths | null;
  accountId: string;
  category: PresetCategory;
}

/** Selling equipment is other income. Sold or scrapped, its remaining value goes. */
export async function disposeOf(
  writer: Writer,
  { amount, accountId, category, ...disposal }: NewDisposal,
): Promise<void> {
  const { id, itemId, date, quantity } = disposal;
  const sale =
    amount === null || amount === 0
      ? null
      : { amount, accountId, categoryId: await presetCategoryId(writer, category) };
  await writer.put('entries', [{ ...disposal, kind: 'dispose', sale }]);
  const [[had = 0] = []] = await writer.db.values<[number]>(sql`select coalesce(sum(delta), 0) from movements
    where itemId = ${itemId} and (date <= ${date} or delta < 0) and seq <> (select seq from entries where id = ${id})`);
  if (quantity > had) throw new ValidationError('moreThanHad', 'quantity');
}

/**
 * Says which activity some equipment is for. Its purchases and sales follow, unless they name another or paid for other
 * things too. Its arrival carries the tag only if no purchase of its own does.
 */
export async function assignEquipment(
  writer: Writer,
  itemId: string,
  was: TagLink | null,
  tag: TagLink | null,
): Promise<void> {
  if (was?.tagId === tag?.tagId) return;
  const named = [
    ...(await entriesNaming(writer, itemId)).map(({ id }) => id),
    ...writer.changes.entries.keys(),
  ];
  const own = (await writer.find('entries', [...new Set(named)])).filter(
    (entry) => !isRefund(entry) && itemsOf(entry).includes(itemId),
  );
  const follows = (entry: Entry): boolean =>
    entry.tag?.tagId === was?.tagId &&
    (isTransaction(entry) ? entry.kind === 'purchase' && entry.lines.length === 1 : entry.kind === 'dispose');
  const bought = ownPurchase(await writer.get('items', itemId), own)?.purchase;
  await writer.put('entries', [
    ...own.filter(follows).map((entry) => ({ ...entry, tag })),
    ...own
      .filter(({ kind }) => kind === 'opening')
      .map((entry) => ({ ...entry, tag: bought && follows(bought) ? null : tag })),
  ]);
}
