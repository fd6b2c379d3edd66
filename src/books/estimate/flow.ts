import type { DayRange } from '../calendar/day';
import type { Total } from '../figures/totals';
import type { Thousandths } from '../numbers/money';

const FIELDS = [
  'book',
  'purchased',
  'lumps',
  'dearer',
  'shortfall',
  'broughtIn',
  'firstCounts',
  'found',
  'known',
  'costed',
  'uncosted',
] as const;

/** What the books say of the shelf over some days. Equipment and lots are not in it. */
export interface GoodsFlow {
  /** The change in the value of the items. */
  book: Thousandths;
  /** Bought by item, and bought as a sum; each less what was sent back. */
  purchased: Thousandths;
  lumps: Thousandths;
  /** What those bought by item cost above their items' average cost after them. */
  dearer: Thousandths;
  shortfall: Thousandths;
  broughtIn: Thousandths;
  /** The part of that which was only found, by the first count of an item. */
  firstCounts: Thousandths;
  /** What counts found extra, or below zero found gone, with no word that it was lost. */
  found: Thousandths;
  /** The cost of the sales whose cost is known, and what those brought. */
  known: Thousandths;
  costed: Thousandths;
  /** What all other sales brought. */
  uncosted: Thousandths;
}

export const NO_FLOW = Object.fromEntries(FIELDS.map((field) => [field, 0])) as unknown as GoodsFlow;

export function plus(flow: GoodsFlow, other: GoodsFlow, sign: 1 | -1 = 1): GoodsFlow {
  const total = { ...flow };
  for (const field of FIELDS) total[field] += sign * other[field];
  return total;
}

export function minus(flow: GoodsFlow, other: GoodsFlow): GoodsFlow {
  return plus(flow, other, -1);
}

/** From the `stock` and `goods` totals of the same days, whose keys all differ. */
export function flowOf(totals: readonly Pick<Total, 'key' | 'amount' | 'shelfValue'>[]): GoodsFlow {
  const flow = { ...NO_FLOW };
  for (const { key, amount, shelfValue } of totals) {
    flow.book += shelfValue;
    if (key === 'lumps' || key === 'dearer' || key === 'found' || key === 'firstCounts' || key === 'uncosted')
      flow[key] += amount;
    else if (key === 'purchased' || key === 'shortfall' || key === 'broughtIn') flow[key] += shelfValue;
    else if (key === 'sold' || key === 'ingredient') {
      flow.known -= shelfValue;
      flow.costed += amount;
    }
  }
  return flow;
}

export function salesIn({ costed, uncosted }: GoodsFlow): Thousandths {
  return costed + uncosted;
}

/** All goods bought, less those that were taken home, lost or put into a lot. */
export function boughtForSale({ book, found, known, broughtIn, shortfall, lumps }: GoodsFlow): Thousandths {
  return book - found + known - broughtIn - shortfall + lumps;
}

/** Some sale or purchase does not say what it did to the shelf. */
export function hasDoubt({ lumps, uncosted }: GoodsFlow): boolean {
  return lumps !== 0 || uncosted !== 0;
}

/** The flow of one day or, long ago, of one month. */
export interface Slice extends DayRange {
  flow: GoodsFlow;
}

export function totalFlow(slices: readonly Slice[]): GoodsFlow {
  return slices.reduce((total, { flow }) => plus(total, flow), NO_FLOW);
}
