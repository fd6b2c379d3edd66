import { totalOf, type Thousandths } from '../numbers/money';
import { discountsFor } from './discount';
import { isTransaction, type Entry, type Line, type Transaction } from './entry';

/** A transaction's lines, each less its share of the discount. */
export function discountedLines({
  lines,
  discount,
  digits,
}: Pick<Transaction, 'lines' | 'discount' | 'digits'>): readonly Line[] {
  if (discount === 0) return lines;
  const shares = discountsFor(
    lines.map(({ amount }) => amount),
    discount,
    digits,
  );
  return lines.map((line, place) => ({ ...line, amount: line.amount - (shares[place] ?? 0) }));
}

export function transactionTotal({ lines, discount }: Pick<Transaction, 'lines' | 'discount'>): Thousandths {
  return totalOf(lines) - discount;
}

/** What was given back of the cash that was handed over for a sale. */
export function changeGiven(
  sale: Pick<Transaction, 'lines' | 'discount' | 'payments'> & { received?: Thousandths | null },
): Thousandths {
  return Math.max(0, (sale.received ?? 0) - transactionTotal(sale) + totalOf(sale.payments));
}

/** The sum that the owner would give for an entry; null if she gave none. */
export function statedAmount(entry: Entry): Thousandths | null {
  if (isTransaction(entry)) return transactionTotal(entry);
  if (entry.kind === 'transfer') return entry.amount + (entry.cost?.amount ?? 0);
  if (entry.kind === 'dispose') return entry.sale?.amount ?? null;
  return 'amount' in entry ? entry.amount : null;
}
