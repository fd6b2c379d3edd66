import { ValidationError } from '../errors';
import { ONE, share, sum, totalOf, type Thousandths } from '../numbers/money';
import { discountedLines } from './amounts';
import { isTransaction, type Entry, type Line, type Refund, type Transaction } from './entry';

/** The kind of entry that each kind of refund takes back, and the type that it is filed under. */
export const REFUNDS = {
  refund: { of: 'sale', type: 'otherOutflow' },
  supplierReturn: { of: 'purchase', type: 'otherIncome' },
} as const;

export function refundKindFor(original: Pick<Entry, 'kind'>): Refund['kind'] {
  return original.kind === 'purchase' ? 'supplierReturn' : 'refund';
}

/** The line that a refund takes back, after its discount. */
export function refundedLine({ kind, lineId }: Refund, original: Entry | undefined): Line {
  if (!original) throw new ValidationError('brokenLink');
  const fits = isTransaction(original) && original.kind === REFUNDS[kind].of;
  const line = fits ? discountedLines(original).find(({ id }) => id === lineId) : undefined;
  if (!line) throw new ValidationError('hasRefund');
  return line;
}

/** What these refunds leave of each line. */
export function linesLeft(original: Transaction, refunds: readonly Refund[]): Line[] {
  return discountedLines(original).map((line) => {
    const own = refunds.filter(({ lineId }) => lineId === line.id);
    const returned = sum(own.map(({ quantity }) => quantity ?? 0));
    return {
      ...line,
      amount: line.amount - totalOf(own),
      quantity: returned === 0 ? line.quantity : (line.quantity ?? 0) - returned,
    };
  });
}

/** Refuses refunds that come before their original, or take back more than it had. */
export function checkRefunds(original: Entry | undefined, refunds: readonly Refund[]): void {
  for (const refund of refunds) refundedLine(refund, original);
  if (!original || !isTransaction(original)) return;
  if (refunds.some(({ date, seq }) => date < original.date || seq < original.seq))
    throw new ValidationError('refundTooEarly', 'date');
  for (const { amount, quantity } of linesLeft(original, refunds)) {
    if (amount < 0) throw new ValidationError('refundTooLarge', 'amount');
    if ((quantity ?? 0) < 0) throw new ValidationError('returnTooLarge', 'quantity');
  }
}

/** The goods that an amount pays back: whole units, unless the line itself has a fraction. Null if none. */
export function quantityRefundedBy(amount: Thousandths, line: Line, digits: number): Thousandths | null {
  const { quantity } = line;
  if (!quantity || amount <= 0) return null;
  if (amount >= line.amount) return quantity;
  const exact = share(quantity, amount, line.amount, 3);
  if (quantity % ONE !== 0) return exact || null;
  // A third of 10 is typed as 3.33, which is a little short of one unit in three.
  const nearest = Math.round(exact / ONE) * ONE;
  return (share(line.amount, nearest, quantity, digits) <= amount ? nearest : nearest - ONE) || null;
}

/** A refund comes off what is unpaid of its sale or purchase, and the rest is handed back. */
export function amountToHandBack(amount: Thousandths, unpaid: Thousandths | null): Thousandths {
  return Math.max(0, amount - (unpaid ?? 0));
}
