import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { statedAmount } from '@/books/entries/amounts';
import { isRefund, isSimple, type Entry } from '@/books/entries/entry';
import { TABLE_NAMES, type RecordOf, type TableName } from '@/books/records/tables';
import { searchKey } from '@/books/search';
import { insertEntries } from './inserts';
import {
  accounts,
  categories,
  entries,
  forecasts,
  items,
  memos,
  orders,
  plans,
  profiles,
  repeats,
  shifts,
  startupCosts,
  tags,
} from './schema';
import type { Insert } from './sql';

export type StoredRow = { id: string } & Record<string, unknown>;

interface Storage {
  table: SQLiteTable & { id: SQLiteColumn };
  /** Where a row is not simply its record. */
  toRow?(record: never): StoredRow;
  fromRow?(row: never): unknown;
  insert?: Insert<never>;
}

function withSearch(record: StoredRow & { name: string }): StoredRow {
  return { ...record, search: searchKey(record.name) };
}

type EntryColumns = typeof entries.$inferSelect;

function entryToRow(entry: Entry): EntryColumns {
  const { seq, id, kind, date, note, digits, createdAt, updatedAt, ...details } = entry;
  return {
    seq,
    id,
    kind,
    date,
    note,
    digits,
    createdAt,
    updatedAt,
    details,
    amount: statedAmount(entry),
    originalId: isRefund(entry) ? entry.originalId : null,
    search: note && searchKey(note),
    simple: isSimple(entry),
  };
}

export function entryFromRow({
  seq,
  id,
  kind,
  date,
  note,
  digits,
  createdAt,
  updatedAt,
  details,
}: EntryColumns): Entry {
  return { ...details, seq, id, kind, date, note, digits, createdAt, updatedAt } as Entry;
}

/** How each kind of record is stored. */
export const STORAGE: Record<TableName, Storage> = {
  profiles: { table: profiles },
  categories: { table: categories },
  accounts: { table: accounts, toRow: withSearch },
  items: { table: items, toRow: withSearch },
  tags: { table: tags },
  orders: { table: orders },
  repeats: { table: repeats },
  entries: { table: entries, toRow: entryToRow, fromRow: entryFromRow, insert: insertEntries },
  plans: { table: plans },
  startupCosts: { table: startupCosts },
  forecasts: { table: forecasts },
  memos: { table: memos },
  shifts: { table: shifts },
};

export interface Change<Name extends TableName> {
  id: string;
  before: RecordOf<Name> | null;
  after: RecordOf<Name> | null;
}

/** What an action has done so far, by table and id. */
export type Changes = { [Name in TableName]: Map<string, Change<Name>> };

export function noChanges(): Changes {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()])) as Changes;
}
