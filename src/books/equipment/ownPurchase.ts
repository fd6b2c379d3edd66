import { discountedLines } from '../entries/amounts';
import type { Entry, Transaction } from '../entries/entry';
import { ValidationError } from '../errors';
import { amountFor, ONE, totalOf, type Thousandths } from '../numbers/money';
import type { Item } from '../records/item';

/** The id of the purchase that is recorded when an item is added as bought. */
export function purchaseIdOf(itemId: string): string {
  return `${itemId}-bought`;
}

export interface OwnPurchase {
  purchase: Transaction;
  opening: Extract<Entry, { kind: 'opening' | 'takenHome' }>;
}

/**
 * Among the entries of some equipment, the purchase that brought it and paid all of it, with its arrival. To the owner
 * these and the item are one entry. A part payment is not, and nor is a payment for what she already had.
 */
export function ownPurchase(
  item: Pick<Item, 'id' | 'unitCost'>,
  entries: readonly Entry[],
): OwnPurchase | null {
  const [opening, ...laterOpenings] = entries.filter(
    (entry): entry is OwnPurchase['opening'] => entry.kind === 'opening',
  );
  const [purchase, ...others] = entries.filter((entry): entry is Transaction => entry.kind === 'purchase');
  if (!opening || !purchase || laterOpenings.length > 0) return null;
  const paid = totalOf(discountedLines(purchase).filter(({ itemId }) => itemId === item.id));
  const cost = amountFor(opening.quantity, item.unitCost, 3);
  const paysAll =
    others.length === 0 && purchase.date <= opening.date && Math.abs(paid - cost) <= opening.quantity / ONE;
  return paysAll || purchase.id === purchaseIdOf(item.id) ? { purchase, opening } : null;
}

/** A purchase with new figures for one item. Its discount goes into its lines, so that the others cost what they did. */
export function withLineOf(
  purchase: Transaction,
  itemId: string,
  quantity: Thousandths,
  unitPrice: Thousandths,
): Transaction {
  const amount = amountFor(quantity, unitPrice, purchase.digits);
  if (amount === 0) throw new ValidationError('aboveZero', 'unitCost');
  const lines = discountedLines(purchase).map((line) =>
    line.itemId === itemId ? { ...line, quantity, unitPrice, amount } : line,
  );
  return { ...purchase, lines, discount: 0 };
}
