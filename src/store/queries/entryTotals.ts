import { sql } from 'drizzle-orm';
import type { Day, DayRange } from '@/books/calendar/day';
import { flowEnds } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import { isIncome, isOutflow, type EntryType } from '@/books/records/kinds';
import type { Db } from '../database/book';
import { entries } from '../database/schema';
import { matches, type EntryFilter } from './entryList';
import { listCategories } from './lookups';
import { totalsBy, totalsOver } from './totals';

export interface ListTotal {
  income: Thousandths;
  outflow: Thousandths;
  /** Transfers, which are neither. */
  moved: Thousandths;
}

type Ranged = EntryFilter & { range: DayRange };
type Typed = { type: EntryType; amount: Thousandths };

function add(total: ListTotal, { type, amount }: Typed): ListTotal {
  total[isIncome(type) ? 'income' : isOutflow(type) ? 'outflow' : 'moved'] += amount;
  return total;
}

const nothing = (): ListTotal => ({ income: 0, outflow: 0, moved: 0 });

/** Gives the type behind a key of the running totals, or nothing if the filter leaves that key out. */
async function typesOfKeys(
  db: Db,
  { types, categoryId, flows }: EntryFilter,
): Promise<(key: string) => EntryType | undefined> {
  const category =
    categoryId === undefined ? undefined : (await listCategories(db)).find(({ id }) => id === categoryId);
  return (key) => {
    if (key !== (categoryId ?? key) || flows?.includes(key) === false) return undefined;
    const type =
      category?.type ??
      (flowEnds(key).find((end) => isIncome(end) || isOutflow(end)) as EntryType | undefined) ??
      'transfer';
    return !types || types.includes(type) ? type : undefined;
  };
}

/** What a filtered list adds up to. Only a filter that the running totals cannot answer reads its entries. */
export async function listTotal(db: Db, filter: Ranged): Promise<ListTotal> {
  const { range, categoryId, itemId, accountId, flows, weekdayOf, origin } = filter;
  if ((origin ?? itemId ?? accountId ?? weekdayOf ?? (flows && categoryId)) !== undefined) {
    const sums = await db
      .select({ type: entries.type, amount: sql<number>`sum(${entries.amount})` })
      .from(entries)
      .where(matches(filter))
      .groupBy(entries.type);
    return sums.reduce(add, nothing());
  }
  const typeOf = await typesOfKeys(db, filter);
  const totals = await totalsOver(db, categoryId === undefined ? 'flow' : 'category', range);
  return totals.reduce((total, { key, amount }) => {
    const type = typeOf(key);
    return type ? add(total, { type, amount }) : total;
  }, nothing());
}

/** What each day of a list that is filtered by type or category adds up to. */
export async function dayTotals(
  db: Db,
  filter: Pick<Ranged, 'range' | 'types' | 'categoryId'>,
): Promise<Record<Day, ListTotal>> {
  const typeOf = await typesOfKeys(db, filter);
  const days: Record<Day, ListTotal> = {};
  for (const { period, key, amount } of await totalsBy(
    db,
    filter.categoryId === undefined ? 'flow' : 'category',
    'day',
    filter.range,
  )) {
    const type = typeOf(key);
    if (type) add((days[period] ??= nothing()), { type, amount });
  }
  return days;
}
