import { getTableName, SQL, sql, type GetColumnData } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Db } from './book';
import { statement, type Param, type Run } from './prepared';
import { listed } from './sql';

// SQLite writes these records as one JSON text. With no JIT, Drizzle takes several times longer to put a select together
// and fill in its records than SQLite takes to find them, and a phone carries each value across on its own.

export type Fields = Record<string, SQLiteColumn | SQL>;

export type Selected<Wanted extends Fields> = {
  [Name in keyof Wanted]: Wanted[Name] extends SQLiteColumn
    ? GetColumnData<Wanted[Name]>
    : Wanted[Name] extends SQL<infer Value>
      ? Value
      : never;
};

/** A field that says whether a condition holds. */
export function whether(condition: SQL): SQL<boolean> {
  return sql<boolean>`json(iif(${condition}, 'true', 'false'))`;
}

function valueOf({ table, name, dataType }: SQLiteColumn): string {
  const column = `${getTableName(table)}."${name}"`;
  if (dataType === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return dataType === 'json' ? `json(${column})` : column;
}

/** Gives one text for `listed`. `rest` is the query from its `from` on. */
export function selectList(fields: Fields, rest: SQL): SQL {
  const [columns, others]: [string[], SQL[]] = [[], []];
  for (const [name, field] of Object.entries(fields))
    if (field instanceof SQL) others.push(sql`, ${sql.raw(`'${name}'`)}, ${field}`);
    else columns.push(`'${name}', ${valueOf(field)}`);
  return sql`select '[' || group_concat(record) || ']' from (select json_object(${sql.raw(columns.join())}${sql.join(others)}) as record ${rest})`;
}

/** The records of an everyday query, whose statement is put together once. */
export function finder<Wanted extends Fields, Places extends Param<unknown>[]>(
  fields: Wanted,
  rest: (...given: Places) => SQL,
): Run<Places, Selected<Wanted>[]> {
  const find = statement((...given: Places) => selectList(fields, rest(...given)));
  return async (db, ...values) => listed(await find(db, ...values));
}

/** The same for a query that is put together each time. */
export async function selected<Wanted extends Fields>(
  db: Db,
  fields: Wanted,
  rest: SQL,
): Promise<Selected<Wanted>[]> {
  return listed(await db.values(selectList(fields, rest)));
}

/** A limit in the statement's text. SQLite prepares a statement again each time that one is bound to it. */
export function limitOf(most: number): SQL {
  return sql.raw(`limit ${most}`);
}
