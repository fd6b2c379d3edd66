import { eq } from 'drizzle-orm';
import { Problem } from '@/books/problem';
import { actions } from './schema';
import { TABLE_NAMES, type Draft, type TableName } from './write/tables';
import { earlierRecords, forgetActions } from './write/undoLog';
import type { Writer } from './write/writer';

/** Takes back the last action, or a deletion or import of the last 30 days. */
export async function undo(writer: Writer, actionId: number): Promise<void> {
  const [action] = await writer.db.select().from(actions).where(eq(actions.id, actionId));
  if (!action) throw new Problem('tooLateToUndo');
  const earlier = await earlierRecords(writer.db, actionId);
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
