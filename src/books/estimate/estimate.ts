import { smallestAmount, type Thousandths } from '../numbers/money';
import { hasDoubt, minus, type GoodsFlow } from './flow';
import { clamp } from './statistics';
import { errorOf, explained, type Hidden, type Mark, type Position, type Stretch } from './stretch';

/** What the estimate adds to the books: on a day, or over some days. */
export interface Estimate {
  /** To the value of the shelf. */
  stock: Thousandths;
  /** To what the owner brought in. The rest of `stock` counts in Earned. */
  broughtIn: Thousandths;
}

export const NO_ESTIMATE: Estimate = { stock: 0, broughtIn: 0 };

/** A shelf is never below zero: what it lacks must have been there from the start. */
export function estimateAt(hidden: Hidden, { day, sofar, unlisted }: Position, digits: number): Estimate {
  const coin = smallestAmount(digits);
  const stock = Math.round(unlisted / coin) * coin + 0;
  const lacking = Math.max(0, Math.min(0, -sofar.book) - stock);
  return { stock: stock + lacking, broughtIn: lacking - explained(hidden, sofar, day) };
}

/** One end of a period. */
export interface Standing {
  stretch: Stretch;
  position: Position;
  /** The position after the stretch's last slice. */
  last: Position;
}

/** The shelf's value is known at this moment, with no estimate. */
export function isKnown({ stretch: { start, end, opening }, position }: Standing): boolean {
  const known = (mark: Mark | null, flow: (mark: Mark) => GoodsFlow): boolean =>
    (mark?.kind === 'count' || mark?.kind === 'start') && opening === 0 && !hasDoubt(flow(mark));
  return (
    known(start, ({ sofar }) => minus(position.sofar, sofar)) ||
    known(end, ({ sofar }) => minus(sofar, position.sofar))
  );
}

/** How much less, and how much more, the goods used from one standing to another may have cost. */
export function marginsBetween(from: Standing, to: Standing): [less: number, more: number] {
  const [first, last] = [from.stretch.end, to.stretch.start];
  // Over the whole stretches between the two, only the first and the last value of the shelf matter.
  const between = first && first.day < last.day ? 2 * Math.hypot(errorOf(first), errorOf(last)) : 0;
  const margin = (side: 'less' | 'more'): number =>
    from.stretch === to.stretch
      ? to.position[side] - from.position[side]
      : from.last[side] - from.position[side] + between + to.position[side];
  const { sofar, unlisted } = to.position;
  const left = to.stretch.bottomless || to.stretch.end ? Infinity : sofar.book + unlisted;
  return [Math.max(0, margin('less')), clamp(margin('more'), 0, left)];
}

export interface EstimateOver extends Estimate {
  flow: GoodsFlow;
  /** The value of the items, at the end at which it is larger. */
  shelf: Thousandths;
  /** There were goods on the shelf, or some came. */
  hadGoods: boolean;
  /** The shelf's value is known, with no estimate, at both ends. */
  counted: boolean;
  /** The days end between two known values of the shelf. */
  enclosed: boolean;
  /** How much less, and how much more, the goods used may have cost. */
  margins: [less: number, more: number];
}
