import { and, eq, lt } from 'drizzle-orm';
import { addMonths, LAST_DAY, monthOf, type Day } from '@/books/calendar/day';
import { groupBy } from '@/books/collections';
import { sum, totalOf, type Thousandths } from '@/books/numbers/money';
import { isBeingPaidOff, type Debt } from '@/books/plan/debts';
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
import { accounts, balances, dues } from '../database/schema';
import { isOneOf } from '../database/sql';
import { getEntry } from './entries';
import { settingOf } from './goal';
import { homeFigures } from './home';
import { borrowings, loanHistory } from './loans';
import { accountsWhere } from './lookups';
import { promisesOf } from './promises';
import { totalsBy, totalsOver } from './totals';
import { grantsAsIncome, latestTrade, putInBy } from './trade';

/** All that has a day as one debt. Of the rest, each supplier whose debt is being paid off, and all the others as one. */
async function supplierDebts(db: Db, today: Day): Promise<Debt[]> {
  const owing = await accountsWhere(db, and(eq(accounts.kind, 'supplier'), lt(balances.balance, 0)));
  if (owing.length === 0) return [];
  const [range, ids] = [
    { from: addMonths(monthOf(today), -USUAL_MONTHS), to: today },
    owing.map(({ id }) => id),
  ];
  const changes = groupBy(await totalsBy(db, 'account', 'month', range, ids), ({ key }) => key);
  const bought = groupBy(await totalsBy(db, 'lowered', 'month', range, ids), ({ key }) => key);
  const toPay = await db.select().from(dues).where(eq(dues.kind, 'pay')).orderBy(dues.date);
  const datedOf = groupBy(toPay, ({ subjectId }) => subjectId);
  const undated = owing.map(({ id, name, preset, balance }): Debt => {
    const months = (changes.get(id) ?? []).map(({ period, amount }) => ({
      date: `${period}-01`,
      principal: amount,
      interest: 0,
    }));
    const repayments = isBeingPaidOff(months, bought.get(id)?.pop()?.period) ? months : [];
    return {
      id,
      kind: 'supplier',
      name: preset ? '' : name,
      owed: asDebt('supplier', balance) - totalOf(datedOf.get(id) ?? []),
      repayments,
      saved: 0,
      terms: null,
    };
  });
  const all = undated.filter(({ owed }) => owed > 0);
  const dated = toPay.map(({ date, amount }) => ({ date, principal: amount, interest: 0, savings: 0 }));
  const others = all.filter(({ repayments }) => repayments.length === 0);
  return [
    ...undated
      .slice(0, Math.sign(dated.length))
      .map((first) => ({ ...first, id: '(dated)', name: '', owed: totalOf(toPay), repayments: [], dated })),
    ...all.filter(({ repayments }) => repayments.length > 0),
    ...others.slice(0, 1).map((first) => ({ ...first, name: '', owed: sum(others.map(({ owed }) => owed)) })),
  ];
}

async function debtsNow(db: Db, today: Day): Promise<Debt[]> {
  const debts: Debt[] = [];
  const owing = and(isOneOf(accounts.kind, ['loan', 'savings']), lt(balances.balance, 0));
  for (const account of await accountsWhere(db, owing)) {
    const { id, name, terms } = account;
    const kind = account.kind === 'loan' ? 'loan' : 'savings';
    debts.push({ id, kind, name, terms, ...(await loanHistory(db, account)) });
  }
  return [...debts, ...(await supplierDebts(db, today))];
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
  const { cash } = await homeFigures(db, today);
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
    ...(await latestTrade(db, setting, usualMonth(numbers, setting.digits))),
    ahead: monthsAhead(whole.months, numbers, setting),
    toBuy: totalOf(whole.costs.filter(({ bought }) => !bought)),
    toCome: fundingToCome(numbers, funding),
    promises: await promisesOf(db, today),
  };
}
