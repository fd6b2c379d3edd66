import type { Day } from '../day';
import type { Thousandths } from '../money';
import type { Effect, Movement, Shelf } from './movement';

export interface Goods {
  quantity: Thousandths;
  value: Thousandths;
}

export interface OpenShortfall extends Goods {
  seq: number;
  date: Day;
  leftAs: Effect;
}

/** What the fold knows of one item. It is all read from the item's movements, stored or new. */
export class ItemMemory {
  /** False until the item's first movement. */
  moved = false;
  /** Shortfalls since the last count that nothing has covered, by the record that ran short. */
  readonly shortfalls = new Map<number, OpenShortfall>();
  /** What can still come back from each sale, and at what cost. */
  readonly sales = new Map<number, Goods>();
  private readonly counts: Movement[] = [];
  private lastCounted: Day = '';

  constructor(public shelf: Shelf) {}

  remember(movement: Movement): void {
    const { kind, seq, date, delta, valueDelta, about, leftAs } = movement;
    if (movement.countSeq !== this.shelf.countSeq) this.shortfalls.clear();
    this.shelf = movement;
    this.moved ||= kind !== 'cost';
    if (kind === 'count') {
      this.counts.push(movement);
      if (date > this.lastCounted) this.lastCounted = date;
    } else if (kind === 'shortfall' && leftAs) {
      this.shortfalls.set(seq, { seq, date, leftAs, quantity: delta, value: valueDelta });
    } else if (kind === 'sale') {
      this.sales.set(seq, { quantity: -delta, value: -valueDelta });
    } else if (about !== null && kind === 'cover') {
      if (add(this.shortfalls.get(about), delta, valueDelta) === 0) this.shortfalls.delete(about);
    } else if (about !== null && (kind === 'return' || kind === 'realCost')) {
      add(this.sales.get(about), -delta, -valueDelta);
    }
  }

  /** The count that already held whatever happened on this day. */
  countAfter(date: Day): Movement | undefined {
    return date < this.lastCounted ? this.counts.find((count) => count.date > date) : undefined;
  }
}

function add(goods: Goods | undefined, quantity: number, value: number): Thousandths | undefined {
  if (!goods) return undefined;
  goods.value += value;
  return (goods.quantity += quantity);
}
