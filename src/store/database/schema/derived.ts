import { sql, type SQL } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Grain, Measure } from '@/books/figures/totals';
import { MAX_EXACT } from '@/books/numbers/money';
import type { GoodsLine, Posting, Role } from '@/books/postings/posting';
import type { AccountKind } from '@/books/records/kinds';
import type { Effect, MovementKind } from '@/books/stock/movement';
import { accounts, categories, items, tags } from './';

// Everything here is worked out from the records by the write path, and again by `rebuild`.

export const EXACT_RANGE = 'exactRange';

export function withinExactRange(...columns: string[]): SQL {
  return sql.raw(columns.map((column) => `abs(${column}) <= ${MAX_EXACT}`).join(' and '));
}

export const totals = sqliteTable(
  'totals',
  {
    measure: text().$type<Measure>().notNull(),
    grain: text().$type<Grain>().notNull(),
    period: text().notNull(),
    key: text().notNull(),
    amount: integer().notNull(),
    count: integer().notNull(),
    quantity: integer().notNull(),
    cost: integer().notNull(),
    shelfQuantity: integer().notNull(),
    shelfValue: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.measure, table.grain, table.period, table.key] }),
    check(EXACT_RANGE, withinExactRange('quantity', 'cost', 'shelfQuantity', 'shelfValue')),
  ],
);

/** Holds for the postings that depend on the rest of an account's history. */
export const ADJUSTS_BALANCE = sql`role in ('writeOff', 'recovery', 'closing')`;

export const postings = sqliteTable(
  'postings',
  {
    seq: integer().notNull(),
    part: integer().notNull(),
    leg: integer().notNull(),
    date: text().notNull(),
    role: text().$type<Role>().notNull(),
    flow: text().notNull(),
    kind: text().$type<Posting['kind']>().notNull(),
    accountId: text().references(() => accounts.id),
    categoryId: text().references(() => categories.id),
    itemId: text(),
    quantity: integer(),
    goods: text().$type<GoodsLine>(),
    tagId: text().references(() => tags.id),
    amount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.seq, table.part, table.leg] }),
    index('postingsByAccount')
      .on(table.accountId, table.date)
      .where(sql`accountId is not null`),
    index('postingsByTag')
      .on(table.tagId, table.date)
      .where(sql`tagId is not null`),
    index('postingsOfEquipment')
      .on(table.itemId)
      .where(sql`goods = 'equipment'`),
    index('postingsAdjusted').on(table.accountId).where(ADJUSTS_BALANCE),
  ],
);

/** Which entries name each item. */
export const entryItems = sqliteTable(
  'entryItems',
  {
    itemId: text()
      .notNull()
      .references(() => items.id),
    seq: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.seq] })],
);

/** One row for every account. */
export const balances = sqliteTable(
  'balances',
  {
    accountId: text().primaryKey(),
    kind: text().$type<AccountKind>().notNull(),
    balance: integer().notNull(),
  },
  (table) => [index('balancesByKind').on(table.kind, table.balance, table.accountId)],
);

/** Holds for the movements that tell the books what is on the shelf: those of `STOCKING`. */
export const STOCKS_SHELF = sql`kind in ('opening', 'purchase', 'make', 'count')`;

export const movements = sqliteTable(
  'movements',
  {
    itemId: text().notNull(),
    seq: integer().notNull(),
    step: integer().notNull(),
    date: text().notNull(),
    kind: text().$type<MovementKind>().notNull(),
    effect: text().$type<Effect>().notNull(),
    delta: integer().notNull(),
    valueDelta: integer().notNull(),
    about: integer(),
    leftAs: text().$type<Effect>(),
    unknownCost: integer().notNull(),
    proceeds: integer().notNull(),
    soldAs: text(),
    tagId: text(),
    quantity: integer().notNull(),
    value: integer().notNull(),
    costValue: integer().notNull(),
    costQuantity: integer().notNull(),
    countSeq: integer().notNull(),
    uncosted: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.seq, table.step] }),
    index('movementsByDate').on(table.itemId, table.date),
    index('movementsByRecord')
      .on(table.about)
      .where(sql`about is not null`),
    index('movementsByTag')
      .on(table.tagId, table.date)
      .where(sql`tagId is not null`),
    index('movementsCountedFor')
      .on(table.tagId, table.date)
      .where(sql`tagId is not null and kind = 'count'`),
    index('movementsCounted')
      .on(table.itemId, table.date)
      .where(sql`kind = 'count'`),
    index('movementsStocking').on(table.itemId, table.date, table.seq).where(STOCKS_SHELF),
    index('movementsShort')
      .on(table.itemId, table.date)
      .where(sql`kind in ('shortfall', 'cover')`),
  ],
);

/** One row for every item: where its last movement left it. */
export const stockLevels = sqliteTable('stockLevels', {
  itemId: text().primaryKey(),
  quantity: integer().notNull(),
  value: integer().notNull(),
  costValue: integer().notNull(),
  costQuantity: integer().notNull(),
});

/** Each day's notes as one text. A search looks here first, and opens only the days that have its words. */
export const dayNotes = sqliteTable('dayNotes', {
  date: text().primaryKey(),
  search: text().notNull(),
});
