import { compareDays, type Day } from '../calendar/day';
import { sum, type Thousandths } from '../numbers/money';
import { STOCKING, type Effect, type Movement, type StockLevel } from './movement';

export interface Goods {
  quantity: Thousandths;
  value: Thousandths;
}

export interface OpenShortfall extends Goods {
  seq: number;
  date: Day;
  leftAs: Effect;
  tagId: string | null;
}

/** What the fold knows of one item. It is all read from the item's movements, stored or new. */
export class StockState {
  /** False until the books know of goods on the shelf: sales alone say nothing of what was there. */
  stocked = false;
  /** Shortfalls since the last count that nothing has covered, by their day and the record that ran short. */
  private readonly shortfalls = new Map<string, OpenShortfall>();
  /** By how much the quantity changed on each day. */
  private readonly days = new Map<Day, Thousandths>();
  private lastDay: Day = '';
  /** What can still come back from each sale, and at what cost. */
  readonly sales = new Map<number, Goods>();
  private readonly counts: Movement[] = [];
  private lastCounted: Day = '';

  /** The movements of the latest record. A sale can take an item as itself, and in several recipes. */
  latest: Movement[] = [];

  constructor(
    public level: StockLevel,
    readonly lacksOpeningCost: boolean,
  ) {}

  remember(movement: Movement): void {
    const { kind, seq, date, delta, valueDelta, about, leftAs, tagId } = movement;
    if (movement.countSeq !== this.level.countSeq) this.shortfalls.clear();
    this.level = movement;
    if (this.latest[0]?.seq === seq) this.latest.push(movement);
    else this.latest = [movement];
    this.stocked ||= STOCKING.includes(kind);
    if (kind === 'count') {
      this.counts.push(movement);
      if (date > this.lastCounted) this.lastCounted = date;
    } else if (kind === 'shortfall' && leftAs) {
      if (add(this.shortfalls.get(date + seq), delta, valueDelta) === undefined)
        this.shortfalls.set(date + seq, { seq, date, leftAs, tagId, quantity: delta, value: valueDelta });
    } else if (kind === 'sale') {
      this.sales.set(seq, { quantity: -delta, value: -valueDelta });
    } else if (about !== null && kind === 'cover') {
      if (add(this.shortfalls.get(date + about), delta, valueDelta) === 0)
        this.shortfalls.delete(date + about);
    } else if (about !== null && (kind === 'return' || (kind === 'realCost' && movement.effect === 'sold'))) {
      add(this.sales.get(about), -delta, -valueDelta);
    }
  }

  changeOn(day: Day, delta: Thousandths): void {
    this.days.set(day, (this.days.get(day) ?? 0) + delta);
    if (day > this.lastDay) this.lastDay = day;
  }

  /** The shortfalls of this day and later, the earliest first: fewer purchases can have come before those. */
  shortfallsFrom(day: Day): OpenShortfall[] {
    return [...this.shortfalls.values()]
      .filter(({ date }) => date >= day)
      .sort((a, b) => compareDays(a.date, b.date) || a.seq - b.seq);
  }

  /**
   * How much is missing on which day, if more leaves on this day than there is now. Goods that were still there
   * then, and that a later day's record has taken, are missing on that later day.
   */
  runsOut(day: Day, leaving: Thousandths): [Day, Thousandths][] {
    let missing = leaving - this.level.quantity;
    if (missing <= 0) return [];
    const later = day < this.lastDay ? [...this.days].filter(([date]) => date > day) : [];
    let level = -missing - sum(later.map(([, delta]) => delta));
    const parts: [Day, Thousandths][] = [];
    for (const [date, delta] of [[day, 0] as const, ...later.sort(([a], [b]) => compareDays(a, b))]) {
      const part = Math.min(missing, Math.max(0, -(level + delta)));
      if (part > 0) parts.push([date, part]);
      level += delta + part;
      missing -= part;
    }
    return parts;
  }

  /** The last count of a day, if it found a gain or a loss. */
  differenceOn(day: Day): Movement | undefined {
    const count = day > this.lastCounted ? undefined : this.counts.filter(({ date }) => date === day).pop();
    return count?.effect === 'broughtIn' || count?.delta === 0 ? undefined : count;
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
