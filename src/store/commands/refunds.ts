import { sum, type Thousandths } from '@/books/numbers/money';
import type { Entry } from '@/books/records/records';
import type { Db } from '../database/book';
import type { Writer } from '../database/writer';
import { refundsOf } from '../queries/debts';
import { getEntryGroup, getItems, type ItemWithStock } from '../queries/lookups';
import { presetCategoryId, type PresetCategory } from './categories';

/** A line of a sale, less what has been refunded of it already. */
export type Refundable = Entry & { item?: ItemWithStock };

/** The lines of a sale's basket. The refund that is being edited does not count. */
export async function refundableLines(db: Db, saleId: string, editedId?: string): Promise<Refundable[]> {
  const sales = (await getEntryGroup(db, saleId)).filter(({ type }) => type === 'sale');
  const saleIds = sales.map(({ id }) => id);
  const others = (await refundsOf(db, saleIds)).filter(({ id }) => id !== editedId);
  const items = await getItems(
    db,
    sales.flatMap(({ itemId }) => itemId ?? []),
  );
  return sales.map((sale) => {
    const gone = (field: 'amount' | 'quantity'): number =>
      sum(others.map((other) => (other.refundOf === sale.id ? (other[field] ?? 0) : 0)));
    return {
      ...sale,
      amount: sale.amount - gone('amount'),
      quantity: sale.quantity && sale.quantity - gone('quantity'),
      item: items.find(({ id }) => id === sale.itemId),
    };
  });
}

export interface Refund extends Pick<Entry, 'id' | 'date' | 'amount' | 'accountId' | 'note'> {
  refundOf: string;
  /** The goods that came back, if any. */
  quantity: Thousandths | null;
}

/** A new refund is filed under `category`; one that is edited keeps its own. */
export async function recordRefund(writer: Writer, refund: Refund, category: PresetCategory): Promise<void> {
  const [earlier] = await writer.find('entries', [refund.id]);
  const { itemId } = await writer.get('entries', refund.refundOf);
  await writer.put('entries', [
    {
      ...refund,
      type: 'otherOutflow',
      origin: 'refund',
      itemId,
      quantity: refund.quantity === 0 ? null : refund.quantity,
      categoryId: earlier?.categoryId ?? (await presetCategoryId(writer, category)),
    },
  ]);
}
