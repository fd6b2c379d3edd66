import type { EstimateOver } from '../estimate/estimate';
import { STALE, WANDER } from '../estimate/rates';
import { smallestAmount, type Thousandths } from '../numbers/money';
import type { Earnings } from './earnings';

/** Why Earned, and with it Worth, is not exact. */
export type Uncertainty =
  /** Goods went out that were not in stock, or whose cost is not known. */
  | 'estimate'
  /** Some sales do not say what goods they used. */
  | 'unnamed'
  /** Some goods were bought as a sum. */
  | 'lumps'
  /** A count, or the owner's word on the shelf, also tells of other days. */
  | 'otherDays'
  /** Counts tell how many were sold, but not which, and they were bought at several prices. */
  | 'averaged'
  /** Goods were on the shelf when others came or went with no item, so their average cost is not sure. */
  | 'olderGoods'
  /** Some stock is below zero on the last day. */
  | 'belowZero';

/** How the cost of the goods is known: from the items sold, from counts, between two values of the shelf, or from the usual margin. */
export type Basis = 'items' | 'counts' | 'shelfValues' | 'margin';

export interface Certainty {
  level: 'exact' | 'estimate';
  reasons: Uncertainty[];
  basis: Basis;
  /** The least and the most that Earned is likely to be. */
  least: Thousandths;
  most: Thousandths;
}

export interface Doubts {
  estimate: EstimateOver | null;
  /** What was sold with no cost at all, in books that have no goods to estimate one from. */
  unpriced: Thousandths;
  /** Why the items' own costs are not sure. It matters only where nothing else is estimated. */
  ofCosts: Uncertainty | null;
  belowZero: boolean;
}

export function estimateReasons({
  flow,
  hadGoods,
  counted,
  enclosed,
  stock,
  broughtIn,
}: EstimateOver): Uncertainty[] {
  const changes = stock !== broughtIn;
  const reasons = [
    ...(flow.uncosted !== 0 && (changes || (hadGoods && !counted)) ? (['unnamed'] as const) : []),
    ...(flow.lumps === 0 ? [] : (['lumps'] as const)),
  ];
  if (reasons.length > 0 || !changes) return reasons;
  return [enclosed ? 'otherDays' : 'olderGoods'];
}

function basisOf(estimate: EstimateOver | null, estimated: boolean): Basis {
  if (estimated) return estimate?.enclosed ? 'shelfValues' : 'margin';
  return estimate?.hadGoods && estimate.flow.uncosted !== 0 ? 'counts' : 'items';
}

export function certaintyOf(
  earnings: Earnings,
  { estimate, ofCosts, belowZero, unpriced }: Doubts,
  digits: number,
): Certainty {
  const estimated = estimate ? estimateReasons(estimate) : [];
  const reasons: Uncertainty[] = [
    ...estimated,
    ...(earnings.estimate ? (['estimate'] as const) : []),
    ...(ofCosts ? [ofCosts] : []),
    ...(belowZero ? (['belowZero'] as const) : []),
  ];
  const [less, more] = estimate && estimated.length > 0 && !estimate.counted ? estimate.margins : [0, 0];
  // Between two counts, all that is in doubt of the sums is the price of what they left on the shelf.
  const ofSums = estimate?.counted ? STALE * Math.min(Math.abs(estimate.flow.lumps), estimate.shelf) : 0;
  const stale = reasons.length === 0 ? 0 : WANDER * Math.abs(earnings.costOfGoodsSold) + ofSums;
  const coin = smallestAmount(digits);
  const rounded = (margin: number): Thousandths => Math.ceil(margin / coin) * coin;
  return {
    level: reasons.length > 0 ? 'estimate' : 'exact',
    reasons,
    basis: basisOf(estimate, estimated.length > 0),
    least: earnings.earned - rounded(more + stale + (estimated.length > 0 ? 0 : unpriced)),
    most: earnings.earned + rounded(less + stale),
  };
}
