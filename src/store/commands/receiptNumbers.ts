import type { Writer } from '../database/writer';
import { CANCELLED_RECEIPT, LATE_RECEIPT, lastReceiptPlace } from '../queries/receipts';

/** Places are in entry order. Those of late receipts come this far apart, between two entries. */
const LATE_STEP = 2 ** -16;

/**
 * A sale that is deleted, or becomes something else, keeps its number, as a cancelled page of a receipt book does. An
 * older entry that becomes a sale for the first time takes the next number.
 */
export async function keepReceiptNumber(writer: Writer, entryId: string): Promise<void> {
  const { before, after } = writer.changes.entries.get(entryId) ?? {};
  if (!before || (before.kind === 'sale') === (after?.kind === 'sale')) return;
  const [cancelled, late] = [CANCELLED_RECEIPT + before.seq, LATE_RECEIPT + before.seq];
  if ((await writer.find('memos', [cancelled, late])).length > 0) return;
  if (before.kind === 'sale') return writer.put('memos', [{ id: cancelled, value: String(before.seq) }]);
  const last = await lastReceiptPlace(writer.db);
  if (last > before.seq) await writer.put('memos', [{ id: late, value: String(last + LATE_STEP) }]);
}
