import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { PlanNumbers } from '@/books/plan/records';

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  product: text().notNull(),
  customers: text().notNull(),
  place: text().notNull(),
  competitors: text().notNull(),
  needs: text().notNull(),
  numbers: text({ mode: 'json' }).$type<PlanNumbers>().notNull(),
  closedOn: text(),
  updatedAt: text().notNull(),
});

export const startupCosts = sqliteTable('startupCosts', {
  id: text().primaryKey(),
  planId: text()
    .notNull()
    .references(() => plans.id),
  label: text().notNull(),
  amount: integer().notNull(),
  order: integer().notNull(),
  entryId: text(),
});

export const forecasts = sqliteTable(
  'forecasts',
  {
    id: text().primaryKey(),
    planId: text()
      .notNull()
      .references(() => plans.id),
    month: text().notNull(),
    expectedIncome: integer().notNull(),
    expectedCosts: integer().notNull(),
  },
  (table) => [uniqueIndex('forecastsByMonth').on(table.month, table.planId)],
);
