import { and, between, eq, sql, type SQL } from 'drizzle-orm';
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
import { prepared, type Param, type Preparable } from '../database/prepared';
import { totals } from '../database/schema';
import { each, isOneOf } from '../database/sql';

export type KeyTotal = Figures & { key: string };

const SUMS = Object.fromEntries(FIGURES.map((figure) => [figure, sql`sum(${totals[figure]})`])) as Record<
  keyof Figures,
  SQL<number>
>;

function summed(db: Db, measure: Param<Measure>, spans: Param<Span[]>, only?: SQL): Preparable<KeyTotal[]> {
  const { grain, period } = totals;
  return db
    .select({ key: totals.key, ...SUMS })
    .from(sql`${each(spans)} span`)
    .crossJoin(totals)
    .where(
      and(
        eq(totals.measure, measure),
        sql`${grain} = span.value->>0 and ${period} between span.value->>1 and span.value->>2`,
        only,
      ),
    )
    .groupBy(totals.key);
}

const ofAllKeys = prepared((db, measure: Param<Measure>, spans: Param<Span[]>) => summed(db, measure, spans));
const ofOneKey = prepared((db, measure: Param<Measure>, spans: Param<Span[]>, key: Param<string>) =>
  summed(db, measure, spans, eq(totals.key, key)),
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
  return db
    .select()
    .from(totals)
    .where(
      and(
        eq(totals.measure, measure),
        eq(totals.grain, grain),
        between(totals.period, from.slice(0, length), to.slice(0, length)),
        keys && isOneOf(totals.key, keys),
      ),
    )
    .orderBy(totals.period);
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
