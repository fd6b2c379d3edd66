import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import { RECORD_SCHEMAS, type TableName } from '@/books/records/tables';
import { toDecimals } from '@/files/backup/decimals';
import type { Book } from '../database/book';
import { STORAGE } from '../database/tables';

// A table's records as a backup spells them, a page at a time.

export type Row = Record<string, unknown>;

/** JSON objects with commas between them. */
export interface Written {
  text: string | Uint8Array;
  length: number;
}

export const PAGE = 1000;

export interface RecordSource {
  table: SQLiteTable;
  schema: z.ZodType;
}

export function recordSource(name: TableName): RecordSource {
  return { table: STORAGE[name].table, schema: RECORD_SCHEMAS[name] };
}

/** The columns that the table really has, so that a database can be copied before it is migrated. */
async function columnsOf(read: Book['read'], table: SQLiteTable): Promise<string[]> {
  const query = sql`select name from pragma_table_info(${getTableName(table)}) where name <> 'search'`;
  return (await read((db) => db.values<[string]>(query))).flat();
}

/** One text for the whole page crosses from SQLite far faster than thousands of values. */
async function* pagesOf(
  read: Book['read'],
  table: SQLiteTable,
  record: SQL,
  only: SQL,
): AsyncGenerator<string> {
  for (let after = 0; ;) {
    const page = sql`select max(place), group_concat(record) from (select rowid as place, ${record} as record
      from ${table} where rowid > ${after} and ${only} order by rowid limit ${PAGE})`;
    const [[last, text] = []] = await read((db) => db.values<[number | null, string | null]>(page));
    if (!last || !text) return;
    after = last;
    yield text;
  }
}

export async function* recordsOf(
  read: Book['read'],
  { table, schema }: RecordSource,
  only: SQL = sql`true`,
): AsyncGenerator<Row[]> {
  const known: Record<string, SQLiteColumn> = getTableColumns(table);
  const names = await columnsOf(read, table);
  if (names.length === 0) return;
  const decoded = names.flatMap((column) =>
    known[column] && ['json', 'boolean'].includes(known[column].dataType) ? known[column] : [],
  );
  const convert = toDecimals(schema);
  const record = sql.raw(`json_object(${names.map((column) => `'${column}', "${column}"`).join()})`);
  for await (const text of pagesOf(read, table, record, only)) {
    yield (JSON.parse(`[${text}]`) as Row[]).map((row) => {
      for (const column of decoded)
        if (row[column.name] !== null) row[column.name] = column.mapFromDriverValue(row[column.name]);
      return convert(row) as Row;
    });
  }
}
