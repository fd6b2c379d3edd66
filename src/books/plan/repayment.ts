import type { Day } from '../calendar/day';
import { sum, type Thousandths } from '../numbers/money';
import type { LoanTerms } from '../records/account';
import { addedUp, addPeriods, periodsToFirstPayment, scheduleOf, type Instalment } from './loan';

export type Repayment = Omit<Instalment, 'savings'>;

/** What the books say of a loan. */
export interface LoanHistory {
  owed: Thousandths;
  /** In date order. */
  repayments: readonly Repayment[];
  /** Its forced savings so far. */
  saved: Thousandths;
}

/** A loan may be given its terms long after it began. They cover the latest payments that fit their amount and days. */
function underTerms(terms: LoanTerms, { owed, repayments }: LoanHistory): Repayment[] {
  const received = addPeriods(terms.firstPayment, terms.every, -periodsToFirstPayment(terms));
  let before = owed + sum(repayments.map(({ principal }) => principal));
  return repayments.filter(({ date, principal }) => {
    before -= principal;
    return date >= received && before + principal <= terms.amount;
  });
}

/** A schedule's running totals. */
function runningTotals(schedule: readonly Instalment[]): Repayment[] {
  let [principal, interest] = [0, 0];
  return schedule.map((due) => ({
    date: due.date,
    principal: (principal += due.principal),
    interest: (interest += due.interest),
  }));
}

/** How much of the schedule's interest is paid. What a payment holds above the interest of its instalments is a penalty. */
function interestCovered(
  totals: readonly Repayment[],
  repaid: Thousandths,
  paid: readonly Repayment[],
): Thousandths {
  let principal = repaid - sum(paid.map((each) => each.principal));
  // Instalments from before these payments were paid whole.
  let interest =
    principal > 0 ? (totals.filter((upTo) => upTo.principal <= principal).pop()?.interest ?? 0) : 0;
  for (const payment of paid) {
    const before = principal + interest;
    principal += payment.principal;
    const open = totals.findIndex((upTo) => upTo.principal + upTo.interest > before);
    const reached = totals.filter(
      (upTo, place) =>
        place <= open || upTo.date <= payment.date || (totals[place - 1]?.principal ?? 0) < principal,
    );
    interest = Math.max(interest, Math.min(interest + payment.interest, reached.pop()?.interest ?? 0));
  }
  return interest;
}

/** What is still to pay. All that was paid clears the oldest instalments first, however it was split. */
export function instalmentsLeft(terms: LoanTerms, history: LoanHistory): Instalment[] {
  const { owed, saved } = history;
  if (owed <= 0) return [];
  const totals = runningTotals(scheduleOf(terms));
  const repaid = Math.max(0, terms.amount - owed);
  let interest = interestCovered(totals, repaid, underTerms(terms, history));
  let covered = repaid + interest;
  const left: Instalment[] = [];
  totals.forEach((upTo, place) => {
    // What was borrowed on top of the terms is due with their last payment.
    const extra = place === totals.length - 1 ? Math.max(0, owed - terms.amount) : 0;
    const amount = upTo.principal + upTo.interest + extra - covered;
    if (amount <= 0) return;
    const ofInterest = Math.min(amount, Math.max(0, upTo.interest - interest));
    const unsaved = terms.deposit + terms.savings * (place + 1) - saved;
    left.push({
      date: upTo.date,
      principal: amount - ofInterest,
      interest: ofInterest,
      savings: Math.max(0, Math.min(terms.savings, unsaved)),
    });
    covered += amount;
    interest += ofInterest;
  });
  return left;
}

/** All that should have been paid before today, as one payment dated when the first of it was due. */
export function overdueOf(left: readonly Instalment[], today: Day): Instalment | null {
  const late = left.filter(({ date }) => date < today);
  return late[0] ? { date: late[0].date, ...addedUp(late) } : null;
}

/** All that is overdue, or else the next instalment. */
export function paymentDue(left: readonly Instalment[], today: Day): Instalment | null {
  return overdueOf(left, today) ?? left[0] ?? null;
}
