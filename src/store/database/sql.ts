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

interface Insert {
  columns: string[];
  source: string;
}

const inserts = new WeakMap<SQLiteTable, Insert>();

function insertInto(table: SQLiteTable): Insert {
  const columns = Object.keys(getTableColumns(table));
  // The offset keeps SQLite from merging the two selects, which would parse each row once for every column.
  const source = `insert into ${getTableName(table)} (${columns.map((name) => `"${name}"`).join()})
    select ${columns.map((_, place) => `json_extract(row, '$[${place}]')`).join()}
    from (select jsonb(value) as row from json_each(?) limit -1 offset 0) where true`;
  inserts.set(table, { columns, source });
  return { columns, source };
}

const ROWS_AT_ONCE = 2500;

/** Inserts rows. `onConflict` is the SQL that follows, such as `on conflict do nothing`. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onConflict = '',
): Promise<void> {
  const { columns, source } = inserts.get(table) ?? insertInto(table);
  const width = columns.length;
  function valuesOf(row: Record<string, unknown>): unknown[] {
    const values = new Array<unknown>(width);
    for (let place = 0; place < width; place += 1) values[place] = row[columns[place] as string];
    return values;
  }
  for (const part of inParts<Record<string, unknown>>(rows, ROWS_AT_ONCE))
    await db.rows(`${source} ${onConflict}`, [JSON.stringify(part.map(valuesOf))]);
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
