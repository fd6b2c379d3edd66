import { amountFor, fitsExactly, ONE, share, type Thousandths } from '../numbers/money';

/** Fewer entries than this say nothing of what is normal. */
const MIN_SEEN = 5;
/** A slipped zero makes ten times, and the usual amount itself varies a little. */
const FAR = 7;

/**
 * The user's usual amount, if this one looks like a zero too many or too few: far from the middle of their
 * recent amounts, and well outside all of them. Otherwise null.
 */
export function usualIfFarFrom(amount: Thousandths, recent: readonly Thousandths[]): Thousandths | null {
  const sorted = [...recent].sort((a, b) => a - b);
  const [least, usual, most] = [sorted[0], sorted[Math.floor(sorted.length / 2)], sorted[sorted.length - 1]];
  if (sorted.length < MIN_SEEN || !least || !usual || !most) return null;
  const tooHigh = amount >= usual * FAR && amount > most * 2;
  const tooLow = amount * FAR <= usual && amount * FAR <= least;
  return tooHigh || tooLow ? usual : null;
}

interface Traded {
  amount: Thousandths;
  quantity?: Thousandths | null;
}

function forOne({ amount, quantity }: Traded): Thousandths[] {
  return quantity && fitsExactly(amount, (ONE * ONE) / quantity) ? [share(amount, ONE, quantity, 3)] : [];
}

/** The same for a line: by what one unit came to, which shows a slip in the amount, and then by the whole. */
export function usualIfOdd(line: Traded, recent: readonly Traded[], digits: number): Thousandths | null {
  const [[each], quantity] = [forOne(line), line.quantity ?? 0];
  const usual = each === undefined ? null : usualIfFarFrom(each, recent.flatMap(forOne));
  if (usual !== null && fitsExactly(quantity, usual)) return amountFor(quantity, usual, digits);
  return usualIfFarFrom(
    line.amount,
    recent.map(({ amount }) => amount),
  );
}

export function looksLikeSlippedTotal(total: Thousandths, beforeDiscount: Thousandths): boolean {
  return total * FAR <= beforeDiscount;
}

/** A few more than the books say is an everyday surplus, however few those are. */
const MIN_SURPLUS = 20 * ONE;

export function looksLikeSlippedCount(found: Thousandths, expected: Thousandths): boolean {
  return expected > 0 && found >= expected * FAR && found - expected >= MIN_SURPLUS;
}

/** Rounding a payment up to the next note is everyday. More than twice the debt is more often a slip. */
export function looksLikeOverpayment(amount: Thousandths, owed: Thousandths): boolean {
  return owed > 0 && amount > owed * 2;
}

export function looksLikeSlippedWorth(worth: Thousandths, expected: Thousandths): boolean {
  return expected > 0 && (worth >= expected * FAR || worth * FAR <= expected);
}
