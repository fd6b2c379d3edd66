import { eq } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import { prepared, type Param } from '../database/prepared';
import { entries, stockEvents } from '../database/schema';
import { isOneOf } from '../database/sql';
import type { Draft } from '../database/tables';
import type { Writer } from '../database/writer';
import { getEntryGroup } from '../queries/lookups';

async function refundIds({ db }: Writer, saleIds: readonly string[]): Promise<string[]> {
  if (saleIds.length === 0) return [];
  const refunds = await db.select({ id: entries.id }).from(entries).where(isOneOf(entries.refundOf, saleIds));
  return refunds.map(({ id }) => id);
}

const inGroup = prepared((db, groupId: Param<string>) =>
  db.select({ id: entries.id }).from(entries).where(eq(entries.groupId, groupId)),
);

/**
 * Saves entries that belong together under one id, and removes those of the group that are no longer among
 * them. An entry that stands alone and has that id needs no group.
 */
export async function saveGroup(
  writer: Writer,
  groupId: string,
  drafts: readonly Draft<'entries'>[],
): Promise<void> {
  const kept = new Set(drafts.map(({ id }) => id));
  const grouped = await inGroup(writer.db, groupId);
  const earlier = kept.has(groupId) ? grouped : [...grouped, { id: groupId }];
  const dropped = earlier.flatMap(({ id }) => (kept.has(id) ? [] : id));
  if ((await refundIds(writer, dropped)).length > 0) throw new ValidationError('saleHasRefund');
  await writer.remove('entries', dropped);
  const alone = drafts.length === 1 && kept.has(groupId);
  await writer.put(
    'entries',
    drafts.map((draft) => ({ ...draft, groupId: alone ? null : groupId })),
  );
}

/** Deletes an entry with all that was saved with it, and its refunds. */
export async function deleteEntry(writer: Writer, id: string): Promise<void> {
  const group = await getEntryGroup(writer.db, id);
  const events = await writer.db
    .select({ id: stockEvents.id })
    .from(stockEvents)
    .where(eq(stockEvents.groupId, group[0]?.groupId ?? id));
  const ids = group.map((entry) => entry.id);
  await writer.remove('entries', [...ids, ...(await refundIds(writer, ids))]);
  await writer.remove(
    'stockEvents',
    events.map((event) => event.id),
  );
}
