import { isRefund, type Refund } from '@/books/entries/entry';
import { refundKindFor } from '@/books/entries/refunds';
import type { Writer } from '../database/writer';
import { presetCategoryId, type PresetCategory } from './categories';

export type NewRefund = Pick<Refund, 'id' | 'date' | 'originalId' | 'lineId' | 'amount'> &
  Partial<Pick<Refund, 'quantity' | 'accountId' | 'payments' | 'note'>>;

/** Takes back some of a sale or a purchase. A new refund is filed under `category`; one that is edited keeps its own. */
export async function recordRefund(
  writer: Writer,
  refund: NewRefund,
  category: PresetCategory,
): Promise<void> {
  const [before] = await writer.find('entries', [refund.id]);
  await writer.put('entries', [
    {
      ...refund,
      kind: refundKindFor(await writer.get('entries', refund.originalId)),
      quantity: refund.quantity === 0 ? null : refund.quantity,
      categoryId: before && isRefund(before) ? before.categoryId : await presetCategoryId(writer, category),
    },
  ]);
}
