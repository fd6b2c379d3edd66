import { sum, type Thousandths } from '../numbers/money';
import { boughtForSale, salesIn, type GoodsFlow } from './flow';
import { LOOSE } from './prices';
import { MAX_MOVE } from './rates';
import type { Clue } from './statistics';
import type { Mark } from './stretch';

/** A walk along the shelf may take this many days. */
export const WALK_DAYS = 3;
/** An item that is out of stock, and has not moved for this long, need not be counted. */
export const LIVE_DAYS = 30;
/** One month's named sales are too few to tell what its other sales were, so the usual mix is that of so many days. */
export const MIX_DAYS = 182;
/** The share of the shelf that a count may skip and still tell its value, roughly. */
const MAX_SKIPPED = 0.25;

/** One item, as a walk left it. */
export interface WalkedItem {
  counted: boolean;
  /** There is some, and its cost is not known. */
  uncosted: boolean | null;
  /** Its value, or what it turns over if that is more. */
  weight: Thousandths;
}

/** Null if the walk does not tell the value of the shelf. */
export function countKind(items: readonly WalkedItem[]): Mark['kind'] | null {
  const all = sum(items.map(({ weight }) => weight));
  const skipped = sum(items.map(({ counted, weight }) => (counted ? 0 : weight)));
  const uncosted = items.filter((item) => item.uncosted).length;
  if (all === 0 || skipped > MAX_SKIPPED * all || uncosted > MAX_SKIPPED * items.length) return null;
  return skipped > 0 || uncosted > 0 ? 'roughCount' : 'count';
}

/**
 * Goods that are bought as a sum may not be items at all. A count has left such goods out if it comes to under half of
 * the owner's last word, or if more would be gone than all the sales have brought.
 */
export function isOfPartOnly(sofar: GoodsFlow, lastWord: Thousandths): boolean {
  const { book, lumps } = sofar;
  return lumps > 0 && (book < lastWord / 2 || boughtForSale(sofar) - book > salesIn(sofar));
}

/**
 * A count values goods at their items' costs, which a purchase as a sum does not bring up to date. From one count to the
 * next, the sums paid against the goods that came tell how prices have moved. Gives the shelf's part of that difference.
 */
export function paidAboveCosts(between: GoodsFlow, counted: Thousandths, byPrices: Clue): Thousandths {
  const { lumps, purchased, found, shortfall, firstCounts, uncosted } = between;
  if (lumps <= 0 || firstCounts !== 0 || (uncosted !== 0 && byPrices.error > LOOSE)) return 0;
  const came = found + shortfall + byPrices.value * uncosted;
  // A wider gap is supplies, or goods that are gone, and so a cost.
  if (Math.abs(lumps - came) > MAX_MOVE * came) return 0;
  return Math.round((lumps - came) * Math.min(1, counted / (came + Math.max(0, purchased))));
}
