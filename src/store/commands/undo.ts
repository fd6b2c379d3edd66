import { eq } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import {
  FORMAT,
  TABLE_NAMES,
  type NewRecord,
  type RecordState,
  type TableName,
} from '@/books/records/tables';
import { actions } from '../database/schema';
import { releaseAction, undoRecords } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { getRevision } from '../queries/lookups';
import { movedBy } from '../sheets/moved';

/** An import may have moved the start date and the wallets' openings. What the user has changed in those records since stays. */
async function sinceImport(writer: Writer, records: readonly RecordState[]): Promise<RecordState[]> {
  const moved = await movedBy(writer, records);
  const since: RecordState[] = [];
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

/** Makes records what they once were, with their stamps and their places in entry order. Null removes one. */
export async function putBack(writer: Writer, all: readonly RecordState[]): Promise<void> {
  writer.undoing = true;
  for (const name of TABLE_NAMES) {
    const records = all.filter(([table]) => table === name);
    await writer.remove(
      name,
      records.flatMap(([, id, record]) => (record ? [] : id)),
    );
    await writer.put(
      name,
      records.flatMap(([, , record]): NewRecord<TableName>[] => (record ? [record] : [])),
    );
  }
}

/** Takes back the last action, or a recent deletion or import. */
export async function undo(writer: Writer, actionId: number): Promise<void> {
  const { db } = writer;
  const [action] = await db.select().from(actions).where(eq(actions.id, actionId));
  if (action?.format !== FORMAT || (action.kept === null && actionId !== (await getRevision(db))))
    throw new ValidationError('tooLateToUndo');
  const stored = await undoRecords(db, actionId);
  await putBack(writer, action.kept === 'imported' ? await sinceImport(writer, stored) : stored);
  await releaseAction(db, actionId);
}
