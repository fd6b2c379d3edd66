import { sql } from 'drizzle-orm';
import { addDays, FIRST_DAY, type Day, type DayRange } from '@/books/calendar/day';
import type { EstimateOver } from '@/books/estimate/estimate';
import type { Uncertainty } from '@/books/figures/certainty';
import { smallestAmount, type Thousandths } from '@/books/numbers/money';
import type { Effect } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { STOCKS_SHELF } from '../database/schema';
import { isOneOf } from '../database/sql';
import type { ShelfEstimate } from './shelfEstimate';

// An average cost keeps a part of every earlier one, so what went unnamed long ago may still be in today's cost.

/** Goods are followed back this far. Older ones may be of any age. */
const FOLLOWED_DAYS = 365;
/** A batch is as old as its ingredients, which may be batches too. */
const RECIPE_DEPTH = 3;

const CHARGED: Effect[] = ['sold', 'soldUnnamed', 'ingredient', 'lost', 'batch', 'toLot'];

// Each arrival thins the goods that were there before it. This goes back until less than a coin's worth of those is left.
const oldestArrival = statement(
  (
    from: Param<Day>,
    to: Param<Day>,
    effects: Param<Effect[]>,
    earliest: Param<Day>,
    coin: Param<Thousandths>,
  ) => sql`with recursive older(id, day, place, worth, made) as (
      select id, ${from}, 0, (select value from movements indexed by movementsByDate
          where itemId = items.id and date < ${from} order by date desc, seq desc limit 1), 0
        from items where kind = 'stock' and exists (select 1 from movements indexed by movementsByDate
          where itemId = items.id and date between ${from} and ${to} and valueDelta <> 0 and ${isOneOf(sql`effect`, effects)})
      union all
      select id, coalesce(date, ${FIRST_DAY}), seq, worth * (1 - 1.0 * delta / max(delta, quantity)), kind = 'make'
        from older left join movements on (itemId, seq, step) = (select itemId, seq, step from movements indexed by movementsStocking
          where itemId = id and ${STOCKS_SHELF} and delta > 0 and date >= ${earliest} and (date, seq) < (day, place)
          order by date desc, seq desc limit 1)
        where worth >= ${coin})
    select min(day), max(made) from older`,
);

/** The day on which the oldest of the goods that went out in a range came in. Null if none went out. */
async function oldestIn(db: Db, range: DayRange, earliest: Day, coin: Thousandths): Promise<Day | null> {
  let oldest: Day | null = null;
  for (let depth = 0; depth < RECIPE_DEPTH && oldest !== FIRST_DAY; depth += 1) {
    const [[day = null, made = 0] = []]: Partial<[Day | null, number]>[] = await oldestArrival(
      db,
      oldest ?? range.from,
      range.to,
      depth === 0 ? CHARGED : ['batch'],
      earliest,
      coin,
    );
    oldest = day ?? oldest;
    if (!made) break;
  }
  return oldest;
}

// A movement carries the average cost after it, which is its own only if the shelf held nothing at another price.
const mixedArrival = statement(
  (
    from: Param<Day>,
    to: Param<Day>,
    coin: Param<Thousandths>,
  ) => sql`select 1 from items where exists (select 1 from movements indexed by movementsStocking
    where itemId = items.id and date between ${from} and ${to} and ${STOCKS_SHELF} and kind in ('purchase', 'make')
      and abs(valueDelta - 1.0 * delta * costValue / costQuantity) >= ${coin}) limit 1`,
);

/** Why the goods that went out in a range may have cost more or less than their items say, if they may. */
export async function doubtOfCosts(
  db: Db,
  shelf: ShelfEstimate,
  range: DayRange,
  { counted, flow }: EstimateOver,
): Promise<Uncertainty | null> {
  const [earliest, coin] = [addDays(range.from, -FOLLOWED_DAYS), smallestAmount(shelf.digits)];
  const oldest = await oldestIn(db, range, earliest, coin);
  if (oldest === null) return null;
  const { lumps, uncosted, found } = await shelf.flowSinceCount(oldest, range.to);
  if (lumps !== 0) return 'olderGoods';
  if (uncosted === 0 || (counted && found === 0)) return null;
  const mixed = oldest < earliest || (await mixedArrival(db, oldest, range.to, coin)).length > 0;
  if (!mixed) return null;
  return flow.uncosted === 0 ? 'olderGoods' : 'averaged';
}
