import { eq } from 'drizzle-orm';
import { getEntryGroup } from './lookups';
import { prepared, type Given } from './prepared';
import { entries, stockEvents } from './schema';
import { isOneOf } from './sql';
import type { Draft } from './write/tables';
import type { Writer } from './write/writer';

async function removeWithRefunds(writer: Writer, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const refunds = await writer.db
    .select({ id: entries.id })
    .from(entries)
    .where(isOneOf(entries.refundOf, ids));
  await writer.remove('entries', [...ids, ...refunds.map(({ id }) => id)]);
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
  await removeWithRefunds(
    writer,
    earlier.flatMap(({ id }) => (kept.has(id) ? [] : id)),
  );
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
  await removeWithRefunds(
    writer,
    group.map((entry) => entry.id),
  );
  await writer.remove(
    'stockEvents',
    events.map((event) => event.id),
  );
}
