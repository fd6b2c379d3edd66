import { eq } from 'drizzle-orm';
import { Problem } from '@/books/problem';
import { actions } from './schema';
import { TABLE_NAMES, type Draft, type TableName } from './write/tables';
import { earlierRecords, forgetActions, type Earlier } from './write/undoLog';
import type { Writer } from './write/writer';

/** An import may have moved the start date and the wallets' openings. What the user has changed in those records since stays. */
async function sinceImport(writer: Writer, record: Earlier): Promise<Earlier> {
  const [table, id, before] = record;
  if (table === 'profiles' && before) return [table, id, { ...writer.profile, startDate: before.startDate }];
  if (table === 'accounts' && before)
    return [table, id, { ...(await writer.get(table, id)), opening: before.opening }];
  return record;
}

/** Takes back the last action, or a deletion or import of the last 30 days. */
export async function undo(writer: Writer, actionId: number): Promise<void> {
  const [action] = await writer.db.select().from(actions).where(eq(actions.id, actionId));
  if (!action) throw new Problem('tooLateToUndo');
  const stored = await earlierRecords(writer.db, actionId);
  const earlier =
    action.kept === 'imported'
      ? await Promise.all(stored.map((record) => sinceImport(writer, record)))
      : stored;
  writer.undoing = true;
  for (const name of TABLE_NAMES) {
    const records = earlier.filter(([table]) => table === name);
    await writer.remove(
      name,
      records.flatMap(([, id, before]) => (before ? [] : id)),
    );
    await writer.put(
      name,
      records.flatMap(([, , before]): Draft<TableName>[] => (before ? [before] : [])),
    );
  }
  await forgetActions(writer.db, [actionId]);
}
