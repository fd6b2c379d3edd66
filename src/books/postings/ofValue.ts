import type { EquipmentEvent } from '../equipment/depreciation';
import type { Estimate } from '../estimate/estimate';
import { opposite, type Thousandths } from '../numbers/money';
import type { Account } from '../records/account';
import type { Effect } from '../stock/movement';
import { posting, type Posting, type ValueKind } from './posting';

// The postings of stock, equipment and opening balances. They are not stored: the stock fold and the calendar give them.

const OTHER_SIDE_OF_STOCK: Record<Effect, ValueKind> = {
  broughtIn: 'broughtIn',
  shortfall: 'broughtIn',
  purchased: 'intoStock',
  sold: 'goodsSold',
  soldUnnamed: 'goodsSold',
  ingredient: 'goodsSold',
  toLot: 'putInLots',
  lost: 'stockLost',
  takenHome: 'goodsTaken',
  batch: 'beingMade',
};

/** For one movement, or for the total of many that have the same effect. */
export function stockPostings(effect: Effect, value: Thousandths, itemId: string | null = null): Posting[] {
  return [posting('stock', value, { itemId }), posting(OTHER_SIDE_OF_STOCK[effect], opposite(value))];
}

const OTHER_SIDE_OF_EQUIPMENT: Record<EquipmentEvent['kind'], [kind: ValueKind, sign: 1 | -1]> = {
  broughtIn: ['broughtIn', 1],
  paid: ['intoEquipment', 1],
  worn: ['depreciation', -1],
  disposed: ['equipmentGone', -1],
};

export function equipmentPostings({ kind, amount }: EquipmentEvent, itemId: string | null = null): Posting[] {
  const [other, sign] = OTHER_SIDE_OF_EQUIPMENT[kind];
  return [posting('equipment', sign * amount, { itemId }), posting(other, -sign * amount)];
}

export function openingPostings({ id, kind, opening }: Account): Posting[] {
  return [posting(kind, opening, { accountId: id }), posting('broughtIn', opposite(opening))];
}

/** A change in the estimate of what is on the shelf. What was not brought in is a cost, or takes one back. */
export function estimatePostings({ stock, broughtIn }: Estimate): Posting[] {
  return [
    posting('estimatedStock', stock),
    posting('broughtIn', opposite(broughtIn)),
    posting('estimatedCost', broughtIn - stock),
  ];
}

/** A change in what a lot holds. */
export function lotPostings(change: Thousandths, tagId: string | null = null): Posting[] {
  return [posting('lot', change, { tagId }), posting('heldInLots', opposite(change))];
}
