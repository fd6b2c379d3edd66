import { asc, sql } from 'drizzle-orm';
import {
  addDays,
  addMonths,
  latestEntryDay,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
  type Month,
} from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { opposite, sum } from '@/books/numbers/money';
import { addedUp, amountOf, type Instalment } from '@/books/plan/loan';
import { asGoals } from '@/books/plan/pace';
import type { Expected } from '@/books/plan/records';
import { instalmentsLeft, type LoanHistory } from '@/books/plan/repayment';
import { asDebt, isDebt } from '@/books/postings/debts';
import { riseOf } from '@/books/postings/flows';
import {
  bookIdOf,
  knownBy,
  localTime,
  SUMMARY_MONTHS,
  type BookSummary,
  type MonthSummary,
} from '@/books/programme/summary';
import { forcedSavingsId, type LoanTerms } from '@/books/records/account';
import type { Db } from '../database/book';
import { accounts, forecasts, plans } from '../database/schema';
import { accountsOn, qualifiedEarnings, sharedFigures, type Balance } from '../queries/earnings';
import { hasEntriesOn } from '../queries/entries';
import { settingOf } from '../queries/goal';
import { loanHistory } from '../queries/loans';
import { accountsWhere, getProfile } from '../queries/lookups';
import { totalsBy, totalsOver } from '../queries/totals';

/** Where plans overlap, the later one holds. */
async function goalsByMonth(db: Db, today: Day): Promise<Map<Month, Expected>> {
  const setting = await settingOf(db, today);
  const rows = await db.select().from(forecasts).orderBy(asc(forecasts.month));
  const all = await db
    .select()
    .from(plans)
    .orderBy(sql`closedOn nulls last`);
  const goals = all.flatMap(({ id, numbers }) =>
    asGoals(
      rows.filter(({ planId }) => planId === id),
      numbers,
      setting,
    ),
  );
  return new Map(goals.map((goal) => [goal.month, goal]));
}

interface Loan {
  id: string;
  terms: LoanTerms;
  history: LoanHistory;
}

async function scheduledLoans(db: Db): Promise<Loan[]> {
  const loans: Loan[] = [];
  for (const loan of await accountsWhere(db, sql`${accounts.kind} = 'loan'`))
    if (loan.terms) loans.push({ id: loan.id, terms: loan.terms, history: await loanHistory(db, loan) });
  return loans;
}

/** The instalments that were still to pay at the end of a day, given the balances then. */
function leftOn(day: Day, { id, terms, history }: Loan, balances: readonly Balance[]): Instalment[] {
  const balanceOf = (accountId: string): number =>
    balances.find((each) => each.id === accountId)?.balance ?? 0;
  return instalmentsLeft(terms, {
    owed: asDebt('loan', balanceOf(id)),
    repayments: history.repayments.filter(({ date }) => date <= day),
    saved: terms.savings ? balanceOf(forcedSavingsId(id)) : 0,
  });
}

type Debts = Pick<MonthSummary, 'owedToMe' | 'iOwe' | 'loans' | 'overdue' | 'overdueInstalments'>;

async function debtsOn(db: Db, day: Day, loans: readonly Loan[], today: Day): Promise<Debts> {
  const balances = await accountsOn(db, day);
  const side = (sign: number, some: Balance[]): number =>
    sum(some.map(({ balance }) => Math.max(0, sign * balance)));
  // What is due today can still be paid on time.
  const dueBy = day < today ? day : addDays(today, -1);
  const late = loans.flatMap((loan) => leftOn(day, loan, balances)).filter(({ date }) => date <= dueBy);
  return {
    owedToMe: side(1, balances.filter(isDebt)),
    iOwe: side(-1, balances.filter(isDebt)),
    loans: side(
      -1,
      balances.filter(({ kind }) => kind === 'loan'),
    ),
    overdue: amountOf(addedUp(late)),
    overdueInstalments: late.length,
  };
}

async function daysRecordedIn(db: Db, range: DayRange): Promise<Day[]> {
  const totals = await totalsBy(db, 'flow', 'day', range);
  return [...new Set(totals.filter(({ count }) => count > 0).map(({ period }) => period))];
}

/** The last twelve months since the books began, with the figures that the reports show for them. */
export async function bookSummary(db: Db, today: Day): Promise<BookSummary> {
  const profile = await getProfile(db);
  if (!profile) throw new ValidationError('gone');
  const tomorrow = latestEntryDay(today);
  const lastDay = (await hasEntriesOn(db, tomorrow)) ? tomorrow : today;
  const [shared, goals, loans] = [
    await sharedFigures(db),
    await goalsByMonth(db, today),
    await scheduledLoans(db),
  ];

  const months: MonthSummary[] = [];
  for (let back = SUMMARY_MONTHS - 1; back >= 0; back -= 1) {
    const month = addMonths(monthOf(today), -back);
    if (month < monthOf(profile.startDate)) continue;
    const { from, to } = monthRange(month);
    const range = { from, to: to < lastDay ? to : lastDay };
    const { income, outflow, earned, takenByOwner, certainty } = await qualifiedEarnings(db, range, shared);
    const sales = opposite(riseOf(await totalsOver(db, 'flow', range), 'sale'));
    const days = await daysRecordedIn(db, range);
    months.push({
      month,
      sales,
      otherIncome: income - sales,
      costs: outflow,
      earned,
      known: knownBy(certainty),
      takenHome: takenByOwner,
      ...(await debtsOn(db, range.to, loans, today)),
      plannedIncome: goals.get(month)?.expectedIncome ?? null,
      plannedCosts: goals.get(month)?.expectedCosts ?? null,
      daysRecorded: days.length,
      lastRecorded: days.pop() ?? null,
    });
  }
  const { name, activityType: activity, currency } = profile;
  return { bookId: bookIdOf(profile), name, activity, currency, madeAt: localTime(today), months };
}
