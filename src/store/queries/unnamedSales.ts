import { sql } from 'drizzle-orm';
import { addDays, compareDays, FIRST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import type { Uncertainty } from '@/books/figures/certainty';
import type { Earnings } from '@/books/figures/earnings';
import { sum, type Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { listed } from '../database/sql';
import { totalsOver } from './totals';

// A sale that names no item takes nothing off the shelf. Its cost shows on the day that the shelf is next counted.

export type Unnamed = Extract<Uncertainty, 'count' | 'countedLater' | 'unnamed'> | null;

/** The share of the sales, of the shelf or of Earned that may be in doubt while a figure is still shown. */
const MAX_UNCERTAIN_SHARE = 0.25;

interface Known {
  /** The last day up to which the item's quantity is known: from the counts until the period's end, and from all. */
  byThen: Day;
  byNow: Day;
  value: Thousandths;
  /** What the first count after the period found gone. */
  missing: Thousandths;
}

const COUNTS = sql`movements indexed by movementsCounted where itemId = stockLevels.itemId and kind = 'count'`;

// An item that was never counted is known until it came: the day before, or that day if a count went first.
const knownUntil = statement(
  (day: Param<Day>) => sql`with item as materialized (select value,
      (select max(date) from ${COUNTS} and date <= ${day}) as countedThen, (select max(date) from ${COUNTS}) as counted,
      coalesce((select max(0, -valueDelta) from ${COUNTS} and date > ${day} order by date limit 1), 0) as missing,
      (select min(date) from movements where itemId = stockLevels.itemId) as first,
      (select min(seq) from movements where itemId = stockLevels.itemId) as firstSeq from stockLevels)
    select json_group_array(json_object('byThen', coalesce(countedThen, came), 'byNow', coalesce(counted, came),
      'value', value + missing, 'missing', missing))
    from (select *, iif(exists (select 1 from entries where date = first and kind = 'count' and seq < firstSeq),
      first, date(first, '-1 day')) as came from item where first <= ${day} and value + missing > 0)`,
);

/** One row if a count of the range found goods gone, with the day of the last count before the range. */
const countedBefore = statement(
  (
    from: Param<Day>,
    to: Param<Day>,
  ) => sql`select (select max(date) from entries where kind = 'count' and date < ${from})
    from stockLevels where exists (select 1 from ${COUNTS} and date between ${from} and ${to} and valueDelta < 0) limit 1`,
);

async function soldUnnamed(db: Db, range: DayRange): Promise<Thousandths> {
  return (await totalsOver(db, 'unnamed', range))[0]?.amount ?? 0;
}

async function bearsEarlierCost(db: Db, { from, to }: DayRange): Promise<boolean> {
  const [found] = await countedBefore<[Day | null]>(db, from, to);
  if (!found) return false;
  return (
    (await soldUnnamed(db, { from: found[0] ? addDays(found[0], 1) : FIRST_DAY, to: addDays(from, -1) })) > 0
  );
}

/** The last day up to which the shelf is known, but for this share of its value. */
function knownBut(share: number, shelf: readonly Known[], by: 'byThen' | 'byNow'): Day | undefined {
  let skipped = share * sum(shelf.map(({ value }) => value));
  return [...shelf].sort((a, b) => compareDays(a[by], b[by])).find(({ value }) => (skipped -= value) < 0)?.[
    by
  ];
}

export async function unnamedSales(db: Db, range: DayRange, { income, earned }: Earnings): Promise<Unnamed> {
  const carried = await bearsEarlierCost(db, range);
  const all = await soldUnnamed(db, range);
  const shelf = all > 0 ? listed<Known>(await knownUntil(db, range.to)) : [];
  async function soldAfter(day: Day = range.to): Promise<Thousandths> {
    if (day >= range.to) return 0;
    return day < range.from ? all : soldUnnamed(db, { from: addDays(day, 1), to: range.to });
  }
  // A count that skipped a few cheap items still tells most of the cost. Stock that was never bought by item is
  // replaced by plain purchases, which are costs already.
  const mostlyUnknown = async (by: 'byThen' | 'byNow'): Promise<boolean> =>
    (await soldAfter(knownBut(MAX_UNCERTAIN_SHARE, shelf, by))) > income * MAX_UNCERTAIN_SHARE &&
    (await totalsOver(db, 'stock', { from: FIRST_DAY, to: range.to }, 'purchased')).length > 0;

  if (await mostlyUnknown('byNow')) return 'count';
  const missing = sum(shelf.map((item) => item.missing));
  // Where the period bears the cost of the one before it, that about stands in for its own.
  if (!carried && missing > Math.abs(earned) * MAX_UNCERTAIN_SHARE && (await mostlyUnknown('byThen')))
    return 'countedLater';
  return carried || (await soldAfter(knownBut(0, shelf, missing > 0 ? 'byThen' : 'byNow'))) > 0
    ? 'unnamed'
    : null;
}
