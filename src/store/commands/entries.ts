import type { Writer } from '../database/writer';
import { refundsOf } from '../queries/entries';

/** Deletes an entry and its refunds. */
export async function deleteEntry(writer: Writer, id: string): Promise<void> {
  const refunds = await refundsOf(writer.db, [id]);
  await writer.remove('entries', [id, ...refunds.map((refund) => refund.id)]);
}
