import { sql } from 'drizzle-orm';
import { addMonths, monthOf, monthRange, type Day, type DayRange, type Month } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import type { Measure, Total } from '@/books/figures/totals';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { Setting } from '@/books/plan/pace';
import { tellingMonths, type Base, type Trade } from '@/books/plan/trade';
import { flowEnds, riseOf } from '@/books/postings/flows';
import type { Category } from '@/books/records/category';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { isOneOf } from '../database/sql';
import { qualifiedEarnings, sharedFigures } from './earnings';
import { loanCosts } from './loans';
import { listCategories } from './lookups';
import { totalsBy, type KeyTotal } from './totals';

/** What the owner put in, whatever she took out. */
export function putInBy(flows: readonly KeyTotal[]): Thousandths {
  return totalOf(flows.filter(({ key }) => flowEnds(key)[0] === 'owner'));
}

function idsFor(categories: readonly Category[], purposes: readonly string[]): string[] {
  return categories.flatMap(({ id, purpose, preset }) =>
    purposes.includes(purpose ?? preset ?? '') ? id : [],
  );
}

/** What was paid each month for any plan's start-up costs, equipment aside: all, as purchases, and naming no item. */
const startupPaid = statement(
  (from: Param<Day>, to: Param<Day>, equipmentCategories: Param<string[]>) =>
    sql`select substr(date, 1, 7), total(amount), total(iif(kind = 'purchase', amount, 0)), total(iif(itemId is null, amount, 0))
      from postings where seq in (select seq from startupCosts cross join entries on entries.id = entryId)
      and date between ${from} and ${to} and role = 'transaction' and categoryId is not null and amount > 0
      and not ${isOneOf(sql`categoryId`, equipmentCategories)}
      and not exists (select 1 from items where id = itemId and items.kind = 'asset') group by 1`,
);

const plannedGrants = statement(() => sql`select numbers->>'grant' from plans where numbers->>'grant' > 0`);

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

/** The trade of each of these months, which are in order. */
export async function tradeOver(db: Db, months: readonly Month[]): Promise<Trade[]> {
  const [first, last] = [months[0], months[months.length - 1]];
  if (!first || !last) return [];
  const all = { from: monthRange(first).from, to: monthRange(last).to };
  const byMonth = async (measure: Measure): Promise<Map<Month, Total[]>> =>
    groupBy(await totalsBy(db, measure, 'month', all), ({ period }) => period);
  const [shared, categories] = [await sharedFigures(db), await listCategories(db)];
  const [flowsOf, categoriesOf, loanCostsOf] = [
    await byMonth('flow'),
    await byMonth('category'),
    await loanCosts(db, all),
  ];
  const equipmentCategories = idsFor(categories, ['equipment']);
  const windfallCategories = idsFor(categories, ['equipmentSold', 'savingsGain']);
  const paid = await startupPaid<[Month, ...Thousandths[]]>(db, all.from, all.to, equipmentCategories);
  const planned = (await plannedGrants<[Thousandths]>(db)).flat();

  async function trade(month: Month): Promise<Trade> {
    const range = monthRange(month);
    const { income, outflow, earned, intoEquipment, takenByOwner, certainty } = await qualifiedEarnings(
      db,
      range,
      shared,
    );
    const [flows, ofLoans] = [flowsOf.get(month) ?? [], loanCostsOf.get(month) ?? 0];
    const filedUnder = (ids: string[]): Thousandths =>
      totalOf(categoriesOf.get(month)?.filter(({ key }) => ids.includes(key)) ?? []);
    const equipment = Math.max(intoEquipment, filedUnder(equipmentCategories));
    const [, startup = 0, startupGoods = 0, plainStartup = 0] = paid.find(([own]) => own === month) ?? [];
    const grants = await grantsAsIncome(db, range, planned);
    const costs = Math.max(0, outflow - equipment - startup - ofLoans);
    return {
      month,
      income: Math.max(0, income - grants - filedUnder(windfallCategories)),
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

  const trades: Trade[] = [];
  for (const month of months) trades.push(await trade(month));
  return trades;
}

export async function tradeIn(db: Db, month: Month): Promise<Trade> {
  return (await tradeOver(db, [month]))[0] as Trade;
}

const RECENT_MONTHS = 6;
/** A first month that began later than this is too short to count as one. */
const LATEST_START = '07';

/** This month so far, and the last whole months of trade, in order. `planned` is the month that the plan's answers describe. */
export async function latestTrade(
  db: Db,
  { today, startDate, digits }: Setting,
  planned: Base | null,
): Promise<{ thisMonth: Trade; recent: Trade[] }> {
  const first = addMonths(monthOf(startDate), startDate.slice(8) > LATEST_START ? 1 : 0);
  const months = Array.from({ length: RECENT_MONTHS }, (_, place) =>
    addMonths(monthOf(today), place - RECENT_MONTHS),
  );
  const trades = await tradeOver(db, [...months.filter((month) => month >= first), monthOf(today)]);
  const thisMonth = trades.pop() as Trade;
  return { thisMonth, recent: tellingMonths(trades, first, planned, digits) };
}
