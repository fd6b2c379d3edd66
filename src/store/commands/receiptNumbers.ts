import type { Writer } from '../database/writer';
import { CANCELLED_RECEIPT } from '../queries/receipts';

/** A sale that is deleted, or becomes something else, keeps its number, as a cancelled page of a receipt book does. */
export async function keepReceiptNumber(writer: Writer, entryId: string): Promise<void> {
  const { before, after } = writer.changes.entries.get(entryId) ?? {};
  if (before?.kind === 'sale' && after?.kind !== 'sale')
    await writer.put('memos', [{ id: CANCELLED_RECEIPT + before.seq, value: String(before.seq) }]);
}
