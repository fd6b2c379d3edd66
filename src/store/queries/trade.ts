import { sql } from 'drizzle-orm';
import { addMonths, monthOf, monthRange, type DayRange, type Month } from '@/books/calendar/day';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { Setting } from '@/books/plan/pace';
import { tellingMonths, type Base, type Trade } from '@/books/plan/trade';
import { flowEnds, riseOf } from '@/books/postings/flows';
import type { Db } from '../database/book';
import { isOneOf } from '../database/sql';
import { qualifiedEarnings, sharedFigures, type Shared } from './earnings';
import { loanCosts } from './loans';
import { listCategories } from './lookups';
import { totalsOver, type KeyTotal } from './totals';

/** What the owner put in, whatever she took out. */
export function putInBy(flows: readonly KeyTotal[]): Thousandths {
  return totalOf(flows.filter(({ key }) => flowEnds(key)[0] === 'owner'));
}

async function categoriesFor(db: Db, purposes: readonly string[]): Promise<string[]> {
  return (await listCategories(db)).flatMap(({ id, purpose, preset }) =>
    purposes.includes(purpose ?? preset ?? '') ? id : [],
  );
}

/** What was paid for any plan's start-up costs, equipment aside: all, as purchases, and naming no item. */
async function startupPaid(
  db: Db,
  { from, to }: DayRange,
  equipmentCategories: string[],
): Promise<Thousandths[]> {
  const [found = []] = await db.values<Thousandths[]>(
    sql`select total(amount), total(iif(kind = 'purchase', amount, 0)), total(iif(itemId is null, amount, 0))
      from postings where seq in (select seq from startupCosts cross join entries on entries.id = entryId)
      and date between ${from} and ${to} and role = 'transaction' and categoryId is not null and amount > 0
      and not ${isOneOf(sql`categoryId`, equipmentCategories)}
      and not exists (select 1 from items where id = itemId and items.kind = 'asset')`,
  );
  return found;
}

/** A grant that was entered as other income is known by its amount. */
export async function grantsAsIncome(
  db: Db,
  { from, to }: DayRange,
  amounts: Thousandths[],
): Promise<Thousandths> {
  if (amounts.length === 0) return 0;
  const [[total = 0] = []] = await db.values<[number]>(
    sql`select total(distinct amount) from entries where kind = 'otherIncome' and date between ${from} and ${to}
      and ${isOneOf(sql`amount`, amounts)}`,
  );
  return total;
}

export async function tradeIn(db: Db, month: Month, shared?: Shared): Promise<Trade> {
  const range = monthRange(month);
  const { income, outflow, earned, intoEquipment, takenByOwner, certainty } = await qualifiedEarnings(
    db,
    range,
    shared,
  );
  const [flows, byCategory] = [await totalsOver(db, 'flow', range), await totalsOver(db, 'category', range)];
  const filedUnder = (ids: string[]): Thousandths =>
    totalOf(byCategory.filter(({ key }) => ids.includes(key)));
  const equipmentCategories = await categoriesFor(db, ['equipment']);
  const equipment = Math.max(intoEquipment, filedUnder(equipmentCategories));
  const [startup = 0, startupGoods = 0, plainStartup = 0] = await startupPaid(db, range, equipmentCategories);
  const planned = await db.values<[number]>(
    sql`select numbers->>'grant' from plans where numbers->>'grant' > 0`,
  );
  const grants = await grantsAsIncome(db, range, planned.flat());
  const windfalls = filedUnder(await categoriesFor(db, ['equipmentSold', 'savingsGain']));
  const ofLoans = await loanCosts(db, range);
  const costs = Math.max(0, outflow - equipment - startup - ofLoans);
  return {
    month,
    income: Math.max(0, income - grants - windfalls),
    costs,
    goods: Math.max(0, Math.min(costs, riseOf(flows, 'purchase') - equipment - startupGoods)),
    otherOutflow: outflow - costs,
    earned: earned + ofLoans - grants,
    exact: certainty.level === 'exact',
    byMargin: certainty.basis === 'margin',
    plainStartup: plainStartup + equipment - intoEquipment,
    takenHome: takenByOwner + putInBy(flows),
  };
}

export async function tradeOver(db: Db, months: readonly Month[]): Promise<Trade[]> {
  const shared = await sharedFigures(db);
  const trades: Trade[] = [];
  for (const month of months) trades.push(await tradeIn(db, month, shared));
  return trades;
}

const RECENT_MONTHS = 6;
/** A first month that began later than this is too short to count as one. */
const LATEST_START = '07';

/** The last whole months of trade, in order. `planned` is the month that the plan's answers describe. */
export async function recentTrade(
  db: Db,
  { today, startDate, digits }: Setting,
  planned: Base | null,
): Promise<Trade[]> {
  const first = addMonths(monthOf(startDate), startDate.slice(8) > LATEST_START ? 1 : 0);
  const months = Array.from({ length: RECENT_MONTHS }, (_, place) =>
    addMonths(monthOf(today), place - RECENT_MONTHS),
  );
  const trades = await tradeOver(
    db,
    months.filter((month) => month >= first),
  );
  return tellingMonths(trades, first, planned, digits);
}
