import { addDays, compareDays, type Day } from '../calendar/day';
import { totalOf, type Thousandths } from '../numbers/money';
import type { NewLoan } from './debts';
import type { PlanNumbers } from './records';

export const SOURCES = ['ownSavings', 'grant', 'loan'] as const;

/** A loan or a grant that came so shortly before the plan named it is that one. */
const DAYS_BEFORE = 31;

export function earliestFunding(fundedOn: Day): Day {
  return addDays(fundedOn, -DAYS_BEFORE);
}

/** Money that came from a lender, before any fee. */
export interface Borrowing {
  loanId: string;
  date: Day;
  amount: Thousandths;
}

/** The planned loan, once it is in the books: the one taken from the plan, or else a new one of the same amount. */
export function plannedBorrowing(
  { loan, loanId }: PlanNumbers,
  borrowings: readonly Borrowing[],
  fundedOn: Day,
): Borrowing | null {
  const isAlike = ({ amount, date }: Borrowing): boolean =>
    amount === loan && date >= earliestFunding(fundedOn);
  return (loan && (borrowings.find((each) => each.loanId === loanId) ?? borrowings.find(isAlike))) || null;
}

/** Funding counts from the day on which she named it, or from the first thing that was done with it. */
export function fundingStart(fundedOn: Day, done: readonly Day[]): Day {
  return [fundedOn, ...done].sort(compareDays)[0] ?? fundedOn;
}

/** What the books hold of the start-up money. */
export interface FundingFacts {
  /** The cash balance when funding began. */
  cashBefore: Thousandths;
  /** By the owner since then, a grant aside. */
  putIn: Thousandths;
  grantReceived: boolean;
  loanId: string | null;
}

export interface ToCome {
  savings: Thousandths;
  grant: Thousandths;
  loan: NewLoan | null;
}

/** The start-up money that is not in the books yet. */
export function fundingToCome(numbers: PlanNumbers, facts: FundingFacts): ToCome {
  const { ownSavings, savingsInCash, grant, loan, loanQuote } = numbers;
  const toPutIn = Math.max(0, (ownSavings ?? 0) - (savingsInCash ? Math.max(0, facts.cashBefore) : 0));
  return {
    savings: Math.max(0, toPutIn - facts.putIn),
    // A gift is often entered as her own money.
    grant: facts.grantReceived ? 0 : Math.max(0, (grant ?? 0) - Math.max(0, facts.putIn - toPutIn)),
    loan: loan && facts.loanId === null ? { amount: loan, quote: loanQuote } : null,
  };
}

export interface Funding {
  needed: Thousandths;
  /** Less what a lender keeps back. */
  found: Thousandths;
  missing: Thousandths;
  /** Null where that cannot be said yet. */
  paybackMonths: number | 'never' | null;
}

/** `left` is what a usual month leaves after the owner's pay. */
export function fundingOf(
  { ownSavings, grant, loan, loanQuote }: PlanNumbers,
  costs: readonly { amount: Thousandths }[],
  left: Thousandths | null,
): Funding {
  const needed = totalOf(costs);
  const keptBack = loan && loanQuote ? loanQuote.fee + loanQuote.deposit : 0;
  const found = (ownSavings ?? 0) + (grant ?? 0) + (loan ?? 0) - keptBack;
  const paybackMonths = left === null || needed === 0 ? null : left > 0 ? Math.ceil(needed / left) : 'never';
  return { needed, found, missing: Math.max(0, needed - found), paybackMonths };
}
