import { addMonthsToDay, type Day } from '../calendar/day';
import { roundRatio, share, sum, type Thousandths } from '../numbers/money';
import type { LoanTerms } from '../records/account';

/** A rate is thousandths of a percent. */
const WHOLE = 100_000;

export interface Instalment {
  date: Day;
  principal: Thousandths;
  interest: Thousandths;
  /** What is still owed after it. */
  left: Thousandths;
}

/** The equal payment that clears a declining balance: P × r × (1 + r)ⁿ ÷ ((1 + r)ⁿ − 1). */
function annuity({ amount, months, rate, digits }: LoanTerms): Thousandths {
  let [grown, plain] = [1n, 1n];
  for (let month = 0; month < months; month += 1)
    [grown, plain] = [grown * BigInt(WHOLE + rate), plain * BigInt(WHOLE)];
  return roundRatio(BigInt(amount) * BigInt(rate) * grown, BigInt(WHOLE) * (grown - plain), digits);
}

/** The last instalment takes up what rounding left. */
export function scheduleOf(terms: LoanTerms): Instalment[] {
  const { amount, months, rate, method, firstPayment, digits } = terms;
  const payment = method === 'declining' && rate > 0 ? annuity(terms) : null;
  let left = amount;
  return Array.from({ length: months }, (_, month) => {
    const interest = share(method === 'flat' ? amount : left, rate, WHOLE, digits);
    const usual = payment === null ? share(amount, 1, months, digits) : payment - interest;
    const principal = month === months - 1 ? left : Math.max(0, Math.min(left, usual));
    left -= principal;
    return { date: addMonthsToDay(firstPayment, month), principal, interest, left };
  });
}

export function totalInterest(schedule: readonly Instalment[]): Thousandths {
  return sum(schedule.map(({ interest }) => interest));
}

/** The instalments that what is still owed shows to be unpaid, the first less any part of it that was paid. */
export function instalmentsLeft(terms: LoanTerms, owed: Thousandths): Instalment[] {
  return scheduleOf(terms)
    .filter(({ left }) => left < owed)
    .map((due) => ({ ...due, principal: Math.min(due.principal, owed - due.left) }));
}

export function nextInstalment(terms: LoanTerms, owed: Thousandths): Instalment | null {
  return instalmentsLeft(terms, owed)[0] ?? null;
}
