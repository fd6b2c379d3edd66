import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { ONE } from '@/books/numbers/money';
import { decimalFieldsOf, toDecimals } from '@/files/backup/decimals';
import type { Book } from '../database/book';
import { RECORDS, type TableName } from '../database/tables';

// A table's records as a backup spells them, a page at a time.

export type Row = Record<string, unknown>;

/** JSON objects with commas between them. */
export interface Written {
  text: string;
  length: number;
}

export const PAGE = 1000;

/** The columns that the table really has, so that a database can be copied before it is migrated. */
async function columnsOf(read: Book['read'], name: TableName): Promise<string[]> {
  const query = sql`select name from pragma_table_info(${getTableName(RECORDS[name].table)}) where name <> 'search'`;
  return (await read((db) => db.values<[string]>(query))).flat();
}

/** One text for the whole page crosses from SQLite far faster than thousands of values. */
async function* pagesOf(
  read: Book['read'],
  name: TableName,
  record: string,
  only: SQL,
): AsyncGenerator<Written> {
  for (let after = 0; ;) {
    const page = sql`select max(place), count(*), group_concat(record) from (select rowid as place, ${sql.raw(record)} as record
      from ${RECORDS[name].table} where rowid > ${after} and ${only} order by rowid limit ${PAGE})`;
    const [[last, length, text] = []] = await read((db) =>
      db.values<[number | null, number, string | null]>(page),
    );
    if (!last || !length || !text) return;
    after = last;
    yield { text, length };
  }
}

export async function* recordsOf(
  read: Book['read'],
  name: TableName,
  only: SQL = sql`true`,
): AsyncGenerator<Row[]> {
  const { table, schema } = RECORDS[name];
  const known: Record<string, SQLiteColumn> = getTableColumns(table);
  const names = await columnsOf(read, name);
  if (names.length === 0) return;
  const decoded = names.flatMap((column) =>
    known[column] && ['json', 'boolean'].includes(known[column].dataType) ? known[column] : [],
  );
  const convert = toDecimals(schema);
  const record = `json_object(${names.map((column) => `'${column}', "${column}"`).join()})`;
  for await (const { text } of pagesOf(read, name, record, only)) {
    const rows = JSON.parse(`[${text}]`) as Row[];
    for (const row of rows) {
      for (const column of decoded)
        if (row[column.name] !== null) row[column.name] = column.mapFromDriverValue(row[column.name]);
      convert(row);
    }
    yield rows;
  }
}

/** Further fields of an entry that are left out while they hold what reading would give them anyway. */
const USUAL: Record<string, string> = {
  toAccountId: 'null',
  discount: '0',
  origin: "'transaction'",
  groupId: 'null',
  refundOf: 'null',
  coversSameDay: 'null',
};
const PAYMENT = `'payment', iif(accountId in (select id from accounts where kind = 'wallet'), 'cash', 'credit')`;

/** Entries are most of a book, so SQLite writes their final text: parsing it to write it again takes three times as long. */
export async function* entriesOf(
  read: Book['read'],
  which: 'transactions' | 'transfers',
): AsyncGenerator<Written> {
  const { table, schema } = RECORDS.entries;
  const known: Record<string, SQLiteColumn> = getTableColumns(table);
  const decimals = decimalFieldsOf(schema);
  function spelled(column: string): string {
    // SQLite prints at least 15 digits, which is all that an amount can have.
    if (decimals.includes(column))
      return `iif("${column}" % ${ONE}, "${column}" / ${ONE}.0, "${column}" / ${ONE})`;
    if (known[column]?.dataType === 'boolean')
      return `json(iif("${column}" is null, 'null', iif("${column}", 'true', 'false')))`;
    return `"${column}"`;
  }

  const names = await columnsOf(read, 'entries');
  const always = names.filter((column) => !USUAL[column]).map((column) => `'${column}', ${spelled(column)}`);
  if (which === 'transactions') always.push(PAYMENT);
  const unusual = names
    .filter((column) => USUAL[column])
    .map(
      (column) =>
        `iif("${column}" is ${USUAL[column]}, '', ',"${column}":' || json_quote(${spelled(column)}))`,
    );
  const record = `concat(${[`rtrim(json_object(${always.join()}), '}')`, ...unusual, "'}'"].join()})`;
  yield* pagesOf(
    read,
    'entries',
    record,
    which === 'transfers' ? sql`type = 'transfer'` : sql`type <> 'transfer'`,
  );
}
