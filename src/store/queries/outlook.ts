import { addMonths, monthOf, monthRange, type Day } from '@/books/calendar/day';
import { share, sum, type Thousandths } from '@/books/numbers/money';
import type { Base, CashOutlook } from '@/books/plan/forecast';
import { instalmentsLeft } from '@/books/plan/loan';
import { flowEnds, riseOf } from '@/books/postings/flows';
import type { Db } from '../database/book';
import { qualifiedEarnings } from './earnings';
import { openLoans } from './goal';
import { homeFigures } from './home';
import { scheduledInterest } from './interest';
import { getProfile } from './lookups';
import { totalsOver } from './totals';

export async function cashOutlook(db: Db, today: Day): Promise<Omit<CashOutlook, 'ownerPay'>> {
  const { cash, month: result } = await homeFigures(db, today);
  const instalments = (await openLoans(db)).flatMap(({ terms, balance }) =>
    terms ? instalmentsLeft(terms, -balance) : [],
  );
  const range = monthRange(monthOf(today));
  const interest = (await scheduledInterest(db, range)).get(monthOf(today)) ?? 0;
  return {
    cash,
    today,
    result: { income: result.income, outflow: result.outflow - interest },
    instalments,
    takenHome: riseOf(await totalsOver(db, 'flow', range), 'owner'),
  };
}

const RECENT_MONTHS = 3;
/** A first month that began later than this is too short to count as one. */
const LATEST_START = '07';

export interface RecentMonth extends Base {
  earned: Thousandths;
  takenHome: Thousandths;
}

/** The average of the last whole months, without equipment or scheduled interest; null if there has been none with income. */
export async function recentMonth(db: Db, today: Day, digits: number): Promise<RecentMonth | null> {
  const startDate = (await getProfile(db))?.startDate ?? today;
  const first = addMonths(monthOf(startDate), startDate.slice(8) > LATEST_START ? 1 : 0);
  const months = Array.from({ length: RECENT_MONTHS }, (_, place) =>
    addMonths(monthOf(today), place - RECENT_MONTHS),
  ).filter((month) => month >= first);
  const range = { from: `${months[0]}-01`, to: monthRange(addMonths(monthOf(today), -1)).to };
  const all = months.length > 0 ? await qualifiedEarnings(db, range) : null;
  if (!all || all.income === 0) return null;
  const purchases = (await totalsOver(db, 'flow', range)).reduce(
    (total, { key, amount }) => total + (flowEnds(key)[1] === 'purchase' ? amount : 0),
    0,
  );
  // Until the shelf is counted Earned is too high, and Profit is the safer figure.
  const earned = all.certainty.level === 'unknown' ? all.profit + all.intoEquipment : all.earned;
  const interest = sum([...(await scheduledInterest(db, range)).values()]);
  const average = (amount: Thousandths): Thousandths => share(amount, 1, months.length, digits);
  return {
    income: average(all.income),
    goods: average(purchases - all.intoEquipment),
    costs: average(all.outflow - all.intoEquipment - interest),
    earned: average(earned + interest),
    takenHome: average(all.takenByOwner),
  };
}
