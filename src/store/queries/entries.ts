import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import { isRefund, type Entry, type EntryKind, type Refund } from '@/books/entries/entry';
import type { Db } from '../database/book';
import { statement, type Param, type Run } from '../database/prepared';
import { entries } from '../database/schema';
import { isOneOf, listed } from '../database/sql';

// SQLite writes the entries as one JSON text, which is several times quicker to read than a row for each.
const ENTRY = sql`rtrim(json_object('id', id, 'kind', kind, 'date', date, 'note', note, 'createdAt', createdAt,
  'updatedAt', updatedAt, 'digits', digits, 'seq', seq), '}') || ',' || substr(details, 2)`;

function selectEntries(condition: SQL = sql`true`): SQL {
  return sql`select '[' || group_concat(entry) || ']' from (select ${ENTRY} as entry from entries where ${condition} order by seq)`;
}

/** The entries in entry order. */
export async function entriesWhere(db: Db, condition: SQL | undefined): Promise<Entry[]> {
  return listed(await db.values(selectEntries(condition)));
}

/** The same for everyday actions, whose statement is put together once. */
export function entryFinder<Places extends Param<unknown>[]>(
  condition: (...given: Places) => SQL,
): Run<Places, Entry[]> {
  const find = statement((...given: Places) => selectEntries(condition(...given)));
  return async (db, ...values) => listed(await find(db, ...values));
}

const byIds = entryFinder((ids: Param<Iterable<string>>) => isOneOf(entries.id, ids));

export async function getEntries(db: Db, ids: readonly string[]): Promise<Entry[]> {
  return ids.length === 0 ? [] : byIds(db, ids);
}

export async function getEntry(db: Db, id: string): Promise<Entry | null> {
  return (await getEntries(db, [id]))[0] ?? null;
}

const byOriginals = entryFinder((ids: Param<Iterable<string>>) => isOneOf(entries.originalId, ids));

export async function refundsOf(db: Db, originalIds: readonly string[]): Promise<Refund[]> {
  return originalIds.length === 0 ? [] : (await byOriginals(db, originalIds)).filter(isRefund);
}

/** Gives the entry that a refund takes back, and nothing for any other entry. */
export type Originals = (entry: Entry) => Entry | undefined;

export async function originalsOf(db: Db, some: readonly Entry[]): Promise<Originals> {
  const found = await getEntries(
    db,
    some.filter(isRefund).map(({ originalId }) => originalId),
  );
  const byId = new Map(found.map((entry) => [entry.id, entry]));
  return (entry) => (isRefund(entry) ? byId.get(entry.originalId) : undefined);
}

/** An item's entries of one kind. */
export function itemEntries(db: Db, itemId: string, kind: EntryKind): Promise<Entry[]> {
  return entriesWhere(
    db,
    and(eq(entries.kind, kind), sql`seq in (select seq from entryItems where itemId = ${itemId})`),
  );
}

export async function hasEntriesOn(db: Db, day: Day): Promise<boolean> {
  return (await db.values(sql`select 1 from entries where date = ${day} limit 1`)).length > 0;
}
