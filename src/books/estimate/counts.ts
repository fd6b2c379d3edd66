import { sum, type Thousandths } from '../numbers/money';
import type { GoodsFlow } from './flow';
import type { Mark } from './stretch';

/** A walk along the shelf may take this many days. */
export const WALK_DAYS = 3;
/** An item that is out of stock, and has not moved for this long, need not be counted. */
export const LIVE_DAYS = 30;
/** The share of the shelf that a count may skip and still tell its value, roughly. */
const MAX_SKIPPED = 0.25;

/** What a walk found of each item: its `weight` is its value, or what it turns over if that is more. */
export function countKind(items: readonly { counted: boolean; weight: Thousandths }[]): Mark['kind'] | null {
  const skipped = sum(items.map(({ counted, weight }) => (counted ? 0 : weight)));
  if (skipped > MAX_SKIPPED * sum(items.map(({ weight }) => weight))) return null;
  return skipped > 0 ? 'roughCount' : 'count';
}

/** Where goods are bought as a sum, a count that comes to under half of the owner's last word left out goods that are not items. */
export function isOfPartOnly({ book, lumps }: GoodsFlow, lastWord: Thousandths): boolean {
  return lumps > 0 && book < lastWord / 2;
}
