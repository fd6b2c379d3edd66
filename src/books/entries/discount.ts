import { ValidationError } from '../errors';
import { smallestAmount, spread, sum, type Thousandths } from '../numbers/money';

/** Each line's share of a discount, or null if some line would be left with nothing. */
export function discountShares(
  amounts: readonly Thousandths[],
  discount: Thousandths,
  digits: number,
): Thousandths[] | null {
  if (discount === 0) return amounts.map(() => 0);
  // A tiny line may be rounded down to nothing, so the second try spares each line the smallest coin.
  const spared = amounts.map((amount) => Math.max(0, amount - smallestAmount(digits)));
  for (const weights of [amounts, spared]) {
    const shares = discount <= sum(weights) ? spread(discount, weights, digits) : amounts;
    if (shares.every((part, line) => part < (amounts[line] ?? 0))) return [...shares];
  }
  return null;
}

export function discountsFor(
  amounts: readonly Thousandths[],
  discount: Thousandths,
  digits: number,
): Thousandths[] {
  const shares = discountShares(amounts, discount, digits);
  if (!shares) throw new ValidationError('discountTooLarge', 'discount');
  return shares;
}
