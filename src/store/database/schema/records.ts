import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { EntryKind } from '@/books/entries/entry';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import type { Item } from '@/books/records/item';
import type { Profile } from '@/books/records/profile';
import type { Shift } from '@/books/records/shift';
import type { Tag } from '@/books/records/tag';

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
  purpose: text(),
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
    phone: text().notNull().default(''),
    note: text().notNull().default(''),
    creditLimit: integer(),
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
    groupName: text(),
    code: text(),
    pin: integer(),
    priceFrom: text(),
    digits: integer().notNull(),
    archived: integer(flag).notNull(),
    icon: text(),
    colour: text(),
    search: text().notNull(),
  },
  (table) => [
    index('itemsByName').on(table.search, table.id),
    index('itemsPinned')
      .on(table.search, table.id)
      .where(sql`pin is not null`),
    index('itemsByGroup')
      .on(table.groupName, table.search, table.id)
      .where(sql`groupName is not null`),
    index('itemsByCode')
      .on(table.code)
      .where(sql`code is not null`),
  ],
);

export const tags = sqliteTable('tags', {
  id: text().primaryKey(),
  kind: text().$type<Tag['kind']>().notNull(),
  name: text().notNull(),
  units: integer(),
  closedOn: text(),
  digits: integer().notNull(),
  icon: text(),
  colour: text(),
});

export const HAS_DUE_DATE = sql`details->>'dueDate' is not null`;

// `seq` is the rowid, so each index ends in entry order.
export const entries = sqliteTable(
  'entries',
  {
    seq: integer().primaryKey(),
    id: text().notNull().unique(),
    kind: text().$type<EntryKind>().notNull(),
    date: text().notNull(),
    note: text().notNull(),
    /** The fields of its own kind. */
    details: text(json).$type<object>().notNull(),
    digits: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    // The rest is copied from the entry, to find it by.
    /** See `statedAmount`. */
    amount: integer(),
    originalId: text().references((): AnySQLiteColumn => entries.id),
    /** `searchKey` of the note. */
    search: text().notNull(),
    /** See `isSimple`. */
    simple: integer(flag).notNull(),
  },
  (table) => [
    index('entriesByDate').on(table.date),
    // With the note in it, a search reads no entry that does not match.
    index('entriesWithNote')
      .on(table.date, table.seq, table.search)
      .where(sql`search <> ''`),
    index('entriesByOriginal')
      .on(table.originalId)
      .where(sql`originalId is not null`),
    index('entriesDayTotals')
      .on(table.date)
      .where(sql`kind = 'dayTotal'`),
    index('entriesCounts')
      .on(table.date)
      .where(sql`kind = 'count'`),
    index('entriesShelfValues')
      .on(table.date)
      .where(sql`kind = 'shelfValue'`),
    index('entriesWithDueDate')
      .on(sql`details->>'accountId'`)
      .where(HAS_DUE_DATE),
    index('entriesSales')
      .on(table.seq)
      .where(sql`kind = 'sale'`),
    index('entriesNotSimple')
      .on(table.seq)
      .where(sql`not simple`),
    index('entriesBatches')
      .on(table.seq)
      .where(sql`kind = 'batch'`),
  ],
);

export const memos = sqliteTable('memos', {
  id: text().primaryKey(),
  value: text().notNull(),
});

export const shifts = sqliteTable('shifts', {
  id: text().primaryKey(),
  lentAt: text().notNull(),
  afterSeq: integer().notNull(),
  lastSeq: integer().notNull(),
  lastAt: text().notNull(),
  lastDay: text().notNull(),
  prices: text(json).$type<Shift['prices']>().notNull(),
  undone: text(json).$type<Shift['undone']>().notNull(),
});
