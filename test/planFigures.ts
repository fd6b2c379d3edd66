import { sum } from '@/books/numbers/money';
import { amountOf } from '@/books/plan/loan';
import { getPlan } from '@/store/commands/plan';
import { goalOf } from '@/store/queries/goal';
import { loanStanding } from '@/store/queries/loans';
import { accountsWhere } from '@/store/queries/lookups';
import { tradeIn } from '@/store/queries/trade';

const NUMBERS = 'products fixedCosts ownerPay workingDays ownSavings grant loan goodMonths slowMonths'.split(
  ' ',
);

/** The plan's figures, under the names that format 1's fixtures give them. */
export async function planFigures(db, today: string) {
  const { plan, costs, months } = await getPlan(db);
  const { expectedIncome, payment } = await goalOf(db, today);
  const loans = (await accountsWhere(db, undefined)).filter(({ terms }) => terms);
  const next = [];
  for (const loan of loans) next.push(...(await loanStanding(db, loan)).left.slice(0, 1));
  const planned = [];
  for (const row of months) planned.push({ ...row, runningCosts: (await tradeIn(db, row.month)).costs });
  const owed = -loans.find(({ id }) => id === payment?.loanId)?.balance;
  return {
    numbers: Object.fromEntries(NUMBERS.map((name) => [name, plan.numbers[name]])),
    costs: costs.map((cost) => ({ ...cost, boughtOn: undefined })),
    months: planned,
    goal: {
      expectedIncome,
      monthlyPayments: sum(next.map(amountOf)),
      payment: payment && {
        ...payment,
        savings: payment.savings || undefined,
        left: owed - payment.principal,
      },
    },
  };
}
