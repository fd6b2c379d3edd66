import { sql } from 'drizzle-orm';
import type { Line } from '@/books/entries/entry';
import { decimalsIn, ONE, share, type Thousandths } from '@/books/numbers/money';
import type { Writer } from '../database/writer';

/** Null if it is finer than the currency, as three for 500 is. */
function priceIn({ amount, quantity }: Line, digits: number): Thousandths | null {
  const price = quantity && share(amount, ONE, quantity, 3);
  return price && decimalsIn(price) <= digits ? price : null;
}

async function isOnlySale({ db }: Writer, seq: number, itemId: string): Promise<boolean> {
  const others = await db.values(sql`select 1 from entryItems cross join entries using (seq)
    where itemId = ${itemId} and kind = 'sale' and seq <> ${seq} limit 1`);
  return others.length === 0;
}

/**
 * After a sale is put: an item with no price takes the one that it was sold at, so that its tile sells it from then
 * on. Correcting its only sale corrects that price too.
 */
export async function learnPrices(writer: Writer, saleId: string): Promise<void> {
  const { before, after } = writer.changes.entries.get(saleId) ?? {};
  if (after?.kind !== 'sale') return;
  for (const line of after.lines) {
    const salePrice = priceIn(line, after.digits);
    if (!line.itemId || !salePrice) continue;
    const item = await writer.get('items', line.itemId);
    const earlier =
      before?.kind === 'sale' ? before.lines.find(({ itemId }) => itemId === item.id) : undefined;
    // A sale at the item's own price stores that as its unit price.
    const taught = earlier?.unitPrice === null && priceIn(earlier, after.digits) === item.salePrice;
    if (item.salePrice === null || (taught && (await isOnlySale(writer, after.seq, item.id))))
      await writer.update('items', item.id, { salePrice });
  }
}
