import { orderDeliveredBy } from '@/books/promises/orderIds';
import type { Writer } from '../database/writer';
import { refundsOf } from '../queries/entries';
import { keepEquipmentInStep } from './equipmentPurchases';
import { keepLotInStep } from './orderLots';
import { learnPrices } from './prices';
import { keepReceiptNumber } from './receiptNumbers';

/** Deletes an entry and its refunds, and any equipment that it brought. An order that it delivered is open again. */
export async function deleteEntry(writer: Writer, id: string): Promise<void> {
  const refunds = await refundsOf(writer.db, [id]);
  await writer.remove('entries', [id, ...refunds.map((refund) => refund.id)]);
  await keepEquipmentInStep(writer, id);
  const delivered = orderDeliveredBy(id);
  if (delivered) await keepLotInStep(writer, delivered);
  await learnPrices(writer, id);
  await keepReceiptNumber(writer, id);
}
