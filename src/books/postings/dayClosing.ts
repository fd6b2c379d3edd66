import { addDays, type Day } from '../calendar/day';
import type { DayTotal } from '../entries/entry';
import { sum, type Thousandths } from '../numbers/money';
import { BUILT_IN, type TransactionType } from '../records/kinds';
import { flowEnds } from './flows';
import type { Role } from './posting';

// Closing a day: for each wallet, the owner gives its takings or counts it. The books post the difference.

/** Money that comes into a wallet from these is takings: sales, debts collected and deposits on orders. */
export const PAYING_IN = ['sale', 'customer', 'deposits'] as const;
export type PayingIn = (typeof PAYING_IN)[number];

export const ROLE_OF_BASIS = {
  allSales: 'dayTotal',
  takings: 'takings',
  count: 'walletCount',
} as const satisfies Record<DayTotal['basis'], Role>;

/** Which of an entry's wallet postings are in a closing's amount depends on these. */
export type Scope = Pick<DayTotal, 'accountId' | 'date' | 'seq' | 'nextDay' | 'holds'>;

/** A posting to a wallet, other than a closing's own. */
export interface WalletPosting {
  entryId: string;
  seq: number;
  date: Day;
  flow: string;
  amount: Thousandths;
}

export function countedOn({ date, nextDay }: Pick<Scope, 'date' | 'nextDay'>): Day {
  return nextDay ? addDays(date, 1) : date;
}

/** Who paid, if the posting is takings. */
export function payerOf({ flow, amount }: Pick<WalletPosting, 'flow' | 'amount'>): PayingIn | undefined {
  const [from] = flowEnds(flow);
  return amount > 0 ? PAYING_IN.find((kind) => kind === from) : undefined;
}

/** What the other entries say of a wallet, for each way of closing it. */
export interface Recorded {
  paidIn: Record<PayingIn, Thousandths>;
  balance: Thousandths;
}

/** `before` is the wallet's balance when the day began. The postings are those of the days that the closing spans. */
export function recordedFor(scope: Scope, before: Thousandths, postings: readonly WalletPosting[]): Recorded {
  const recorded: Recorded = { paidIn: { sale: 0, customer: 0, deposits: 0 }, balance: before };
  const lastDay = countedOn(scope);
  for (const posting of postings) {
    const { entryId, seq, date, amount } = posting;
    if (date === lastDay && seq > scope.seq && !scope.holds.includes(entryId)) continue;
    recorded.balance += amount;
    const payer = date === scope.date ? payerOf(posting) : undefined;
    if (payer) recorded.paidIn[payer] += amount;
  }
  return recorded;
}

interface Stated extends Pick<DayTotal, 'basis' | 'accountId'> {
  /** Null while it has not been typed. */
  amount: Thousandths | null;
  /** The wallet that a shortfall went into. */
  movedTo: string | null;
  /** Without a cause, a shortfall is not posted. */
  hasCause: boolean;
  recorded: Recorded;
}

export interface Compared {
  /** What the amount would be if the books had everything. */
  expected: Thousandths;
  /** What the closing adds to its wallet. */
  difference: Thousandths;
}

export function movedTo({ shortfall }: Pick<DayTotal, 'shortfall'>): string | null {
  return shortfall?.cause === 'moved' ? shortfall.accountId : null;
}

/**
 * Compares one day's closings, given in entry order, with the books. Those whose shortfall went into another wallet
 * go first, because that wallet then expects the money.
 */
export function compareWithBooks<Given extends Stated>(closings: readonly Given[]): (Given & Compared)[] {
  const done = new Map<Given, Given & Compared>();
  for (const closing of [...closings].sort((a, b) => Number(!a.movedTo) - Number(!b.movedTo))) {
    const { basis, accountId, amount, hasCause, recorded } = closing;
    const earlier = [...done.values()].map(({ difference, ...other }) => {
      if (other.accountId === accountId) return difference;
      return other.movedTo === accountId ? Math.max(0, -difference) : 0;
    });
    const expected = sum([
      ...(basis === 'count' ? [recorded.balance] : Object.values(recorded.paidIn)),
      ...earlier,
    ]);
    const gap = amount === null ? 0 : amount - expected;
    done.set(closing, { ...closing, expected, difference: hasCause ? gap : Math.max(0, gap) });
  }
  return closings.map((closing) => done.get(closing) as Given & Compared);
}

/** Where a difference came from, or went. */
export function otherSideOf(
  { surplus, categoryId, shortfall }: DayTotal,
  difference: Thousandths,
): { accountId: string } | { type: TransactionType; categoryId: string } {
  if (difference < 0 && shortfall)
    return 'accountId' in shortfall
      ? shortfall
      : {
          type: shortfall.cause === 'expense' ? 'expense' : 'otherOutflow',
          categoryId: shortfall.categoryId,
        };
  if (surplus === 'putIn') return { accountId: BUILT_IN.owner };
  return { type: surplus === 'sales' ? 'sale' : 'otherIncome', categoryId };
}

/** Before this hour, the day that is being closed is still the one that ended at midnight. */
const NIGHT_ENDS = 5;
/** Until this hour, a wallet that is counted for yesterday is counted as it is now. */
const MORNING_ENDS = 12;

export function dayToClose(today: Day, hour: number, startDate: Day): Day {
  return hour < NIGHT_ENDS && today > startDate ? addDays(today, -1) : today;
}

export function isCountedNextDay(date: Day, today: Day, hour: number): boolean {
  return hour < MORNING_ENDS && date === addDays(today, -1);
}
