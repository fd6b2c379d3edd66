import { exact, ONE, opposite, share, type Thousandths } from '../numbers/money';
import type { StockChange } from './changes';
import { atUnitCost, type Effect, type Movement, type MovementKind, type StockLevel } from './movement';
import type { StockState } from './stockState';

type Extras = Partial<Pick<Movement, 'date' | 'about' | 'leftAs' | 'unknownCost'>>;

/** One step being worked out on one item: the ways in which goods can come in and go out. */
export class StockStep {
  /** A shortfall of the same day may be covered, and the user has not said whether it is. */
  needsSameDayAnswer = false;
  private readonly level: StockLevel;
  private readonly movements: Movement[] = [];

  constructor(
    private readonly change: StockChange,
    private readonly state: StockState,
  ) {
    const { quantity, value, costValue, costQuantity, countSeq } = state.level;
    this.level = { quantity, value, costValue, costQuantity, countSeq };
  }

  /** Goods come in, at the unit cost unless their value is known. */
  bringIn(
    quantity: Thousandths,
    effect: Effect,
    knownValue?: Thousandths,
    about: number | null = null,
  ): void {
    const count = this.state.countAfter(this.change.date);
    const value = knownValue ?? (count ? this.atCountCost(count, quantity) : this.atUnitCost(quantity));
    this.move(this.change.kind, effect, quantity, value, { about });
    if (count) this.undoGain(count, quantity, value);
    else if (this.change.kind === 'purchase' || this.change.kind === 'make') this.coverShortfalls(quantity);
  }

  /** Goods go out, at the unit cost unless their own cost is known and leaves some value for the rest. */
  takeOut(quantity: Thousandths, effect: Effect, knownValue = Infinity): void {
    const { kind, date, seq } = this.change;
    const about = kind === 'use' ? seq : null;
    const count = this.state.countAfter(date);
    const missing = count ? [] : this.state.runsOut(date, quantity);
    const wasThere = count ? quantity : Math.min(quantity, this.level.quantity);
    const unknownCost = kind === 'sale' && this.level.costValue === 0 ? wasThere : 0;
    for (const [day, part] of missing)
      this.move('shortfall', 'shortfall', part, this.atUnitCost(part), {
        date: day,
        about: seq,
        leftAs: effect,
      });
    const leavesSome = quantity < this.level.quantity && knownValue < this.level.value;
    const value = count
      ? this.atCountCost(count, quantity)
      : leavesSome
        ? knownValue
        : this.costOfLeaving(quantity);
    if (count) this.move('alreadyCounted', count.effect, quantity, value, { date: count.date });
    this.move(kind, effect, -quantity, opposite(value), { about, unknownCost });
  }

  count(found: Thousandths): void {
    const delta = found - this.level.quantity;
    const value = delta < 0 ? opposite(this.costOfLeaving(-delta)) : this.atUnitCost(delta);
    const sold = delta <= 0 && this.change.soldUnnamed;
    this.level.countSeq = this.change.seq;
    this.move(
      'count',
      !this.state.stocked && delta >= 0 ? 'broughtIn' : sold ? 'soldUnnamed' : 'lost',
      delta,
      value,
    );
  }

  revalue(unitCost: Thousandths): void {
    Object.assign(this.level, { costValue: unitCost, costQuantity: ONE });
    this.move('cost', 'broughtIn', 0, this.atUnitCost(this.level.quantity) - this.level.value);
  }

  /** Every movement carries the shelf as the whole step left it, so that the fold can go on from any record. */
  finish(): Movement[] {
    this.noteUnitCost();
    for (const movement of this.movements) Object.assign(movement, this.level);
    return this.movements;
  }

  /** The count held these goods at its own cost. What they really cost goes to those still here, and the rest was sold. */
  private undoGain(count: Movement, quantity: Thousandths, value: Thousandths): void {
    const counted = this.atCountCost(count, quantity);
    this.move('alreadyCounted', count.effect, -quantity, opposite(counted), { date: count.date });
    const gone = quantity - Math.min(quantity, this.level.quantity);
    const fairShare =
      gone === quantity ? value - counted : share(value - counted, gone, quantity, this.change.digits);
    const sold = Math.min(fairShare, this.level.value);
    if (sold !== 0) this.move('realCost', 'sold', 0, -sold, { date: count.date });
  }

  private coverShortfalls(arrived: Thousandths): void {
    const { date: arrival, coversSameDay, digits } = this.change;
    let left = arrived;
    this.noteUnitCost();
    for (const { seq: about, date, leftAs, quantity: open, value } of this.state.shortfallsFrom(arrival)) {
      if (left === 0) return;
      if (date === arrival && coversSameDay === null) this.needsSameDayAnswer = true;
      if (date === arrival && !coversSameDay) continue;
      const quantity = Math.min(left, open);
      const estimate = partOf(value, quantity, open, digits);
      const correction = estimate - this.costOfLeaving(quantity);
      this.move('cover', 'shortfall', -quantity, opposite(estimate), { date, about });
      // The batch has its value already, so its ingredients' real cost goes straight to goods sold.
      if (correction !== 0)
        this.move('realCost', leftAs === 'batch' ? 'soldUnnamed' : leftAs, 0, correction, { date, about });
      left -= quantity;
    }
  }

  private atUnitCost(quantity: Thousandths): Thousandths {
    return atUnitCost(this.level, quantity, this.change.digits);
  }

  private atCountCost(count: Movement, quantity: Thousandths): Thousandths {
    return count.delta === 0
      ? atUnitCost(count, quantity, this.change.digits)
      : share(Math.abs(count.valueDelta), quantity, Math.abs(count.delta), this.change.digits);
  }

  private costOfLeaving(quantity: Thousandths): Thousandths {
    return partOf(this.level.value, quantity, this.level.quantity, this.change.digits);
  }

  private noteUnitCost(): void {
    const { level } = this;
    if (level.quantity > 0) Object.assign(level, { costValue: level.value, costQuantity: level.quantity });
  }

  private move(
    kind: MovementKind,
    effect: Effect,
    delta: number,
    valueDelta: number,
    extras: Extras = {},
  ): void {
    const { level, change } = this;
    level.quantity = exact(level.quantity + delta);
    level.value = exact(level.value + valueDelta);
    this.movements.push({
      itemId: change.itemId,
      seq: change.seq,
      step: this.movements.length,
      date: extras.date ?? change.date,
      kind,
      effect,
      delta,
      valueDelta,
      about: extras.about ?? null,
      leftAs: extras.leftAs ?? null,
      unknownCost: extras.unknownCost ?? 0,
      ...level,
    });
  }
}

/** The value of some of a lot. The last of it takes all that is left, and rounding never takes more. */
export function partOf(
  value: Thousandths,
  part: Thousandths,
  whole: Thousandths,
  digits: number,
): Thousandths {
  return part >= whole ? value : Math.min(value, share(value, part, whole, digits));
}
