import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Entry } from '@/books/entries/entry';
import type { Thousandths } from '@/books/numbers/money';
import { isPerson } from '@/books/records/kinds';
import type { TableName } from '@/books/records/tables';
import { PROMISED_IDS } from '../commands/promisedAccounts';
import { each, isOneOf } from '../database/sql';
import { neededByDeleted, type UndoRecord } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { getMemo } from '../queries/lookups';
import { LAYOUT_MEMO } from './choices';
import { movedBy, type Moved } from './moved';
import { balanceChanges, SET_UP_MEMO } from './past';

function addedTo(records: readonly UndoRecord[], ...tables: TableName[]): string[] {
  return records.flatMap(([table, id, before]) => (tables.includes(table) && !before ? id : []));
}

/** What the import added that the owner has used since: its id, with the ids of the import's own entries that stay. */
async function usedSince(
  writer: Writer,
  records: readonly UndoRecord[],
): Promise<{ names: Set<string>; entries: Set<string> }> {
  const { db } = writer;
  const [own, added] = [addedTo(records, 'entries'), addedTo(records, 'categories', 'accounts', 'items')];
  // A refund that she has entered since needs its sale.
  const refunded = await db.values<[string]>(
    sql`select originalId from entries where originalId is not null and ${isOneOf(sql`originalId`, own)} and not ${isOneOf(sql`id`, own)}`,
  );
  const entries = new Set(refunded.flat());
  if (added.length === 0) return { entries, names: new Set() };

  const named = await db.values<[string]>(sql`select atom from entries, json_tree(details)
      where not ${isOneOf(
        sql`entries.id`,
        own.filter((id) => !entries.has(id)),
      )} and key like '%Id' and ${isOneOf(sql`atom`, added)}
    union select atom from items, json_tree(recipe) where recipe is not null and key = 'itemId' and ${isOneOf(sql`atom`, added)}
    union select id from (${PROMISED_IDS}) where ${isOneOf(sql`id`, added)}`);
  const names = new Set(named.flat());
  for (const id of added) if (!names.has(id) && (await neededByDeleted(writer, id))) names.add(id);
  // An item that stays keeps the stock that it came with.
  for (const id of names) entries.add(`${id}-opening`);
  return { entries, names };
}

/** The person whose debt an entry is part of. */
async function personOf(writer: Writer, entry: Entry | undefined): Promise<string | undefined> {
  const ids = entry ? [...(await balanceChanges(writer.db, [entry])).keys()] : [];
  return (await writer.find('accounts', ids)).find(({ kind }) => isPerson(kind))?.id;
}

/** By how much the import moved each opening, but for the entries that stay. */
async function openingsMoved(
  writer: Writer,
  moved: readonly Moved[],
  staying: readonly Entry[],
): Promise<Map<string, Thousandths>> {
  const there = new Set(
    (
      await writer.find(
        'accounts',
        moved.map(({ id }) => id),
      )
    ).map(({ id }) => id),
  );
  const openings = new Map<string, Thousandths>();
  for (const { id, openingBy, entryId } of moved) {
    // Someone who has been merged into another took their opening along.
    const now = there.has(id)
      ? id
      : await personOf(writer, (await writer.find('entries', entryId ? [entryId] : []))[0]);
    if (now && openingBy !== undefined) openings.set(now, (openings.get(now) ?? 0) + openingBy);
  }
  for (const [id, { by }] of await balanceChanges(writer.db, staying))
    if (openings.has(id)) openings.set(id, (openings.get(id) ?? 0) + by);
  return openings;
}

/** The start date goes forward again, as far as the entries that stay allow, unless the owner has set it herself since. */
async function startAfter(
  writer: Writer,
  moved: readonly Moved[],
  going: readonly string[],
  setUp: Day,
): Promise<Day> {
  const { startDate } = writer.profile;
  const [[first, firstLeft] = []] = await writer.db.values<
    (Day | null)[]
  >(sql`select (select min(date) from entries),
    (select date from entries where id not in (select value from ${each(going)}) order by date limit 1)`);
  const byImport = first === startDate || moved.some((one) => one.startDate === startDate);
  return !byImport || setUp <= startDate ? startDate : firstLeft && firstLeft < setUp ? firstLeft : setUp;
}

/** What undoing an import puts back. What the owner has used or changed since stays, and so do her choices for its layout. */
export async function sinceImport(writer: Writer, records: readonly UndoRecord[]): Promise<UndoRecord[]> {
  const [moved, used] = [await movedBy(writer, records), await usedSince(writer, records)];
  const undone = records.filter(([table, id, before]) => {
    if (table === 'memos') return id !== SET_UP_MEMO && !id.startsWith(LAYOUT_MEMO);
    return !before && !(table === 'entries' ? used.entries : used.names).has(id);
  });

  const [startBefore] = records.flatMap(([table, , before]) =>
    table === 'profiles' && before ? before.startDate : [],
  );
  const setUp = (await getMemo(writer.db, SET_UP_MEMO)) ?? startBefore ?? writer.profile.startDate;
  const startDate = await startAfter(writer, moved, addedTo(undone, 'entries'), setUp);
  undone.push(['profiles', writer.profile.id, { ...writer.profile, startDate }]);
  if (startDate >= setUp) undone.push(['memos', SET_UP_MEMO, null]);

  const staying = (await writer.find('entries', [...used.entries])).filter(({ date }) => date < setUp);
  const [openings, going] = [
    await openingsMoved(writer, moved, staying),
    new Set(addedTo(undone, 'accounts')),
  ];
  for (const account of await writer.find(
    'accounts',
    [...openings.keys()].filter((id) => !going.has(id)),
  ))
    undone.push([
      'accounts',
      account.id,
      { ...account, opening: account.opening - (openings.get(account.id) ?? 0) },
    ]);
  return undone;
}
