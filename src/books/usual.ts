import { ONE, type Thousandths } from './money';

/** Fewer entries than this say nothing of what is normal. */
const LEAST_SEEN = 5;
/** A slipped zero makes ten times, and the usual amount itself varies a little. */
const FAR = 7;

/**
 * The user's usual amount, if this one looks like a zero too many or too few: far from the middle of their
 * recent amounts, and well outside all of them. Otherwise null.
 */
export function usualIfFarFrom(amount: Thousandths, recent: readonly Thousandths[]): Thousandths | null {
  const sorted = [...recent].sort((a, b) => a - b);
  const [least, usual, most] = [sorted[0], sorted[Math.floor(sorted.length / 2)], sorted[sorted.length - 1]];
  if (sorted.length < LEAST_SEEN || !least || !usual || !most) return null;
  const tooHigh = amount >= usual * FAR && amount > most * 2;
  const tooLow = amount * FAR <= usual && amount * FAR <= least;
  return tooHigh || tooLow ? usual : null;
}

/** A few more than the books say is an everyday surplus, however few those are. */
const LEAST_SURPLUS = 20 * ONE;

export function looksLikeSlippedCount(found: Thousandths, expected: Thousandths): boolean {
  return expected > 0 && found >= expected * FAR && found - expected >= LEAST_SURPLUS;
}
