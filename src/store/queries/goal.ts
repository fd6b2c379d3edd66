import { isNull, sql } from 'drizzle-orm';
import { compareDays, monthOf, type Day, type Month } from '@/books/calendar/day';
import { currencyDigits } from '@/books/numbers/currency';
import type { Thousandths } from '@/books/numbers/money';
import type { Instalment } from '@/books/plan/loan';
import { asGoals, isPartMonth, type Setting } from '@/books/plan/pace';
import type { Expected } from '@/books/plan/records';
import { paymentDue } from '@/books/plan/repayment';
import type { Db } from '../database/book';
import type { Param } from '../database/prepared';
import { forecasts, plans, profiles } from '../database/schema';
import { finder } from '../database/selected';
import { loanStanding } from './loans';
import { accountFinder, getProfile } from './lookups';

/** The loans with a schedule that are not yet paid off. */
export const openLoans = accountFinder(
  () => sql`balances.kind = 'loan' and balances.balance < 0 and accounts.terms is not null`,
);

const { month, expectedIncome, expectedCosts } = forecasts;
const forecastsFrom = finder(
  { month, expectedIncome, expectedCosts, startDate: profiles.startDate },
  (first: Param<Month>) => sql`from forecasts join plans on plans.id = planId and closedOn is null
    cross join profiles where month >= ${first} order by month limit 2`,
);

export async function settingOf(db: Db, today: Day): Promise<Setting> {
  const profile = await getProfile(db);
  return { today, startDate: profile?.startDate ?? today, digits: currencyDigits(profile?.currency ?? '') };
}

async function goalThisMonth(db: Db, today: Day): Promise<Expected | undefined> {
  const rows = await forecastsFrom(db, monthOf(today));
  const [first] = rows;
  if (first?.month !== monthOf(today)) return undefined;
  const plan = isPartMonth(first.month, first.startDate)
    ? await db.select().from(plans).where(isNull(plans.closedOn)).get()
    : undefined;
  return plan ? asGoals(rows, plan.numbers, await settingOf(db, today))[0] : first;
}

export interface Goal {
  expectedIncome?: Thousandths;
  payment?: Instalment & { loanId: string; name: string };
}

/** What Home shows of the plan: this month's goal, and the loan payment that is due first. */
export async function goalOf(db: Db, today: Day): Promise<Goal> {
  const payments: NonNullable<Goal['payment']>[] = [];
  for (const loan of await openLoans(db)) {
    const due = paymentDue((await loanStanding(db, loan)).left, today);
    if (due) payments.push({ ...due, loanId: loan.id, name: loan.name });
  }
  return {
    expectedIncome: (await goalThisMonth(db, today))?.expectedIncome,
    payment: payments.sort((a, b) => compareDays(a.date, b.date))[0],
  };
}
