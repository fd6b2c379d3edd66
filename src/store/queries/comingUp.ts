import { sql } from 'drizzle-orm';
import { compareDays, LAST_DAY, type Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import { amountOf } from '@/books/plan/loan';
import { overdueOf } from '@/books/plan/repayment';
import { horizonFrom, weekOf, type Due, type Week } from '@/books/promises/dues';
import { firstUnpaid, timesDue } from '@/books/promises/repeat';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { dues, orders } from '../database/schema';
import { isOneOf } from '../database/sql';
import { openLoans } from './goal';
import { loanStanding } from './loans';
import { getAccounts, type AccountWithBalance } from './lookups';
import { ordersWhere, type ListedOrder } from './orders';
import { listRepeats, type RunningRepeat } from './repeats';

/** One row of Coming up. The `amount` of a loan or a repeating payment is all of its `times` up to the horizon. */
export type Upcoming = { id: string; date: Day; amount: Thousandths } & (
  | { kind: 'order' | 'handBack'; order: ListedOrder }
  | { kind: 'collect' | 'pay'; account: AccountWithBalance }
  | { kind: 'instalment'; account: AccountWithBalance; times: number }
  | { kind: 'repeat'; repeat: RunningRepeat; times: number }
);
export type UpcomingRepeat = Extract<Upcoming, { kind: 'repeat' }>;

/** Each loan and repeating payment, from its first unpaid day. A business has few of them. */
async function scheduled(db: Db, today: Day, { loans = true, repeats = true } = {}): Promise<Upcoming[]> {
  const until = horizonFrom(today);
  const rows: Upcoming[] = [];
  for (const account of loans ? await openLoans(db) : []) {
    const { left } = await loanStanding(db, account);
    const times = Math.max(1, left.filter(({ date }) => date <= until).length);
    const due = overdueOf(left.slice(0, times), LAST_DAY);
    if (due)
      rows.push({
        kind: 'instalment',
        id: account.id,
        date: due.date,
        amount: amountOf(due),
        account,
        times,
      });
  }
  for (const repeat of repeats ? await listRepeats(db) : []) {
    const times = Math.max(1, timesDue(repeat, until));
    const { id, amount } = repeat;
    rows.push({ kind: 'repeat', id, date: firstUnpaid(repeat), amount: times * amount, repeat, times });
  }
  return rows.sort(inOrder);
}

function inOrder(a: Pick<Upcoming, 'date' | 'id'>, b: Pick<Upcoming, 'date' | 'id'>): number {
  return compareDays(a.date, b.date) || compareDays(a.id, b.id);
}

const totalsUpTo = statement(
  (today: Param<Day>, until: Param<Day>) => sql`select
    (select coalesce(sum(balance), 0) from balances where kind = 'wallet'), coalesce(comingIn, 0), coalesce(goingOut, 0),
    coalesce((select count from dueTotals where date < ${today} order by date desc limit 1), 0),
    exists (select 1 from dueTotals), exists (select 1 from orders), exists (select 1 from repeats),
    exists (select 1 from balances where kind = 'loan' and balance < 0)
  from (select 1) left join (select comingIn, goingOut from dueTotals where date <= ${until} order by date desc limit 1)`,
);

export interface ComingUp extends Week {
  cash: Thousandths;
  /** How many rows are past their day. */
  overdue: number;
  /** Nothing is promised for any day. */
  isEmpty: boolean;
  hasOrders: boolean;
  /** The repeating payment that has waited longest, if one is due. */
  payNow: UpcomingRepeat | null;
}

/** What should come in and go out up to a week from today, all that is overdue included. */
export async function comingUp(db: Db, today: Day): Promise<ComingUp> {
  const until = horizonFrom(today);
  const [[cash = 0, comingIn = 0, goingOut = 0, late = 0, hasDues, hasOrders, repeats, loans] = []] =
    await totalsUpTo<number[]>(db, today, until);
  const others = await scheduled(db, today, { loans: loans === 1, repeats: repeats === 1 });
  return {
    ...weekOf(cash, [
      { kind: 'collect', amount: comingIn },
      { kind: 'pay', amount: goingOut },
      ...others.filter(({ date }) => date <= until),
    ]),
    cash,
    overdue: late + others.filter(({ date }) => date < today).length,
    isEmpty: !hasDues && others.length === 0,
    hasOrders: hasOrders === 1,
    payNow: others.find((row): row is UpcomingRepeat => row.kind === 'repeat' && row.date <= today) ?? null,
  };
}

async function withSubjects(db: Db, some: readonly Due[]): Promise<Upcoming[]> {
  const ids = some.map(({ subjectId }) => subjectId);
  const [people, ordered] = [await getAccounts(db, ids), await ordersWhere(db, isOneOf(orders.id, ids))];
  return some.flatMap(({ kind, subjectId: id, date, amount }): Upcoming | [] => {
    const [order, account] = [ordered.find((each) => each.id === id), people.find((each) => each.id === id)];
    if (kind === 'order' || kind === 'handBack') return order ? { kind, id, date, amount, order } : [];
    return account ? { kind, id, date, amount, account } : [];
  });
}

const PAGE = 30;
type Cursor = Pick<Upcoming, 'date' | 'id'>;

/** All that has a day, the longest overdue first. */
export async function upcomingPage(
  db: Db,
  { today }: { today: Day },
  after: Cursor | null,
): Promise<{ rows: Upcoming[]; next: Cursor | null }> {
  const page = await db
    .select()
    .from(dues)
    .where(sql`(date, subjectId) > (${after?.date ?? ''}, ${after?.id ?? ''})`)
    .orderBy(dues.date, dues.subjectId)
    .limit(PAGE);
  const last = page[PAGE - 1];
  const next = last ? { date: last.date, id: last.subjectId } : null;
  const others = (await scheduled(db, today)).filter(
    (row) => (!after || inOrder(row, after) > 0) && (!next || inOrder(row, next) <= 0),
  );
  return { rows: [...(await withSubjects(db, page)), ...others].sort(inOrder), next };
}
