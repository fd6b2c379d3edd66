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
  },
  () => [check(EXACT_RANGE, withinExactRange('turnover'))],
);

/** The last action, and the deletions and imports of the last 30 days. */
export const actions = sqliteTable('actions', {
  id: integer().primaryKey(),
  day: text().notNull(),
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
