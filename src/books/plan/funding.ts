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
  /** Of what the sources leave unpaid, the part that the cash balance pays, and the part that nothing does. */
  fromCash: Thousandths;
  missing: Thousandths;
  /** Null where that cannot be said yet. */
  paybackMonths: number | 'never' | null;
}

/** What the projection says: the cash once all is found and bought, and what a usual month leaves after the owner's pay. */
export interface Prospects {
  cashAfterStart: Thousandths;
  left: Thousandths | null;
}

/** An earlier plan has no prospects. */
export function fundingOf(
  { ownSavings, grant, loan, loanQuote }: PlanNumbers,
  costs: readonly { amount: Thousandths; bought: boolean }[],
  prospects: Prospects | null,
): Funding {
  const [needed, toBuy] = [totalOf(costs), totalOf(costs.filter(({ bought }) => !bought))];
  const keptBack = loan && loanQuote ? loanQuote.fee + loanQuote.deposit : 0;
  const found = (ownSavings ?? 0) + (grant ?? 0) + (loan ?? 0) - keptBack;
  const unfunded = Math.max(0, needed - found);
  const missing = prospects
    ? Math.min(Math.max(0, -prospects.cashAfterStart), Math.max(toBuy, unfunded))
    : Math.min(toBuy, unfunded);
  const left = prospects?.left ?? null;
  const paybackMonths = left === null || needed === 0 ? null : left > 0 ? Math.ceil(needed / left) : 'never';
  return { needed, found, fromCash: Math.max(0, unfunded - missing), missing, paybackMonths };
}
