import {
  addDays,
  addMonthsToDay,
  compareDays,
  wholeMonthsBetween,
  type Day,
  type DayRange,
} from '../calendar/day';
import { amountFor, ONE, roundRatio, sum, type Thousandths } from '../numbers/money';
import type { Item } from '../records/item';

export type Equipment = Pick<Item, 'unitCost' | 'purchaseDate' | 'usefulLifeMonths' | 'digits'>;

/** Null for equipment that does not wear out. */
export function monthsLeft({ purchaseDate, usefulLifeMonths }: Equipment, day: Day): number | null {
  if (purchaseDate === null || usefulLifeMonths === null) return null;
  return Math.max(0, usefulLifeMonths - wholeMonthsBetween(purchaseDate, day));
}

/** Straight-line depreciation, by whole months. */
export function equipmentValue(asset: Equipment, quantity: Thousandths, day: Day): Thousandths {
  const life = asset.usefulLifeMonths ?? 1;
  const left = monthsLeft(asset, day) ?? life;
  return roundRatio(
    BigInt(asset.unitCost) * BigInt(quantity) * BigInt(left),
    BigInt(ONE * life),
    asset.digits,
  );
}

/** A purchase of equipment that names no item wears over this many months, until it is given its own. */
export const USUAL_LIFE_MONTHS = 36;

export interface EquipmentHistory extends Equipment {
  id: string;
  name: string;
  /** It is only a purchase in the Equipment category. `id` is that entry's, and a unit is one unit of money. */
  unnamed: boolean;
  /** The activity that it was bought for, which bears its wear. */
  tagId: string | null;
  /** In date order. One that takes it away names the activity that bears the value which goes. */
  moves: readonly { date: Day; delta: Thousandths; tagId?: string | null }[];
  /** The purchases linked to it, in date order. */
  purchases: readonly { date: Day; amount: Thousandths }[];
}

export interface EquipmentEvent {
  date: Day;
  /** A purchase is `paid`, and takes the same amount off what was `broughtIn`. */
  kind: 'broughtIn' | 'paid' | 'worn' | 'disposed';
  amount: Thousandths;
  /** The activity that bears a loss of value. */
  tagId?: string | null;
}

export function costOf({ moves, unitCost, digits }: EquipmentHistory): Thousandths {
  return amountFor(sum(moves.map(({ delta }) => Math.max(0, delta))), unitCost, digits);
}

/** What each of its purchases paid towards its cost. Anything above that is a plain cost. */
function payments(asset: EquipmentHistory): EquipmentHistory['purchases'] {
  let unpaid = costOf(asset);
  return asset.purchases.map(({ date, amount }) => {
    const paid = Math.min(amount, unpaid);
    unpaid -= paid;
    return { date, amount: paid };
  });
}

/** An older book may have equipment leave before it came. It then leaves on the day that it came. */
export function inPossibleOrder(moves: EquipmentHistory['moves']): EquipmentHistory['moves'] {
  const first = moves.findIndex(({ delta }) => delta > 0);
  const arrival = moves[first];
  if (!arrival) return moves;
  return [
    arrival,
    ...moves.slice(0, first).map((move) => ({ ...move, date: arrival.date })),
    ...moves.slice(first + 1),
  ];
}

const arrivalOf = ({ moves }: EquipmentHistory): Day => moves[0]?.date ?? '';

/** Until it arrives, it is worth what has been paid for it. */
export function valueOn(asset: EquipmentHistory, day: Day): Thousandths {
  if (day < arrivalOf(asset))
    return sum(payments(asset).map(({ date, amount }) => (date <= day ? amount : 0)));
  return equipmentValue(asset, sum(asset.moves.map(({ date, delta }) => (date <= day ? delta : 0))), day);
}

/** Its wear so far is taken off on each of `wearDays`, before any move of that day. */
function eventsOf(asset: EquipmentHistory, wearDays: readonly Day[], until: Day): EquipmentEvent[] {
  const events: EquipmentEvent[] = [];
  let [quantity, value] = [0, 0];
  const steps = [...wearDays.map((date) => ({ date, delta: 0, tagId: asset.tagId })), ...asset.moves];
  for (const { date, delta, tagId } of steps.sort((a, b) => compareDays(a.date, b.date))) {
    quantity += delta;
    const change = equipmentValue(asset, quantity, date) - value;
    value += change;
    events.push(
      delta > 0
        ? { date, kind: 'broughtIn', amount: change }
        : { date, kind: delta < 0 ? 'disposed' : 'worn', amount: -change, tagId },
    );
  }
  const arrival = arrivalOf(asset);
  for (const { date, amount } of payments(asset))
    events.push(
      { date, kind: 'paid', amount },
      { date: date < arrival ? arrival : date, kind: 'broughtIn', amount: -amount },
    );
  return events.filter(({ date, amount }) => amount !== 0 && date <= until);
}

/** All that has changed its value up to a day, month by month, and how much of its cost the books paid. */
export function equipmentEvents(asset: EquipmentHistory, until: Day): EquipmentEvent[] {
  const bought = asset.purchaseDate ?? until;
  const length = Math.min(asset.usefulLifeMonths ?? 0, wholeMonthsBetween(bought, until));
  return eventsOf(
    asset,
    Array.from({ length }, (_, month) => addMonthsToDay(bought, month + 1)),
    until,
  );
}

/** The same for a range, with its wear in a few sums, however many months it has. */
export function equipmentOver(asset: EquipmentHistory, { from, to }: DayRange): EquipmentEvent[] {
  const wearDays = [addDays(from, -1), ...asset.moves.map(({ date }) => date), to];
  return eventsOf(asset, wearDays, to).filter(({ date }) => date >= from);
}
