import { transactionTotal } from '../entries/amounts';
import type { Transaction } from '../entries/entry';
import type { ListedPart } from '../entries/listed';
import type { Thousandths } from '../numbers/money';
import type { DebtChange } from '../postings/debts';

/** What has become of one sale or purchase on credit. */
export interface Settlement {
  owed: Thousandths;
  writtenOff: Thousandths;
  /** What its refunds took off the debt. */
  refunded: Thousandths;
  /** How much of it an earlier advance covered. */
  fromAdvance: Thousandths;
  /** The later payments that went to it, by their places in entry order. */
  collections: { seq: number; amount: Thousandths }[];
}

/**
 * Follows a debt from the entry that made it, which is the first of the changes. They are in date order. Payments and
 * write-offs clear the oldest debt first, and a refund clears its own.
 */
export function settlementOf(owedBefore: Thousandths, [own, ...later]: readonly DebtChange[]): Settlement {
  const fromAdvance = Math.min(own?.change ?? 0, Math.max(0, -owedBefore));
  const state: Settlement = {
    owed: (own?.change ?? 0) - fromAdvance,
    writtenOff: 0,
    refunded: 0,
    fromAdvance,
    collections: [],
  };
  const newer = new Set(later.map(({ seq }) => seq));
  let older = Math.max(0, owedBefore);
  for (const { seq, kind, change, forgiven, originalSeq } of later) {
    if (change > 0 || (originalSeq !== null && newer.has(originalSeq))) continue;
    const isOwnRefund = originalSeq === own?.seq;
    const reversed = Math.min(state.writtenOff, Math.max(0, -forgiven));
    const clearing = forgiven - change;
    const toOlder = isOwnRefund ? 0 : Math.min(older, clearing);
    const cleared = Math.min(state.owed, clearing - toOlder);
    older -= toOlder;
    state.owed -= cleared;
    state.writtenOff += kind === 'writeOff' ? cleared : -reversed;
    if (isOwnRefund) state.refunded += cleared + reversed;
    else if (kind === 'transfer' && cleared + reversed > 0)
      state.collections.push({ seq, amount: cleared + reversed });
  }
  return state;
}

export interface TransactionHistory {
  entry: Transaction;
  listed: ListedPart;
  refunds: ListedPart[];
  /** Null if it was not on credit. */
  settlement: Settlement | null;
}

/** What has been paid for it, at once or since, before any of that was handed back. */
export function amountPaid({ entry, settlement }: TransactionHistory): Thousandths {
  return (
    transactionTotal(entry) - (settlement ? settlement.owed + settlement.writtenOff + settlement.refunded : 0)
  );
}
