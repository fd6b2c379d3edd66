import { and, eq, ne } from 'drizzle-orm';
import { decimalsIn, ONE, share, type Thousandths } from '@/books/numbers/money';
import type { Entry } from '@/books/records/records';
import { entries } from '../database/schema';
import type { Writer } from '../database/writer';

/** Null if it is finer than the currency, as three for 500 is. */
function priceIn({ amount, discount, quantity, digits }: Entry): Thousandths | null {
  const price = quantity && share(amount + discount, ONE, quantity, 3);
  return price && decimalsIn(price) <= digits ? price : null;
}

async function isOnlySale({ db }: Writer, id: string, itemId: string): Promise<boolean> {
  const others = and(eq(entries.itemId, itemId), eq(entries.type, 'sale'), ne(entries.id, id));
  return (await db.select({ id: entries.id }).from(entries).where(others).limit(1)).length === 0;
}

/**
 * After a sale is put: an item with no price takes the one that it was sold at, so that its tile sells it from then
 * on. Correcting its only sale corrects that price too.
 */
export async function learnPrices(writer: Writer): Promise<void> {
  for (const { id, before, after } of writer.changes.entries.values()) {
    const salePrice = after && priceIn(after);
    if (!after?.itemId || !salePrice) continue;
    const item = await writer.get('items', after.itemId);
    // A sale at the item's own price stores that as its unit price.
    const taught =
      before?.itemId === item.id && before.unitPrice === null && priceIn(before) === item.salePrice;
    if (item.salePrice === null || (taught && (await isOnlySale(writer, id, item.id))))
      await writer.update('items', item.id, { salePrice });
  }
}
