import { getTableColumns, getTableName } from 'drizzle-orm';
import { integer, sqliteTable, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Format1Event, Format1Row } from '@/files/backup/format1';
import type { Db } from '../database/book';

const common = {
  seq: integer().primaryKey(),
  id: text().notNull(),
  date: text().notNull(),
  note: text().notNull(),
  groupId: text(),
  coversSameDay: integer({ mode: 'boolean' }),
  digits: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
};

const row = {
  ...common,
  type: text().$type<Format1Row['type']>().notNull(),
  amount: integer().notNull(),
  accountId: text().notNull(),
  toAccountId: text(),
  categoryId: text(),
  itemId: text(),
  quantity: integer(),
  unitPrice: integer(),
  discount: integer().notNull(),
  origin: text().$type<Format1Row['origin']>().notNull(),
  refundOf: text(),
};

const event = {
  ...common,
  kind: text().$type<Format1Event['kind']>().notNull(),
  itemId: text().notNull(),
  quantity: integer().notNull(),
  unitCost: integer(),
  inputs: text({ mode: 'json' }).$type<Format1Event['inputs']>(),
  reason: text().$type<Format1Event['reason']>(),
};

/** The two tables of a format 1 database that no later format has. */
export const FORMAT1_TABLES = {
  entries: sqliteTable('entries', row),
  stockEvents: sqliteTable('stockEvents', event),
};

/** The action that put the record in Recently deleted. */
const deletedBy = integer();

/** Where their records wait to become entries, whether they come from a database or a backup. */
export const FORMAT1_WORK = {
  entries: sqliteTable('format1Rows', { ...row, deletedBy }),
  stockEvents: sqliteTable('format1Events', { ...event, deletedBy }),
};

export async function withWorkTables<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  const tables = Object.values(FORMAT1_WORK);
  for (const table of tables) {
    const columns = Object.values<SQLiteColumn>(getTableColumns(table)).map(({ name, primary }) =>
      primary ? `${name} integer primary key` : name,
    );
    await db.rows(`create table ${getTableName(table)} (${columns.join()})`);
    await db.rows(
      `create index ${getTableName(table)}ByGroup on ${getTableName(table)} (groupId) where groupId is not null`,
    );
  }
  const result = await work();
  for (const table of tables) await db.rows(`drop table ${getTableName(table)}`);
  return result;
}
