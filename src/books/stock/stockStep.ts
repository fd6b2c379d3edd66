import { exact, ONE, opposite, share, type Thousandths } from '../numbers/money';
import { isInLot } from '../records/tag';
import type { StockChange } from './changes';
import {
  atUnitCost,
  type ChangeKind,
  type Effect,
  type Movement,
  type MovementKind,
  type StockLevel,
} from './movement';
import type { StockState } from './stockState';

type Extras = Partial<
  Pick<Movement, 'date' | 'about' | 'leftAs' | 'unknownCost' | 'proceeds' | 'soldAs' | 'tagId'>
>;

/** What these became has its value already, so a correction of their cost goes straight to goods sold. */
const PASSED_ON: readonly Effect[] = ['batch', 'ingredient'];

const MAY_PRECEDE_COUNT: readonly ChangeKind[] = ['purchase', 'make', 'sale', 'takenHome', 'adjust'];

/** What a count or an adjustment says of the goods that are extra or, below zero, missing. */
export function effectOfDifference(change: StockChange, delta: Thousandths): Effect {
  if (isInLot(change)) return 'toLot';
  return delta <= 0 && change.reason === 'soldUnnamed' ? 'soldUnnamed' : 'lost';
}

/** One step being worked out on one item: the ways in which goods can come in and go out. */
export class StockStep {
  /** What this step may have come before on its own day, if the user has not said whether it did. */
  question: 'shortfall' | 'count' | null = null;
  private readonly level: StockLevel;
  private readonly movements: Movement[] = [];
  private readonly earlier: readonly Movement[];

  constructor(
    private readonly change: StockChange,
    private readonly state: StockState,
  ) {
    const { quantity, value, costValue, costQuantity, countSeq, uncosted } = state.level;
    this.level = { quantity, value, costValue, costQuantity, countSeq, uncosted };
    this.earlier = state.latest.filter(({ seq }) => seq === change.seq);
  }

  /** Goods come in, at the unit cost unless their value is known. */
  bringIn(
    quantity: Thousandths,
    effect: Effect,
    knownValue?: Thousandths,
    about: number | null = null,
  ): void {
    const count = this.countThatHeld(quantity);
    if (knownValue && this.change.kind === 'make' && !count) this.standIn(knownValue, quantity);
    const value = knownValue ?? (count ? this.atCountCost(count, quantity) : this.atUnitCost(quantity));
    this.move(this.change.kind, effect, quantity, value, { about });
    if (count) this.undoGain(count, quantity, value);
    else if (this.change.kind === 'purchase' || this.change.kind === 'make') this.coverShortfalls(quantity);
  }

  /** Goods go out, at the unit cost unless their own cost is known and leaves some value for the rest. */
  takeOut(quantity: Thousandths, effect: Effect, knownValue = Infinity): void {
    const { kind, date, seq, amount, soldAs } = this.change;
    const about = kind === 'use' ? seq : null;
    const count = this.countThatHeld(-quantity);
    const missing = count ? [] : this.state.runsOut(date, quantity);
    const wasThere = count ? quantity : Math.min(quantity, this.level.quantity);
    const sold = kind === 'sale' || kind === 'ingredient';
    const costed = this.level.costValue > 0;
    const unknownCost = !sold ? 0 : costed ? Math.min(wasThere, this.level.uncosted) : wasThere;
    const proceeds = sold && costed ? amount : 0;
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
    if (count) this.correctCount(count, quantity, value);
    this.move(kind, effect, -quantity, opposite(value), { about, unknownCost, proceeds, soldAs });
  }

  count(found: Thousandths): void {
    const delta = found - this.level.quantity;
    const value = delta < 0 ? opposite(this.costOfLeaving(-delta)) : this.atUnitCost(delta);
    const effect = !this.state.stocked && delta >= 0 ? 'broughtIn' : effectOfDifference(this.change, delta);
    const saidLost = effect === 'lost' && delta < 0 && this.change.reason !== null;
    this.level.countSeq = this.change.seq;
    this.move('count', effect, delta, value, { leftAs: saidLost ? 'lost' : null });
  }

  /** What is made for a lot never reaches the shelf. It has only a line in the item's history. */
  passBy(): void {
    this.move(this.change.kind, 'toLot', 0, 0);
  }

  revalue(unitCost: Thousandths): void {
    Object.assign(this.level, { costValue: unitCost, costQuantity: ONE, uncosted: 0 });
    this.move('cost', 'broughtIn', 0, this.atUnitCost(this.level.quantity) - this.level.value);
  }

  /** Every movement carries the shelf as the whole step left it, so that the fold can go on from any record. */
  finish(): Movement[] {
    this.noteUnitCost();
    for (const movement of [...this.earlier, ...this.movements]) Object.assign(movement, this.level);
    return this.movements;
  }

  /**
   * The count that held this change already: a later day's, or its own day's if the user says so. She is asked about
   * any arrival after a surplus, but about goods that leave only if they are most of what was missing.
   */
  private countThatHeld(delta: Thousandths): Movement | undefined {
    const { kind, date, coversSameDay } = this.change;
    const later = this.state.countAfter(date);
    const own = this.state.differenceOn(date);
    if (later || !own || !MAY_PRECEDE_COUNT.includes(kind)) return later;
    const part = delta / own.delta;
    if (part < 0 || (delta < 0 && (part <= 0.5 || part > 1))) return undefined;
    if (coversSameDay === null) this.question = 'count';
    return coversSameDay ? own : undefined;
  }

  /** Goods that have no cost take that of the first batch. A purchase does this from the start: see `FoldedItem`. */
  private standIn(costValue: Thousandths, costQuantity: Thousandths): void {
    if (this.level.costValue > 0 || this.level.quantity === 0) return;
    Object.assign(this.level, { costValue, costQuantity });
    this.move('cost', 'broughtIn', 0, this.atUnitCost(this.level.quantity));
  }

  private correctCount(
    { effect, date, leftAs, tagId }: Movement,
    delta: Thousandths,
    value: Thousandths,
  ): void {
    this.move('alreadyCounted', effect, delta, value, { date, leftAs, tagId });
  }

  /** The count held these goods at its own cost. What they really cost goes to those still here, and the rest was sold. */
  private undoGain(count: Movement, quantity: Thousandths, value: Thousandths): void {
    const counted = this.atCountCost(count, quantity);
    this.correctCount(count, -quantity, opposite(counted));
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
    for (const shortfall of this.state.shortfallsFrom(arrival)) {
      const { seq: about, date, leftAs, tagId, quantity: open, value } = shortfall;
      if (left === 0) return;
      if (date === arrival && coversSameDay === null) this.question ??= 'shortfall';
      if (date === arrival && !coversSameDay) continue;
      const quantity = Math.min(left, open);
      const estimate = partOf(value, quantity, open, digits);
      const correction = estimate - this.costOfLeaving(quantity);
      this.move('cover', 'shortfall', -quantity, opposite(estimate), { date, about, tagId });
      if (correction !== 0)
        this.move('realCost', PASSED_ON.includes(leftAs) ? 'soldUnnamed' : leftAs, 0, correction, {
          date,
          about,
          tagId,
        });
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
    if (level.quantity <= 0) return;
    level.costValue = level.value;
    level.costQuantity = level.quantity;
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
    if (delta < 0) level.uncosted = Math.max(0, level.uncosted + delta);
    else if (effect === 'broughtIn' && this.state.lacksOpeningCost) level.uncosted += delta;
    this.movements.push({
      itemId: change.itemId,
      seq: change.seq,
      step: this.earlier.length + this.movements.length,
      date: extras.date ?? change.date,
      kind,
      effect,
      delta,
      valueDelta,
      about: extras.about ?? null,
      leftAs: extras.leftAs ?? null,
      unknownCost: extras.unknownCost ?? 0,
      proceeds: extras.proceeds ?? 0,
      soldAs: extras.soldAs ?? null,
      tagId: extras.tagId === undefined ? (change.tag?.tagId ?? null) : extras.tagId,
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
