import { eq } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import { FORMAT, TABLE_NAMES, type NewRecord, type TableName } from '@/books/records/tables';
import { actions } from '../database/schema';
import { forgetActions, undoRecords, type UndoRecord } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { movedBy } from '../sheets/moved';

/** An import may have moved the start date and the wallets' openings. What the user has changed in those records since stays. */
async function sinceImport(writer: Writer, records: readonly UndoRecord[]): Promise<UndoRecord[]> {
  const moved = await movedBy(writer, records);
  const since: UndoRecord[] = [];
  for (const record of records) {
    const [table, id, before] = record;
    if (table === 'profiles' && before) {
      const untouched = moved.some(({ startDate }) => startDate === writer.profile.startDate);
      if (untouched) since.push([table, id, { ...writer.profile, startDate: before.startDate }]);
    } else if (table === 'accounts' && before) {
      const by = moved.find((each) => each.id === id)?.openingBy ?? 0;
      const now = await writer.get(table, id);
      since.push([table, id, { ...now, opening: now.opening - by }]);
    } else since.push(record);
  }
  return since;
}

/** Takes back the last action, or a deletion or import of the last 30 days. */
export async function undo(writer: Writer, actionId: number): Promise<void> {
  const [action] = await writer.db.select().from(actions).where(eq(actions.id, actionId));
  if (action?.format !== FORMAT) throw new ValidationError('tooLateToUndo');
  const stored = await undoRecords(writer.db, actionId);
  const earlier = action.kept === 'imported' ? await sinceImport(writer, stored) : stored;
  writer.undoing = true;
  for (const name of TABLE_NAMES) {
    const records = earlier.filter(([table]) => table === name);
    await writer.remove(
      name,
      records.flatMap(([, id, before]) => (before ? [] : id)),
    );
    await writer.put(
      name,
      records.flatMap(([, , before]): NewRecord<TableName>[] => (before ? [before] : [])),
    );
  }
  await forgetActions(writer.db, [actionId]);
}
