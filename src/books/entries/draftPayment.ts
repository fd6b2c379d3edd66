import { addDays, monthOf, monthRange, type Day } from '../calendar/day';
import { amountOrZero, sum, type Thousandths } from '../numbers/money';
import { BUILT_IN, creditKind } from '../records/kinds';
import { draftTotal, shownTotal, subtotalOf, type Draft } from './draft';
import { isNumber, type Typed } from './draftLine';

// How a draft is paid: through one wallet, on credit, or in parts.

type Paying = Pick<Draft, 'personId' | 'walletId' | 'parts'>;

/**
 * The account that takes what the parts leave: the person on credit, or else the first wallet whose part was not typed,
 * starting with the usual one. Null if every wallet's part was typed.
 */
export function restGoesTo({ personId, walletId, parts }: Paying): string | null {
  return personId ?? [walletId, ...Object.keys(parts)].find((id) => (parts[id] ?? null) === null) ?? null;
}

export function partsTotal({ parts }: Paying): Thousandths {
  return sum(Object.values(parts).map(amountOrZero));
}

/** What the parts leave. It is below zero if they are too much. */
export function restOf(draft: Draft): Thousandths {
  return draftTotal(draft) - partsTotal(draft);
}

/** The wallets that some of the money goes through. */
export function walletsUsed(draft: Draft): string[] {
  const typed = Object.keys(draft.parts).filter((id) => amountOrZero(draft.parts[id] ?? null) > 0);
  const rest =
    draft.personId === null && (typed.length === 0 || restOf(draft) > 0) ? restGoesTo(draft) : null;
  return rest === null ? typed : [...typed, rest];
}

export function withPart(draft: Draft, walletId: string, amount: Typed): Partial<Draft> {
  return {
    parts: { ...draft.parts, [walletId]: amount },
    ...(walletId === draft.walletId && { received: null }),
  };
}

/** Whether notes and coins are what a customer hands over. With no price yet, they make the amount. */
export function notesArePayment(draft: Draft): boolean {
  return draft.type === 'sale' && !draft.counted && amountOrZero(shownTotal(draft)) > 0;
}

/** Whether the usual wallet takes the rest, so that more than its due can be handed over. */
export function givesChange(draft: Paying & Pick<Draft, 'type'>): boolean {
  return draft.type === 'sale' && restGoesTo(draft) === draft.walletId;
}

/** Cash from the customer: what the change is given from, or else the part that is paid now. */
export function handedOver(draft: Draft, amount: Typed): Partial<Draft> {
  return givesChange(draft) ? { received: amount } : withPart(draft, draft.walletId, amount);
}

/** The change to give. It is below zero if too little was handed over, and null if that was not said. */
export function changeOf(draft: Draft): Thousandths | null {
  return givesChange(draft) && isNumber(draft.received) ? draft.received - Math.max(0, restOf(draft)) : null;
}

/** What is neither paid nor on credit. */
export function stillToPay(draft: Draft): Thousandths {
  return Math.max(0, restGoesTo(draft) === null ? restOf(draft) : -(changeOf(draft) ?? 0));
}

/** Puts what is not paid on credit. Cash received that falls short of the total is a part payment. */
export function onCredit(draft: Draft): Partial<Draft> {
  const personId = draft.personId ?? BUILT_IN[creditKind(draft.type)];
  const short = (changeOf(draft) ?? 0) < 0;
  return { personId, received: null, ...(short && withPart(draft, draft.walletId, draft.received || null)) };
}

export function withRestLetOff(draft: Draft): Draft {
  return { ...draft, discount: subtotalOf(draft) - draftTotal(draft) + stillToPay(draft) };
}

/** All of it goes through this wallet. */
export function paidThrough(draft: Draft, walletId: string): Partial<Draft> {
  const received = walletId === draft.walletId ? draft.received : null;
  return { walletId, received, personId: null, parts: {}, dueDate: null };
}

/** The days that credit is usually given until. On a month's last day, its end is the next one's. */
export function usualDueDays(today: Day): Record<'tomorrow' | 'week' | 'month', Day> {
  const tomorrow = addDays(today, 1);
  return { tomorrow, week: addDays(today, 7), month: monthRange(monthOf(tomorrow)).to };
}
