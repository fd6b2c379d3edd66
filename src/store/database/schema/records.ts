import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Account, Category, Entry, Item, Profile, StockEvent } from '@/books/records/records';

const flag = { mode: 'boolean' } as const;
const json = { mode: 'json' } as const;

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  name: text().notNull(),
  activityType: text().notNull(),
  currency: text().notNull(),
  startDate: text().notNull(),
  language: text().notNull(),
  modules: text(json).$type<Profile['modules']>().notNull(),
  askQuantity: integer(flag).notNull(),
  defaultType: text().$type<Profile['defaultType']>().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  type: text().$type<Category['type']>().notNull(),
  label: text().notNull(),
  order: integer().notNull(),
  archived: integer(flag).notNull(),
  preset: text(),
  icon: text(),
  colour: text(),
});

export const accounts = sqliteTable(
  'accounts',
  {
    id: text().primaryKey(),
    kind: text().$type<Account['kind']>().notNull(),
    name: text().notNull(),
    opening: integer().notNull(),
    openingDate: text(),
    terms: text(json).$type<Account['terms']>(),
    archived: integer(flag).notNull(),
    preset: text(),
    icon: text(),
    colour: text(),
    /** `searchKey` of the name, for searching and sorting. */
    search: text().notNull(),
  },
  (table) => [index('accountsByKind').on(table.kind, table.search)],
);

export const items = sqliteTable(
  'items',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text().$type<Item['kind']>().notNull(),
    unit: text().notNull(),
    unitCost: integer().notNull(),
    salePrice: integer(),
    reorderLevel: integer(),
    purchaseDate: text(),
    usefulLifeMonths: integer(),
    pack: text(json).$type<Item['pack']>(),
    recipe: text(json).$type<Item['recipe']>(),
    digits: integer().notNull(),
    archived: integer(flag).notNull(),
    icon: text(),
    colour: text(),
    search: text().notNull(),
  },
  (table) => [index('itemsByName').on(table.search, table.id)],
);

// `seq` is the rowid of entries and stock events, so each of their indexes ends in entry order.
export const entries = sqliteTable(
  'entries',
  {
    seq: integer().primaryKey(),
    id: text().notNull().unique(),
    type: text().$type<Entry['type']>().notNull(),
    date: text().notNull(),
    amount: integer().notNull(),
    accountId: text()
      .notNull()
      .references(() => accounts.id),
    toAccountId: text().references(() => accounts.id),
    categoryId: text().references(() => categories.id),
    itemId: text().references(() => items.id),
    quantity: integer(),
    unitPrice: integer(),
    discount: integer().notNull(),
    note: text().notNull(),
    origin: text().$type<Entry['origin']>().notNull(),
    groupId: text(),
    refundOf: text().references((): AnySQLiteColumn => entries.id),
    coversSameDay: integer(flag),
    digits: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    /** `searchKey` of the note. */
    search: text().notNull(),
  },
  (table) => [
    // With the note in it, a search reads no entry that does not match.
    index('entriesByDate').on(table.date, table.seq, table.search),
    index('entriesByAccount').on(table.accountId, table.date),
    index('entriesByDestination')
      .on(table.toAccountId, table.date)
      .where(sql`toAccountId is not null`),
    index('entriesByItem')
      .on(table.itemId)
      .where(sql`itemId is not null`),
    index('entriesByGroup')
      .on(table.groupId)
      .where(sql`groupId is not null`),
    index('entriesByRefunded')
      .on(table.refundOf)
      .where(sql`refundOf is not null`),
  ],
);

export const stockEvents = sqliteTable(
  'stockEvents',
  {
    seq: integer().primaryKey(),
    id: text().notNull().unique(),
    kind: text().$type<StockEvent['kind']>().notNull(),
    itemId: text()
      .notNull()
      .references(() => items.id),
    date: text().notNull(),
    quantity: integer().notNull(),
    unitCost: integer(),
    inputs: text(json).$type<StockEvent['inputs']>(),
    reason: text().$type<StockEvent['reason']>(),
    note: text().notNull(),
    groupId: text(),
    coversSameDay: integer(flag),
    digits: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('stockEventsByDate').on(table.date),
    index('stockEventsByItem').on(table.itemId),
    index('stockEventsByGroup')
      .on(table.groupId)
      .where(sql`groupId is not null`),
  ],
);

export const memos = sqliteTable('memos', {
  id: text().primaryKey(),
  value: text().notNull(),
});
