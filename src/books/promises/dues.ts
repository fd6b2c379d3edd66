import { addDays, type Day } from '../calendar/day';
import { sum, totalOf, type Thousandths } from '../numbers/money';
import type { DebtChange } from '../postings/debts';
import { restOf, stateOf, type Order, type OrderFacts } from './order';

/** An order to deliver, a debt to collect or to pay, or the deposit of a cancelled order to hand back. */
export type DueKind = 'order' | 'collect' | 'pay' | 'handBack';

export interface Due {
  kind: DueKind;
  /** The order, or the person. */
  subjectId: string;
  date: Day;
  /** The money that is still to move. */
  amount: Thousandths;
  /** The part of an order's price that its deposits cover. */
  deposited: Thousandths;
}

export function comesIn(kind: string): boolean {
  return kind === 'order' || kind === 'collect';
}

export function dueOfOrder(order: Pick<Order, 'id' | 'price' | 'dueDate'> & OrderFacts): Due | null {
  const { id: subjectId, price, dueDate, cancelledOn, deposited } = order;
  const amount = restOf(order);
  if (stateOf(order) === 'open')
    return { kind: 'order', subjectId, date: dueDate, amount, deposited: price - amount };
  return stateOf(order) === 'cancelled' && deposited > 0
    ? { kind: 'handBack', subjectId, date: cancelledOn ?? dueDate, amount: deposited, deposited: 0 }
    : null;
}

/**
 * What is unpaid of each entry that raised a debt, by its place in entry order. Payments clear the oldest debt first,
 * so what is owed is the newest, and a refund clears its own. The changes are the latest ones, in date order.
 */
export function unpaidParts(owed: Thousandths, changes: readonly DebtChange[]): Map<number, Thousandths> {
  const [unpaid, refunded] = [new Map<number, Thousandths>(), new Map<number, Thousandths>()];
  let left = owed;
  for (const { seq, change, forgiven, originalSeq } of [...changes].reverse()) {
    if (originalSeq !== null && change < 0)
      refunded.set(originalSeq, (refunded.get(originalSeq) ?? 0) + forgiven - change);
    const part = Math.min(left, change - (refunded.get(seq) ?? 0));
    if (part <= 0) continue;
    unpaid.set(seq, part);
    left -= part;
  }
  return unpaid;
}

/** Of one person's dues in date order: all that is overdue, since the first of it, or else the next. */
export function firstDue(dues: readonly Due[], today: Day): Pick<Due, 'date' | 'amount'> | undefined {
  const late = dues.filter(({ date }) => date < today);
  return late[0] ? { date: late[0].date, amount: totalOf(late) } : dues[0];
}

/** Coming up adds up all that is due by this day. */
export function horizonFrom(today: Day): Day {
  return addDays(today, 7);
}

export interface Week {
  comingIn: Thousandths;
  goingOut: Thousandths;
  /** `missing` even if all comes in; or else the cash covers it only if so much is `collected`. */
  warning: { kind: 'missing' | 'collected'; amount: Thousandths } | null;
}

export function weekOf(cash: Thousandths, due: readonly { kind: string; amount: Thousandths }[]): Week {
  const side = (wanted: boolean): Thousandths =>
    sum(due.map(({ kind, amount }) => (comesIn(kind) === wanted ? amount : 0)));
  const [comingIn, goingOut] = [side(true), side(false)];
  const lacking = goingOut === 0 ? 0 : goingOut - cash;
  if (lacking <= 0) return { comingIn, goingOut, warning: null };
  return {
    comingIn,
    goingOut,
    warning:
      lacking > comingIn
        ? { kind: 'missing', amount: lacking - comingIn }
        : { kind: 'collected', amount: lacking },
  };
}
