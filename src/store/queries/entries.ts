import { and, asc, eq, sql, type SQL } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import { isRefund, type Entry, type EntryKind, type Refund } from '@/books/entries/entry';
import type { Db } from '../database/book';
import { prepared, type Param } from '../database/prepared';
import { entries } from '../database/schema';
import { isOneOf } from '../database/sql';
import { entryFromRow } from '../database/tables';

export async function entriesWhere(db: Db, condition: SQL | undefined): Promise<Entry[]> {
  return (await db.select().from(entries).where(condition).orderBy(asc(entries.seq))).map(entryFromRow);
}

const byIds = prepared((db, ids: Param<Iterable<string>>) =>
  db.select().from(entries).where(isOneOf(entries.id, ids)),
);

export async function getEntries(db: Db, ids: readonly string[]): Promise<Entry[]> {
  return ids.length === 0 ? [] : (await byIds(db, ids)).map(entryFromRow);
}

export async function getEntry(db: Db, id: string): Promise<Entry | null> {
  return (await getEntries(db, [id]))[0] ?? null;
}

const byOriginals = prepared((db, ids: Param<Iterable<string>>) =>
  db.select().from(entries).where(isOneOf(entries.originalId, ids)).orderBy(asc(entries.seq)),
);

export async function refundsOf(db: Db, originalIds: readonly string[]): Promise<Refund[]> {
  return originalIds.length === 0
    ? []
    : (await byOriginals(db, originalIds)).map(entryFromRow).filter(isRefund);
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
