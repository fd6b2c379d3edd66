import type { Db } from '../book';

/** What stands before the names of the tables that are being replaced. */
export const OLD = 'old_';

async function namesOf(db: Db, query: string, values: string[] = []): Promise<string[]> {
  return (await db.rows(query, values)).map(([name]) => String(name));
}

/**
 * Gives a database a new set of tables. `fill` moves the rows from the old ones, which stand under the `OLD` prefix
 * until it is done. Any table can change in this way, whichever others refer to it.
 */
export async function replaceSchema(
  db: Db,
  statements: readonly string[],
  fill: () => Promise<void>,
): Promise<void> {
  const all = (type: string): Promise<string[]> =>
    namesOf(db, "select name from sqlite_schema where type = ? and name not like 'sqlite%'", [type]);
  for (const type of ['trigger', 'index'])
    for (const name of await all(type)) await db.rows(`drop ${type} "${name}"`);
  const tables = await all('table');
  for (const name of tables) await db.rows(`alter table "${name}" rename to "${OLD}${name}"`);
  for (const statement of statements) await db.rows(statement);
  await fill();
  for (const name of tables) await db.rows(`drop table "${OLD}${name}"`);
}

/** Copies an old table's rows, in the columns that the new one has too. */
export async function copyRows(db: Db, table: string): Promise<void> {
  const columns = await namesOf(
    db,
    'select name from pragma_table_info(?) intersect select name from pragma_table_info(?)',
    [table, OLD + table],
  );
  const list = columns.map((name) => `"${name}"`).join();
  await db.rows(`insert into "${table}" (${list}) select ${list} from "${OLD}${table}"`);
}
