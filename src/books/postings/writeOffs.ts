import { opposite, type Thousandths } from '../numbers/money';
import type { DebtChange } from './debts';

export interface DebtState {
  owed: Thousandths;
  /** What has been written off and not reversed. */
  writtenOff: Thousandths;
}

/** Entry order, except that what is entered late but dated before a write-off comes just before it. */
function inWriteOffOrder(changes: readonly DebtChange[]): DebtChange[] {
  const writeOffs = changes.filter(({ kind }) => kind === 'writeOff');
  const placeOf = ({ kind, seq, date }: DebtChange): number => {
    const passed =
      kind === 'writeOff' ? undefined : writeOffs.find((each) => each.seq < seq && each.date > date);
    return passed ? passed.seq - 0.5 : seq;
  };
  return changes
    .map((change) => ({ change, place: placeOf(change) }))
    .sort((a, b) => a.place - b.place || a.change.seq - b.change.seq)
    .map(({ change }) => change);
}

/**
 * What each of a person's write-offs covers and, below zero, what each payment or refund reverses of them, by place in
 * entry order. A write-off covers no more than is owed, so it never leaves anyone in credit.
 */
export function amountsForgiven(start: DebtState, changes: readonly DebtChange[]): Map<number, Thousandths> {
  const amounts = new Map<number, Thousandths>();
  let { owed, writtenOff } = start;
  let [lastWriteOff, newDebt] = [0, 0];
  for (const { seq, kind, change, limit, originalSeq, settles } of inWriteOffOrder(changes)) {
    let forgiven = 0;
    if (kind === 'writeOff') {
      forgiven = Math.min(limit ?? Infinity, Math.max(0, owed));
      if (forgiven > 0) [lastWriteOff, newDebt] = [seq, 0];
    } else if (settles && change < 0) {
      // Goods that were written off and come back pay nothing towards what was bought since.
      const kept = originalSeq !== null && originalSeq < lastWriteOff ? newDebt : 0;
      forgiven = opposite(Math.min(-change, writtenOff, Math.max(0, kept - owed - change)));
    }
    owed += change - forgiven;
    writtenOff += forgiven;
    newDebt = Math.max(0, Math.min(owed, newDebt + Math.max(0, change)));
    amounts.set(seq, forgiven);
  }
  return amounts;
}
