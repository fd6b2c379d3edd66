import { addMonths, addMonthsToDay, monthOf, monthRange, type Day, type Month } from '../calendar/day';
import { share, sum, type Thousandths } from '../numbers/money';
import { quoteSchema, type LoanTerms, type Quote } from '../records/account';
import { amountOf, perMonth, scheduleOf, usualPayment, type Instalment } from './loan';
import { termsOf } from './offer';
import { instalmentsLeft, type LoanHistory, type Repayment } from './repayment';
import { USUAL_MONTHS } from './trade';

/** A loan, a savings group that has paid out ahead, or suppliers. */
export interface Debt extends LoanHistory {
  id: string;
  kind: 'loan' | 'savings' | 'supplier';
  name: string;
  terms: LoanTerms | null;
  /** For purchases on credit that have a day, which stand in for terms. */
  dated?: readonly Instalment[];
}

export interface DebtAhead extends Pick<Debt, 'id' | 'kind' | 'name' | 'owed' | 'terms'> {
  /** How its payments are known. A supplier's bill that is not being paid off bit by bit is due `atOnce`. */
  basis: 'terms' | 'habit' | 'assumed' | 'atOnce';
  instalments: Instalment[];
  /** What it takes out of a usual month. */
  perMonth: Thousandths;
  overdue: Thousandths;
}

/** No projection looks further. */
export const MAX_MONTHS_AHEAD = 60;

/** What stands in where nothing says how a loan is repaid. No "cash lasts" or "affordable" is said on it. */
export const ASSUMED_QUOTE: Quote = quoteSchema.parse({ months: 12, rate: 0, method: 'flat' });

type Split = Omit<Repayment, 'date'>;

function paidInAll(repayments: readonly Repayment[]): Split {
  return {
    principal: sum(repayments.map(({ principal }) => principal)),
    interest: sum(repayments.map(({ interest }) => interest)),
  };
}

/** The average of the last whole months, from the first in which she paid; or else this month's payments. */
function habitOf(repayments: readonly Repayment[], today: Day, digits: number): Split | null {
  const paidIn = (back: number): Repayment[] =>
    repayments.filter(({ date }) => monthOf(date) === addMonths(monthOf(today), -back));
  const isPayment = ({ principal, interest }: Split): boolean => principal + interest > 0;
  const months = Array.from({ length: USUAL_MONTHS }, (_, place) => paidIn(USUAL_MONTHS - place));
  const first = months.findIndex((paid) => isPayment(paidInAll(paid)));
  const counted = first < 0 ? [paidIn(0)] : months.slice(first);
  const { principal, interest } = paidInAll(counted.flat());
  const habit = {
    principal: share(principal, 1, counted.length, digits),
    interest: share(interest, 1, counted.length, digits),
  };
  return isPayment(habit) ? habit : null;
}

/**
 * Credit that is paid and taken again pays for goods, which are costs already. A supplier's debt is being paid off if
 * it fell and nothing was bought on credit since, or if it has only fallen, in every month of a usual run.
 */
export function isBeingPaidOff(months: readonly Repayment[], lastBought: Month = ''): boolean {
  const since = months.filter(({ date }) => monthOf(date) > lastBought);
  const fell = ({ principal }: Repayment): boolean => principal > 0;
  return since.length > 0 || (months.length >= USUAL_MONTHS && months.slice(0, USUAL_MONTHS).every(fell));
}

function byHabit({ owed, repayments }: Debt, habit: Split, today: Day): Instalment[] {
  const done = paidInAll(repayments.filter(({ date }) => monthOf(date) >= monthOf(today)));
  const instalments: Instalment[] = [];
  for (let ahead = 0, left = owed; left > 0 && ahead < MAX_MONTHS_AHEAD; ahead += 1) {
    const toCome = (part: keyof Split): Thousandths =>
      Math.max(0, habit[part] - (ahead === 0 ? Math.max(0, done[part]) : 0));
    const principal = Math.min(left, toCome('principal'));
    left -= principal;
    const date = monthRange(addMonths(monthOf(today), ahead)).to;
    instalments.push({ date, principal, interest: toCome('interest'), savings: 0 });
  }
  return instalments.filter((due) => amountOf(due) > 0);
}

/** How a debt will be paid: by its terms, or else as she has been paying it. */
export function debtAhead(debt: Debt, today: Day, digits: number): DebtAhead {
  const { id, kind, name, owed, terms } = debt;
  const ahead = (basis: DebtAhead['basis'], instalments: Instalment[], monthly: Thousandths): DebtAhead => ({
    ...{ id, kind, name, owed, terms, basis, instalments },
    perMonth: Math.min(monthly, sum(instalments.map(amountOf))),
    overdue: sum(instalments.filter(({ date }) => date < today).map(amountOf)),
  });
  if (debt.dated) return ahead('terms', [...debt.dated], 0);
  if (terms)
    return ahead(
      'terms',
      instalmentsLeft(terms, debt),
      perMonth(usualPayment(terms, scheduleOf(terms)), terms),
    );
  const habit = habitOf(debt.repayments, today, digits);
  if (habit) return ahead('habit', byHabit(debt, habit, today), habit.principal + habit.interest);
  if (kind === 'supplier')
    return ahead('atOnce', [{ date: addMonthsToDay(today, 1), principal: owed, interest: 0, savings: 0 }], 0);
  const assumed = termsOf(owed, ASSUMED_QUOTE, today, digits);
  const schedule = scheduleOf(assumed);
  return ahead('assumed', schedule, usualPayment(assumed, schedule));
}

/** A loan that is not in the books yet. With no quote, its terms are assumed. */
export interface NewLoan {
  amount: Thousandths;
  quote: Quote | null;
}

const NEW_LOAN_ID = '(new)';

export function newLoanAhead({ amount, quote }: NewLoan, day: Day, digits: number): DebtAhead {
  const terms = quote && termsOf(amount, quote, day, digits);
  const history = { owed: amount, repayments: [], saved: quote?.deposit ?? 0 };
  return debtAhead({ id: NEW_LOAN_ID, kind: 'loan', name: '', terms, ...history }, day, digits);
}
