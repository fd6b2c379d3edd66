import { addDays, addMonthsToDay, type Day } from '../calendar/day';
import { decimalsIn, roundRatio, share, spread, sum, type Thousandths } from '../numbers/money';
import type { LoanTerms, Quote } from '../records/account';

/** A rate is thousandths of a percent. */
export const WHOLE_RATE = 100_000;

export const PAYMENTS_A_YEAR = { week: 52, month: 12 } as const;

export interface Instalment {
  date: Day;
  principal: Thousandths;
  interest: Thousandths;
  /** Forced savings. */
  savings: Thousandths;
}

/** All that leaves the owner's hand. */
export function amountOf({ principal, interest, savings }: Omit<Instalment, 'date'>): Thousandths {
  return principal + interest + savings;
}

export function addedUp(instalments: readonly Instalment[]): Omit<Instalment, 'date'> {
  const total = (part: 'principal' | 'interest' | 'savings'): Thousandths =>
    sum(instalments.map((each) => each[part]));
  return { principal: total('principal'), interest: total('interest'), savings: total('savings') };
}

export function addPeriods(day: Day, every: Quote['every'], periods: number): Day {
  return every === 'week' ? addDays(day, 7 * periods) : addMonthsToDay(day, periods);
}

/** The weeks or months from receiving a loan to its first payment. */
export function periodsToFirstPayment({ grace, graceInterest, payment }: Quote): number {
  return payment === null && graceInterest === 'paid' ? 1 : 1 + grace;
}

/** The rate of one week or month, as a fraction. */
function periodRate({ rate, yearlyRate, every }: Quote): [part: number, whole: number] {
  return [yearlyRate ?? 12 * rate, WHOLE_RATE * PAYMENTS_A_YEAR[every]];
}

/** The equal payment that clears a declining balance: P × r × (1 + r)ⁿ ÷ ((1 + r)ⁿ − 1). */
function annuity(terms: LoanTerms): Thousandths {
  const [part, whole] = periodRate(terms);
  let [grown, plain] = [1n, 1n];
  for (let period = 0; period < terms.months; period += 1)
    [grown, plain] = [grown * BigInt(whole + part), plain * BigInt(whole)];
  return roundRatio(
    BigInt(terms.amount) * BigInt(part) * grown,
    BigInt(whole) * (grown - plain),
    terms.digits,
  );
}

type Split = Pick<Instalment, 'principal' | 'interest'>;

function evenly(total: Thousandths, count: number, digits: number): Thousandths[] {
  return spread(total, Array<number>(count).fill(1), digits);
}

function byPayment({ amount, months, digits }: LoanTerms, payment: Thousandths): Split[] {
  return evenly(amount, months, Math.max(digits, decimalsIn(payment))).map((principal) => ({
    principal,
    interest: Math.max(0, payment - principal),
  }));
}

/** The last instalment takes up what rounding left. */
function byRate(terms: LoanTerms): Split[] {
  const { amount, months, method, grace, graceInterest, digits } = terms;
  const [part, whole] = periodRate(terms);
  const interestOn = (owed: Thousandths): Thousandths => share(owed, part, whole, digits);
  const payment = method === 'declining' && part > 0 ? annuity(terms) : null;
  const waiting = graceInterest === 'paid' ? grace : 0;
  let left = amount;
  return [
    ...Array.from({ length: waiting }, () => ({ principal: 0, interest: interestOn(amount) })),
    ...evenly((grace - waiting) * interestOn(amount), months, digits).map((ofGrace, place) => {
      const interest = interestOn(method === 'flat' ? amount : left);
      const usual = payment === null ? share(amount, 1, months, digits) : payment - interest;
      const principal = place === months - 1 ? left : Math.max(0, Math.min(left, usual));
      left -= principal;
      return { principal, interest: interest + ofGrace };
    }),
  ];
}

export function scheduleOf(terms: LoanTerms): Instalment[] {
  const { payment, firstPayment, every, savings } = terms;
  return (payment === null ? byRate(terms) : byPayment(terms, payment)).map((split, place) => ({
    ...split,
    savings,
    date: addPeriods(firstPayment, every, place),
  }));
}

/** One payment after any grace, with its forced savings. */
export function usualPayment(terms: LoanTerms, schedule: readonly Instalment[]): Thousandths {
  const first = schedule[schedule.length - terms.months];
  return first ? amountOf(first) : 0;
}

/** What such payments take in an average month. */
export function perMonth(payment: Thousandths, { every, digits }: LoanTerms): Thousandths {
  return every === 'month' ? payment : share(payment, PAYMENTS_A_YEAR[every], 12, digits);
}
