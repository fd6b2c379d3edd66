import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { DayRange, Month } from '@/books/calendar/day';
import {
  FIGURES,
  PERIOD_LENGTH,
  resultOf,
  spansOf,
  type Figures,
  type Grain,
  type Measure,
  type Result,
  type Span,
  type Total,
} from '@/books/figures/totals';
import type { Db } from '../database/book';
import type { Param } from '../database/prepared';
import { totals } from '../database/schema';
import { finder } from '../database/selected';
import { each, isOneOf } from '../database/sql';

export type KeyTotal = Figures & { key: string };

const SUMS = Object.fromEntries(FIGURES.map((figure) => [figure, sql`sum(${totals[figure]})`])) as Record<
  keyof Figures,
  SQL<number>
>;

/** A query from its `from` on, of the totals that cover some `spansOf`. */
export function inSpans(measure: Param<Measure> | Measure, spans: Param<Span[]>): SQL {
  return sql`from ${each(spans)} span cross join totals
    where measure = ${measure} and grain = span.value->>0 and period between span.value->>1 and span.value->>2`;
}

const KEY_TOTAL = { key: totals.key, ...SUMS };
const ofAllKeys = finder(
  KEY_TOTAL,
  (measure: Param<Measure>, spans: Param<Span[]>) => sql`${inSpans(measure, spans)} group by totals.key`,
);
const ofOneKey = finder(
  KEY_TOTAL,
  (measure: Param<Measure>, spans: Param<Span[]>, key: Param<string>) =>
    sql`${inSpans(measure, spans)} and totals.key = ${key} group by totals.key`,
);

type Periods = [measure: Param<Measure>, grain: Param<Grain>, first: Param<string>, last: Param<string>];

function inPeriods(...[measure, grain, first, last]: Periods): SQL {
  return sql`from totals where measure = ${measure} and grain = ${grain} and period between ${first} and ${last}`;
}

const periodsOfAllKeys = finder(
  getTableColumns(totals),
  (...periods: Periods) => sql`${inPeriods(...periods)} order by period`,
);
const periodsOfKeys = finder(
  getTableColumns(totals),
  (keys: Param<readonly string[]>, ...periods: Periods) =>
    sql`${inPeriods(...periods)} and ${isOneOf(totals.key, keys)} order by period`,
);

/** A measure's figures for any range of days, by key; or for one key only. Keys with nothing are left out. */
export function totalsOver(db: Db, measure: Measure, range: DayRange, key?: string): Promise<KeyTotal[]> {
  return key === undefined
    ? ofAllKeys(db, measure, spansOf(range))
    : ofOneKey(db, measure, spansOf(range), key);
}

/** A measure's figures for each day, month or year that a range touches, in order; of all keys, or only these. */
export function totalsBy(
  db: Db,
  measure: Measure,
  grain: Grain,
  { from, to }: DayRange,
  keys?: readonly string[],
): Promise<Total[]> {
  const length = PERIOD_LENGTH[grain];
  const periods = [measure, grain, from.slice(0, length), to.slice(0, length)] as const;
  return keys ? periodsOfKeys(db, keys, ...periods) : periodsOfAllKeys(db, ...periods);
}

/** Income, outflow and profit. */
export async function resultOver(db: Db, range: DayRange): Promise<Result> {
  return resultOf(await totalsOver(db, 'flow', range));
}

/** Income, outflow and profit for each of these months, which are in order. */
export async function monthlyResults(
  db: Db,
  months: readonly Month[],
): Promise<(Result & { month: Month })[]> {
  const [first, last] = [months[0], months[months.length - 1]];
  const flows = first && last ? await totalsBy(db, 'flow', 'month', { from: first, to: last }) : [];
  return months.map((month) => ({ month, ...resultOf(flows.filter(({ period }) => period === month)) }));
}
