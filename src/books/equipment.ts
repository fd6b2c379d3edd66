import { addMonthsToDay, compareDays, wholeMonthsBetween, type Day } from './day';
import { amountFor, ONE, roundRatio, sum, type Thousandths } from './money';
import type { Item } from './records';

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

export interface EquipmentHistory extends Equipment {
  id: string;
  name: string;
  /** In date order. */
  moves: readonly { date: Day; delta: Thousandths }[];
  /** The purchases linked to it, in date order. */
  purchases: readonly { date: Day; amount: Thousandths }[];
}

export interface EquipmentEvent {
  date: Day;
  /** A purchase is `paid`, and takes the same amount off what was `broughtIn`. */
  kind: 'broughtIn' | 'paid' | 'worn' | 'disposed';
  amount: Thousandths;
}

export function valueOn(asset: EquipmentHistory, day: Day): Thousandths {
  return equipmentValue(asset, sum(asset.moves.map(({ date, delta }) => (date <= day ? delta : 0))), day);
}

/** All that has changed its value up to a day, and how much of its cost the books paid. */
export function equipmentEvents(asset: EquipmentHistory, until: Day): EquipmentEvent[] {
  const { purchaseDate, usefulLifeMonths, moves, purchases } = asset;
  const monthsOld =
    purchaseDate === null ? 0 : Math.min(usefulLifeMonths ?? 0, wholeMonthsBetween(purchaseDate, until));
  const birthdays = Array.from({ length: monthsOld }, (_, month) => ({
    date: addMonthsToDay(purchaseDate ?? until, month + 1),
    delta: 0,
  }));
  const events: EquipmentEvent[] = [];
  let [quantity, value] = [0, 0];
  for (const { date, delta } of [...birthdays, ...moves].sort((a, b) => compareDays(a.date, b.date))) {
    quantity += delta;
    const change = equipmentValue(asset, quantity, date) - value;
    value += change;
    events.push(
      delta > 0
        ? { date, kind: 'broughtIn', amount: change }
        : { date, kind: delta < 0 ? 'disposed' : 'worn', amount: -change },
    );
  }
  let unpaid = amountFor(sum(moves.map(({ delta }) => Math.max(0, delta))), asset.unitCost, asset.digits);
  for (const { date, amount } of purchases) {
    const paid = Math.min(amount, unpaid);
    unpaid -= paid;
    events.push({ date, kind: 'paid', amount: paid }, { date, kind: 'broughtIn', amount: -paid });
  }
  return events.filter(({ date, amount }) => amount !== 0 && date <= until);
}
