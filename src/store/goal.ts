import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { compareDays, monthOf, type Day } from '@/books/day';
import { nextInstalment, type Instalment } from '@/books/loan';
import { sum, type Thousandths } from '@/books/money';
import type { Db } from './book';
import { accountsWhere, type AccountWithBalance } from './lookups';
import { accounts, balances, forecasts } from './schema';

/** The loans with a schedule that are not yet paid off. */
export function openLoans(db: Db): Promise<AccountWithBalance[]> {
  return accountsWhere(
    db,
    and(eq(accounts.kind, 'loan'), isNotNull(accounts.terms), lt(balances.balance, 0)),
  );
}

export interface Goal {
  expectedIncome?: Thousandths;
  /** The next instalments of all loans together. */
  monthlyPayments: Thousandths;
  payment?: Instalment & { loanId: string; name: string };
}

/** What Home shows of the plan: this month's goal, and the loan payment that is due first. */
export async function goalOf(db: Db, today: Day): Promise<Goal> {
  const forecast = await db
    .select({ income: forecasts.expectedIncome })
    .from(forecasts)
    .where(eq(forecasts.month, monthOf(today)))
    .get();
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
