/** Why Earned, and with it Worth, is not exact. */
export type Uncertainty =
  /** Goods went out that were not in stock, or whose cost is not known. */
  | 'estimate'
  /** Sales name no item, and their cost counts in another period. */
  | 'unnamed'
  /** Some stock is below zero on the last day. */
  | 'belowZero'
  /** So many sales name no item that the shelf must be counted. */
  | 'count'
  /** It was counted only after the period. */
  | 'countedLater';

export interface Certainty {
  level: 'exact' | 'estimate' | 'unknown';
  reasons: Uncertainty[];
}

export function certaintyOf(reasons: readonly Uncertainty[]): Certainty {
  const hiding = reasons.filter((reason) => reason === 'count' || reason === 'countedLater');
  if (hiding.length > 0) return { level: 'unknown', reasons: hiding };
  return { level: reasons.length > 0 ? 'estimate' : 'exact', reasons: [...reasons] };
}
