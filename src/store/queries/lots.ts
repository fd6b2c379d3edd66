import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { type Day, type DayRange } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Lot, LotDay } from '@/books/lots/lot';
import type { Tag } from '@/books/records/tag';
import type { Db } from '../database/book';
import { prepared, statement, type Param } from '../database/prepared';
import { movements, postings, tags } from '../database/schema';
import { isOneOf, listed } from '../database/sql';

const SOLD = sql`(kind = 'sale' or role = 'refund')`;
/** Holds for the postings that count in what a lot or an activity brought, and not in what it cost. */
export const BROUGHT = sql`(${SOLD} or kind = 'writtenOff' or kind = 'otherIncome' and role <> 'supplierReturn')`;

const lotDays = statement(
  (
    ids: Param<string[]>,
  ) => sql`select json_group_array(json_object('tagId', tagId, 'date', date, 'cost', cost, 'brought', brought, 'units', units, 'unitless', unitless,
      'unitlessSales', unitlessSales))
    from (select tagId, date, sum(cost) as cost, sum(brought) as brought, sum(units) as units, sum(iif(units = 0, brought, 0)) as unitless,
      sum(iif(units = 0 and isSale, brought, 0)) as unitlessSales from (
      select tagId, date, iif(${BROUGHT}, 0, amount) as cost, iif(${BROUGHT}, -amount, 0) as brought,
          iif(${SOLD}, -sign(amount) * coalesce(quantity, 0), 0) as units, kind = 'sale' as isSale
        from postings indexed by postingsByTag where tagId is not null and ${isOneOf(postings.tagId, ids)}
      union all select tagId, date, -valueDelta, 0, 0, 0 from movements indexed by movementsByTag
        where tagId is not null and ${isOneOf(movements.tagId, ids)} and effect = 'toLot')
    group by tagId, date order by date)`,
);

export async function withDays(db: Db, lots: readonly Tag[]): Promise<Lot[]> {
  const ids = lots.map(({ id }) => id);
  const days = groupBy(
    ids.length === 0 ? [] : listed<LotDay & { tagId: string }>(await lotDays(db, ids)),
    ({ tagId }) => tagId,
  );
  return lots.map((lot) => ({ ...lot, days: days.get(lot.id) ?? [] }));
}

const openSince = prepared((db, day: Param<Day>) =>
  db
    .select()
    .from(tags)
    .where(and(eq(tags.kind, 'lot'), or(isNull(tags.closedOn), gte(tags.closedOn, day)))),
);

/** The lots that were not closed before a day. */
export async function lotsOpenOn(db: Db, day: Day): Promise<Lot[]> {
  return withDays(db, await openSince(db, day));
}

/** The lots that may have held something just before a range, or at its end. */
export function lotsAround(db: Db, { from, to }: DayRange, startDate: Day): Promise<Lot[]> {
  return lotsOpenOn(db, from <= startDate ? to : from);
}
