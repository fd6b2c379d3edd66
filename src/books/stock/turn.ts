import { exact, ONE, opposite, share, type Thousandths } from '../money';
import type { ItemMemory } from './memory';
import { atUnitCost, type Effect, type Movement, type MovementKind, type Shelf } from './movement';
import type { Step } from './steps';

type Extras = Partial<Pick<Movement, 'date' | 'about' | 'leftAs' | 'unknownCost'>>;

/** One step being worked out on one item: the ways in which goods can come in and go out. */
export class Turn {
  /** A shortfall of the same day may be covered, and the user has not said whether it is. */
  inDoubt = false;
  private readonly shelf: Shelf;
  private readonly movements: Movement[] = [];

  constructor(
    private readonly step: Step,
    private readonly memory: ItemMemory,
  ) {
    const { quantity, value, costValue, costQuantity, countSeq } = memory.shelf;
    this.shelf = { quantity, value, costValue, costQuantity, countSeq };
  }

  /** Goods come in, at the unit cost unless their value is known. */
  bringIn(
    quantity: Thousandths,
    effect: Effect,
    knownValue?: Thousandths,
    about: number | null = null,
  ): void {
    const count = this.memory.countAfter(this.step.date);
    const value = knownValue ?? (count ? this.atCountCost(count, quantity) : this.atUnitCost(quantity));
    this.move(this.step.kind, effect, quantity, value, { about });
    if (count) this.undoGain(count, quantity, value);
    else if (this.step.kind === 'purchase' || this.step.kind === 'make') this.coverShortfalls(quantity);
  }

  takeOut(quantity: Thousandths, effect: Effect): void {
    const { kind, date, seq } = this.step;
    const about = kind === 'use' ? seq : null;
    const count = this.memory.countAfter(date);
    const missing = count ? [] : this.memory.runsOut(date, quantity);
    const wasThere = count ? quantity : Math.min(quantity, this.shelf.quantity);
    const unknownCost = kind === 'sale' && this.shelf.costValue === 0 ? wasThere : 0;
    for (const [day, part] of missing)
      this.move('shortfall', 'shortfall', part, this.atUnitCost(part), {
        date: day,
        about: seq,
        leftAs: effect,
      });
    const value = count ? this.atCountCost(count, quantity) : this.costOfLeaving(quantity);
    if (count) this.move('alreadyCounted', count.effect, quantity, value, { date: count.date });
    this.move(kind, effect, -quantity, opposite(value), { about, unknownCost });
  }

  count(found: Thousandths): void {
    const delta = found - this.shelf.quantity;
    const value = delta < 0 ? opposite(this.costOfLeaving(-delta)) : this.atUnitCost(delta);
    const sold = delta <= 0 && this.step.soldUnnamed;
    this.shelf.countSeq = this.step.seq;
    this.move(
      'count',
      !this.memory.stocked && delta >= 0 ? 'broughtIn' : sold ? 'soldUnnamed' : 'lost',
      delta,
      value,
    );
  }

  revalue(unitCost: Thousandths): void {
    Object.assign(this.shelf, { costValue: unitCost, costQuantity: ONE });
    this.move('cost', 'broughtIn', 0, this.atUnitCost(this.shelf.quantity) - this.shelf.value);
  }

  /** Every movement carries the shelf as the whole step left it, so that the fold can go on from any record. */
  finish(): Movement[] {
    this.noteUnitCost();
    for (const movement of this.movements) Object.assign(movement, this.shelf);
    return this.movements;
  }

  /** The count held these goods at its own cost. What they really cost goes to those still here, and the rest was sold. */
  private undoGain(count: Movement, quantity: Thousandths, value: Thousandths): void {
    const counted = this.atCountCost(count, quantity);
    this.move('alreadyCounted', count.effect, -quantity, opposite(counted), { date: count.date });
    const gone = quantity - Math.min(quantity, this.shelf.quantity);
    const fairShare =
      gone === quantity ? value - counted : share(value - counted, gone, quantity, this.step.digits);
    const sold = Math.min(fairShare, this.shelf.value);
    if (sold !== 0) this.move('realCost', 'sold', 0, -sold, { date: count.date });
  }

  private coverShortfalls(arrived: Thousandths): void {
    const { date: arrival, coversSameDay, digits } = this.step;
    let left = arrived;
    this.noteUnitCost();
    for (const { seq: about, date, leftAs, quantity: open, value } of this.memory.shortfallsFrom(arrival)) {
      if (left === 0) return;
      if (date === arrival && coversSameDay === null) this.inDoubt = true;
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
    return atUnitCost(this.shelf, quantity, this.step.digits);
  }

  private atCountCost(count: Movement, quantity: Thousandths): Thousandths {
    return count.delta === 0
      ? atUnitCost(count, quantity, this.step.digits)
      : share(Math.abs(count.valueDelta), quantity, Math.abs(count.delta), this.step.digits);
  }

  private costOfLeaving(quantity: Thousandths): Thousandths {
    return partOf(this.shelf.value, quantity, this.shelf.quantity, this.step.digits);
  }

  private noteUnitCost(): void {
    const { shelf } = this;
    if (shelf.quantity > 0) Object.assign(shelf, { costValue: shelf.value, costQuantity: shelf.quantity });
  }

  private move(
    kind: MovementKind,
    effect: Effect,
    delta: number,
    valueDelta: number,
    extras: Extras = {},
  ): void {
    const { shelf, step } = this;
    shelf.quantity = exact(shelf.quantity + delta);
    shelf.value = exact(shelf.value + valueDelta);
    this.movements.push({
      itemId: step.itemId,
      seq: step.seq,
      step: this.movements.length,
      date: extras.date ?? step.date,
      kind,
      effect,
      delta,
      valueDelta,
      about: extras.about ?? null,
      leftAs: extras.leftAs ?? null,
      unknownCost: extras.unknownCost ?? 0,
      ...shelf,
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
