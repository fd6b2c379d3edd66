import { and, between, sql, type SQL } from 'drizzle-orm';
import type { Day, DayRange } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import { flowsOfType, typeOfFlow } from '@/books/postings/flows';
import { ENTRY_TYPES, isIncome, isOutflow, type EntryType } from '@/books/records/kinds';
import type { Db } from '../database/book';
import { entries } from '../database/schema';
import { entriesIn, flowsIn, postingsIn, type EntryFilter } from './entryList';
import { listCategories } from './lookups';
import { totalsBy, totalsOver } from './totals';

export interface ListTotal {
  income: Thousandths;
  outflow: Thousandths;
  /** Transfers, which are neither. */
  moved: Thousandths;
}

type Ranged = EntryFilter & { range: DayRange };

function add(total: ListTotal, type: EntryType | undefined, amount: Thousandths): ListTotal {
  if (type) total[isIncome(type) ? 'income' : isOutflow(type) ? 'outflow' : 'moved'] += amount;
  return total;
}

const nothing = (): ListTotal => ({ income: 0, outflow: 0, moved: 0 });

/** Gives the type behind a key of the running totals, or nothing if the filter leaves that key out. */
async function typesOfKeys(db: Db, filter: EntryFilter): Promise<(key: string) => EntryType | undefined> {
  const { types, categoryId } = filter;
  if (categoryId === undefined) {
    const flows = new Set(flowsIn(filter) ?? ENTRY_TYPES.flatMap(flowsOfType));
    return (key) => (flows.has(key) ? typeOfFlow(key) : undefined);
  }
  const type = (await listCategories(db)).find(({ id }) => id === categoryId)?.type;
  return (key) => (key === categoryId && type && (!types || types.includes(type)) ? type : undefined);
}

/** Adds up the postings that a filter asks for, of the entries that the condition holds for. */
export async function postedTotal(db: Db, filter: EntryFilter, condition?: SQL): Promise<ListTotal> {
  const { range, itemId, categoryId, tagId } = filter;
  // A filter by item, category or tag meets one side of a part, and any other filter both.
  const size =
    (itemId ?? categoryId ?? tagId) === undefined ? sql`max(postings.amount, 0)` : sql`abs(postings.amount)`;
  const where = and(
    range && between(entries.date, range.from, range.to),
    condition,
    entriesIn(filter),
    postingsIn(filter),
  );
  const sums = await db.values<[string, number]>(
    sql`select flow, sum(${size}) from entries cross join postings on postings.seq = entries.seq where ${where} group by flow`,
  );
  return sums.reduce((total, [flow, amount]) => add(total, typeOfFlow(flow), amount), nothing());
}

/** What a filtered list adds up to. Only a filter that the running totals cannot answer reads its postings. */
export async function listTotal(db: Db, filter: Ranged): Promise<ListTotal> {
  const { range, categoryId, itemId, flows, weekdayOf, role, tagId } = filter;
  if ((role ?? itemId ?? tagId ?? weekdayOf ?? (flows && categoryId)) !== undefined)
    return postedTotal(db, filter);
  const typeOf = await typesOfKeys(db, filter);
  const totals = await totalsOver(db, categoryId === undefined ? 'flow' : 'category', range);
  return totals.reduce((total, { key, amount }) => add(total, typeOf(key), amount), nothing());
}

/** What each day of a list that is filtered by type or category adds up to. */
export async function totalsByDay(
  db: Db,
  filter: Pick<Ranged, 'range' | 'types' | 'categoryId'>,
): Promise<Record<Day, ListTotal>> {
  const typeOf = await typesOfKeys(db, filter);
  const days: Record<Day, ListTotal> = {};
  const measure = filter.categoryId === undefined ? 'flow' : 'category';
  for (const { period, key, amount } of await totalsBy(db, measure, 'day', filter.range)) {
    const type = typeOf(key);
    if (type) add((days[period] ??= nothing()), type, amount);
  }
  return days;
}
