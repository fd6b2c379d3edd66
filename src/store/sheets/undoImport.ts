import { sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import { concatenated, groupBy } from '@/books/collections';
import type { Entry } from '@/books/entries/entry';
import type { Thousandths } from '@/books/numbers/money';
import { isPerson } from '@/books/records/kinds';
import type { Profile } from '@/books/records/profile';
import type { RecordState, TableName } from '@/books/records/tables';
import { inSteps } from '@/books/steps';
import { pausing } from '@/platform/pausing';
import { PROMISED_IDS } from '../commands/promisedAccounts';
import { each, isOneOf } from '../database/sql';
import { neededByDeleted } from '../database/undoLog';
import type { Writer } from '../database/writer';
import { getMemo } from '../queries/lookups';
import { LAYOUT_MEMO } from './choices';
import { movedBy, type Moved } from './moved';
import { balanceChanges, SET_UP_MEMO } from './past';

/** An import's undo records, by table. */
type Imported = ReadonlyMap<TableName, readonly RecordState[]>;

function addedTo(imported: Imported, ...tables: TableName[]): string[] {
  const records = concatenated(tables.map((table) => imported.get(table) ?? []));
  return records.filter((record) => !record[2]).map((record) => record[1]);
}

/** What the import added that the owner has used since: its id, with the ids of the import's own entries that stay. */
async function usedSince(
  writer: Writer,
  records: Imported,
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
export async function sinceImport(writer: Writer, records: readonly RecordState[]): Promise<RecordState[]> {
  const imported: Imported = groupBy(records, (record) => record[0]);
  const moved = await movedBy(writer, imported.get('memos') ?? []);
  const used = await usedSince(writer, imported);
  const undone: RecordState[] = [];
  await inSteps(records, pausing(), (record) => {
    const [table, id, before] = record;
    const goes =
      table === 'memos'
        ? id !== SET_UP_MEMO && !id.startsWith(LAYOUT_MEMO)
        : !before && !(table === 'entries' ? used.entries : used.names).has(id);
    if (goes) undone.push(record);
  });

  const startBefore = (imported.get('profiles')?.[0]?.[2] as Profile | null | undefined)?.startDate;
  const setUp = (await getMemo(writer.db, SET_UP_MEMO)) ?? startBefore ?? writer.profile.startDate;
  const startDate = await startAfter(
    writer,
    moved,
    addedTo(imported, 'entries').filter((id) => !used.entries.has(id)),
    setUp,
  );
  undone.push(['profiles', writer.profile.id, { ...writer.profile, startDate }]);
  if (startDate >= setUp) undone.push(['memos', SET_UP_MEMO, null]);

  const staying = (await writer.find('entries', [...used.entries])).filter(({ date }) => date < setUp);
  const [openings, going] = [
    await openingsMoved(writer, moved, staying),
    new Set(addedTo(imported, 'accounts').filter((id) => !used.names.has(id))),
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
