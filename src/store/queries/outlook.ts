import { and, lt, sql } from 'drizzle-orm';
import { addMonths, LAST_DAY, monthOf, type Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { Debt } from '@/books/plan/debts';
import { monthsAhead } from '@/books/plan/forecast';
import {
  earliestFunding,
  fundingStart,
  fundingToCome,
  plannedBorrowing,
  type Borrowing,
  type FundingFacts,
} from '@/books/plan/funding';
import { termsOf } from '@/books/plan/offer';
import type { Outlook } from '@/books/plan/projection';
import { usualMonth } from '@/books/plan/targets';
import { USUAL_MONTHS } from '@/books/plan/trade';
import { asDebt } from '@/books/postings/debts';
import { riseOf } from '@/books/postings/flows';
import { getPlan, grantEntryId, type WholePlan } from '../commands/plan';
import type { Db } from '../database/book';
import { accounts, balances } from '../database/schema';
import { isOneOf } from '../database/sql';
import { getEntry } from './entries';
import { settingOf } from './goal';
import { borrowings, loanHistory } from './loans';
import { accountsWhere } from './lookups';
import { totalsBy, totalsOver } from './totals';
import { grantsAsIncome, putInBy, recentTrade, tradeIn } from './trade';

async function balanceOf(db: Db, kind: 'wallet' | 'supplier', only = sql`true`): Promise<Thousandths> {
  const [[total = 0] = []] = await db.values<[number]>(
    sql`select total(balance) from balances where kind = ${kind} and ${only}`,
  );
  return total;
}

/** All suppliers as one debt. A month repaid what it paid them above what it bought on credit. */
async function supplierDebt(db: Db, today: Day): Promise<Debt[]> {
  const owed = asDebt('supplier', await balanceOf(db, 'supplier', sql`balance < 0`));
  if (owed === 0) return [];
  const flows = await totalsBy(db, 'flow', 'month', {
    from: addMonths(monthOf(today), -USUAL_MONTHS),
    to: today,
  });
  const repayments = [...groupBy(flows, ({ period }) => period)].map(([month, own]) => ({
    date: `${month}-01`,
    principal: riseOf(own, 'supplier') + riseOf(own, 'letOff'),
    interest: 0,
  }));
  return [{ id: 'suppliers', kind: 'supplier', name: '', owed, repayments, saved: 0, terms: null }];
}

async function debtsNow(db: Db, today: Day): Promise<Debt[]> {
  const debts: Debt[] = [];
  const owing = and(isOneOf(accounts.kind, ['loan', 'savings']), lt(balances.balance, 0));
  for (const account of await accountsWhere(db, owing)) {
    const { id, name, terms } = account;
    const kind = account.kind === 'loan' ? 'loan' : 'savings';
    debts.push({ id, kind, name, terms, ...(await loanHistory(db, account)) });
  }
  return [...debts, ...(await supplierDebt(db, today))];
}

async function fundingFacts(
  db: Db,
  { plan, costs }: WholePlan,
  { cash, fundedOn, loan }: { cash: Thousandths; fundedOn: Day; loan: Borrowing | null },
): Promise<FundingFacts> {
  const gift = await getEntry(db, grantEntryId(plan.id));
  const done = [loan?.date, gift?.date, ...costs.map(({ boughtOn }) => boughtOn)];
  const from = fundingStart(
    fundedOn,
    done.flatMap((day) => day ?? []),
  );
  const flows = await totalsOver(db, 'flow', { from, to: LAST_DAY });
  const { grant } = plan.numbers;
  const asIncome = await grantsAsIncome(
    db,
    { from: earliestFunding(fundedOn), to: LAST_DAY },
    grant ? [grant] : [],
  );
  return {
    cashBefore: cash - riseOf(flows, 'wallet'),
    putIn: putInBy(flows) - (gift?.kind === 'transfer' ? gift.amount : 0),
    grantReceived: !!gift || asIncome > 0,
    loanId: loan?.loanId ?? null,
  };
}

export type PlanOutlook = Outlook & { whole: WholePlan; funding: FundingFacts };

/** The current plan, with all that the books say about where it starts from. */
export async function cashOutlook(db: Db, today: Day): Promise<PlanOutlook> {
  const [whole, setting] = [await getPlan(db), await settingOf(db, today)];
  const { numbers } = whole.plan;
  const cash = await balanceOf(db, 'wallet');
  const isFunded = (numbers.ownSavings ?? numbers.grant ?? numbers.loan) !== null;
  const fundedOn = numbers.fundedOn ?? (isFunded ? setting.startDate : today);
  const loan = numbers.loan ? plannedBorrowing(numbers, await borrowings(db), fundedOn) : null;
  const funding = await fundingFacts(db, whole, { cash, fundedOn, loan });
  // The planned loan may have been entered with no terms of its own.
  const terms =
    loan && numbers.loanQuote && termsOf(loan.amount, numbers.loanQuote, loan.date, setting.digits);
  return {
    ...{ ...setting, whole, numbers, cash, funding },
    debts: (await debtsNow(db, today)).map((debt) =>
      debt.id === loan?.loanId ? { ...debt, terms: debt.terms ?? terms } : debt,
    ),
    thisMonth: await tradeIn(db, monthOf(today)),
    recent: await recentTrade(db, setting, usualMonth(numbers, setting.digits)),
    ahead: monthsAhead(whole.months, numbers, setting),
    toBuy: totalOf(whole.costs.filter(({ bought }) => !bought)),
    toCome: fundingToCome(numbers, funding),
  };
}
