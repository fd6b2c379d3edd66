import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { inParts } from '@/books/steps';
import type { Db } from './book';
import type { Param } from './prepared';

// Lists go to SQLite as one JSON value. The statement is then the same for any length, so it is prepared
// once, and a phone or browser binds one value in place of thousands.

type List<Value> = Iterable<Value> | Param<unknown>;

/** A table with a `value` column, one row for each of the values. */
export function each(values: List<unknown>): SQL {
  return sql`json_each(${Symbol.iterator in values ? JSON.stringify([...values]) : values})`;
}

export function isOneOf(column: SQLWrapper, values: List<string | number>): SQL {
  return sql`${column} in (select value from ${each(values)})`;
}

/** Inserts rows. `onConflict` is the SQL that follows, such as `on conflict do nothing`. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onConflict = '',
): Promise<void> {
  const names = Object.keys(getTableColumns(table));
  // Each row is parsed once, not once for each of its columns.
  const source = `with part as materialized (select jsonb(value) as row from json_each(?))
    insert into ${getTableName(table)} (${names.map((name) => `"${name}"`).join()})
    select ${names.map((_, place) => `json_extract(row, '$[${place}]')`).join()} from part where true ${onConflict}`;
  for (const part of inParts<Record<string, unknown>>(rows))
    await db.rows(source, [JSON.stringify(part.map((row) => names.map((name) => row[name])))]);
}

/** The `onConflict` that gives a row with the same key all the other values. */
export function replacing(table: SQLiteTable, key: string): string {
  const others = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([name, column]) => name !== key && !column.primary,
  );
  return `on conflict (${key}) do update set ${others.map(([name]) => `"${name}" = excluded."${name}"`).join()}`;
}

/** The rows of a query that gives them as one `json_group_array`, which is far quicker to read than many small rows. */
export function listed<Row>(found: [string][]): Row[] {
  return JSON.parse(found[0]?.[0] ?? '[]') as Row[];
}
