import { ValidationError } from '../errors';
import { smallestAmount, spread, sum, type Thousandths } from '../numbers/money';

/** Each line's part of a discount. No line is left with nothing, because an amount is above zero. */
export function discountsFor(
  amounts: readonly Thousandths[],
  discount: Thousandths,
  digits: number,
): Thousandths[] {
  if (discount === 0) return amounts.map(() => 0);
  const parts = discount < sum(amounts) ? spread(discount, amounts, digits) : amounts;
  if (parts.every((part, line) => part < (amounts[line] ?? 0))) return [...parts];
  const room = amounts.map((amount) => Math.max(0, amount - smallestAmount(digits)));
  const tighter = discount <= sum(room) ? spread(discount, room, digits) : amounts;
  if (tighter.some((part, line) => part >= (amounts[line] ?? 0)))
    throw new ValidationError('discountTooLarge', 'discount');
  return [...tighter];
}
