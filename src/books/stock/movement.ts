import type { Day } from '../calendar/day';
import { ONE, share, type Thousandths } from '../numbers/money';
import type { Item } from '../records/item';

export type ChangeKind =
  | 'opening'
  | 'purchase'
  | 'sale'
  | 'return'
  | 'sendBack'
  | 'adjust'
  | 'takenHome'
  | 'count'
  | 'use'
  | 'ingredient'
  | 'make'
  | 'makeForLot'
  | 'cost'
  | 'dispose';

/** A record's own movement has its step's kind. The other four are adjustments that the fold adds. */
export type MovementKind = ChangeKind | 'shortfall' | 'cover' | 'alreadyCounted' | 'realCost';

/** After one of these, a count finds a gain or a loss. Before, it finds the opening stock. */
export const STOCKING: readonly MovementKind[] = ['opening', 'purchase', 'make', 'count'];

/**
 * Where a movement's value counts in Earned and Worth. A `shortfall` is brought in, as an estimate.
 * `soldUnnamed` and `ingredient` are cost of goods sold too, but no sale of this item stands against them.
 */
export type Effect =
  | 'broughtIn'
  | 'shortfall'
  | 'purchased'
  | 'sold'
  | 'soldUnnamed'
  | 'ingredient'
  | 'lost'
  | 'takenHome'
  | 'batch'
  | 'toLot';

/** An item after a record. Its unit cost is `costValue ÷ costQuantity`, which is never rounded. */
export interface StockLevel {
  quantity: Thousandths;
  value: Thousandths;
  costValue: Thousandths;
  costQuantity: Thousandths;
  /** The place in entry order of the last count, or 0. */
  countSeq: number;
  /** How much of the quantity came with no cost of its own. It is taken to leave first. */
  uncosted: Thousandths;
}

export interface Movement extends StockLevel {
  itemId: string;
  /** The place in entry order of the record that caused it. */
  seq: number;
  /** Its place among that record's movements of this item. */
  step: number;
  date: Day;
  kind: MovementKind;
  effect: Effect;
  delta: Thousandths;
  valueDelta: Thousandths;
  /** The record that it concerns: the one that ran short, the sale that is returned, the batch it went into. */
  about: number | null;
  /** For a shortfall, how the missing goods left. For a count, `lost` if the owner said so. */
  leftAs: Effect | null;
  /** How much was sold with no known cost. */
  unknownCost: Thousandths;
  /** What the goods were sold for, if they have a cost. */
  proceeds: Thousandths;
  /** For an ingredient, the item that was sold. */
  soldAs: string | null;
  /** An adjustment that the fold adds has that of the record which it corrects. */
  tagId: string | null;
}

export function emptyStock(costValue: Thousandths, costQuantity: Thousandths = ONE): StockLevel {
  return { quantity: 0, value: 0, costValue, costQuantity, countSeq: 0, uncosted: 0 };
}

type Costed = Pick<StockLevel, 'costValue' | 'costQuantity'>;

/** What so much of an item is worth at its unit cost. */
export function atUnitCost(level: Costed, quantity: Thousandths, digits: number): Thousandths {
  return share(level.costValue, quantity, level.costQuantity, digits);
}

/** The unit cost to three decimals, for showing. */
export function unitCostOf(level: Costed): Thousandths {
  return atUnitCost(level, ONE, 3);
}

export type ItemWithStock = Item &
  Omit<StockLevel, 'countSeq' | 'uncosted'> & { low: boolean; counted: boolean };
