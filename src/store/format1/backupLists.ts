import { sql } from 'drizzle-orm';
import { format1EventSchema, format1RowSchema } from '@/files/backup/format1';
import type { List } from '../backup/entryLists';
import { recordsOf } from '../backup/pages';
import type { Book } from '../database/book';
import { FORMAT1_TABLES } from './tables';

/** The entries of a format 1 database as a format 1 backup has them, for the copy that is made before it is migrated. */
export function format1Lists(read: Book['read']): List[] {
  const rows = { table: FORMAT1_TABLES.entries, schema: format1RowSchema };
  return [
    ['stockEvents', recordsOf(read, { table: FORMAT1_TABLES.stockEvents, schema: format1EventSchema })],
    ['transactions', recordsOf(read, rows, sql`type <> 'transfer'`)],
    ['transfers', recordsOf(read, rows, sql`type = 'transfer'`)],
    ['movements', []],
  ];
}
