import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { compareDays, monthOf, type Day, type Month } from '@/books/calendar/day';
import { sum, type Thousandths } from '@/books/numbers/money';
import { nextInstalment, type Instalment } from '@/books/plan/loan';
import type { Db } from '../database/book';
import { prepared, type Param } from '../database/prepared';
import { accounts, balances, forecasts } from '../database/schema';
import { accountsWhere } from './lookups';

/** The loans with a schedule that are not yet paid off. */
export const openLoans = prepared((db) =>
  accountsWhere(db, and(eq(accounts.kind, 'loan'), isNotNull(accounts.terms), lt(balances.balance, 0))),
);

const forecastFor = prepared((db, month: Param<Month>) =>
  db.select({ income: forecasts.expectedIncome }).from(forecasts).where(eq(forecasts.month, month)),
);

export interface Goal {
  expectedIncome?: Thousandths;
  /** The next instalments of all loans together. */
  monthlyPayments: Thousandths;
  payment?: Instalment & { loanId: string; name: string };
}

/** What Home shows of the plan: this month's goal, and the loan payment that is due first. */
export async function goalOf(db: Db, today: Day): Promise<Goal> {
  const [forecast] = await forecastFor(db, monthOf(today));
  const payments = (await openLoans(db)).flatMap(({ id, name, terms, balance }) => {
    const next = terms && nextInstalment(terms, -balance);
    return next ? { ...next, loanId: id, name } : [];
  });
  return {
    expectedIncome: forecast?.income,
    monthlyPayments: sum(payments.map(({ principal, interest }) => principal + interest)),
    payment: payments.sort((a, b) => compareDays(a.date, b.date))[0],
  };
}
