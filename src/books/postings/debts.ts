import type { Day } from '../calendar/day';
import type { EntryKind } from '../entries/entry';
import { opposite, sum, type Thousandths } from '../numbers/money';
import { isPerson, type AccountKind } from '../records/kinds';

/** What one entry does to a debt. All amounts count the debt's way, for a customer and for a supplier alike. */
export interface DebtChange {
  seq: number;
  date: Day;
  kind: EntryKind;
  /** Above zero if more is owed. It leaves out `forgiven`. */
  change: Thousandths;
  /** What a write-off covers now. It is below zero where a payment or refund reverses one. */
  forgiven: Thousandths;
  /** The most that a write-off covers; null is the whole debt. */
  limit: Thousandths | null;
  /** For a refund, its original's place in entry order. */
  originalSeq: number | null;
  /** The entry is a payment or a refund, with no second person or savings group in it. */
  settles: boolean;
}

/** By how much these changes raise the debt. */
export function netChange(changes: readonly DebtChange[]): Thousandths {
  return sum(changes.map(({ change, forgiven }) => change - forgiven));
}

/** Turns a balance into a debt, and back: a supplier's balance falls as the business owes more. */
export function asDebt(kind: AccountKind, balance: Thousandths): Thousandths {
  return kind === 'supplier' || kind === 'loan' || kind === 'deposits' ? opposite(balance) : balance;
}

export function isDebtAccount(kind: string): boolean {
  return isPerson(kind) || kind === 'savings';
}

/** Whether a balance counts in "Owed to me" or "I owe". A savings group does when it has paid out ahead. */
export function isDebt({ kind, balance }: { kind: AccountKind; balance: Thousandths }): boolean {
  return isPerson(kind) || (kind === 'savings' && balance < 0);
}
