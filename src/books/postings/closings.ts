import type { Day } from '../calendar/day';
import { opposite, type Thousandths } from '../numbers/money';

interface Change {
  seq: number;
  date: Day;
  /** What the entry does to the group's balance, its gain or loss aside. */
  change: Thousandths;
  closes: boolean;
}

/**
 * What each closing payout of a savings group gained, or lost if below zero, by its place in entry order. A payout
 * settles all that was entered before it or dated before it. Anything else starts a new round.
 */
export function closingGains(opening: Thousandths, changes: readonly Change[]): Map<number, Thousandths> {
  const closings = changes.filter(({ closes }) => closes);
  const gains = new Map(closings.map(({ seq }, place) => [seq, place === 0 ? opposite(opening) : 0]));
  for (const each of changes) {
    const closing = each.closes ? each : closings.find(({ seq, date }) => each.seq < seq || each.date < date);
    if (closing) gains.set(closing.seq, (gains.get(closing.seq) ?? 0) - each.change);
  }
  return gains;
}
