import { sql } from 'drizzle-orm';
import type { Entry } from '@/books/entries/entry';
import { decimalsIn, ONE, share, type Thousandths } from '@/books/numbers/money';
import type { Item } from '@/books/records/item';
import type { RecordState } from '@/books/records/tables';
import type { Writer } from '../database/writer';
import { entriesWhere } from '../queries/entries';

// An item with no price takes the one that it is first sold at, so that its tile sells it from then on. That price
// stands and falls with the sale.

const MAX_COMPARED = 30;

/** Null if it is no sale of the item, or if the price is finer than the currency, as three for 500 is. */
function priceIn(sale: Entry | null | undefined, itemId: string): Thousandths | null {
  if (sale?.kind !== 'sale') return null;
  const line = sale.lines.find((each) => each.itemId === itemId);
  const price = line?.quantity && share(line.amount, ONE, line.quantity, 3);
  return price && decimalsIn(price) <= sale.digits ? price : null;
}

/** The sale to take the price from now: another at the same price, the corrected one, or the latest. */
async function nextSource({ db }: Writer, item: Item, corrected: Entry | null): Promise<Entry | undefined> {
  const sales = await entriesWhere(
    db,
    sql`seq in (select seq from entryItems cross join entries using (seq)
      where itemId = ${item.id} and kind = 'sale' order by seq desc limit ${MAX_COMPARED})`,
  );
  const priced = [...(corrected ? [corrected] : []), ...sales.reverse()].filter((sale) =>
    priceIn(sale, item.id),
  );
  return priced.find((sale) => priceIn(sale, item.id) === item.salePrice) ?? priced[0];
}

/** Call it after a sale is put or removed. */
export async function learnPrices(writer: Writer, saleId: string): Promise<void> {
  const { before, after = null } = writer.changes.entries.get(saleId) ?? {};
  const lines = [before, after].flatMap((sale) => (sale?.kind === 'sale' ? sale.lines : []));
  for (const item of await writer.find(
    'items',
    lines.flatMap(({ itemId }) => itemId ?? []),
  )) {
    // A price that she has changed since is her own.
    const taught = item.priceFrom === saleId && priceIn(before, item.id) === item.salePrice;
    if (!taught && item.salePrice !== null) continue;
    const source = taught ? await nextSource(writer, item, after) : after;
    const salePrice = priceIn(source, item.id);
    await writer.update('items', item.id, { salePrice, priceFrom: source && salePrice ? source.id : null });
  }
}

/**
 * What brings a deleted sale back. An item whose price went with it may have been edited since, so it gets only that
 * price again, and only if it has none of the owner's.
 */
export async function withItemsAsTheyAre(
  writer: Writer,
  records: readonly RecordState[],
): Promise<RecordState[]> {
  const entryIds = records.flatMap(([table, id]) => (table === 'entries' ? id : []));
  const kept: RecordState[] = [];
  for (const state of records) {
    const [table, id, record] = state;
    const [now] =
      table === 'items' && entryIds.includes(record?.priceFrom ?? '') ? await writer.find('items', [id]) : [];
    if (!now || table !== 'items' || !record) kept.push(state);
    else if (now.salePrice === null || now.priceFrom !== null)
      kept.push([table, id, { ...now, salePrice: record.salePrice, priceFrom: record.priceFrom }]);
  }
  return kept;
}
