import { wholeMonthsBetween, type Day } from './day';
import { ONE, roundRatio, type Thousandths } from './money';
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
