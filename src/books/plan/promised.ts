import { addMonths, monthOf, monthRange, type Day, type Month } from '../calendar/day';
import { sum, totalOf, type Thousandths } from '../numbers/money';
import type { Due } from '../promises/dues';
import { timesDue, type Repeat, type Running } from '../promises/repeat';
import type { DebtAhead } from './debts';
import { amountOf } from './loan';

/** What has a day, apart from debts to pay, which are among the outlook's debts. */
export interface Promises {
  dues: readonly (Pick<Due, 'kind' | 'amount' | 'deposited'> & { month: Month })[];
  repeats: readonly (Running & Pick<Repeat, 'amount' | 'toAccountId'>)[];
  /** The repeating costs that have been paid this month. */
  repeatsPaid: Thousandths;
}

export const NO_PROMISES: Promises = { dues: [], repeats: [], repeatsPaid: 0 };

/** What is still to happen in one month. */
export interface Promised {
  /** The price of the orders to deliver. */
  orders: Thousandths;
  /** Deposits that are used or handed back. They are in today's cash already. */
  released: Thousandths;
  collected: Thousandths;
  repeatingCosts: Thousandths;
  saved: Thousandths;
}

/** All that is overdue falls in this month. Payments to a savings group that is being repaid are that repayment. */
export function promisedIn(
  month: Month,
  { dues, repeats }: Promises,
  debts: readonly DebtAhead[],
  today: Day,
): Promised {
  const now = monthOf(today);
  const fallsIn = (other: Month): boolean => other === month || (month === now && other < now);
  const ofKind = (wanted: Due['kind']): Promises['dues'] =>
    dues.filter((due) => due.kind === wanted && fallsIn(due.month));
  const toward = (toAccountId: string | null): Thousandths =>
    sum(
      repeats
        .filter((repeat) => repeat.toAccountId === toAccountId)
        .map((repeat) => {
          const earlier = month === now ? 0 : timesDue(repeat, monthRange(addMonths(month, -1)).to);
          return repeat.amount * (timesDue(repeat, monthRange(month).to) - earlier);
        }),
    );
  const repaid = (id: string): Thousandths =>
    sum(
      (debts.find((debt) => debt.id === id)?.instalments ?? [])
        .filter(({ date }) => fallsIn(monthOf(date)))
        .map(amountOf),
    );
  const groups = [...new Set(repeats.flatMap(({ toAccountId }) => toAccountId ?? []))];
  const used = sum(ofKind('order').map(({ deposited }) => deposited));
  return {
    orders: totalOf(ofKind('order')) + used,
    released: used + totalOf(ofKind('handBack')),
    collected: totalOf(ofKind('collect')),
    repeatingCosts: toward(null),
    saved: sum(groups.map((id) => Math.max(0, toward(id) - repaid(id)))),
  };
}
