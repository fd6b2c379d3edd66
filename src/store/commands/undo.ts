import { eq } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import { FORMAT } from '@/books/records/currentFormat';
import { TABLE_NAMES, type NewRecord, type RecordState, type TableName } from '@/books/records/tables';
import { inSteps } from '@/books/steps';
import { pausing } from '@/platform/pausing';
import { actions } from '../database/schema';
import { releaseAction, undoRecords } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { getRevision } from '../queries/lookups';
import { sinceImport } from '../sheets/undoImport';
import { withItemsAsTheyAre } from './prices';

/** Makes records what they once were, with their stamps and their places in entry order. Null removes one. */
export async function putBack(writer: Writer, all: readonly RecordState[]): Promise<void> {
  writer.undoing = true;
  const tables = new Map(
    TABLE_NAMES.map((name) => [name, { gone: [] as string[], back: [] as NewRecord<TableName>[] }]),
  );
  await inSteps(all, pausing(), ([name, id, record]) =>
    record ? tables.get(name)?.back.push(record) : tables.get(name)?.gone.push(id),
  );
  for (const [name, { gone, back }] of tables) {
    await writer.remove(name, gone);
    await writer.put(name, back);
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
