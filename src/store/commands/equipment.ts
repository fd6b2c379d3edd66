import { sql } from 'drizzle-orm';
import type { Disposal } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import type { Writer } from '../database/writer';
import { presetCategoryId, type PresetCategory } from './categories';

export interface NewDisposal extends Pick<Disposal, 'id' | 'itemId' | 'date' | 'quantity'> {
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
