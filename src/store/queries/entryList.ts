import { and, between, eq, or, sql, type SQL } from 'drizzle-orm';
import { FIRST_DAY, LAST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import { flowEnds } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import { isIncome, isOutflow, type EntryType, type Origin } from '@/books/records/kinds';
import type { Account, Category, Entry, Item } from '@/books/records/records';
import type { Db } from '../database/book';
import { prepared, type Param } from '../database/prepared';
import { accounts, entries, items } from '../database/schema';
import { isOneOf } from '../database/sql';
import { listCategories } from './lookups';

export interface EntryFilter {
  range?: DayRange;
  types?: readonly EntryType[];
  origin?: Origin;
  categoryId?: string;
  /** Lists a basket's line for this item, not the whole basket. */
  itemId?: string;
  /** On either side of a transfer. */
  accountId?: string;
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
  rows: ListedEntry[];
  next: EntryCursor | null;
}

type Looks = 'icon' | 'colour';
export type ListedAccount = Pick<Account, 'id' | 'kind' | 'name' | 'preset' | Looks>;

const LINE_FIELDS = [
  ...(['id', 'seq', 'type', 'date', 'accountId', 'toAccountId', 'categoryId'] as const),
  ...(['itemId', 'quantity', 'note', 'origin', 'groupId'] as const),
];

export type EntryLine = Pick<Entry, (typeof LINE_FIELDS)[number]> & {
  /** The whole basket's. */
  amount: Thousandths;
  /** How many lines the basket has. */
  lines: number;
};

/** An entry with all that its row shows. */
export type ListedEntry = EntryLine & Names;

interface Names {
  account: ListedAccount;
  toAccount?: ListedAccount;
  category?: Pick<Category, 'type' | 'label' | 'preset' | Looks>;
  item?: Pick<Item, 'kind' | 'name' | 'unit' | Looks>;
}

export const PAGE_SIZE = 50;

const LINE = sql.raw(LINE_FIELDS.map((field) => `'${field}', entries.${field}`).join());
const SAME_BASKET = sql`entries line where line.groupId = entries.groupId and line.type = entries.type`;

/** What an entry's row shows: its own amount, or its whole basket's. */
export const SHOWN_AMOUNT: SQL<number> = sql`iif(entries.groupId is null, entries.amount, (select sum(line.amount) from ${SAME_BASKET}))`;

/** Keeps one line of each basket. */
export const FIRST_LINE: SQL = sql`(entries.groupId is null or not exists (select 1 from ${SAME_BASKET} and line.seq < entries.seq))`;

function inFlow(key: string): SQL {
  const [from, to] = flowEnds(key);
  const ofKind = (column: SQL, kind: string): SQL =>
    sql`(select kind from accounts where id = ${column}) = ${kind}`;
  const account = sql`entries.accountId`;
  if (isIncome(from)) return sql`entries.type = ${from} and ${ofKind(account, to)}`;
  if (isOutflow(to)) return sql`entries.type = ${to} and ${ofKind(account, from)}`;
  return sql`entries.type = 'transfer' and ${ofKind(account, from)} and ${ofKind(sql`entries.toAccountId`, to)}`;
}

export function matches({
  range,
  types,
  origin,
  categoryId,
  itemId,
  accountId,
  flows,
  weekdayOf,
}: EntryFilter): SQL | undefined {
  return and(
    range && between(entries.date, range.from, range.to),
    types && isOneOf(entries.type, types),
    origin && eq(entries.origin, origin),
    categoryId === undefined ? undefined : eq(entries.categoryId, categoryId),
    itemId === undefined ? undefined : eq(entries.itemId, itemId),
    accountId === undefined
      ? undefined
      : or(eq(entries.accountId, accountId), eq(entries.toAccountId, accountId)),
    flows && or(...flows.map((key) => sql`(${inFlow(key)})`)),
    weekdayOf === undefined ? undefined : sql`strftime('%w', entries.date) = strftime('%w', ${weekdayOf})`,
  );
}

/**
 * The next lines after the cursor that the filter and the condition hold for, and one more if there is one.
 * A condition on `dayNotes` is tried first, a day at a time, until the page is full.
 */
export async function linesWhere(
  db: Db,
  filter: EntryFilter,
  after: EntryCursor | null,
  condition: SQL | undefined,
  { size = PAGE_SIZE, onDay }: { size?: number; onDay?: SQL } = {},
): Promise<EntryLine[]> {
  const alone = filter.itemId !== undefined;
  const amount = alone ? sql`entries.amount` : SHOWN_AMOUNT;
  const lines = alone ? sql`1` : sql`iif(entries.groupId is null, 1, (select count(*) from ${SAME_BASKET}))`;
  const day = onDay ? sql`dayNotes.date` : sql`entries.date`;
  const where = and(
    between(day, filter.range?.from ?? FIRST_DAY, after?.date ?? filter.range?.to ?? LAST_DAY),
    onDay && sql`${onDay} and entries.date = dayNotes.date`,
    matches({ ...filter, range: undefined }),
    condition,
    after ? sql`(entries.date < ${after.date} or entries.seq < ${after.seq})` : undefined,
  );
  // One text a line is read far faster than its fields one by one.
  const found = await db.values<
    [string]
  >(sql`select json_object(${LINE}, 'amount', ${amount}, 'lines', ${lines})
    from ${onDay ? sql`dayNotes cross join entries` : entries}
    where ${where} order by ${day} desc, entries.seq desc limit ${size + 1}`);
  return found.map(([line]) => JSON.parse(line) as EntryLine);
}

const accountLooks = prepared((db, ids: Param<Set<string>>) => {
  const { id, kind, name, preset, icon, colour } = accounts;
  return db.select({ id, kind, name, preset, icon, colour }).from(accounts).where(isOneOf(id, ids));
});

const itemLooks = prepared((db, ids: Param<Set<string>>) => {
  const { id, kind, name, unit, icon, colour } = items;
  return db.select({ id, kind, name, unit, icon, colour }).from(items).where(isOneOf(id, ids));
});

/** Gives each line its account, category and item. */
export async function withNames<
  Line extends Pick<Entry, 'accountId' | 'toAccountId' | 'categoryId' | 'itemId'>,
>(db: Db, lines: readonly Line[]): Promise<(Line & Names)[]> {
  if (lines.length === 0) return [];
  const used = (...fields: ('accountId' | 'toAccountId' | 'itemId')[]): Set<string> =>
    new Set(lines.flatMap((line) => fields.flatMap((field) => line[field] ?? [])));
  const byId = <Row extends { id: string }>(rows: Row[]): Map<string | null, Row> =>
    new Map(rows.map((row) => [row.id, row]));
  const account = byId(await accountLooks(db, used('accountId', 'toAccountId')));
  const category = byId(await listCategories(db));
  const item = byId(await itemLooks(db, used('itemId')));
  return lines.map((line) => ({
    ...line,
    account: account.get(line.accountId) as ListedAccount,
    toAccount: account.get(line.toAccountId),
    category: category.get(line.categoryId),
    item: item.get(line.itemId),
  }));
}

/** Merges the results of `linesWhere`, each read from an index of its own, into one page. */
export async function pageOf(db: Db, found: readonly EntryLine[][], size = PAGE_SIZE): Promise<EntryPage> {
  const lines = [...new Map(found.flat().map((line) => [line.seq, line])).values()];
  if (found.length > 1) lines.sort((a, b) => (a.date === b.date ? b.seq - a.seq : a.date < b.date ? 1 : -1));
  const last = lines.length > size ? lines[size - 1] : undefined;
  return {
    rows: await withNames(db, lines.slice(0, size)),
    next: last ? { date: last.date, seq: last.seq } : null,
  };
}

/** A page of entries, newest first, with a basket as one row. */
export async function entryPage(
  db: Db,
  filter: EntryFilter,
  after: EntryCursor | null,
  size = PAGE_SIZE,
): Promise<EntryPage> {
  const { accountId, ...rest } = filter;
  const once = filter.itemId === undefined ? FIRST_LINE : undefined;
  const sides =
    accountId === undefined
      ? [undefined]
      : [eq(entries.accountId, accountId), eq(entries.toAccountId, accountId)];
  return pageOf(
    db,
    await Promise.all(sides.map((side) => linesWhere(db, rest, after, and(side, once), { size }))),
    size,
  );
}
