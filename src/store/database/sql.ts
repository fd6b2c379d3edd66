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

type RowOf<Table extends SQLiteTable> = Table['$inferSelect'];

/** Inserts rows. `onConflict` is the SQL that follows, such as `on conflict do nothing`. */
export type Insert<Row> = (db: Db, rows: readonly Row[], onConflict?: string) => Promise<void>;

const ROWS_AT_ONCE = 2500;

/** `valuesOf` lists every column of a row. With no JIT, naming each is far quicker than a loop over their names. */
export function inserter<Table extends SQLiteTable>(
  table: Table,
  valuesOf: (row: RowOf<Table>) => unknown[],
): Insert<RowOf<Table>> {
  const all = getTableColumns(table);
  const columns = valuesOf(all) as SQLiteColumn[];
  if (new Set(columns).size < Object.keys(all).length)
    throw new Error(`A column of ${getTableName(table)} is left out`);
  // The offset keeps SQLite from merging the two selects, which would parse each row once for every column.
  const source = `insert into ${getTableName(table)} (${columns.map(({ name }) => `"${name}"`).join()})
    select ${columns.map((_, place) => `json_extract(row, '$[${place}]')`).join()}
    from (select jsonb(value) as row from json_each(?) limit -1 offset 0) where true`;
  return async (db, rows, onConflict = '') => {
    for (const part of inParts(rows, ROWS_AT_ONCE))
      await db.send(`${source} ${onConflict}`, [JSON.stringify(part.map(valuesOf))]);
  };
}

const inserters = new WeakMap<SQLiteTable, Insert<Record<string, unknown>>>();

/** For a table that gets too few rows to need an `inserter` of its own. */
export function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly RowOf<Table>[],
  onConflict?: string,
): Promise<void> {
  let insert = inserters.get(table);
  if (!insert) {
    const names = Object.keys(getTableColumns(table));
    inserters.set(table, (insert = inserter<SQLiteTable>(table, (row) => names.map((name) => row[name]))));
  }
  return insert(db, rows, onConflict);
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
