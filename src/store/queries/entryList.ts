import { and, eq, sql, type SQL } from 'drizzle-orm';
import { compareDays, FIRST_DAY, LAST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import { asOneRow, WANTED, type EntryRow, type ListedPart } from '@/books/entries/listed';
import { totalOf } from '@/books/numbers/money';
import { flowsOfType } from '@/books/postings/flows';
import type { Role } from '@/books/postings/posting';
import type { EntryType } from '@/books/records/kinds';
import type { Db } from '../database/book';
import { postings } from '../database/schema';
import { limitOf } from '../database/selected';
import { isOneOf, listed } from '../database/sql';
import { selectEntryRows, withNames } from './listedParts';

export interface EntryFilter {
  range?: DayRange;
  types?: readonly EntryType[];
  role?: Role;
  categoryId?: string;
  /** Lists a basket's line for this item, not the whole basket. */
  itemId?: string;
  tagId?: string;
  /** Leaves out what lots bought and sold. */
  outsideLots?: boolean;
  /** Keys of the `flow` totals. */
  flows?: readonly string[];
  /** Only the same day of the week as this day. */
  weekdayOf?: Day;
}

/** A place in the list, which runs from the newest day to the oldest. */
export interface EntryCursor {
  date: Day;
  seq: number;
}

export interface EntryPage {
  rows: ListedPart[];
  next: EntryCursor | null;
}

export const PAGE_SIZE = 50;

/** The flows that a filter lets through; undefined for all. */
export function flowsIn({ types, flows }: EntryFilter): readonly string[] | undefined {
  const ofTypes = types?.flatMap(flowsOfType);
  return flows && ofTypes ? flows.filter((flow) => ofTypes.includes(flow)) : (flows ?? ofTypes);
}

/** Holds for the postings that a filter asks for; undefined if it asks for whole entries. */
export function postingsIn(filter: EntryFilter): SQL | undefined {
  const { role, categoryId, itemId, tagId, outsideLots } = filter;
  const flows = flowsIn(filter);
  return and(
    flows && isOneOf(postings.flow, flows),
    role && eq(postings.role, role),
    categoryId === undefined ? undefined : eq(postings.categoryId, categoryId),
    itemId === undefined ? undefined : eq(postings.itemId, itemId),
    tagId === undefined ? undefined : eq(postings.tagId, tagId),
    outsideLots ? sql`postings.goods is not 'lot'` : undefined,
  );
}

/** Holds for the entries that may have such postings, on any day. */
export function entriesIn({ itemId, weekdayOf }: EntryFilter): SQL | undefined {
  return and(
    itemId === undefined
      ? undefined
      : sql`exists (select 1 from entryItems where itemId = ${itemId} and seq = entries.seq)`,
    weekdayOf === undefined ? undefined : sql`strftime('%w', entries.date) = strftime('%w', ${weekdayOf})`,
  );
}

export function isUnfiltered(filter: EntryFilter): boolean {
  return (filter.range ?? postingsIn(filter) ?? entriesIn(filter)) === undefined;
}

function also(condition: SQL | undefined): SQL | undefined {
  return condition && sql` and ${condition}`;
}

/** Holds for an entry with such a posting. Unlike `exists`, SQLite never turns it into a join over every line. */
export function hasPosting(condition: SQL | undefined): SQL {
  return sql`(select 1 from postings where postings.seq = entries.seq${also(condition)} limit 1)`;
}

/** A row that starts with its entry's place in the list. */
export type Place = [date: Day, seq: number, ...unknown[]];

export function inRange(day: SQL, seq: SQL, range: DayRange | undefined, after: EntryCursor | null): SQL {
  const earlier = after ? sql` and (${day} < ${after.date} or ${seq} < ${after.seq})` : undefined;
  return sql`${day} between ${range?.from ?? FIRST_DAY} and ${after?.date ?? range?.to ?? LAST_DAY}${earlier}`;
}

/** The entries that have a note, of the days for which a condition on `dayNotes` holds. */
export function notedOn(onDay: SQL): SQL {
  return sql`dayNotes cross join entries indexed by entriesWithNote
    on ${onDay} and entries.date = dayNotes.date and entries.search <> ''`;
}

/**
 * Gives as one text the next entries after the cursor that the filter and the condition hold for, and one more if there is one.
 * A condition on `dayNotes` is tried first, a day at a time, until the page is full.
 */
export function selectRows(
  filter: EntryFilter,
  after: EntryCursor | null,
  condition: SQL | undefined,
  { size = PAGE_SIZE, onDay }: { size?: number; onDay?: SQL } = {},
): SQL {
  const day = onDay ? sql`dayNotes.date` : sql`entries.date`;
  const asked = postingsIn(filter);
  const parts = asked
    ? sql`(select group_concat(part) from postings where postings.seq = entries.seq and ${asked})`
    : sql`''`;
  const from = onDay ? notedOn(onDay) : sql`entries`;
  const wanted = sql`select entries.seq as place, ${parts} as parts
    from ${from} where ${inRange(day, sql`entries.seq`, filter.range, after)}${also(entriesIn(filter))}${also(condition)} and ${hasPosting(asked)}
    order by ${day} desc, entries.seq desc ${limitOf(size + 1)}`;
  return selectEntryRows(wanted);
}

function merged<Row extends Place>(found: readonly Row[][]): Row[] {
  const places = [...new Map(found.flat().map((place) => [place[1], place])).values()];
  return places.sort(([day, seq], [otherDay, otherSeq]) => compareDays(otherDay, day) || otherSeq - seq);
}

/** Merges lists of places, each read from an index of its own, into the first of a page. */
export function firstPlaces<Row extends Place>(
  found: readonly Row[][],
  size = PAGE_SIZE,
): { places: Row[]; next: EntryCursor | null } {
  const places = found.length > 1 ? merged(found) : (found[0] ?? []);
  const last = places.length > size ? places[size - 1] : undefined;
  return { places: places.slice(0, size), next: last ? { date: last[0], seq: last[1] } : null };
}

function onlyItem(part: ListedPart, itemId: string | undefined): ListedPart {
  if (itemId === undefined) return part;
  const lines = part.lines.filter((line) => line.itemId === itemId);
  return { ...part, lines, amount: totalOf(lines) };
}

/** With no filter an entry is one row. With one, each part that it asks for is, so that the rows add up to its total. */
export async function pageOf(
  db: Db,
  found: readonly EntryRow[][],
  { itemId }: EntryFilter,
  size?: number,
): Promise<EntryPage> {
  const { places, next } = firstPlaces(found, size);
  const rows = (await withNames(db, places)).flatMap((parts, at) => {
    const wanted = places[at]?.[WANTED];
    if (!wanted) return asOneRow(parts);
    return parts
      .filter(({ part }) => wanted.split(',').includes(String(part)))
      .map((part) => onlyItem(part, itemId));
  });
  return { rows, next };
}

/** A page of entries, the newest first. */
export async function entryPage(
  db: Db,
  filter: EntryFilter,
  after: EntryCursor | null,
  size = PAGE_SIZE,
): Promise<EntryPage> {
  const found = listed<EntryRow>(await db.values(selectRows(filter, after, undefined, { size })));
  return pageOf(db, [found], filter, size);
}
