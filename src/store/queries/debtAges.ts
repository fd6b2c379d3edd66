import { sql } from 'drizzle-orm';
import { FIRST_DAY, type Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Grain, Measure } from '@/books/figures/totals';
import type { Thousandths } from '@/books/numbers/money';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { each, listed } from '../database/sql';
import { getProfile, type AccountWithBalance } from './lookups';

export type Debt = AccountWithBalance & { since: Day | null };

/** How far back a debt has been followed: the period that holds its oldest part, and how much of it lies there. */
type Trail = [id: string, measure: Measure, period: string, owed: Thousandths];

const withinPeriods = statement(
  (
    trails: Param<Trail[]>,
    grain: Param<Grain>,
    endings: Param<string[]>,
  ) => sql`select json_group_array(json_array(totals.key, period, amount))
    from ${each(trails)} trail cross join ${each(endings)} ending cross join totals
      on (measure, grain, period, totals.key) = (trail.value->>1, ${grain}, (trail.value->>2) || ending.value, trail.value->>0)`,
);

/** The latest first. */
function endingsUpTo(last: number): string[] {
  return Array.from({ length: last }, (_, place) => `-${String(last - place).padStart(2, '0')}`);
}

/**
 * Payments clear the oldest debt first, so what is still owed is the newest. This finds the day of the oldest debt in
 * it from the running totals: its year, then its month, then its day. One that is older than them all is the opening.
 */
export async function withAges(db: Db, people: readonly AccountWithBalance[]): Promise<Debt[]> {
  const startDate = (await getProfile(db))?.startDate ?? FIRST_DAY;
  const [[lastDay] = []] = await db.rows('select max(date) from entries');
  const [first, last] = [startDate, lastDay ?? startDate].map((day) => Number(String(day).slice(0, 4))) as [
    number,
    number,
  ];
  const years = Array.from({ length: last - first + 1 }, (_, place) => String(last - place));

  let trails = people.flatMap(({ id, balance }): Trail[] =>
    balance === 0 ? [] : [[id, balance > 0 ? 'raised' : 'lowered', '', Math.abs(balance)]],
  );
  for (const [grain, endings] of [
    ['year', years],
    ['month', endingsUpTo(12)],
    ['day', endingsUpTo(31)],
  ] as const) {
    const debts = groupBy(
      listed<[string, string, Thousandths]>(await withinPeriods(db, trails, grain, endings)),
      ([id]) => id,
    );
    trails = trails.flatMap(([id, measure, , owed]): Trail[] => {
      let left = owed;
      for (const [, period, amount] of debts.get(id) ?? []) {
        if (amount >= left) return [[id, measure, period, left]];
        left -= amount;
      }
      return [];
    });
  }
  const since = new Map(trails.map(([id, , day]) => [id, day]));
  return people.map((person) => ({
    ...person,
    since: person.balance === 0 ? null : (since.get(person.id) ?? person.openingDate ?? startDate),
  }));
}
