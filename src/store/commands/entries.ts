import type { Writer } from '../database/writer';
import { refundsOf } from '../queries/entries';
import { keepEquipmentInStep } from './equipmentPurchases';

/** Deletes an entry and its refunds, and any equipment that it brought. */
export async function deleteEntry(writer: Writer, id: string): Promise<void> {
  const refunds = await refundsOf(writer.db, [id]);
  await writer.remove('entries', [id, ...refunds.map((refund) => refund.id)]);
  await keepEquipmentInStep(writer, id);
}
