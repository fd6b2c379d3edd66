import { check, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { EXACT_RANGE, withinExactRange } from './derived';

/** A single row. */
export const state = sqliteTable(
  'state',
  {
    id: integer().primaryKey(),
    /** The last place given in entry order. A deleted record keeps its place, in case it comes back. */
    lastSeq: integer().notNull(),
    /** Rises by one with every action, and is that action's id. */
    revision: integer().notNull(),
    /** All amounts and opening balances added up, whatever their sign: no money total can be larger. */
    turnover: integer().notNull(),
    /** The revision at which the whole book was last replaced. */
    base: integer().notNull().default(0),
    /** The day of the last action, and on how many days there have been actions. */
    lastDay: text().notNull().default(''),
    daysUsed: integer().notNull().default(0),
  },
  () => [check(EXACT_RANGE, withinExactRange('turnover'))],
);

/** The last action, those that are not yet in the change log, and recent deletions and imports. */
export const actions = sqliteTable('actions', {
  id: integer().primaryKey(),
  day: text().notNull(),
  /** The book's count on that day. */
  daysUsed: integer().notNull().default(0),
  kept: text().$type<'deleted' | 'imported'>(),
  /** The format of its undo records. A migration brings them up to date. */
  format: integer().notNull(),
});

/** What undoes an action, some hundreds of records to a part: a JSON list of `[table, id, record before]`. */
export const undoParts = sqliteTable(
  'undoParts',
  {
    actionId: integer()
      .notNull()
      .references(() => actions.id, { onDelete: 'cascade' }),
    part: integer().notNull(),
    records: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.actionId, table.part] })],
);
