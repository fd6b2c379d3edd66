import { eq } from 'drizzle-orm';
import { Problem } from '@/books/problem';
import { getEntryGroup } from './lookups';
import { prepared, type Given } from './prepared';
import { entries, stockEvents } from './schema';
import { isOneOf } from './sql';
import type { Draft } from './write/tables';
import type { Writer } from './write/writer';

async function refundIds({ db }: Writer, saleIds: readonly string[]): Promise<string[]> {
  if (saleIds.length === 0) return [];
  const refunds = await db.select({ id: entries.id }).from(entries).where(isOneOf(entries.refundOf, saleIds));
  return refunds.map(({ id }) => id);
}

const inGroup = prepared((db, groupId: Given<string>) =>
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
  if ((await refundIds(writer, dropped)).length > 0) throw new Problem('saleHasRefund');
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
