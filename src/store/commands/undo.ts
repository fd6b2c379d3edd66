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
import { sinceImport } from '../sheets/undoImport';
import { withItemsAsTheyAre } from './prices';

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
  const since = action.kept && { imported: sinceImport, deleted: withItemsAsTheyAre }[action.kept];
  await putBack(writer, since ? await since(writer, stored) : stored);
  await releaseAction(db, actionId);
}
