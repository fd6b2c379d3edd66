import { and, eq, gt, sql } from 'drizzle-orm';
import {
  addMonths,
  compareDays,
  FIRST_DAY,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
  type Month,
} from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import { flowOf, minus, NO_FLOW, type GoodsFlow, type Slice } from '@/books/estimate/flow';
import type { PriceList } from '@/books/estimate/prices';
import { PERIOD_LENGTH, spansOf, Tally, type Grain, type Span } from '@/books/figures/totals';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { movements, postings, totals } from '../database/schema';
import { each, isOneOf, listed } from '../database/sql';

const OF_GOODS = sql`measure in ('stock', 'goods')`;

const summed = statement(
  (
    spans: Param<Span[]>,
  ) => sql`select json_group_array(json_object('key', key, 'amount', amount, 'shelfValue', shelfValue))
    from (select totals.key, sum(amount) as amount, sum(shelfValue) as shelfValue from ${each(spans)} span cross join totals
      on ${OF_GOODS} and grain = span.value->>0 and period between span.value->>1 and span.value->>2 group by totals.key)`,
);

export async function flowOver(db: Db, range: DayRange): Promise<GoodsFlow> {
  return flowOf(listed(await summed(db, spansOf(range))));
}

const byPeriod = statement(
  (spans: Param<Span[]>) => sql`select json_group_array(json_array(period, totals.key, amount, shelfValue))
    from ${each(spans)} span cross join totals
      on ${OF_GOODS} and grain = span.value->>0 and period between span.value->>1 and span.value->>2`,
);

/** The last four quarters of a range day by day, and what lies before them by month. */
export async function slicesOver(db: Db, { from, to }: DayRange): Promise<Slice[]> {
  const month = monthOf(to);
  const recent = `${addMonths(month, -9 - ((Number(month.slice(5)) - 1) % 3))}-01`;
  const [firstMonth, lastOld] = [monthOf(from), addMonths(monthOf(recent), -1)];
  const begun = { from, to: monthRange(firstMonth).to };
  const spans: Span[] =
    from < recent
      ? [
          ['month', addMonths(firstMonth, 1), lastOld],
          ['day', recent, to],
        ]
      : [['day', from, to]];
  const rows = listed<[string, string, number, number]>(await byPeriod(db, spans));
  const slices = [...groupBy(rows, ([period]) => period)].map(([period, own]) => ({
    ...(period.length === PERIOD_LENGTH.day ? { from: period, to: period } : monthRange(period)),
    flow: flowOf(own.map(([, key, amount, shelfValue]) => ({ key, amount, shelfValue }))),
  }));
  if (from < recent) slices.push({ ...begun, flow: await flowOver(db, begun) });
  return slices.sort((a, b) => compareDays(a.to, b.to));
}

/** What was entered on a day after one of its entries. A day's total is of the whole day, so it is not among them. */
async function flowAfter(db: Db, day: Day, seq: number): Promise<GoodsFlow> {
  const later = (
    await db.values<[number]>(
      sql`select seq from entries where date = ${day} and seq > ${seq} and kind <> 'dayTotal'`,
    )
  ).flat();
  if (later.length === 0) return NO_FLOW;
  const tally = new Tally();
  for (const posting of await db.select().from(postings).where(isOneOf(postings.seq, later)))
    tally.addPosting(posting, 1);
  const moved = await db
    .select()
    .from(movements)
    .where(and(sql`itemId in (select id from items)`, eq(movements.date, day), gt(movements.seq, seq)));
  for (const movement of moved) tally.addMovement(movement, 1);
  return flowOf(
    tally
      .drain()
      .filter(({ measure, grain }) => grain === 'day' && (measure === 'stock' || measure === 'goods')),
  );
}

const firstLump = statement(
  (grain: Param<Grain>, from: Param<string>) =>
    sql`select period from totals where measure = 'goods' and grain = ${grain} and period >= ${from} and key = 'lumps' order by period limit 1`,
);

/** The day and the place in entry order of the first purchase of goods as a sum. */
export async function firstLumpEntry(db: Db): Promise<{ day: Day; seq: number } | null> {
  const [[month] = []] = await firstLump<[string]>(db, 'month', '');
  const [[day] = []] = month === undefined ? [] : await firstLump<[Day]>(db, 'day', month);
  if (day === undefined) return null;
  const [[seq = 0] = []] = await db.values<[number]>(
    sql`select min(seq) from entries cross join postings using (seq) where entries.date = ${day} and goods = 'lump'`,
  );
  return { day, seq };
}

/** All that the books say up to one entry of a day. */
export async function flowUpTo(db: Db, day: Day, seq: number): Promise<GoodsFlow> {
  return minus(await flowOver(db, { from: FIRST_DAY, to: day }), await flowAfter(db, day, seq));
}

const prices = statement(
  (spans: Param<Span[]>, months: Param<Month[]>) => sql`select
    (select total(1000.0 * costValue / costQuantity * came) / total(salePrice * came) from (
      select costValue, costQuantity, salePrice, 1 + max(0, (select total(iif(measure = 'item', shelfQuantity + quantity, -shelfQuantity)) from totals
          where measure in ('item', 'unnamed') and grain = 'month' and ${isOneOf(totals.period, months)} and totals.key = items.id)) as came
      from items join stockLevels on itemId = id where kind = 'stock' and not archived and salePrice > 0 and costValue > 0 limit -1)),
    (select count(*) from items join stockLevels on itemId = id where kind = 'stock' and not archived and salePrice > 0 and costValue > 0),
    exists (select 1 from items join stockLevels on itemId = id where kind = 'stock' and not archived and salePrice is null and costValue > 0
      and id not in (select input.value->>'itemId' from items made, json_each(made.recipe, '$.inputs') input where made.recipe is not null)),
    (select json_group_array(json_object('sales', sales, 'cost', unitCost * quantity / 1000)) from (
      select unitCost, total(amount) as sales, total(quantity) as quantity from items cross join ${each(spans)} span
        left join totals on measure = 'item' and grain = span.value->>0 and period between span.value->>1 and span.value->>2 and totals.key = items.id
      where kind = 'service' and recipe is null and not archived group by items.id))`,
);

const LATELY_MONTHS = 6;

export async function priceListOver(db: Db, range: DayRange): Promise<PriceList> {
  const months = Array.from({ length: LATELY_MONTHS }, (_, place) => addMonths(monthOf(range.to), -place));
  const [[share = null, priced = 0, hasMaterials = 0, services = '[]'] = []] = await prices<
    [number | null, number, number, string]
  >(db, spansOf(range), months);
  return {
    share,
    priced,
    hasMaterials: hasMaterials === 1,
    services: JSON.parse(services) as PriceList['services'],
  };
}
