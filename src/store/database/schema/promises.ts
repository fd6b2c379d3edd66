import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DueKind } from '@/books/promises/dues';
import type { OrderLine } from '@/books/promises/order';
import type { Rhythm } from '@/books/promises/repeat';
import { accounts, categories } from './';

const json = { mode: 'json' } as const;

export const orders = sqliteTable(
  'orders',
  {
    id: text().primaryKey(),
    number: integer().notNull(),
    customerId: text()
      .notNull()
      .references(() => accounts.id),
    description: text().notNull(),
    lines: text(json).$type<OrderLine[]>().notNull(),
    price: integer().notNull(),
    placedOn: text().notNull(),
    dueDate: text().notNull(),
    note: text().notNull(),
    cancelledOn: text(),
    tagId: text(),
    digits: integer().notNull(),
  },
  (table) => [
    index('ordersByNumber').on(table.number, table.id),
    index('ordersByCustomer').on(table.customerId),
  ],
);

export const repeats = sqliteTable('repeats', {
  id: text().primaryKey(),
  name: text().notNull(),
  categoryId: text().references(() => categories.id),
  toAccountId: text().references(() => accounts.id),
  amount: integer().notNull(),
  walletId: text()
    .notNull()
    .references(() => accounts.id),
  every: text().$type<Rhythm>().notNull(),
  firstDay: text().notNull(),
  skipped: text(json).$type<string[]>().notNull(),
  tagId: text(),
});

// The rest is worked out from the records by the write path, and again by `rebuild`.

/** What is still to be delivered, collected, paid or handed back, and on which day. */
export const dues = sqliteTable(
  'dues',
  {
    subjectId: text().notNull(),
    date: text().notNull(),
    kind: text().$type<DueKind>().notNull(),
    amount: integer().notNull(),
    deposited: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectId, table.date] }),
    index('duesByDate').on(table.date, table.subjectId),
  ],
);

/** The running totals of `dues`, up to and with each day, so that Home reads one row. */
export const dueTotals = sqliteTable('dueTotals', {
  date: text().primaryKey(),
  count: integer().notNull(),
  comingIn: integer().notNull(),
  goingOut: integer().notNull(),
});

/** Which of a repeating payment's days are unpaid: see `Unpaid`. */
export const unpaidRepeats = sqliteTable('unpaidRepeats', {
  repeatId: text().primaryKey(),
  missed: text(json).$type<number[]>().notNull(),
  next: integer().notNull(),
});
