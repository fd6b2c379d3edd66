import { sql } from 'drizzle-orm';
import { ValidationError } from '@/books/errors';
import type { NewRecord } from '@/books/records/tables';
import { neededByDeleted } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { openTags } from '../queries/tags';
import { askIfNameTaken, type NameOf } from './names';

/** Adds or edits a lot or an activity. Its kind cannot change, since its entries carry that. */
export async function saveTag(writer: Writer, tag: NewRecord<'tags'>, nameOf: NameOf): Promise<void> {
  const [before] = await writer.find('tags', [tag.id]);
  const kind = before?.kind ?? tag.kind;
  await writer.put('tags', [{ ...before, ...tag, kind, units: kind === 'lot' ? tag.units : null }]);
  const change = writer.changes.tags.get(tag.id);
  if (change) askIfNameTaken(writer, change, await openTags(writer.db), nameOf);
}

/** Closing a lot charges all that it still holds. */
export function closeTag(writer: Writer, id: string, closed: boolean): Promise<void> {
  return writer.update('tags', id, { closedOn: closed ? writer.today : null });
}

export async function deleteTag(writer: Writer, id: string): Promise<void> {
  const [used] = await writer.db.values(
    sql`select 1 from entries where details->>'$.tag.tagId' = ${id} limit 1`,
  );
  if (used || (await neededByDeleted(writer, id))) throw new ValidationError('tagInUse');
  await writer.remove('tags', [id]);
}
