import type { Day } from '../calendar/day';
import { ValidationError } from '../errors';
import { MAX_EXACT, sum, type Thousandths } from '../numbers/money';
import { loanTermsSchema, quoteSchema, type LoanTerms, type Quote } from '../records/account';
import { check } from '../records/fields';
import {
  addedUp,
  addPeriods,
  amountOf,
  PAYMENTS_A_YEAR,
  periodsToFirstPayment,
  perMonth,
  scheduleOf,
  usualPayment,
  WHOLE_RATE,
  type Instalment,
} from './loan';

/** The terms of a loan that is received on this day. */
export function termsOf(amount: Thousandths, quote: Quote, day: Day, digits: number): LoanTerms {
  return {
    amount,
    ...quote,
    firstPayment: addPeriods(day, quote.every, periodsToFirstPayment(quote)),
    digits,
  };
}

export function quoteOf(terms: LoanTerms): Quote {
  return quoteSchema.parse(terms);
}

/** Gives terms that make sense together, or throws the first fault at its field. */
export function checkTerms(typed: unknown): LoanTerms {
  const terms = check(loanTermsSchema, typed);
  const { amount, months, payment, yearlyRate, fee, deposit } = terms;
  if (amount > MAX_EXACT / 1000) throw new ValidationError('tooLarge', 'amount');
  if ((yearlyRate ?? 0) > 12 * WHOLE_RATE) throw new ValidationError('tooLarge', 'yearlyRate');
  for (const name of ['payment', 'savings'] as const)
    if ((terms[name] ?? 0) > MAX_EXACT / 1000) throw new ValidationError('tooLarge', name);
  if (payment !== null && payment * months < amount)
    throw new ValidationError('belowLoan', 'payment', { amount: payment * months });
  if (fee + deposit >= amount)
    throw new ValidationError('nothingReceived', fee >= amount ? 'fee' : 'deposit');
  return terms;
}

/** The same for what a form holds. */
export function checkOffer(amount: unknown, typed: unknown, day: Day, digits: number): LoanTerms {
  const terms = checkTerms({ ...(typed as object), amount, firstPayment: day, digits });
  return termsOf(terms.amount, quoteOf(terms), day, digits);
}

export interface LoanCost {
  terms: LoanTerms;
  schedule: Instalment[];
  payment: Thousandths;
  perMonth: Thousandths;
  /** In hand on the first day, after the fee and the deposit. */
  received: Thousandths;
  /** Interest and fee. */
  cost: Thousandths;
  /** All payments, with their forced savings. */
  paid: Thousandths;
  savingsBack: Thousandths;
  /** Percent, to one decimal. */
  yearlyRate: number;
}

/** The rate of one period at which payments, each so many periods away, are worth what was received. */
function rateOf(received: number, payments: readonly [periods: number, amount: number][]): number {
  const worthAt = (rate: number): number => sum(payments.map(([at, amount]) => amount / (1 + rate) ** at));
  let [low, high] = [0, 1];
  while (worthAt(high) > received) high *= 2;
  for (let step = 0; step < 40; step += 1) {
    const middle = (low + high) / 2;
    if (worthAt(middle) > received) low = middle;
    else high = middle;
  }
  return low;
}

/** What a loan really costs. The yearly rate is an APR: it counts the fee, and the savings that she cannot use. */
export function costOf(terms: LoanTerms): LoanCost {
  const { amount, fee, deposit, every } = terms;
  const schedule = scheduleOf(terms);
  const all = addedUp(schedule);
  const [received, cost, savingsBack] = [amount - fee - deposit, all.interest + fee, deposit + all.savings];
  const first = periodsToFirstPayment(terms);
  const payments = schedule.map((due, place): [number, number] => [first + place, amountOf(due)]);
  const rate =
    cost > 0 && received > 0
      ? rateOf(received, [...payments, [first + schedule.length - 1, -savingsBack]])
      : 0;
  const payment = usualPayment(terms, schedule);
  return {
    terms,
    schedule,
    payment,
    perMonth: perMonth(payment, terms),
    received,
    cost,
    paid: amountOf(all),
    savingsBack,
    yearlyRate: Math.round(rate * PAYMENTS_A_YEAR[every] * 1000) / 10,
  };
}

/** The places of the offers that cost least and that have the lowest rate; −1 where no single one does. */
export function bestOffers(costs: readonly LoanCost[]): { leastCost: number; lowestRate: number } {
  function lowest(values: number[]): number {
    const place = values.indexOf(Math.min(...values));
    return values.length > 1 && place === values.lastIndexOf(Math.min(...values)) ? place : -1;
  }
  // A smaller loan costs less for being smaller.
  const alike = new Set(costs.map(({ terms }) => terms.amount)).size === 1;
  return {
    leastCost: alike ? lowest(costs.map(({ cost }) => cost)) : -1,
    lowestRate: lowest(costs.map(({ yearlyRate }) => yearlyRate)),
  };
}
